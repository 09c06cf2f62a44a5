import type { Mutation } from '../../api/types';
import type { TablesDraft } from '../records';

/** Predicts that a write based on an overridden version swaps it with the current one. Call it before the note is updated. */
export function applyVersionRestore(
  draft: TablesDraft,
  { entityId, fields, updatedAt }: Extract<Mutation, { entityType: 'note' }>,
): void {
  const note = draft.tables.note.get(entityId);
  const restoredVersion = [...draft.tables.noteVersion.values()].find(
    version => version.noteId === entityId && version.versionId === fields.baseVersionId,
  );
  if (note && restoredVersion) {
    draft.setRecord('noteVersion', restoredVersion.id, {
      ...restoredVersion,
      versionId: note.versionId,
      blocks: note.blocks,
      editedAt: note.updatedAt,
      createdAt: updatedAt,
    });
  }
}
