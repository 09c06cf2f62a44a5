import { applyVersionRestore } from './notes/applyVersionRestore';
import { type EntityRecord, type Tables, TablesDraft } from './records';
import { applyTaskEffects } from './tasks/applyTaskEffects';
import type { PendingMutation } from './workspaceStore';

/** Predicts what the server will make of a mutation, so that screens show it at once. */
export function applyMutation(
  draft: TablesDraft,
  { mutation, localFields }: Pick<PendingMutation, 'mutation' | 'localFields'>,
  userId: string,
): void {
  const { entityType, entityId, fields, updatedAt } = mutation;
  const previousTask = draft.tables.task.get(entityId);
  const previousRecord = draft.tables[entityType].get(entityId);
  if (!previousRecord && mutation.isUpdate) {
    return;
  }
  if (mutation.entityType === 'note') {
    applyVersionRestore(draft, mutation);
  }
  const baseRecord = previousRecord ?? {
    id: entityId,
    ownerId: userId,
    createdAt: updatedAt,
    updatedAt,
    deletedAt: null,
  };
  draft.setRecord(entityType, entityId, {
    ...baseRecord,
    ...localFields,
    ...fields,
    // The next edit is stamped after this, so an older queued mutation must not lower it.
    updatedAt: updatedAt > baseRecord.updatedAt ? updatedAt : baseRecord.updatedAt,
  } as EntityRecord);
  if (entityType === 'task') {
    applyTaskEffects(draft, entityId, previousTask);
  }
}

export function applyPendingMutations(
  confirmedRecords: Tables,
  pendingMutations: PendingMutation[],
  userId: string,
): Tables {
  const draft = new TablesDraft(confirmedRecords);
  pendingMutations.forEach(pending => applyMutation(draft, pending, userId));
  return draft.tables;
}
