import { MAX_MATCH_LENGTH, mergeRanges, sliceExcerpt, type TextRange } from '../domain/excerpt.js';
import { type Token, tokenizeText } from '../domain/tokenize.js';
import type { ExpandedQuery, QueryTerm } from './query-terms.js';
import type { Highlight } from './search.dto.js';

interface Excerpt {
  excerpt: string;
  highlights: Highlight[];
  /** The offset in the source text of the match that the excerpt was built around. */
  matchOffset: number;
}

interface TermMatch extends Token {
  term: QueryTerm;
}

/** Returns the part of `text` with the most significant matches, on one line. */
export function buildExcerpt(text: string, query: ExpandedQuery): Excerpt {
  const window = findBestWindow(findMatches(text, query.keyTerms)) ?? { start: 0, end: 0 };
  const excerpt = sliceExcerpt(text, window);
  return {
    excerpt: excerpt.replaceAll('\n', ' '),
    highlights: findHighlights(excerpt, query),
    matchOffset: window.start,
  };
}

/** The ranges of `text` that match a term, in order and without overlaps. A stop word counts only beside a key term. */
export function findHighlights(text: string, { terms, keyTerms }: ExpandedQuery): Highlight[] {
  const matches = findMatches(text, terms);
  const positions = new Set(
    matches.flatMap(({ term, position }) =>
      keyTerms.includes(term) ? [position - 1, position, position + 1] : [],
    ),
  );
  return mergeRanges(matches.filter(match => positions.has(match.position)));
}

function findMatches(text: string, terms: QueryTerm[]): TermMatch[] {
  // A word can be a form of two terms, such as the completion of a stop word.
  const keyTermsFirst = terms.toSorted(
    (left, right) => Number(left.isStopWord) - Number(right.isStopWord),
  );
  return tokenizeText(text).flatMap(token => {
    const term = keyTermsFirst.find(({ forms }) => forms.includes(token.word));
    return term ? { ...token, term } : [];
  });
}

/** The range of matches with the highest weight of distinct terms, and of those the narrowest. */
function findBestWindow(matches: TermMatch[]): TextRange | undefined {
  const windows = matches.map((firstMatch, index) => {
    const seenTerms = new Set<QueryTerm>();
    const window = { start: firstMatch.start, end: firstMatch.start };
    for (const { term, end } of matches.slice(index)) {
      if (end <= window.start + MAX_MATCH_LENGTH && !seenTerms.has(term)) {
        seenTerms.add(term);
        window.end = end;
      }
    }
    // Sorted, so that rounding gives equal sets of terms equal sums.
    const weights = [...seenTerms].map(term => term.maxWeight).sort((left, right) => left - right);
    const weight = weights.reduce((sum, termWeight) => sum + termWeight, 0);
    return { ...window, weight, length: window.end - window.start };
  });
  return windows.sort((left, right) => right.weight - left.weight || left.length - right.length)[0];
}
