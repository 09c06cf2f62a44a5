/** The range [start, end) of a text, in UTF-16 code units. */
export interface TextRange {
  start: number;
  end: number;
}

const EXCERPT_LENGTH = 150;
const LEADING_CONTEXT_LENGTH = 35;
/** An excerpt can always show this many characters from the start of its match. */
export const MAX_MATCH_LENGTH = EXCERPT_LENGTH - LEADING_CONTEXT_LENGTH;
/** A shorter excerpt continues into the next sentence. */
const MIN_EXCERPT_LENGTH = 70;
const SENTENCE_BOUNDARY_PATTERN = /[.!?]\s+(?=[\p{Lu}¿¡«“])/gu;
const ELLIPSIS = '…';

interface Boundary {
  offset: number;
  isMidSentence: boolean;
}

/**
 * Returns the part of `text` around `match`, in whole sentences where they fit. Line breaks stay,
 * because they mark hyphenated words for the tokenizer.
 */
export function sliceExcerpt(text: string, match: TextRange): string {
  const start = findStart(text, match);
  const end = findEnd(text, start.offset, match);
  const lines = text
    .slice(start.offset, end.offset)
    .trim()
    // A slice of text without spaces can end inside a surrogate pair.
    .replace(/[\ud800-\udbff]$/, '')
    .replace(/\s+/g, whitespace => (whitespace.includes('\n') ? '\n' : ' '));
  return (start.isMidSentence ? ELLIPSIS : '') + lines + (end.isMidSentence ? ELLIPSIS : '');
}

/** Joins the overlapping ones of `ranges`, which may be in any order. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && start < previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}

function findStart(text: string, match: TextRange): Boundary {
  const minOffset = match.start - LEADING_CONTEXT_LENGTH;
  if (minOffset <= 0 || text.length <= EXCERPT_LENGTH) {
    return { offset: 0, isMidSentence: false };
  }
  const sentenceOffset = findLastSentenceOffset(text, minOffset, match.start);
  if (sentenceOffset !== undefined) {
    return { offset: sentenceOffset, isMidSentence: false };
  }
  const spaceIndex = text.slice(minOffset, match.start).search(/\s/);
  return { offset: spaceIndex < 0 ? match.start : minOffset + spaceIndex, isMidSentence: true };
}

function findEnd(text: string, startOffset: number, match: TextRange): Boundary {
  const maxOffset = startOffset + EXCERPT_LENGTH;
  if (maxOffset >= text.length) {
    return { offset: text.length, isMidSentence: false };
  }
  const minOffset = Math.max(match.end, startOffset + MIN_EXCERPT_LENGTH);
  const sentenceOffset = findLastSentenceOffset(text, minOffset, maxOffset);
  if (sentenceOffset !== undefined) {
    return { offset: sentenceOffset, isMidSentence: false };
  }
  const spaceIndex = text.slice(match.end, maxOffset + 1).search(/\s\S*$/);
  return { offset: spaceIndex < 0 ? maxOffset : match.end + spaceIndex, isMidSentence: true };
}

function findLastSentenceOffset(
  text: string,
  minOffset: number,
  maxOffset: number,
): number | undefined {
  const boundaries = text.slice(minOffset, maxOffset + 1).matchAll(SENTENCE_BOUNDARY_PATTERN);
  const boundary = [...boundaries].at(-1);
  return boundary && minOffset + boundary.index + boundary[0].length;
}
