import { subDays } from 'date-fns/subDays';
import type { Transaction } from '../database/transaction.js';
import type { EntityType } from '../domain/entity-types.js';
import { DELETED_RECORD_RETENTION_DAYS } from '../domain/limits.js';

export interface PurgedRecord {
  id: string;
  ownerId: string;
}

/** Records with an earlier `deletedAt` are due for purging. */
export function getPurgeCutoff(): Date {
  return subDays(new Date(), DELETED_RECORD_RETENTION_DAYS);
}

export async function hasTombstone(transaction: Transaction, entityId: string): Promise<boolean> {
  const rows = await transaction.query('SELECT 1 FROM tombstones WHERE entity_id = $1', [entityId]);
  return rows.length > 0;
}

/** Call after deleting rows: removes them from every device and stops a stale client from recreating them. */
export async function recordPurge(
  transaction: Transaction,
  entityType: EntityType,
  records: PurgedRecord[],
): Promise<void> {
  const entityIds = records.map(record => record.id);
  await transaction.query(
    'INSERT INTO tombstones (entity_id, owner_id) SELECT * FROM unnest($1::uuid[], $2::uuid[]) ON CONFLICT DO NOTHING',
    [entityIds, records.map(record => record.ownerId)],
  );
  const recipients = await transaction.query<{ entityId: string; userId: string }>(
    `SELECT entity_id AS "entityId", user_id AS "userId" FROM change_log
     WHERE entity_id = ANY($1) AND entity_type = $2 AND NOT is_removed`,
    [entityIds, entityType],
  );
  for (const { entityId, userId } of recipients) {
    transaction.recordRemoval(entityType, entityId, [userId]);
  }
}
