import { v5 as createNameUuid, v4 as createUuid } from 'uuid';
import {
  type Capture,
  type CaptureDraft,
  type DraftFields,
  getDraftEventTimes,
  isDraftBlank,
} from '../../domain/capture/drafts';
import { toDateString } from '../../domain/dates';
import { createEvent } from '../events/eventActions';
import { buildCreate, buildUpdate, enqueueChanges } from '../mutations';
import { createNoteFromText } from '../notes/noteActions';
import { createTasks, type Undo } from '../tasks/taskActions';
import type { WorkspaceStore } from '../workspaceStore';
import { selectCapture, selectDraftProjectId } from './captureSelectors';

/** Returns the new capture's id. */
export function createCapture(
  store: WorkspaceStore,
  input: string,
  drafts: CaptureDraft[],
): string {
  const captureId = createUuid();
  enqueueChanges(store, [buildCreate('capture', captureId, { input, drafts, state: 'draft' })]);
  return captureId;
}

export function updateDraft(
  store: WorkspaceStore,
  captureId: string,
  draftId: string,
  fields: Partial<DraftFields>,
): void {
  const drafts = getDrafts(store, captureId);
  setDrafts(
    store,
    captureId,
    drafts.map(draft => (draft.id === draftId ? { ...draft, ...fields } : draft)),
  );
}

export function removeDraft(store: WorkspaceStore, captureId: string, draft: CaptureDraft): Undo {
  const index = getDrafts(store, captureId).findIndex(({ id }) => id === draft.id);
  const getOtherDrafts = (): CaptureDraft[] =>
    getDrafts(store, captureId).filter(({ id }) => id !== draft.id);
  setDrafts(store, captureId, getOtherDrafts());
  return () => {
    const otherDrafts = getOtherDrafts();
    setDrafts(store, captureId, [
      ...otherDrafts.slice(0, index),
      draft,
      ...otherDrafts.slice(index),
    ]);
  };
}

export function discardCapture(store: WorkspaceStore, captureId: string): Undo {
  setCaptureState(store, captureId, 'discarded');
  return () => setCaptureState(store, captureId, 'draft');
}

/** Creates a record from each draft that has text, and returns their count. */
export function saveCapture(store: WorkspaceStore, captureId: string): number {
  const drafts = getDrafts(store, captureId).filter(draft => !isDraftBlank(draft));
  // With the capture's timestamp, a late save from another device loses to edits of the records.
  const createdAt = selectCapture(store.getState(), captureId)?.createdAt;
  for (const { id, ...fields } of drafts) {
    // A derived id makes two devices that save the same draft write one record.
    createRecordFromDraft(store, fields, createNameUuid(fields.type, id), createdAt);
  }
  setCaptureState(store, captureId, 'saved');
  return drafts.length;
}

/** Creates a task, an event or a note, and returns its id. */
export function createRecordFromDraft(
  store: WorkspaceStore,
  draft: DraftFields,
  recordId = createUuid(),
  createdAt?: string,
): string {
  const { type, notes, ...taskFields } = draft;
  const title = draft.title.trim();
  const projectId = selectDraftProjectId(store.getState(), draft);
  switch (type) {
    case 'task':
      createTasks(
        store,
        [{ ...taskFields, id: recordId, title, notes: notes || null, projectId }],
        createdAt,
      );
      return recordId;
    case 'event': {
      const times = getDraftEventTimes(draft, toDateString(new Date()));
      return createEvent(
        store,
        { ...times, title, notes: notes || null, projectId },
        recordId,
        createdAt,
      );
    }
    case 'note':
      return createNoteFromText(
        store,
        { title, text: notes ?? '', projectId },
        recordId,
        createdAt,
      );
  }
}

function getDrafts(store: WorkspaceStore, captureId: string): CaptureDraft[] {
  return selectCapture(store.getState(), captureId)?.drafts ?? [];
}

function setDrafts(store: WorkspaceStore, captureId: string, drafts: CaptureDraft[]): void {
  enqueueChanges(store, [buildUpdate('capture', captureId, { drafts }, { isAutosave: true })]);
}

function setCaptureState(store: WorkspaceStore, captureId: string, state: Capture['state']): void {
  enqueueChanges(store, [buildUpdate('capture', captureId, { state })]);
}
