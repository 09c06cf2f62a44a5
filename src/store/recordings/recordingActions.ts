import { v4 as createUuid } from 'uuid';
import {
  RECORDING_DEFAULTS,
  RECORDING_RESULT_DEFAULTS,
} from '../../../server/src/domain/recordings';
import type { ActionItem, AudioSegment, RecordingOptions } from '../../domain/recordings';
import { deleteRecord, restoreRecord } from '../deletion';
import { setLocalValue } from '../localValues';
import {
  buildCreate,
  buildUpdate,
  enqueueChanges,
  type Fields,
  type UpdateOptions,
} from '../mutations';
import { selectOwnProjectId, selectWritableProjectId } from '../projects/projectSelectors';
import { createTasks } from '../tasks/taskActions';
import type { WorkspaceStore } from '../workspaceStore';
import {
  ACTIVE_RECORDING_ID,
  selectActiveRecordingId,
  selectDefaultOptions,
} from './recordingSelectors';

/** Returns the new recording's id. */
function createRecording(
  store: WorkspaceStore,
  { projectId, ...options }: RecordingOptions,
): string {
  const id = createUuid();
  enqueueChanges(store, [
    buildCreate('recording', id, { ...RECORDING_DEFAULTS, ...options }, RECORDING_RESULT_DEFAULTS),
  ]);
  // A mutation of its own: if the project was deleted on another device, only this one is rejected.
  if (projectId !== null) {
    updateRecording(store, id, { projectId });
  }
  return id;
}

export function updateRecording(
  store: WorkspaceStore,
  recordingId: string,
  fields: Fields<'recording'>,
  options?: UpdateOptions<'recording'>,
): void {
  enqueueChanges(store, [buildUpdate('recording', recordingId, fields, options)]);
}

export function appendAudioSegment(
  store: WorkspaceStore,
  recordingId: string,
  segment: AudioSegment,
): void {
  const segments = store.getState().records.recording.get(recordingId)?.audioSegments ?? [];
  updateRecording(store, recordingId, { audioSegments: [...segments, segment] });
}

function endRecording(store: WorkspaceStore, recordingId: string): void {
  updateRecording(store, recordingId, { hasEnded: true }, { localFields: { state: 'uploading' } });
}

export function beginActiveRecording(store: WorkspaceStore, options: RecordingOptions): void {
  setLocalValue(store, ACTIVE_RECORDING_ID, createRecording(store, options));
}

/** Ends the recording that this device is making, if any. One without audio is deleted. */
export function endActiveRecording(store: WorkspaceStore): void {
  const recordingId = selectActiveRecordingId(store.getState());
  if (recordingId === null) {
    return;
  }
  if (store.getState().records.recording.get(recordingId)?.audioSegments.length === 0) {
    deleteRecord(store, 'recording', recordingId);
  }
  endRecording(store, recordingId);
  setLocalValue(store, ACTIVE_RECORDING_ID, null);
}

/** Saves one audio file, whose `mediaId` comes from `UploadQueue.addFile`, and returns the recording's id. */
export function saveAudioAsRecording(
  store: WorkspaceStore,
  segment: AudioSegment,
  projectId: string | null = null,
): string {
  const recordingId = createRecording(store, {
    ...selectDefaultOptions(store.getState()),
    projectId: selectOwnProjectId(store.getState(), projectId),
  });
  appendAudioSegment(store, recordingId, segment);
  endRecording(store, recordingId);
  return recordingId;
}

/** The task takes the item's id, so every device shows the item as added and none adds it twice. */
export function addActionItemAsTask(
  store: WorkspaceStore,
  item: ActionItem,
  projectId: string | null,
): void {
  const state = store.getState();
  if (state.records.task.has(item.id)) {
    restoreRecord(store, 'task', item.id);
  } else {
    createTasks(store, [{ ...item, projectId: selectWritableProjectId(state, projectId) }]);
  }
}
