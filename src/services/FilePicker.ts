import type { LocalFile } from './FileStore';

export type FileSource = 'photos' | 'camera' | 'videos' | 'documents';

export interface PickedFile extends LocalFile {
  bytes: number;
}

export class CameraPermissionError extends Error {}

export interface FilePicker {
  /** Resolves to temporary copies of the chosen files, or to none if the user cancels. */
  pickFiles: (source: FileSource) => Promise<PickedFile[]>;
}
