import type { ExpandedQuery, QueryTerm } from './query-terms.js';
import type { Highlight } from './search.dto.js';
import { type Token, tokenizeText } from './tokenize.js';

interface Excerpt {
  excerpt: string;
  highlights: Highlight[];
  /** The offset in the source text of the match that the excerpt was built around. */
  matchOffset: number;
}

interface TermMatch extends Token {
  term: QueryTerm;
}

const EXCERPT_LENGTH = 150;
const LEADING_CONTEXT_LENGTH = 35;
const ELLIPSIS = '…';

/** Returns the part of `text` with the most significant matches, on one line. */
export function buildExcerpt(text: string, query: ExpandedQuery): Excerpt {
  const anchor = findAnchor(findMatches(text, query.keyTerms)) ?? { start: 0, end: 0 };
  const start = findExcerptStart(text, anchor);
  const end = findExcerptEnd(text, start, anchor);
  // Line breaks stay until the highlights are known, because they mark hyphenated words.
  const lines = text
    .slice(start, end)
    .trim()
    .toWellFormed()
    .replaceAll(/\s+/g, whitespace => (whitespace.includes('\n') ? '\n' : ' '));
  const excerpt = (start > 0 ? ELLIPSIS : '') + lines + (end < text.length ? ELLIPSIS : '');
  return {
    excerpt: excerpt.replaceAll('\n', ' '),
    highlights: findHighlights(excerpt, query),
    matchOffset: anchor.start,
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
  const highlights: Highlight[] = [];
  for (const { start, end } of matches.filter(match => positions.has(match.position))) {
    const previous = highlights.at(-1);
    if (previous && start < previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      highlights.push({ start, end });
    }
  }
  return highlights;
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

/** The match that starts the window with the highest weight of distinct terms, and of those the narrowest. */
function findAnchor(matches: TermMatch[]): Highlight | undefined {
  const windows = matches.map((anchor, index) => {
    const maxEnd = anchor.start + EXCERPT_LENGTH - LEADING_CONTEXT_LENGTH;
    const seenTerms = new Set<QueryTerm>();
    const window = { anchor, length: 0 };
    for (const { term, end } of matches.slice(index)) {
      if (end <= maxEnd && !seenTerms.has(term)) {
        seenTerms.add(term);
        window.length = end - anchor.start;
      }
    }
    // Sorted, so that rounding gives equal sets of terms equal sums.
    const weights = [...seenTerms].map(term => term.maxWeight).sort((left, right) => left - right);
    return { ...window, weight: weights.reduce((sum, weight) => sum + weight, 0) };
  });
  return windows.sort((left, right) => right.weight - left.weight || left.length - right.length)[0]
    ?.anchor;
}

function findExcerptStart(text: string, anchor: Highlight): number {
  const minStart = anchor.start - LEADING_CONTEXT_LENGTH;
  if (minStart <= 0 || text.length <= EXCERPT_LENGTH) {
    return 0;
  }
  const spaceIndex = text.slice(minStart, anchor.start).search(/\s/);
  return spaceIndex < 0 ? anchor.start : minStart + spaceIndex;
}

function findExcerptEnd(text: string, start: number, anchor: Highlight): number {
  const maxEnd = start + EXCERPT_LENGTH;
  if (maxEnd >= text.length) {
    return text.length;
  }
  const spaceIndex = text.slice(anchor.end, maxEnd + 1).search(/\s\S*$/);
  return spaceIndex < 0 ? maxEnd : anchor.end + spaceIndex;
}
