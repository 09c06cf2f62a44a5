import type { Note, NoteVersion } from '../../api/types';
import { compareStrings } from '../../domain/collections';
import { type LocalValue, selectLocalValue } from '../localValues';
import { memoizeLatest } from '../memoizeLatest';
import type { Tables } from '../records';
import type { WorkspaceState } from '../workspaceStore';

export const REVIEWED_VERSION_IDS: LocalValue<string[]> = {
  key: 'reviewedNoteVersionIds',
  defaultValue: [],
};

/** A note that is shared on its own can name a project that this device does not have. */
function isNoteLive(note: Note, projects: Tables['project']): boolean {
  return note.deletedAt === null && !projects.get(note.projectId ?? '')?.deletedAt;
}

const listNotes = memoizeLatest((notes: Tables['note'], projects: Tables['project']) =>
  [...notes.values()]
    .filter(note => isNoteLive(note, projects))
    .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt)),
);

/** Last edited first, including shared notes. */
export function selectNotes({ records }: WorkspaceState): Note[] {
  return listNotes(records.note, records.project);
}

export function selectNote(
  { records }: WorkspaceState,
  noteId: string | null | undefined,
): Note | undefined {
  const note = records.note.get(noteId ?? '');
  return note && isNoteLive(note, records.project) ? note : undefined;
}

/** The versions that concurrent edits overrode, last edited first. */
export function selectNoteVersions({ records }: WorkspaceState, noteId: string): NoteVersion[] {
  return [...records.noteVersion.values()]
    .filter(version => version.noteId === noteId)
    .sort((left, right) => compareStrings(right.editedAt, left.editedAt));
}

export function selectHasUnreviewedVersion(state: WorkspaceState, noteId: string): boolean {
  const reviewedIds = selectLocalValue(state, REVIEWED_VERSION_IDS);
  return selectNoteVersions(state, noteId).some(
    ({ versionId }) => !reviewedIds.includes(versionId),
  );
}

export function selectSaveStatus(
  state: WorkspaceState,
  noteId: string,
): 'new' | 'saved' | 'onDevice' | 'unsaved' {
  if (!state.records.note.has(noteId)) {
    return 'new';
  }
  const isQueued = state.pendingMutations.some(({ mutation }) => mutation.entityId === noteId);
  if (!isQueued || state.connection === 'online') {
    return 'saved';
  }
  return state.hasStorageError ? 'unsaved' : 'onDevice';
}
