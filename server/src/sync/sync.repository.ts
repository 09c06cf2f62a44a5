import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { EntityType } from '../domain/entity-types.js';
import type { SyncPosition } from './sync-cursor.js';

export interface ChangeLogEntry {
  entityType: EntityType;
  entityId: string;
  sequence: number;
  isRemoved: boolean;
}

const ENTRY_COLUMNS =
  'entity_type AS "entityType", entity_id AS "entityId", sequence, is_removed AS "isRemoved"';

@Injectable()
export class SyncRepository {
  findLatestPosition(database: Queryable, userId: string): Promise<SyncPosition | undefined> {
    return database.queryOptional(
      {
        name: 'find_latest_position',
        text: 'SELECT get_sync_epoch() AS epoch, last_sequence AS sequence FROM sync_counters WHERE user_id = $1',
      },
      [userId],
    );
  }

  findEntriesAfter(
    database: Queryable,
    userId: string,
    sequence: number,
    limit: number,
  ): Promise<ChangeLogEntry[]> {
    return database.query(
      `SELECT ${ENTRY_COLUMNS} FROM change_log WHERE user_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3`,
      [userId, sequence, limit],
    );
  }

  findEntriesByEntityIds(
    database: Queryable,
    userId: string,
    entityIds: string[],
  ): Promise<ChangeLogEntry[]> {
    return database.query(
      `SELECT ${ENTRY_COLUMNS} FROM change_log WHERE user_id = $1 AND entity_id = ANY($2)`,
      [userId, entityIds],
    );
  }

  /** Returns the ids that were not applied before. */
  async insertAppliedMutations(
    transaction: Transaction,
    userId: string,
    mutationIds: string[],
  ): Promise<Set<string>> {
    const rows = await transaction.query<{ id: string }>(
      `INSERT INTO applied_mutations (user_id, mutation_id) SELECT $1, unnest($2::uuid[])
       ON CONFLICT DO NOTHING RETURNING mutation_id AS id`,
      [userId, mutationIds],
    );
    return new Set(rows.map(row => row.id));
  }

  /** After a year, the field stamps alone stop a replay from overriding later edits. */
  async deleteOldAppliedMutations(database: Queryable): Promise<void> {
    await database.query(
      `DELETE FROM applied_mutations WHERE applied_at < now() - interval '365 days'`,
    );
  }
}
