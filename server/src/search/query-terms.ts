import type { StemMatch, VocabularyWord } from './vocabulary.repository.js';

/** One word of the query, expanded to the indexed words that count as a match. */
export interface QueryTerm {
  isStopWord: boolean;
  forms: string[];
  /** The IDF of each form and related word, reduced by its distance from the typed word. */
  weightByWord: Map<string, number>;
  maxWeight: number;
  /** The sum of the forms' chunk counts. */
  postingCount: number;
}

export interface ExpandedQuery {
  /** The normalized words as typed. */
  words: string[];
  /** In the order of the query. */
  terms: QueryTerm[];
  /** A result must match one of these. Stop words count only if the query has no other words. */
  keyTerms: QueryTerm[];
}

export interface WeightedWord extends VocabularyWord {
  weight: number;
}

const INFLECTION_WEIGHT = 0.8;
const RELATED_WORD_WEIGHT = 0.6;
const STOP_WORD_WEIGHT = 0.3;

/** `guesses` are the completions or corrections of the word. Related words add to a score but are no match. */
export function buildQueryTerm(
  { word, isStopWord, inflections, relatedWords }: StemMatch,
  guesses: WeightedWord[],
  totalChunkCount: number,
): QueryTerm {
  const forms = [...inflections, ...guesses];
  const postingCount = sumChunkCounts(forms);
  const termWeight = isStopWord ? STOP_WORD_WEIGHT : 1;
  // Each IDF ignores the more distant words, so that frequent completions do not devalue a rare word.
  const inflectionIdf = getIdf(sumChunkCounts(inflections), totalChunkCount);
  const guessIdf = getIdf(postingCount, totalChunkCount);
  const relatedWordIdf = getIdf(sumChunkCounts([...forms, ...relatedWords]), totalChunkCount);

  const weightByWord = new Map<string, number>();
  for (const relatedWord of relatedWords) {
    weightByWord.set(relatedWord.word, termWeight * RELATED_WORD_WEIGHT * relatedWordIdf);
  }
  for (const guess of guesses) {
    weightByWord.set(guess.word, termWeight * guess.weight * guessIdf);
  }
  for (const inflection of inflections) {
    const formWeight = inflection.word === word ? 1 : INFLECTION_WEIGHT;
    weightByWord.set(inflection.word, termWeight * formWeight * inflectionIdf);
  }
  return {
    isStopWord,
    forms: [...new Set(forms.map(form => form.word))],
    weightByWord,
    maxWeight: Math.max(0, ...weightByWord.values()),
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
