import { sanitizeText } from '../common/text.js';
import type { ItemSection } from '../knowledge/knowledge-items.dto.js';
import type { Passage } from '../search/chunk-passages.js';

/** Keeps a page of `GET /knowledge-items/:id/text` small, however long the document is. */
const MAX_SECTION_LENGTH = 8000;
/** In order of preference. */
const SEPARATORS = ['\n\n', '.\n', '\n', '. ', ' '];

/** Normalizes extracted text, splits long passages and drops blank ones. */
export function buildSections(passages: Passage[]): ItemSection[] {
  return passages.flatMap(({ text, page = null, startSec = null }) =>
    splitText(text.replace(/\r\n?/g, '\n'))
      .map(part => ({ text: sanitizeText(part).trim(), page, startSec }))
      .filter(section => section.text !== ''),
  );
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  let offset = 0;
  while (text.length - offset > MAX_SECTION_LENGTH) {
    const partLength = findSplitIndex(text.slice(offset, offset + MAX_SECTION_LENGTH));
    parts.push(text.slice(offset, offset + partLength));
    offset += partLength;
  }
  return [...parts, text.slice(offset)];
}

function findSplitIndex(text: string): number {
  const separator = SEPARATORS.find(candidate => text.lastIndexOf(candidate) > text.length / 2);
  return separator ? text.lastIndexOf(separator) + separator.length : text.length;
}
