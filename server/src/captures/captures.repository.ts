import { Injectable } from '@nestjs/common';
import type { PageQuery } from '../common/pagination.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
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

  findPage(database: Queryable, userId: string, query: PageQuery): Promise<Capture[]> {
    return database.query(
      `SELECT ${CAPTURE_COLUMNS} FROM captures
       WHERE owner_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [userId, query.cursor, query.limit + 1],
    );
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

  /** A saved or discarded capture expires like a deleted one. */
  purgeDeleted(transaction: Transaction, scope: PurgeScope): Promise<PurgedRecord[]> {
    return transaction.query(
      `DELETE FROM captures WHERE ${IS_IN_PURGE_SCOPE} OR (state <> 'draft' AND updated_at < $1)
       RETURNING id, owner_id AS "ownerId"`,
      [scope.deletedBefore, scope.ownerId],
    );
  }
}
