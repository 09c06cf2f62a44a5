import type { Mutation } from '../api/types';
import { memoizeLatest } from './memoizeLatest';
import type { PendingMutation, WorkspaceState } from './workspaceStore';

const countChangedRecords = memoizeLatest(
  (pendingMutations: PendingMutation[]) =>
    new Set(pendingMutations.flatMap(({ mutation }) => getVisibleRecordId(mutation) ?? [])).size,
);

/** The queue's length as a user counts it: one change per visible record, however many mutations it took. */
export function selectQueuedChangeCount(state: WorkspaceState): number {
  return countChangedRecords(state.pendingMutations);
}

/** Null for media, which is counted with the note, item or recording that references it. */
function getVisibleRecordId(mutation: Mutation): string | null {
  switch (mutation.entityType) {
    case 'media':
      return null;
    case 'knowledgeAttachment':
      return mutation.fields.targetId ?? mutation.entityId;
    case 'knowledgeItem':
      return mutation.fields.noteId ?? mutation.entityId;
    default:
      return mutation.entityId;
  }
}
