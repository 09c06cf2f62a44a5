import type { EntityReference } from './chunks.repository.js';
import type { ExpandedQuery, QueryTerm } from './query-terms.js';

export interface ChunkReference extends EntityReference {
  id: number;
  isTitle: boolean;
}

interface WordOccurrences {
  word: string;
  positions: number[];
}

export interface Candidate extends ChunkReference {
  wordCount: number;
  /** The forms of the query's terms that the chunk contains. */
  occurrences: WordOccurrences[];
  titleWords: string[];
}

export interface KeywordMatch extends ChunkReference {
  score: number;
  hasPhrase: boolean;
}

const BM25_K1 = 0.9;
const BM25_B = 0.6;
/** A constant, because the true average would let thousands of short tasks bury every document. */
const AVERAGE_WORD_COUNT = 110;
const PHRASE_MULTIPLIER = 1.5;

/** Orders candidates by BM25. Of two with equal scores, the later indexed comes first. */
export function scoreCandidates(candidates: Candidate[], query: ExpandedQuery): KeywordMatch[] {
  return candidates
    .map(candidate => {
      const hasPhrase = containsPhrase(candidate.occurrences, query.words);
      const score = query.terms.reduce((sum, term) => sum + scoreTerm(candidate, term), 0);
      return { ...candidate, hasPhrase, score: hasPhrase ? score * PHRASE_MULTIPLIER : score };
    })
    .sort((left, right) => right.score - left.score || right.id - left.id);
}

/** A word of the entity's title counts as one more occurrence in each of its chunks. */
function scoreTerm(
  { occurrences, titleWords, wordCount }: Candidate,
  { weightByForm }: QueryTerm,
): number {
  const weights = [
    ...occurrences.flatMap(({ word, positions }) =>
      weightByForm.has(word) ? positions.map(() => word) : [],
    ),
    ...titleWords,
  ].flatMap(word => weightByForm.get(word) ?? []);
  const frequency = weights.length;
  const lengthNorm = 1 - BM25_B + (BM25_B * wordCount) / AVERAGE_WORD_COUNT;
  return (Math.max(0, ...weights) * frequency * (BM25_K1 + 1)) / (frequency + BM25_K1 * lengthNorm);
}

function containsPhrase(occurrences: WordOccurrences[], words: string[]): boolean {
  const [firstPositions, ...laterPositions] = words.map(
    word => occurrences.find(occurrence => occurrence.word === word)?.positions ?? [],
  );
  let endPositions = new Set(firstPositions);
  for (const positions of laterPositions) {
    const nextEndPositions = new Set<number>();
    for (const position of positions) {
      // The second condition covers a word hyphenated at a line end, which has two positions.
      if (endPositions.has(position - 1) || nextEndPositions.has(position - 1)) {
        nextEndPositions.add(position);
      }
    }
    endPositions = nextEndPositions;
  }
  return endPositions.size > 0;
}
