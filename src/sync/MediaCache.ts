import { BYTES_PER_MB } from '../../server/src/domain/limits';
import type { FileStats, FileStore, LocalFile } from '../services/FileStore';
import {
  selectPendingUpload,
  selectPendingUploads,
  selectRetainedMediaIds,
} from '../store/media/mediaSelectors';
import type { WorkspaceState, WorkspaceStore } from '../store/workspaceStore';

/** Counts only the files that the server has too. */
const MAX_CACHE_BYTES = 500 * BYTES_PER_MB;

/** Stores the content of media on this device, and removes what is unused or exceeds MAX_CACHE_BYTES. */
export class MediaCache {
  private readonly directory: string;
  private readonly unsubscribe: () => void;
  /** Added since launch. A record may not reference them yet, or a player may have them open. */
  private readonly addedIds = new Set<string>();
  /** Since launch. A file without an entry counts as used when it was written. */
  private readonly usedAtMsById = new Map<string, number>();
  private readonly statsById = new Map<string, FileStats>();

  constructor(
    private readonly store: WorkspaceStore,
    private readonly fileStore: FileStore,
  ) {
    this.directory = `${store.getState().userId}/media`;
    // Files that cannot be removed now are removed at the next launch, so failures are ignored.
    this.unsubscribe = store.subscribe((state, previousState) => {
      if (hasLostReference(state, previousState)) {
        Promise.allSettled([this.removeUnusedFiles()]);
      }
      if (selectPendingUploads(state).length < selectPendingUploads(previousState).length) {
        Promise.allSettled([this.evictExcessFiles()]);
      }
    });
    Promise.allSettled([
      this.removeUnusedFiles().then(() => this.evictExcessFiles()),
      fileStore.clearCache(),
    ]);
  }

  /** Takes over a file that the server does not have yet, and returns its new URI. */
  addFile(mediaId: string, file: LocalFile): Promise<string> {
    this.addedIds.add(mediaId);
    return this.saveFile(mediaId, file);
  }

  /** Takes over a file that was downloaded, and returns its new URI. */
  async addDownload(mediaId: string, file: LocalFile): Promise<string> {
    const uri = await this.saveFile(mediaId, file);
    Promise.allSettled([this.evictExcessFiles()]);
    return uri;
  }

  async findUri(mediaId: string): Promise<string | null> {
    this.usedAtMsById.set(mediaId, Date.now());
    return this.isDeleted(mediaId) ? null : this.fileStore.findUri(this.getKey(mediaId));
  }

  stop(): void {
    this.unsubscribe();
  }

  private saveFile(mediaId: string, file: LocalFile): Promise<string> {
    this.usedAtMsById.set(mediaId, Date.now());
    return this.fileStore.saveFile(this.getKey(mediaId), file);
  }

  private async removeUnusedFiles(): Promise<void> {
    const storedIds = await this.listRemovalCandidates();
    if (storedIds.length === 0) {
      return;
    }
    const retainedIds = new Set([
      ...selectRetainedMediaIds(this.store.getState()),
      ...this.addedIds,
    ]);
    const unusedIds = storedIds.filter(id => !retainedIds.has(id) || this.isDeleted(id));
    await Promise.all(unusedIds.map(id => this.fileStore.removeFile(this.getKey(id))));
  }

  /** Evicts the least recently used files first. */
  private async evictExcessFiles(): Promise<void> {
    const uploadedIds = (await this.listRemovalCandidates()).filter(id => this.isUploaded(id));
    const files = await Promise.all(
      uploadedIds.map(async id => {
        const { bytes = 0, modifiedAtMs = 0 } = (await this.findStats(id)) ?? {};
        return { id, bytes, usedAtMs: this.usedAtMsById.get(id) ?? modifiedAtMs };
      }),
    );
    let totalBytes = 0;
    for (const { id, bytes } of files.sort((left, right) => right.usedAtMs - left.usedAtMs)) {
      totalBytes += bytes;
      if (totalBytes > MAX_CACHE_BYTES) {
        await this.fileStore.removeFile(this.getKey(id));
      }
    }
  }

  /** Returns no id before a full sync has finished, because until then a file's record may be missing. */
  private async listRemovalCandidates(): Promise<string[]> {
    const keys = await this.fileStore.listKeys(this.directory);
    const hasSynced = this.store.getState().cursor !== null;
    return hasSynced ? keys.map(key => key.slice(this.directory.length + 1)) : [];
  }

  private async findStats(mediaId: string): Promise<FileStats | null> {
    const stats =
      this.statsById.get(mediaId) ?? (await this.fileStore.findStats(this.getKey(mediaId)));
    if (stats) {
      this.statsById.set(mediaId, stats);
    }
    return stats;
  }

  private getKey(mediaId: string): string {
    return `${this.directory}/${mediaId}`;
  }

  private isDeleted(mediaId: string): boolean {
    return Boolean(this.store.getState().records.media.get(mediaId)?.deletedAt);
  }

  private isUploaded(mediaId: string): boolean {
    const state = this.store.getState();
    const isUnreserved = this.addedIds.has(mediaId) && !state.records.media.has(mediaId);
    return !isUnreserved && !selectPendingUpload(state, mediaId);
  }
}

/** True if a note has left the device or the server has deleted media. */
function hasLostReference(state: WorkspaceState, previousState: WorkspaceState): boolean {
  const { note, media } = state.confirmedRecords;
  const previous = previousState.confirmedRecords;
  return (
    note.size < previous.note.size ||
    (media !== previous.media &&
      [...media.values()].some(
        ({ id, deletedAt }) => deletedAt !== null && previous.media.get(id)?.deletedAt === null,
      ))
  );
}
