import type { FilePicker, FileSource, PickedFile } from '../../src/services/FilePicker';

export class FakeFilePicker implements FilePicker {
  readonly openedSources: FileSource[] = [];
  /** What the user picks. Empty simulates Cancel. */
  files: PickedFile[] = [];
  error?: Error;

  async pickFiles(source: FileSource): Promise<PickedFile[]> {
    this.openedSources.push(source);
    if (this.error) {
      throw this.error;
    }
    return this.files;
  }
}
