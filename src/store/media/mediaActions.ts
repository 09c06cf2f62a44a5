import { MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { getMediaKind } from '../../../server/src/domain/media';
import type { ErrorCode } from '../../api/ApiError';
import type { PickedFile } from '../../services/FilePicker';
import { setLocalValue } from '../localValues';
import { buildCreate, buildUpdate, enqueueChanges } from '../mutations';
import type { EntityRecord } from '../records';
import type { WorkspaceStore } from '../workspaceStore';
import { PENDING_UPLOADS, type PendingUpload, selectPendingUploads } from './mediaSelectors';

export type ReservedMedia = Pick<EntityRecord<'media'>, 'id' | 'fileName' | 'kind' | 'bytes'>;

function updateUploads(
  store: WorkspaceStore,
  getUploads: (uploads: PendingUpload[]) => PendingUpload[],
): void {
  setLocalValue(store, PENDING_UPLOADS, getUploads(selectPendingUploads(store.getState())));
}

/** Creates the media record and queues the upload. Screens call `useAddFiles`, which stores the file first. */
export function reserveMedia(
  store: WorkspaceStore,
  mediaId: string,
  { name, mime, bytes }: Omit<PickedFile, 'uri'>,
): ReservedMedia {
  const fields = { fileName: name.slice(-MAX_TITLE_LENGTH), kind: getMediaKind(mime), bytes };
  enqueueChanges(store, [buildCreate('media', mediaId, fields, { mime: null, uploadedAt: null })]);
  updateUploads(store, uploads => [...uploads, { mediaId, name, mime, bytes, errorCode: null }]);
  return { id: mediaId, ...fields };
}

export function setUploadError(
  store: WorkspaceStore,
  mediaId: string,
  errorCode: ErrorCode | null,
): void {
  updateUploads(store, uploads =>
    uploads.map(upload => (upload.mediaId === mediaId ? { ...upload, errorCode } : upload)),
  );
}

export function retryUpload(store: WorkspaceStore, mediaId: string): void {
  setUploadError(store, mediaId, null);
}

/** Stops the uploads and keeps their files, until `retryUpload` is called. */
export function suspendUploads(store: WorkspaceStore, mediaIds: string[]): void {
  updateUploads(store, uploads =>
    uploads.map(upload =>
      mediaIds.includes(upload.mediaId) ? { ...upload, errorCode: 'cancelled' } : upload,
    ),
  );
}

export function dequeueUpload(store: WorkspaceStore, mediaId: string): void {
  updateUploads(store, uploads => uploads.filter(upload => upload.mediaId !== mediaId));
}

/** Also deletes the media, in case the server has already received the content. */
export function cancelUpload(store: WorkspaceStore, mediaId: string): void {
  enqueueChanges(store, [buildUpdate('media', mediaId, { deletedAt: new Date().toISOString() })]);
  dequeueUpload(store, mediaId);
}
