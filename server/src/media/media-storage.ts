import type { Readable } from 'node:stream';

export interface FileLocation {
  ownerId: string;
  storageKey: string;
}

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStorage {
  /** Returns the number of bytes written. Throws `storage_unavailable` if the storage refuses them. */
  writeFile(location: FileLocation, content: Readable): Promise<number>;
  openFile(location: FileLocation, range?: ByteRange): Promise<Readable>;
  /** Succeeds if the file does not exist. */
  deleteFile(location: FileLocation): Promise<void>;
  deleteUserFiles(ownerId: string): Promise<void>;
}

/** Injection token: `@Inject(MEDIA_STORAGE) storage: MediaStorage`. */
export const MEDIA_STORAGE = Symbol('MEDIA_STORAGE');
