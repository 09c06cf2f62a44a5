import type { LocalFile } from '../../src/services/FileStore';
import type { ShareSheet } from '../../src/services/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: LocalFile[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(file: LocalFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
