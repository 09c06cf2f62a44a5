import { ApiError, type ErrorCode } from '../../src/api/ApiError';
import type { LocalFile } from '../../src/services/FileStore';
import type { FileTransfer, TransferOptions, UploadOptions } from '../../src/services/FileTransfer';

interface FakeUpload extends UploadOptions {
  url: string;
  file: LocalFile;
  /** Completes a paused upload. */
  sendResponse: () => void;
}

export class FakeFileTransfer implements FileTransfer {
  readonly uploads: FakeUpload[] = [];
  readonly downloads: ({ url: string } & TransferOptions)[] = [];
  /** While set, every transfer fails with this code. */
  errorCode?: ErrorCode;
  /** While true, a new upload waits for its `sendResponse`. */
  isPaused = false;
  /** While true, a new download ends only when it is cancelled. */
  isDownloadStalled = false;
  uploadResponseBody: unknown = {};

  uploadFile(url: string, file: LocalFile, options: UploadOptions): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const sendResponse = (): void =>
        this.errorCode ? reject(new ApiError(this.errorCode)) : resolve(this.uploadResponseBody);
      options.signal?.addEventListener('abort', () => reject(new ApiError('cancelled')));
      this.uploads.push({ ...options, url, file, sendResponse });
      if (!this.isPaused) {
        sendResponse();
      }
    });
  }

  async downloadFile(url: string, options: TransferOptions): Promise<string> {
    this.downloads.push({ ...options, url });
    if (this.isDownloadStalled) {
      await new Promise(resolve => options.signal?.addEventListener('abort', resolve));
      throw new ApiError('cancelled');
    }
    if (this.errorCode) {
      throw new ApiError(this.errorCode);
    }
    return `file:///cache/download-${this.downloads.length}`;
  }
}
