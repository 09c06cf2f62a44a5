/** A file on this device. `uri` is valid only until the app restarts, so it must not be persisted. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

export interface FileStats {
  bytes: number;
  modifiedAtMs: number;
}

/** The app's own file storage. A key has the form `<directory>/<id>` and stays valid across launches. */
export interface FileStore {
  /** Takes over a temporary file, such as a picker's copy or a download, and returns its new URI. */
  saveFile: (key: string, file: LocalFile) => Promise<string>;
  findUri: (key: string) => Promise<string | null>;
  findStats: (key: string) => Promise<FileStats | null>;
  listKeys: (directory: string) => Promise<string[]>;
  removeFile: (key: string) => Promise<void>;
  clearDirectory: (directory: string) => Promise<void>;
  /** Removes every temporary file: downloads, picked and shared copies, and unsaved audio. Never call it while recording. */
  clearCache: () => Promise<void>;
}
