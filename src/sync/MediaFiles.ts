import { BINARY_MIME } from '../../server/src/domain/media';
import type { ApiClient } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import type { FileClient } from '../api/FileClient';
import type { FileStore, LocalFile } from '../services/FileStore';
import type { TransferOptions } from '../services/FileTransfer';
import { selectRetainedMediaIds } from '../store/media/mediaSelectors';
import type { Tables } from '../store/records';
import type { WorkspaceStore } from '../store/workspaceStore';

interface RemoteFile extends Omit<LocalFile, 'uri'> {
  signedPath: string;
}

/** Finds the content of media, on this device if possible and otherwise on the server. */
export class MediaFiles {
  private readonly directory: string;
  private readonly controller = new AbortController();
  private readonly unsubscribe: () => void;
  private readonly activeLoads = new Map<string, Promise<string>>();
  /** Added since launch. They outlive their upload, because a player may have them open. */
  private readonly addedMediaIds = new Set<string>();

  constructor(
    private readonly store: WorkspaceStore,
    private readonly api: ApiClient,
    private readonly fileClient: FileClient,
    private readonly fileStore: FileStore,
  ) {
    this.directory = `${store.getState().userId}/media`;
    this.unsubscribe = store.subscribe((state, previousState) => {
      const { note, media } = state.confirmedRecords;
      const previousRecords = previousState.confirmedRecords;
      if (note.size < previousRecords.note.size || hasNewDeletion(media, previousRecords.media)) {
        Promise.allSettled([this.removeUnusedFiles()]);
      }
    });
    // Files that cannot be removed now are removed at the next launch.
    Promise.allSettled([this.removeUnusedFiles(), fileStore.clearCache()]);
  }

  /** Moves `file` into the app's storage and returns its new URI. */
  addFile(mediaId: string, file: LocalFile): Promise<string> {
    this.addedMediaIds.add(mediaId);
    return this.fileStore.saveFile(this.getKey(mediaId), file);
  }

  async findLocalUri(mediaId: string): Promise<string | null> {
    return this.isDeleted(mediaId) ? null : this.fileStore.findUri(this.getKey(mediaId));
  }

  /** Downloads the image once and keeps it for offline use. */
  getImageUri(mediaId: string): Promise<string> {
    const load =
      this.activeLoads.get(mediaId) ??
      this.loadImage(mediaId).finally(() => this.activeLoads.delete(mediaId));
    this.activeLoads.set(mediaId, load);
    return load;
  }

  /** The local file if there is one, or else a signed URL that supports ranges. */
  async getStreamUri(mediaId: string): Promise<string> {
    const localUri = await this.findLocalUri(mediaId);
    return localUri ?? this.fileClient.getUrl((await this.fetchRemoteFile(mediaId)).signedPath);
  }

  /** The local file if there is one, or else a temporary download. */
  async getLocalFile(mediaId: string, options: TransferOptions): Promise<LocalFile> {
    const media = this.store.getState().records.media.get(mediaId);
    const uri = await this.findLocalUri(mediaId);
    return media && uri
      ? { uri, name: media.fileName, mime: media.mime ?? BINARY_MIME }
      : this.downloadFile(mediaId, options);
  }

  stop(): void {
    this.unsubscribe();
    this.controller.abort();
  }

  private getKey(mediaId: string): string {
    return `${this.directory}/${mediaId}`;
  }

  private isDeleted(mediaId: string): boolean {
    return Boolean(this.store.getState().records.media.get(mediaId)?.deletedAt);
  }

  private async loadImage(mediaId: string): Promise<string> {
    const localUri = await this.findLocalUri(mediaId);
    if (localUri) {
      return localUri;
    }
    const file = await this.downloadFile(mediaId, { signal: this.controller.signal });
    return this.fileStore.saveFile(this.getKey(mediaId), file);
  }

  private async downloadFile(mediaId: string, options: TransferOptions): Promise<LocalFile> {
    const { signedPath, ...file } = await this.fetchRemoteFile(mediaId);
    return { ...file, uri: await this.fileClient.downloadFile(signedPath, options) };
  }

  private async fetchRemoteFile(id: string): Promise<RemoteFile> {
    if (this.store.getState().connection === 'offline') {
      throw new ApiError('network_error');
    }
    const { url, fileName, mime } = await this.api.sendRequest(
      (client, signal) => client.GET('/media/{id}/url', { params: { path: { id } }, signal }),
      { signal: this.controller.signal },
    );
    // The device may know the server by another address than its PUBLIC_URL, as an emulator does.
    const signedPath = url.slice(url.indexOf(`/media/${id}`));
    return { signedPath, name: fileName, mime: mime ?? BINARY_MIME };
  }

  private async removeUnusedFiles(): Promise<void> {
    const storedKeys = await this.fileStore.listKeys(this.directory);
    const state = this.store.getState();
    // Before a full sync has finished, a missing record does not mean that its file is unused.
    if (storedKeys.length === 0 || state.cursor === null) {
      return;
    }
    const retainedIds = [...selectRetainedMediaIds(state), ...this.addedMediaIds].filter(
      id => !this.isDeleted(id),
    );
    const retainedKeys = new Set(retainedIds.map(id => this.getKey(id)));
    const unusedKeys = storedKeys.filter(key => !retainedKeys.has(key));
    await Promise.all(unusedKeys.map(key => this.fileStore.removeFile(key)));
  }
}

function hasNewDeletion(media: Tables['media'], previousMedia: Tables['media']): boolean {
  return (
    media !== previousMedia &&
    [...media.values()].some(
      ({ id, deletedAt }) => deletedAt !== null && previousMedia.get(id)?.deletedAt === null,
    )
  );
}
