import { compareStrings } from '../../domain/collections';
import type { Recording, RecordingOptions } from '../../domain/recordings';
import { selectUser } from '../account';
import { type LocalValue, selectLocalValue } from '../localValues';
import { memoizeLatest } from '../memoizeLatest';
import type { Tables } from '../records';
import type { WorkspaceState } from '../workspaceStore';

export const ACTIVE_RECORDING_ID: LocalValue<string | null> = {
  key: 'activeRecordingId',
  defaultValue: null,
};

const listLiveRecordings = memoizeLatest((recordings: Tables['recording']) =>
  [...recordings.values()]
    .filter(recording => recording.deletedAt === null)
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
);

/** Newest first. */
export function selectRecordings(state: WorkspaceState): Recording[] {
  return listLiveRecordings(state.records.recording);
}

export function selectRecording(
  state: WorkspaceState,
  recordingId: string | null,
): Recording | undefined {
  const recording = state.records.recording.get(recordingId ?? '');
  return recording?.deletedAt === null ? recording : undefined;
}

/** The recording that this device is making, paused or not. */
export function selectActiveRecordingId(state: WorkspaceState): string | null {
  return selectLocalValue(state, ACTIVE_RECORDING_ID);
}

/** Whether to show transcription controls: the user has AI on and the server has a model. */
export function selectCanTranscribe(state: WorkspaceState): boolean {
  return selectUser(state).aiEnabled && state.capabilities?.transcription === true;
}

/** The language of the latest recording. Audio is kept unless the user decides otherwise each time. */
export function selectDefaultOptions(state: WorkspaceState): RecordingOptions {
  const [latestRecording] = selectRecordings(state);
  const language = latestRecording ? latestRecording.language : selectUser(state).locale;
  return { projectId: null, language, keepAudio: true };
}
