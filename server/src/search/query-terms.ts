import type { StemMatch, VocabularyWord } from './vocabulary.repository.js';

/** One word of the query, expanded to the indexed words that count as a match. */
export interface QueryTerm {
  isStopWord: boolean;
  /** Each form's IDF, reduced by its distance from the typed word. */
  weightByForm: Map<string, number>;
  maxWeight: number;
  /** The sum of the forms' chunk counts. */
  postingCount: number;
}

export interface ExpandedQuery {
  /** The normalized words as typed. */
  words: string[];
  /** The terms that have at least one form. */
  terms: QueryTerm[];
  /** `terms` without stop words, unless the query has nothing else. A result must match one of them. */
  keyTerms: QueryTerm[];
}

export interface WeightedWord extends VocabularyWord {
  weight: number;
}

const INFLECTION_WEIGHT = 0.8;
const STOP_WORD_WEIGHT = 0.2;

/** `guesses` are the completions or corrections of the word. */
export function buildQueryTerm(
  { word, isStopWord, inflections }: StemMatch,
  guesses: WeightedWord[],
  totalChunkCount: number,
): QueryTerm {
  const postingCount = sumChunkCounts([...inflections, ...guesses]);
  const termWeight = isStopWord ? STOP_WORD_WEIGHT : 1;
  // Guesses stay out of this IDF, so that frequent completions do not devalue a complete word.
  const inflectionIdf = getIdf(sumChunkCounts(inflections), totalChunkCount);
  const guessIdf = getIdf(postingCount, totalChunkCount);

  const weightByForm = new Map<string, number>();
  for (const guess of guesses) {
    weightByForm.set(guess.word, termWeight * guess.weight * guessIdf);
  }
  for (const inflection of inflections) {
    const formWeight = inflection.word === word ? 1 : INFLECTION_WEIGHT;
    weightByForm.set(inflection.word, termWeight * formWeight * inflectionIdf);
  }
  return {
    isStopWord,
    weightByForm,
    maxWeight: Math.max(0, ...weightByForm.values()),
    postingCount,
  };
}

function sumChunkCounts(words: VocabularyWord[]): number {
  const chunkCountByWord = new Map(words.map(({ word, chunkCount }) => [word, chunkCount]));
  return [...chunkCountByWord.values()].reduce((sum, chunkCount) => sum + chunkCount, 0);
}

function getIdf(postingCount: number, totalChunkCount: number): number {
  const chunkCount = Math.min(postingCount, totalChunkCount);
  return Math.log(1 + (totalChunkCount - chunkCount + 0.5) / (chunkCount + 0.5));
}
