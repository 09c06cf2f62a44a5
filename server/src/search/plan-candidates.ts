import type { ExpandedQuery, QueryTerm } from './query-terms.js';

/** The tsquery literals that select a query's candidates. */
export interface CandidatePlan {
  anyRareTerm: string;
  anyKeyTerm: string;
  allKeyTerms: string;
  phrase: string;
  /** Orders the matches of `anyRareTerm`. */
  weightedTerms: { tsquery: string; weight: number }[];
  scoredWords: string[];
}

/** Bounds the chunks that one search reads, so that its time does not grow with the workspace. */
export const MAX_POSTING_COUNT = 3000;

export function planCandidates({ words, terms, keyTerms }: ExpandedQuery): CandidatePlan {
  return {
    anyRareTerm: selectRarestTerms(keyTerms).map(formatTerm).join(' | '),
    anyKeyTerm: keyTerms.map(formatTerm).join(' | '),
    allKeyTerms: keyTerms.map(formatTerm).join(' & '),
    phrase: words.join(' <-> '),
    weightedTerms: keyTerms.map(term => ({ tsquery: formatTerm(term), weight: term.maxWeight })),
    scoredWords: terms.flatMap(term => [...term.weightByWord.keys()]),
  };
}

/** Returns the rarest term, and as many more as fit MAX_POSTING_COUNT. */
function selectRarestTerms(terms: QueryTerm[]): QueryTerm[] {
  let postingCount = 0;
  return terms
    .toSorted((left, right) => left.postingCount - right.postingCount)
    .filter((term, index) => {
      postingCount += term.postingCount;
      return index === 0 || postingCount <= MAX_POSTING_COUNT;
    });
}

/** Words hold only letters, marks and digits, so they need no escaping. */
function formatTerm(term: QueryTerm): string {
  return `(${term.forms.join(' | ')})`;
}
