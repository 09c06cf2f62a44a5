import type { Transaction } from './transaction.js';

export const CHANGE_CHANNEL = 'user_changed';

/**
 * The last step of a transaction. The recipients' counters stay locked until it commits, so each
 * user's sequence numbers become visible in order and a cursor never skips a late commit.
 */
export async function writeChangeLog(transaction: Transaction): Promise<void> {
  const lastChangeByKey = new Map(
    transaction.pendingChanges.map(change => [
      `${change.userId}:${change.entityType}:${change.entityId}`,
      change,
    ]),
  );
  const changes = [...lastChangeByKey.values()];
  if (changes.length === 0) {
    return;
  }
  const userIds = changes.map(change => change.userId);
  // Locking in id order prevents deadlocks. PostgreSQL delivers the notifications on commit.
  await transaction.query(
    `SELECT pg_notify($1, user_id::text) FROM sync_counters
     WHERE user_id = ANY($2) ORDER BY user_id FOR UPDATE`,
    [CHANGE_CHANNEL, [...new Set(userIds)]],
  );
  await transaction.query(
    {
      name: 'write_change_log',
      text: `WITH inserted AS (
         INSERT INTO change_log (user_id, entity_type, entity_id, is_removed, sequence)
         SELECT user_id, entity_type, entity_id, is_removed,
                last_sequence + row_number() OVER (PARTITION BY user_id ORDER BY change_index)
         FROM unnest($1::uuid[], $2::text[], $3::uuid[], $4::boolean[])
              WITH ORDINALITY AS change (user_id, entity_type, entity_id, is_removed, change_index)
         JOIN sync_counters USING (user_id)
         ON CONFLICT (entity_id, entity_type, user_id)
         DO UPDATE SET is_removed = excluded.is_removed, sequence = excluded.sequence
         RETURNING user_id, sequence
       )
       UPDATE sync_counters SET last_sequence = latest.sequence
       FROM (SELECT user_id, max(sequence) AS sequence FROM inserted GROUP BY user_id) AS latest
       WHERE sync_counters.user_id = latest.user_id`,
    },
    [
      userIds,
      changes.map(change => change.entityType),
      changes.map(change => change.entityId),
      changes.map(change => change.isRemoved),
    ],
  );
}
