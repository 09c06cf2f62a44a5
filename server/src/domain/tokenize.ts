export interface Token {
  word: string;
  /** One-based, as in a tsvector. */
  position: number;
  /** The range [start, end) of the original text, in UTF-16 code units. */
  start: number;
  end: number;
}

const MAX_WORD_LENGTH = 64;
/** U+00AD is the soft hyphen. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\u00ad]*/gu;
const NORMALIZED_WORD_PATTERN = /^[a-zа-я0-9]*$/;
const LINE_END_HYPHEN_PATTERN = /^(.[-\u2010]|\u00ad)[ \t]*\r?\n[ \t]*$/;

/** A word hyphenated at a line end yields both parts, and the joined word at the positions of both. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let previous: Token | undefined;
  for (const match of text.matchAll(WORD_PATTERN)) {
    const token = {
      word: normalizeWord(match[0]),
      position: (previous?.position ?? 0) + 1,
      start: match.index,
      end: match.index + match[0].length,
    };
    if (previous && isHyphenatedAtLineEnd(text, previous, token)) {
      const word = normalizeWord(previous.word + token.word);
      const joined = { word, start: previous.start, end: token.end };
      tokens.push(
        { ...joined, position: previous.position },
        { ...joined, position: token.position },
      );
    }
    tokens.push(token);
    previous = token;
  }
  return tokens.filter(token => token.word !== '');
}

function isHyphenatedAtLineEnd(text: string, first: Token, second: Token): boolean {
  // A trailing soft hyphen is the last character of the first token.
  return LINE_END_HYPHEN_PATTERN.test(text.slice(first.end - 1, second.start));
}

function normalizeWord(word: string): string {
  const lowerCaseWord = word.toLowerCase();
  const normalizedWord = NORMALIZED_WORD_PATTERN.test(lowerCaseWord)
    ? lowerCaseWord
    : removeDiacritics(word);
  return normalizedWord.length > MAX_WORD_LENGTH
    ? Array.from(normalizedWord).slice(0, MAX_WORD_LENGTH).join('')
    : normalizedWord;
}

/** Also folds case and compatibility characters. ё becomes е, but й is a letter of its own and stays. */
function removeDiacritics(word: string): string {
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('и\u0306', 'й')
    .replaceAll(/[\u0300-\u036f]|[^\p{L}\p{N}\p{M}]/gu, '')
    .normalize('NFC');
}
