import type { LocalFile } from './FileStore';

/** The system's share sheet. Dismissing it is not an error. */
export interface ShareSheet {
  /** `text` may be a URL. */
  shareText: (text: string) => Promise<void>;
  shareFile: (file: LocalFile) => Promise<void>;
}
