import { BYTES_PER_MB } from '../../../server/src/domain/limits';
import type { ErrorCode } from '../../api/ApiError';
import { hasAudio } from '../../domain/recordings';
import { selectUsage } from '../account';
import { type LocalValue, selectLocalValue } from '../localValues';
import type { WorkspaceState } from '../workspaceStore';

/** A file in the app's storage whose content the server does not have yet. */
export interface PendingUpload {
  mediaId: string;
  name: string;
  mime: string;
  bytes: number;
  /** Set after a failure. The queue skips the upload until it is cleared. */
  errorCode: ErrorCode | null;
}

export const PENDING_UPLOADS: LocalValue<PendingUpload[]> = {
  key: 'pendingUploads',
  defaultValue: [],
};

/** In upload order, without the uploads whose media was deleted or purged. */
export function selectPendingUploads(state: WorkspaceState): PendingUpload[] {
  return selectLocalValue(state, PENDING_UPLOADS).filter(
    upload => state.records.media.get(upload.mediaId)?.deletedAt === null,
  );
}

export function selectPendingUpload(
  state: WorkspaceState,
  mediaId: string | null,
): PendingUpload | undefined {
  return selectPendingUploads(state).find(upload => upload.mediaId === mediaId);
}

/** An upload can start once the server has confirmed the record that reserves its id. */
export function selectNextUpload(state: WorkspaceState): PendingUpload | undefined {
  if (state.connection !== 'online') {
    return undefined;
  }
  return selectPendingUploads(state).find(
    upload => upload.errorCode === null && state.confirmedRecords.media.has(upload.mediaId),
  );
}

/** What remains of the storage quota after the pending uploads. Unlimited before the first sync. */
export function selectAvailableBytes(state: WorkspaceState): number {
  const usage = selectUsage(state);
  // A failed upload can outlive its item or block, and the user then has no way to cancel it.
  const pendingBytes = selectPendingUploads(state)
    .filter(upload => upload.errorCode === null)
    .reduce((sum, upload) => sum + upload.bytes, 0);
  return usage
    ? (usage.limits.storageMb - usage.storageMb) * BYTES_PER_MB - pendingBytes
    : Infinity;
}

/** The media whose files may stay on the device: pending uploads, images, documents and recordings' audio. */
export function selectRetainedMediaIds(state: WorkspaceState): string[] {
  const { media, note, noteVersion, recording } = state.records;
  const ownFiles = [...media.values()].filter(
    ({ kind, deletedAt }) => (kind === 'image' || kind === 'document') && deletedAt === null,
  );
  const blocks = [...note.values(), ...noteVersion.values()].flatMap(record => record.blocks);
  const audioSegments = [...recording.values()]
    .filter(hasAudio)
    .flatMap(record => record.audioSegments);
  return [
    ...selectPendingUploads(state).map(upload => upload.mediaId),
    ...ownFiles.map(file => file.id),
    ...blocks.flatMap(block => block.imageId ?? []),
    ...audioSegments.map(segment => segment.mediaId),
  ];
}
