import type { FileStore, LocalFile } from '../../src/services/FileStore';

export class FakeFileStore implements FileStore {
  readonly urisByKey = new Map<string, string>();
  isFull = false;

  async saveFile(key: string, file: LocalFile): Promise<string> {
    if (this.isFull) {
      throw new Error('No space left on device');
    }
    const uri = `file:///files/${key}/${file.name}`;
    this.urisByKey.set(key, uri);
    return uri;
  }

  async findUri(key: string): Promise<string | null> {
    return this.urisByKey.get(key) ?? null;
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
