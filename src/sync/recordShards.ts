import type { EntityType } from '../../server/src/domain/entity-types';
import type { EntityRecord } from '../store/records';

/**
 * A launch pays for each key that it reads, so records that are small and numerous share keys.
 * Large ones, such as notes, would exceed the size limit of a value together.
 */
const SHARED_KEY_TYPES = new Set<EntityType>([
  'task',
  'event',
  'knowledgeItem',
  'media',
  'booking',
]);

/** The storage values that contain `recordIds`, by shard id. A shard without records is empty. */
export function buildShards(
  entityType: EntityType,
  table: ReadonlyMap<string, EntityRecord>,
  recordIds: string[],
): Map<string, EntityRecord[]> {
  const shards = new Map<string, EntityRecord[]>(
    recordIds.map(id => [getShardId(entityType, id), []]),
  );
  if (shards.size > 0) {
    table.forEach((record, id) => shards.get(getShardId(entityType, id))?.push(record));
  }
  return shards;
}

/** One of 256. The digits are from both ends of the UUID, because either end of a time-based one can be constant. */
export function getShardId(entityType: EntityType, recordId: string): string {
  return SHARED_KEY_TYPES.has(entityType) ? recordId.charAt(5) + recordId.slice(-1) : recordId;
}
