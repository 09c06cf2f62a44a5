import { listMediaIds } from '../../../server/src/domain/recordings';
import type { Recording } from '../../domain/recordings';
import { type PendingUpload, selectPendingUploads } from '../media/mediaSelectors';
import type { WorkspaceState } from '../workspaceStore';

/** The segments of `recording` that this device has yet to upload, in upload order. */
export function selectRecordingUploads(
  state: WorkspaceState,
  recording: Recording,
): PendingUpload[] {
  const mediaIds = listMediaIds(recording.audioSegments);
  return selectPendingUploads(state).filter(upload => mediaIds.includes(upload.mediaId));
}

/** The segments of `recording` that the server waits for, from any device. */
export function selectPendingMediaIds(state: WorkspaceState, recording: Recording): string[] {
  return listMediaIds(recording.audioSegments).filter(mediaId => {
    const media = state.records.media.get(mediaId);
    return media?.uploadedAt === null && media.deletedAt === null;
  });
}
