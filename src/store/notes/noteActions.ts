import { v4 as createUuid } from 'uuid';
import { MAX_NOTE_BLOCK_COUNT, parseNoteText } from '../../../server/src/domain/note-content';
import type { Note, NoteBlock, NoteVersion } from '../../api/types';
import { buildBlock, buildTextBlock, isNoteEmpty } from '../../domain/notes/blocks';
import { deleteRecord } from '../deletion';
import { selectLocalValue, setLocalValue } from '../localValues';
import { buildCreate, buildUpdate, enqueueChanges, type Fields } from '../mutations';
import { selectProject } from '../projects/projectSelectors';
import type { WorkspaceStore } from '../workspaceStore';
import { REVIEWED_VERSION_IDS, selectNote, selectNoteVersions } from './noteSelectors';

export function createNote(
  store: WorkspaceStore,
  noteId: string,
  fields: Pick<Note, 'title' | 'blocks' | 'projectId'>,
  createdAt?: string,
): void {
  enqueueChanges(
    store,
    [
      buildCreate(
        'note',
        noteId,
        { ...fields, ...buildBlockFields(fields.blocks, null) },
        { ownerId: getOwnerId(store, fields.projectId) },
      ),
    ],
    createdAt,
  );
}

/** Each line of `text` becomes a block; `# ` and `[] ` prefixes are read. Returns the note's id. */
export function createNoteFromText(
  store: WorkspaceStore,
  { title, text, projectId = null }: { title: string; text: string; projectId?: string | null },
  noteId = createUuid(),
  createdAt?: string,
): string {
  const lineBlocks = parseNoteText(text).map(buildBlock);
  const blocks =
    lineBlocks.length > MAX_NOTE_BLOCK_COUNT ? [buildTextBlock('paragraph', text)] : lineBlocks;
  createNote(store, noteId, { title, blocks, projectId }, createdAt);
  return noteId;
}

export function buildBlockFields(
  blocks: NoteBlock[],
  baseVersionId: string | null,
): Required<Pick<Fields<'note'>, 'blocks' | 'versionId' | 'baseVersionId'>> {
  return { blocks, versionId: createUuid(), baseVersionId };
}

export function autosaveNote(store: WorkspaceStore, noteId: string, fields: Fields<'note'>): void {
  enqueueChanges(store, [buildUpdate('note', noteId, fields, { isAutosave: true })]);
}

export function moveNote(store: WorkspaceStore, noteId: string, projectId: string | null): void {
  const localFields = { ownerId: getOwnerId(store, projectId) };
  enqueueChanges(store, [buildUpdate('note', noteId, { projectId }, { localFields })]);
}

/** The write is based on `version`, so the server keeps the current blocks as an overridden version in turn. */
export function restoreNoteVersion(store: WorkspaceStore, version: NoteVersion): void {
  enqueueChanges(store, [
    buildUpdate('note', version.noteId, buildBlockFields(version.blocks, version.versionId)),
  ]);
}

/** Also drops the ids of versions that no longer exist. */
export function markVersionsReviewed(store: WorkspaceStore, noteId: string): void {
  const state = store.getState();
  const reviewedIds = selectLocalValue(state, REVIEWED_VERSION_IDS);
  const versionIds = [...state.records.noteVersion.values()]
    .filter(version => version.noteId === noteId || reviewedIds.includes(version.versionId))
    .map(version => version.versionId);
  setLocalValue(store, REVIEWED_VERSION_IDS, versionIds);
}

/** An empty note stays if someone was invited to it or it has a version to restore. */
export function discardNoteIfEmpty(store: WorkspaceStore, noteId: string): void {
  const state = store.getState();
  const note = selectNote(state, noteId);
  const isShared = [...state.records.share.values()].some(share => share.itemId === noteId);
  const hasVersions = selectNoteVersions(state, noteId).length > 0;
  if (note?.ownerId === state.userId && isNoteEmpty(note) && !isShared && !hasVersions) {
    deleteRecord(store, 'note', noteId);
  }
}

function getOwnerId(store: WorkspaceStore, projectId: string | null): string {
  const state = store.getState();
  return selectProject(state, projectId)?.ownerId ?? state.userId;
}
