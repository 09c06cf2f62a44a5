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
  /** The chunk's words that have a weight in one of the query's terms. */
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
const PROXIMITY_WEIGHT = 0.4;
const MAX_PROXIMITY_DISTANCE = 8;

/** Orders candidates by BM25. Of two with equal scores, the later indexed comes first. */
export function scoreCandidates(candidates: Candidate[], query: ExpandedQuery): KeywordMatch[] {
  return candidates
    .map(candidate => {
      const hasPhrase = containsPhrase(candidate.occurrences, query.words);
      const score =
        query.terms.reduce((sum, term) => sum + scoreTerm(candidate, term), 0) +
        scoreProximity(candidate, query.keyTerms);
      return { ...candidate, hasPhrase, score: hasPhrase ? score * PHRASE_MULTIPLIER : score };
    })
    .sort((left, right) => right.score - left.score || right.id - left.id);
}

/** A word of the entity's title counts as one more occurrence in each of its chunks. */
function scoreTerm(candidate: Candidate, term: QueryTerm): number {
  const { weight, positions } = findTerm(candidate, term);
  const titleWeights = candidate.titleWords.flatMap(word => term.weightByWord.get(word) ?? []);
  const frequency = positions.length + titleWeights.length;
  const lengthNorm = 1 - BM25_B + (BM25_B * candidate.wordCount) / AVERAGE_WORD_COUNT;
  const saturation = (frequency * (BM25_K1 + 1)) / (frequency + BM25_K1 * lengthNorm);
  return Math.max(weight, ...titleWeights) * saturation;
}

/** A bonus for each two consecutive terms that are near each other in the chunk. */
function scoreProximity(candidate: Candidate, terms: QueryTerm[]): number {
  const matches = terms.map(term => findTerm(candidate, term));
  return matches.reduce((sum, { weight, positions }, index) => {
    const previous = matches[index - 1] ?? { weight: 0, positions: [] };
    const isNear = positions.some(position =>
      previous.positions.some(other => Math.abs(position - other) <= MAX_PROXIMITY_DISTANCE),
    );
    return isNear ? sum + PROXIMITY_WEIGHT * Math.min(weight, previous.weight) : sum;
  }, 0);
}

/** Where the term occurs in the chunk, and the weight of its best form there. */
function findTerm(
  { occurrences }: Candidate,
  { weightByWord }: QueryTerm,
): { weight: number; positions: number[] } {
  const matches = occurrences.filter(({ word }) => weightByWord.has(word));
  return {
    weight: Math.max(0, ...matches.map(({ word }) => weightByWord.get(word) ?? 0)),
    positions: matches.flatMap(match => match.positions),
  };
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
