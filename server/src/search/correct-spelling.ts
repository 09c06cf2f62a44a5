import { distance } from 'fastest-levenshtein';
import type { WeightedWord } from './query-terms.js';
import type { VocabularyWord } from './vocabulary.repository.js';

const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const CYRILLIC_LETTERS = [...'абвгдежзийклмнопрстуфхцчшщъыьэюя'];
const CLOSE_CORRECTION_WEIGHT = 0.9;
const DISTANT_CORRECTION_WEIGHT = 0.4;
const MIN_DISTANT_SIMILARITY = 0.45;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** A number or a very short word with one edit is another one, not a typo. */
export function isCorrectable(word: string): boolean {
  return /^\p{L}{4,}$/u.test(word);
}

/** The results of one deletion, transposition, substitution or insertion. Trigrams miss these in short words. */
export function listOneEditVariants(word: string): string[] {
  const letters = /[а-я]/.test(word) ? CYRILLIC_LETTERS : LATIN_LETTERS;
  const variants = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const [head, tail] = [word.slice(0, index), word.slice(index)];
    variants.add(head + tail.slice(1));
    variants.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of letters) {
      variants.add(head + letter + tail.slice(1));
      variants.add(head + letter + tail);
    }
  }
  return [...variants];
}

/** Drops the similar words that are too far from `word` to be what was meant. */
export function weighCorrections(
  word: string,
  similarWords: (VocabularyWord & { similarity: number })[],
): WeightedWord[] {
  const variants = new Set(listOneEditVariants(word));
  const maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return similarWords.flatMap(({ similarity, ...correction }) => {
    if (variants.has(correction.word) || distance(word, correction.word) <= maxEditCount) {
      return { ...correction, weight: CLOSE_CORRECTION_WEIGHT };
    }
    return similarity >= MIN_DISTANT_SIMILARITY
      ? { ...correction, weight: DISTANT_CORRECTION_WEIGHT }
      : [];
  });
}
