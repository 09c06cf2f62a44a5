import type { LocalFile } from '../services/FileStore';
import type { FileTransfer, TransferOptions, UploadOptions } from '../services/FileTransfer';
import { ApiError } from './ApiError';
import type { Session } from './types';

/** ApiClient's counterpart for routes that take or return a file. `path` may include a query. */
export class FileClient {
  constructor(
    private readonly fileTransfer: FileTransfer,
    private readonly session: Session,
    private readonly onUnauthorized: (error: ApiError) => void,
  ) {}

  getUrl(path: string): string {
    return this.session.serverUrl + path;
  }

  /** Returns the response body, or throws an ApiError. */
  uploadFile<Data>(path: string, file: LocalFile, options?: UploadOptions): Promise<Data> {
    return this.runAuthenticated(
      headers =>
        this.fileTransfer.uploadFile(this.getUrl(path), file, {
          ...options,
          headers,
        }) as Promise<Data>,
    );
  }

  /** Returns the URI of a temporary file, or throws an ApiError. */
  downloadFile(path: string, options?: TransferOptions): Promise<string> {
    return this.runAuthenticated(headers =>
      this.fileTransfer.downloadFile(this.getUrl(path), { ...options, headers }),
    );
  }

  private async runAuthenticated<Result>(
    runTransfer: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await runTransfer({ Authorization: `Bearer ${this.session.token}` });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'unauthorized') {
        this.onUnauthorized(error);
      }
      throw error;
    }
  }
}
