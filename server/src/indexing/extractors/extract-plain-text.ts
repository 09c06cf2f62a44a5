import type { Extraction, SourceFile } from '../extraction.js';
import { decodeText } from './decode-text.js';

const MAX_BOM_BYTES = 3;

/** Plain text, Markdown and CSV. */
export function extractPlainText(file: SourceFile): Extraction {
  // Only a BOM counts here: a <meta charset> in such a file is a quotation, not a declaration.
  const text = decodeText(file, { maxBytes: MAX_BOM_BYTES });
  return text === undefined ? { reason: 'undecodable_text' } : { passages: [{ text }] };
}
