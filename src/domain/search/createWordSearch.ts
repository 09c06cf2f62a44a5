import Fuse from 'fuse.js';
import { tokenizeText } from '../../../server/src/domain/tokenize';

const CORRECTION_OPTIONS = {
  // One typo in five letters.
  threshold: 0.2,
  // A match must begin at the first letter of a word, and may extend to its last.
  distance: 0,
  findAllMatches: true,
};

export interface WordSearchOptions {
  correctsTypos?: boolean;
}

interface WordSearchResult<Item> {
  /** Those in which the query matches the largest share of the words come first. */
  items: Item[];
  /** The indexed words that the query stands for, as `tokenizeText` normalizes them. */
  matchedWords: Set<string>;
}

/** Indexes `items`. An item matches if each word of the query is a prefix of one of its words. */
export function createWordSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
  { correctsTypos = true }: WordSearchOptions = {},
): (query: string) => WordSearchResult<Item> {
  const entries = items.map(item => ({ item, words: listWords(getText(item)) }));
  const vocabulary = [...new Set(entries.flatMap(entry => entry.words))];
  const fuse = new Fuse(vocabulary, CORRECTION_OPTIONS);

  // As on the server, only a word without any match is corrected, and a number never is.
  const expandWord = (queryWord: string): string[] => {
    const completions = vocabulary.filter(word => word.startsWith(queryWord));
    return correctsTypos && completions.length === 0 && !/\d/.test(queryWord)
      ? fuse.search(queryWord).map(correction => correction.item)
      : completions;
  };

  return query => {
    const expansions = listWords(query).map(word => new Set(expandWord(word)));
    const matchedWords = new Set(expansions.flatMap(expansion => [...expansion]));
    const matches = entries
      .filter(({ words }) => expansions.every(expansion => words.some(word => expansion.has(word))))
      .map(({ item, words }) => ({
        item,
        score: words.filter(word => matchedWords.has(word)).length / words.length,
      }))
      .filter(match => match.score > 0)
      .sort((left, right) => right.score - left.score);
    return { items: matches.map(match => match.item), matchedWords };
  };
}

function listWords(text: string): string[] {
  return [...new Set(tokenizeText(text).map(token => token.word))];
}
