import { v4 as createUuid } from 'uuid';
import {
  RECORDING_DEFAULTS,
  RECORDING_RESULT_DEFAULTS,
} from '../../../server/src/domain/recordings';
import type { AudioSegment, RecordingOptions } from '../../domain/recordings';
import { selectUser } from '../account';
import {
  buildCreate,
  buildUpdate,
  enqueueChanges,
  type Fields,
  type UpdateOptions,
} from '../mutations';
import type { WorkspaceStore } from '../workspaceStore';

/** Returns the new recording's id. */
export function createRecording(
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

export function endRecording(store: WorkspaceStore, recordingId: string): void {
  updateRecording(store, recordingId, { hasEnded: true }, { localFields: { state: 'uploading' } });
}

/** Saves one audio file, whose `mediaId` comes from `UploadQueue.addFile`, and returns the recording's id. */
export function saveAudioAsRecording(
  store: WorkspaceStore,
  segment: AudioSegment,
  projectId: string | null = null,
): string {
  const language = selectUser(store.getState()).locale;
  const recordingId = createRecording(store, { projectId, language, keepAudio: true });
  appendAudioSegment(store, recordingId, segment);
  endRecording(store, recordingId);
  return recordingId;
}
