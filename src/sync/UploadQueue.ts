import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { MAX_FILE_BYTES } from '../../server/src/domain/limits';
import { ApiError, type ErrorCode, getErrorCode } from '../api/ApiError';
import type { FileClient } from '../api/FileClient';
import type { PickedFile } from '../services/FilePicker';
import {
  dequeueUpload,
  type ReservedMedia,
  reserveMedia,
  retryUpload,
  setUploadError,
} from '../store/media/mediaActions';
import {
  type PendingUpload,
  selectNextUpload,
  selectPendingUpload,
  selectPendingUploads,
} from '../store/media/mediaSelectors';
import type { WorkspaceStore } from '../store/workspaceStore';
import type { MediaFiles } from './MediaFiles';

/** Failures that are retried at launch and on reconnect. The others wait for the user. */
const TRANSIENT_ERROR_CODES: (ErrorCode | null)[] = [
  'network_error',
  'timeout',
  'unauthorized',
  'rate_limited',
  'internal_error',
  'storage_unavailable',
];

interface UploadProgress {
  /** Null while no upload is running. */
  mediaId: string | null;
  percent: number;
}

/** Uploads the store's pending files, one at a time and in order. */
export class UploadQueue {
  /** Separate from the workspace store, so that progress events trigger no persistence or list selectors. */
  readonly progressStore = createStore<UploadProgress>(() => ({ mediaId: null, percent: 0 }));
  private readonly unsubscribe: () => void;
  private readonly uploadedMediaIds = new Set<string>();
  private activeUpload?: { mediaId: string; controller: AbortController };
  private isStopped = false;

  constructor(
    private readonly store: WorkspaceStore,
    private readonly fileClient: FileClient,
    private readonly mediaFiles: MediaFiles,
  ) {
    this.unsubscribe = store.subscribe((state, previousState) => {
      if (state.connection === 'online' && previousState.connection !== 'online') {
        this.retryTransientFailures();
      }
      this.dequeueReceivedUploads();
      this.abortObsoleteUpload();
      this.startNextUpload();
    });
    this.retryTransientFailures();
    this.startNextUpload();
  }

  /** Moves `file` into the app's storage and queues it. Records can reference the returned id at once. */
  async addFile(file: PickedFile): Promise<ReservedMedia> {
    if (file.bytes > MAX_FILE_BYTES) {
      throw new ApiError('file_too_large');
    }
    const mediaId = createUuid();
    await this.mediaFiles.addFile(mediaId, file);
    return reserveMedia(this.store, mediaId, file);
  }

  /** Whether the upload has succeeded since launch, which its media record shows only after the next pull. */
  hasUploaded(mediaId: string): boolean {
    return this.uploadedMediaIds.has(mediaId);
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.activeUpload?.controller.abort();
  }

  private retryTransientFailures(): void {
    selectPendingUploads(this.store.getState())
      .filter(upload => TRANSIENT_ERROR_CODES.includes(upload.errorCode))
      .forEach(upload => retryUpload(this.store, upload.mediaId));
  }

  /** A request that failed or was aborted may still have reached the server. */
  private dequeueReceivedUploads(): void {
    const state = this.store.getState();
    selectPendingUploads(state)
      .filter(({ mediaId, errorCode }) => errorCode && state.records.media.get(mediaId)?.uploadedAt)
      .forEach(upload => dequeueUpload(this.store, upload.mediaId));
  }

  private abortObsoleteUpload(): void {
    if (!this.activeUpload) {
      return;
    }
    const state = this.store.getState();
    const upload = selectPendingUpload(state, this.activeUpload.mediaId);
    if (state.connection === 'offline' || !upload || upload.errorCode === 'cancelled') {
      this.activeUpload.controller.abort();
    }
  }

  private async startNextUpload(): Promise<void> {
    const upload = selectNextUpload(this.store.getState());
    if (!upload || this.activeUpload || this.isStopped) {
      return;
    }
    const { mediaId } = upload;
    const controller = new AbortController();
    this.activeUpload = { mediaId, controller };
    this.progressStore.setState({ mediaId, percent: 0 });
    try {
      await this.sendFile(upload, controller.signal);
      this.uploadedMediaIds.add(mediaId);
      dequeueUpload(this.store, mediaId);
    } catch (error) {
      if (!controller.signal.aborted) {
        setUploadError(this.store, mediaId, getErrorCode(error));
      }
    }
    this.activeUpload = undefined;
    this.progressStore.setState({ mediaId: null });
    this.startNextUpload();
  }

  private async sendFile(
    { mediaId, name, mime }: PendingUpload,
    signal: AbortSignal,
  ): Promise<void> {
    const uri = await this.mediaFiles.findLocalUri(mediaId);
    if (uri === null) {
      throw new ApiError('file_missing');
    }
    const onProgress = (fraction: number): void =>
      this.progressStore.setState({ percent: Math.floor(fraction * 100) });
    await this.fileClient.uploadFile(
      `/media?id=${mediaId}`,
      { uri, name, mime },
      { signal, onProgress },
    );
  }
}
