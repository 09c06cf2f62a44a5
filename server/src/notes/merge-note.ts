import { randomUUID } from 'node:crypto';
import { ApiError } from '../common/api-error.js';
import {
  findExceededLimit,
  hasSameContent,
  MAX_NOTE_BLOCK_COUNT,
  MAX_NOTE_KB,
} from '../domain/note-content.js';
import { type FieldChanges, mergeFields, type Stored } from '../records/merge-fields.js';
import type { NoteVersionContent } from './note-versions.dto.js';
import type { Note, NoteBlock, NoteFields } from './notes.dto.js';
import type { StoredNote } from './notes.repository.js';

export interface NoteMerge {
  note: Stored<Note>;
  /** The side of a conflict that lost the merge. */
  overriddenVersion?: NoteVersionContent;
  /** The version that the write continues, which therefore needs no separate copy. */
  supersededVersionId?: string;
}

export function mergeNote(
  { previousVersionIds, ...current }: StoredNote,
  { fields, updatedAt }: FieldChanges<NoteFields>,
): NoteMerge {
  const { blocks: blockFields, versionId = randomUUID(), baseVersionId, ...otherFields } = fields;
  if (!blockFields) {
    return { note: mergeFields(current, { fields: otherFields, updatedAt }) };
  }
  const blocks = buildBlocks(blockFields);
  const note = mergeFields(current, { fields: { ...otherFields, blocks, versionId }, updatedAt });
  if (!baseVersionId) {
    return { note };
  }
  const merge = { note, supersededVersionId: baseVersionId };
  if (hasSameContent(blocks, current.blocks)) {
    return merge;
  }
  if (note.blocks !== blocks) {
    const isReplay = previousVersionIds.includes(versionId);
    return isReplay
      ? { note }
      : { ...merge, overriddenVersion: { versionId, blocks, editedAt: updatedAt } };
  }
  // A write with the current versionId repeats or extends the write that produced that version.
  const continuesCurrent = [baseVersionId, versionId].includes(current.versionId);
  const editedAt = current.fieldUpdatedAt.blocks;
  if (continuesCurrent || editedAt === undefined) {
    return merge;
  }
  return {
    ...merge,
    overriddenVersion: { versionId: current.versionId, blocks: current.blocks, editedAt },
  };
}

/** Replaces missing and duplicate ids. The ids count towards the size limit. */
function buildBlocks(blockFields: NoteFields['blocks']): NoteBlock[] {
  const usedIds = new Set<string>();
  const blocks = blockFields.map(block => {
    const id = block.id && !usedIds.has(block.id) ? block.id : randomUUID();
    usedIds.add(id);
    return { ...block, id };
  });
  if (findExceededLimit(blocks)) {
    throw new ApiError(
      'validation_failed',
      `blocks must not exceed ${MAX_NOTE_BLOCK_COUNT} items or ${MAX_NOTE_KB} kB of JSON`,
    );
  }
  return blocks;
}
