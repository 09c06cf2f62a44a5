import type { LocalFile } from './FileStore';

export interface TransferOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** The size of a download so far. Unlike `onProgress`, it also works for a response without a length. */
  onBytesReceived?: (byteCount: number) => void;
}

export interface UploadOptions extends TransferOptions {
  /** Text fields that precede the file in the multipart body. */
  fields?: Record<string, string>;
}

/** Moves files without loading them into JavaScript memory. Both methods reject with an ApiError. */
export interface FileTransfer {
  /** Posts `file` as the multipart field `file` and returns the JSON body of the response. */
  uploadFile: (url: string, file: LocalFile, options: UploadOptions) => Promise<unknown>;
  /** Returns the URI of a temporary file. */
  downloadFile: (url: string, options: TransferOptions) => Promise<string>;
}
