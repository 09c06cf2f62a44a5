import { BINARY_MIME } from '../../server/src/domain/media';
import type { ApiClient } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import type { FileClient } from '../api/FileClient';
import type { FileStore, LocalFile } from '../services/FileStore';
import type { TransferOptions } from '../services/FileTransfer';
import type { WorkspaceStore } from '../store/workspaceStore';
import { MediaCache } from './MediaCache';

interface RemoteFile extends Omit<LocalFile, 'uri'> {
  signedPath: string;
}

/** Finds the content of media, on this device if possible and otherwise on the server. */
export class MediaFiles {
  private readonly cache: MediaCache;
  private readonly controller = new AbortController();
  private readonly activeLoads = new Map<string, Promise<string>>();

  constructor(
    private readonly store: WorkspaceStore,
    private readonly api: ApiClient,
    private readonly fileClient: FileClient,
    fileStore: FileStore,
  ) {
    this.cache = new MediaCache(store, fileStore);
  }

  /** Moves `file` into the app's storage and returns its new URI. */
  addFile(mediaId: string, file: LocalFile): Promise<string> {
    return this.cache.addFile(mediaId, file);
  }

  findLocalUri(mediaId: string): Promise<string | null> {
    return this.cache.findUri(mediaId);
  }

  /** Downloads the file once and keeps it for offline use. */
  getCachedUri(mediaId: string): Promise<string> {
    const load =
      this.activeLoads.get(mediaId) ??
      this.loadIntoCache(mediaId).finally(() => this.activeLoads.delete(mediaId));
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
    this.cache.stop();
    this.controller.abort();
  }

  private async loadIntoCache(mediaId: string): Promise<string> {
    const localUri = await this.findLocalUri(mediaId);
    if (localUri) {
      return localUri;
    }
    const file = await this.downloadFile(mediaId, { signal: this.controller.signal });
    return this.cache.addDownload(mediaId, file);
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
}
