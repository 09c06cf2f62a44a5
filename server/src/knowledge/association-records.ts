import type { Transaction } from '../database/transaction.js';
import type { EntityType } from '../domain/entity-types.js';
import type { FieldChanges } from '../records/merge-fields.js';
import type { PurgedRecord } from '../records/tombstones.js';

// Links and attachments are associations: their id derives from the records that they connect.

type DeletionChanges = FieldChanges<{ deletedAt: string | null }>;

/** Only `deletedAt` can change. A write that omits it adds the association again. */
export function getAssociationChanges({ fields, updatedAt }: DeletionChanges): DeletionChanges {
  return { fields: { deletedAt: fields.deletedAt ?? null }, updatedAt };
}

/** Leaves no tombstone, because the same id is written when the association is added again. */
export function recordAssociationPurge(
  transaction: Transaction,
  entityType: EntityType,
  records: PurgedRecord[],
): void {
  for (const { id, ownerId } of records) {
    transaction.recordRemoval(entityType, id, [ownerId]);
  }
}
