import type { RecordedAudio } from '../../services/AudioRecorder';
import { type LocalValue, selectLocalValue, setLocalValue } from '../localValues';
import { reserveMedia } from '../media/mediaActions';
import { saveAudioAsRecording } from '../recordings/recordingActions';
import type { WorkspaceStore } from '../workspaceStore';

/** A dictated clip that is not yet transcribed, kept or discarded. `MediaFiles` stores it under `mediaId`. */
interface PendingClip extends Omit<RecordedAudio, 'uri'> {
  mediaId: string;
  projectId: string | null;
}

const PENDING_CLIP: LocalValue<PendingClip | null> = { key: 'pendingClip', defaultValue: null };

export function setPendingClip(store: WorkspaceStore, clip: PendingClip | null): void {
  setLocalValue(store, PENDING_CLIP, clip);
}

/** Saves the clip that was pending when the app was killed, if any, as a recording. */
export function recoverPendingClip(store: WorkspaceStore): void {
  const clip = selectLocalValue(store.getState(), PENDING_CLIP);
  if (clip) {
    const { mediaId, durationSec, projectId } = clip;
    reserveMedia(store, mediaId, clip);
    saveAudioAsRecording(store, { mediaId, durationSec }, projectId);
    setPendingClip(store, null);
  }
}
