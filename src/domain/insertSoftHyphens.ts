const SOFT_HYPHEN = '\u00ad';
const VOWEL = '[aeiouyáéíóúüаеёиоуыэюя]';
const CONSONANT = '[bcdfghjklmnñpqrstvwxzбвгджзклмнпрстфхцчшщ]';
const LETTER = `(?:${VOWEL}|${CONSONANT}|[йъь])`;
/** A digraph, a consonant with l or r, or one consonant, followed by a vowel. */
const SYLLABLE_START = `(?:[cpst]h|[bcfgp]l|[bcdfgpt]r|${CONSONANT})${VOWEL}`;

/**
 * A shorter word fits a column of the week view; Cyrillic letters are wider than Latin ones.
 * The upper bound limits backtracking in SYLLABLE_PATTERN.
 */
const LONG_WORD_PATTERN = new RegExp(`${LETTER}{8,30}|[а-яё]{6,7}`, 'gi');
/** Two or more letters with a vowel, up to the next syllable. An English final e is not one. */
const SYLLABLE_PATTERN = new RegExp(
  `(?:${VOWEL}.|.+?${VOWEL}).*?(?=${SYLLABLE_START})(?!.e$)`,
  'gi',
);

/**
 * Marks where long English, Russian and Spanish words may break. The syllables are approximate.
 * React Native has no hyphenation on iOS, where such a word would break at any letter.
 */
export function insertSoftHyphens(text: string): string {
  return text.replace(LONG_WORD_PATTERN, word =>
    word.replace(SYLLABLE_PATTERN, `$&${SOFT_HYPHEN}`),
  );
}
