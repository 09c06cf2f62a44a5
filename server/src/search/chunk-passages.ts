import { sanitizeText } from '../common/text.js';

/** A page, a transcript segment, or text without a location. */
export interface Passage {
  text: string;
  page?: number | null;
  startSec?: number | null;
}

/** A transcript segment that starts at `offset` of a chunk's text. */
interface Segment {
  offset: number;
  startSec: number;
}

export interface ChunkContent {
  text: string;
  page: number | null;
  segments: Segment[];
}

const CHUNK_WORD_COUNT = 150;
const OVERLAP_WORD_COUNT = 30;
/** The length limit bounds the chunks of text without spaces. */
const WORD_PATTERN = /\S{1,32}/gu;

/** Splits passages into overlapping chunks that never cross a page. */
export function chunkPassages(passages: Passage[]): ChunkContent[] {
  return joinPassagesByPage(passages).flatMap(splitIntoChunks);
}

/** The start of the transcript segment that contains `offset`, or null outside a transcript. */
export function findStartSec(segments: Segment[], offset: number): number | null {
  return segments.findLast(segment => segment.offset <= offset)?.startSec ?? null;
}

function joinPassagesByPage(passages: Passage[]): ChunkContent[] {
  const pages: ChunkContent[] = [];
  for (const { text: rawText, page = null, startSec = null } of passages) {
    const text = sanitizeText(rawText).trim();
    if (text === '') {
      continue;
    }
    let content = pages.at(-1);
    if (content?.page !== page) {
      content = { text: '', page, segments: [] };
      pages.push(content);
    }
    if (startSec !== null) {
      content.segments.push({ offset: content.text.length, startSec: Math.floor(startSec) });
    }
    content.text += `${text}\n`;
  }
  return pages;
}

function splitIntoChunks(content: ChunkContent): ChunkContent[] {
  const wordOffsets = Array.from(content.text.matchAll(WORD_PATTERN), match => match.index);
  const segmentOffsets = new Set(content.segments.map(segment => segment.offset));
  const chunks: ChunkContent[] = [];
  for (let startIndex = 0; ;) {
    // One word more than the chunk holds: its offset is where the chunk ends.
    const offsets = wordOffsets.slice(startIndex, startIndex + CHUNK_WORD_COUNT + 1);
    const end = offsets[CHUNK_WORD_COUNT];
    chunks.push(sliceContent(content, offsets[0] ?? 0, end ?? content.text.length));
    if (end === undefined) {
      return chunks;
    }
    startIndex += getStride(offsets, segmentOffsets);
  }
}

/** The word count until the next chunk. It starts inside a segment only if that is longer than a chunk. */
function getStride(wordOffsets: number[], segmentOffsets: Set<number>): number {
  const defaultStride = CHUNK_WORD_COUNT - OVERLAP_WORD_COUNT;
  const strides = wordOffsets.flatMap((offset, index) =>
    index > 0 && segmentOffsets.has(offset) ? [index] : [],
  );
  return strides.findLast(stride => stride <= defaultStride) ?? strides[0] ?? defaultStride;
}

function sliceContent(
  { text, page, segments }: ChunkContent,
  start: number,
  end: number,
): ChunkContent {
  const startSec = findStartSec(segments, start);
  const laterSegments = segments
    .filter(({ offset }) => offset > start && offset < end)
    .map(segment => ({ ...segment, offset: segment.offset - start }));
  return {
    text: text.slice(start, end).trimEnd(),
    page,
    segments: startSec === null ? laterSegments : [{ offset: 0, startSec }, ...laterSegments],
  };
}
