import { compareStrings } from '../domain/collections';
import { isNoteEmpty } from '../domain/notes/blocks';
import { memoizeLatest } from './memoizeLatest';
import { buildUpdate, enqueueChanges } from './mutations';
import type { Tables } from './records';
import { getRecordTitle } from './recordText';
import type { WorkspaceState, WorkspaceStore } from './workspaceStore';

/** The types that appear in Recently deleted. */
export const RESTORABLE_TYPES = [
  'project',
  'task',
  'note',
  'event',
  'knowledgeBase',
  'knowledgeItem',
  'bookingLink',
  'recording',
  'agent',
] as const;

export type RestorableType = (typeof RESTORABLE_TYPES)[number];

export interface DeletedRecord {
  entityType: RestorableType;
  id: string;
  title: string;
  deletedAt: string;
}

/** An item whose upload was cancelled, an empty note and a recording without audio have nothing to restore. */
function isEmptyRecord(records: Tables, id: string): boolean {
  const mediaId = records.knowledgeItem.get(id)?.mediaId;
  if (mediaId) {
    return records.media.get(mediaId)?.deletedAt !== null;
  }
  const note = records.note.get(id);
  return note ? isNoteEmpty(note) : records.recording.get(id)?.audioSegments.length === 0;
}

const listDeletedRecords = memoizeLatest((records: Tables, userId: string): DeletedRecord[] =>
  RESTORABLE_TYPES.flatMap(entityType =>
    [...records[entityType].values()].flatMap(record =>
      record.deletedAt !== null && record.ownerId === userId && !isEmptyRecord(records, record.id)
        ? [
            {
              entityType,
              id: record.id,
              title: getRecordTitle(record),
              deletedAt: record.deletedAt,
            },
          ]
        : [],
    ),
  ).sort((left, right) => compareStrings(right.deletedAt, left.deletedAt)),
);

export function selectDeletedRecords(state: WorkspaceState): DeletedRecord[] {
  return listDeletedRecords(state.records, state.userId);
}

export function deleteRecord(store: WorkspaceStore, entityType: RestorableType, id: string): void {
  enqueueChanges(store, [buildUpdate(entityType, id, { deletedAt: new Date().toISOString() })]);
}

/** Also restores a deleted project, parent task, base or note, without which the record would stay hidden. */
export function restoreRecord(store: WorkspaceStore, entityType: RestorableType, id: string): void {
  const record = store.getState().records[entityType].get(id);
  if (!record) {
    return;
  }
  const isHiddenWithProject = entityType !== 'event' && entityType !== 'recording';
  if (isHiddenWithProject && 'projectId' in record && typeof record.projectId === 'string') {
    restoreRecord(store, 'project', record.projectId);
  }
  if ('parentTaskId' in record && typeof record.parentTaskId === 'string') {
    restoreRecord(store, 'task', record.parentTaskId);
  }
  if ('baseId' in record && typeof record.baseId === 'string') {
    restoreRecord(store, 'knowledgeBase', record.baseId);
  }
  if ('noteId' in record && typeof record.noteId === 'string') {
    restoreRecord(store, 'note', record.noteId);
  }
  if (record.deletedAt !== null) {
    enqueueChanges(store, [buildUpdate(entityType, id, { deletedAt: null })]);
  }
}
