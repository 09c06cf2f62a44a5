import type { FileStats, FileStore, LocalFile } from '../../src/services/FileStore';

export class FakeFileStore implements FileStore {
  readonly urisByKey = new Map<string, string>();
  isFull = false;
  bytesPerFile = 2048;
  private readonly savedAtMsByKey = new Map<string, number>();

  async saveFile(key: string, file: LocalFile): Promise<string> {
    if (this.isFull) {
      throw new Error('No space left on device');
    }
    const uri = `file:///files/${key}/${file.name}`;
    this.urisByKey.set(key, uri);
    this.savedAtMsByKey.set(key, Date.now());
    return uri;
  }

  async findUri(key: string): Promise<string | null> {
    return this.urisByKey.get(key) ?? null;
  }

  async findStats(key: string): Promise<FileStats | null> {
    const modifiedAtMs = this.savedAtMsByKey.get(key) ?? 0;
    return this.urisByKey.has(key) ? { bytes: this.bytesPerFile, modifiedAtMs } : null;
  }

  async listKeys(directory: string): Promise<string[]> {
    return [...this.urisByKey.keys()].filter(key => key.startsWith(`${directory}/`));
  }

  async removeFile(key: string): Promise<void> {
    this.urisByKey.delete(key);
  }

  async clearDirectory(directory: string): Promise<void> {
    (await this.listKeys(directory)).forEach(key => this.urisByKey.delete(key));
  }

  clearCache(): Promise<void> {
    return Promise.resolve();
  }
}
