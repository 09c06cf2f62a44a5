import type { NumberWords } from './language';
import { LETTER, raw } from './patterns';

export interface TextRange {
  start: number;
  end: number;
}

interface Replacement extends TextRange {
  text: string;
}

interface NormalizedText {
  text: string;
  /** The index in the source of each character of `text`, followed by the source's length. */
  sourceIndexes: number[];
}

const FOLDED_CHARACTERS: Record<string, string> = Object.fromEntries(
  ['áa', 'ée', 'íi', 'óo', 'úu', 'üu', 'ñn', 'ёе', "’'", '–-', '—-'].map(pair => [...pair]),
);

/** Removes case and accents without changing any index. */
export function foldText(text: string): string {
  return text.replace(/[A-ZÀ-üА-ЯЁё’–—]/g, character => {
    const lowerCase = character.toLowerCase();
    return FOLDED_CHARACTERS[lowerCase] ?? lowerCase;
  });
}

/** Numbers the space-separated entries of `words`. An entry lists its spellings with slashes. */
export function enumerateWords(words: string, firstValue: number, step = 1): [string, number][] {
  return words
    .split(' ')
    .flatMap((entry, index) =>
      entry.split('/').map((word): [string, number] => [word, firstValue + index * step]),
    );
}

/** Collapses spaces and writes numbers as digits: "twenty one" is "21"; "third" and "3rd" are "3º". */
export function normalizeText(foldedText: string, numberWords: NumberWords): NormalizedText {
  const replacements = new Map(
    findReplacements(foldedText, numberWords).map(replacement => [replacement.start, replacement]),
  );
  const sourceIndexes: number[] = [];
  let text = '';
  for (let index = 0; index < foldedText.length;) {
    const replacement = replacements.get(index);
    text += replacement?.text ?? foldedText.charAt(index);
    while (sourceIndexes.length < text.length) {
      sourceIndexes.push(index);
    }
    index = replacement?.end ?? index + 1;
  }
  return { text, sourceIndexes: [...sourceIndexes, foldedText.length] };
}

function findReplacements(foldedText: string, numberWords: NumberWords): Replacement[] {
  const { ordinalSuffix, compoundSeparator } = numberWords;
  const tokenPattern = new RegExp(
    raw`\d{1,2}(?:${ordinalSuffix})(?!${LETTER})|${LETTER}+|\s+`,
    'g',
  );
  const replacements: Replacement[] = [];
  let tens: Replacement | undefined;
  for (const { 0: token, index: start } of foldedText.matchAll(tokenPattern)) {
    const text = normalizeToken(token, numberWords);
    const end = start + token.length;
    const isUnit = /^[1-9]º?$/.test(text);
    if (tens && isUnit && compoundSeparator.test(foldedText.slice(tens.end, start))) {
      Object.assign(tens, { end, text: tens.text.charAt(0) + text });
      tens = undefined;
    } else if (text !== token) {
      const replacement = { start, end, text };
      replacements.push(replacement);
      tens = /^[2-9]0$/.test(text) ? replacement : tens;
    }
  }
  return replacements;
}

function normalizeToken(token: string, { cardinals, ordinals }: NumberWords): string {
  if (token.trim() === '') {
    return ' ';
  }
  const ordinal = /^\d/.test(token) ? parseInt(token, 10) : ordinals.get(token);
  return ordinal === undefined ? String(cardinals.get(token) ?? token) : `${ordinal}º`;
}
