import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import type { PurgedRecord } from '../records/tombstones.js';
import type { Capture } from './captures.dto.js';

const CAPTURE_COLUMNS = `
  id, owner_id AS "ownerId", input, drafts, state,
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

@Injectable()
export class CapturesRepository {
  findByIds(database: Queryable, ids: string[]): Promise<Capture[]> {
    return database.query(`SELECT ${CAPTURE_COLUMNS} FROM captures WHERE id = ANY($1)`, [ids]);
  }

  lockById(transaction: Transaction, id: string): Promise<Stored<Capture> | undefined> {
    return transaction.queryOptional(
      `SELECT ${CAPTURE_COLUMNS}, field_updated_at AS "fieldUpdatedAt" FROM captures WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  async saveCapture(transaction: Transaction, capture: Stored<Capture>): Promise<void> {
    await transaction.query(
      `INSERT INTO captures (id, owner_id, input, drafts, state, created_at, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (id) DO UPDATE SET
         input = $3, drafts = $4, state = $5, updated_at = $7, deleted_at = $8, field_updated_at = $9`,
      [
        capture.id,
        capture.ownerId,
        capture.input,
        JSON.stringify(capture.drafts),
        capture.state,
        capture.createdAt,
        capture.updatedAt,
        capture.deletedAt,
        capture.fieldUpdatedAt,
      ],
    );
  }

  /** Deletes the captures that were saved, discarded or deleted before `cutoff`. */
  deleteFinishedBefore(transaction: Transaction, cutoff: Date): Promise<PurgedRecord[]> {
    return transaction.query(
      `DELETE FROM captures WHERE (state <> 'draft' AND updated_at < $1) OR deleted_at < $1
       RETURNING id, owner_id AS "ownerId"`,
      [cutoff],
    );
  }
}
