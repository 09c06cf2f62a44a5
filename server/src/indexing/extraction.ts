import type { IndexReason } from '../domain/knowledge.js';
import type { Passage } from '../search/chunk-passages.js';

export interface SourceFile {
  content: Uint8Array;
  mime: string;
  /** Present for an uploaded file. */
  fileName?: string;
  /** The charset parameter of a fetched page's Content-Type. */
  charset?: string;
}

/** What the extraction thread receives. */
export interface ExtractionTask extends SourceFile {
  ocrDataDirectory: string | undefined;
}

/** An expected failure is a `reason`, because an error loses its class on the way out of a thread. */
export interface Extraction {
  passages?: Passage[];
  reason?: IndexReason;
  /** Used if the item has no title. */
  title?: string;
  mime?: string;
  pageCount?: number;
  durationSec?: number;
}
