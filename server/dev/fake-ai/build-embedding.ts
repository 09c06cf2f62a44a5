import { createHash } from 'node:crypto';

const DIMENSION_COUNT = 1024;
const WORD_PATTERN = /[\p{L}\p{N}]{4,}/gu;

/** A hashed bag of words: texts are similar as far as they share words, and otherwise almost orthogonal. */
export function buildEmbedding(text: string): number[] {
  const vector = Array.from({ length: DIMENSION_COUNT }, () => 0);
  for (const word of new Set(text.toLowerCase().match(WORD_PATTERN) ?? [text])) {
    const hash = createHash('sha256').update(word).digest().readInt32BE();
    vector[Math.abs(hash) % DIMENSION_COUNT] = hash < 0 ? -1 : 1;
  }
  const norm = Math.hypot(...vector);
  return vector.map(value => value / norm);
}
