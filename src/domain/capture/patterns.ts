// Parts of regular expressions that all languages share. `\b` is no use here: it ignores Cyrillic.

export const { raw } = String;

export const LETTER = '[a-zа-я]';
export const WORD_END = raw`(?![a-zа-я\dº])`;
export const MATCH_START = raw`(?<![a-zа-я\d$€£#№/_]|\d[.,:-])`;
export const MATCH_END = raw`(?![a-zа-я\dº%_]|[.:/-]\d|'s|(?<=${LETTER})\.${LETTER})`;

export const HOUR_DIGITS = raw`(?:2[0-4]|[01]?\d)`;
export const HOUR = `(?<hour>${HOUR_DIGITS})`;
export const MINUTE = raw`(?<minute>[0-5]\d)`;
export const CLOCK_TIME = raw`${HOUR}:${MINUTE}(?::[0-5]\d)?`;
export const START_TIME = raw`${HOUR}(?:[:.]${MINUTE}(?::[0-5]\d)?)?`;
export const END_TIME = raw`(?<endHour>${HOUR_DIGITS})(?:[:.](?<endMinute>[0-5]\d))?`;
export const DAY_DIGITS = raw`(?:3[01]|[12]\d|0?[1-9])`;
export const DAY = `(?<day>${DAY_DIGITS})`;
export const YEAR = raw`(?<year>(?:19|20)\d\d)`;
export const DECIMAL = raw`[13]/[24]|\d{1,3}(?:[.,]\d{1,2})?`;
/** Without a leading zero, which would make "9-05" a time. */
export const HOUR_RANGE = raw`${HOUR}-(?<endHour>2[0-3]|1\d|[1-9])`;
/** Products whose version numbers look like dates. */
export const VERSIONED_PRODUCT = 'ios|android|macos|ubuntu|node|python';
export const AM = raw`a ?\.? ?m\.?`;
export const PM = raw`p ?\.? ?m\.?`;

export function joinAlternatives(patterns: string[]): string {
  return `(?:${patterns.join('|')})`;
}

/** A lookahead for the end of the text, punctuation, a digit or one of `followingWords`. */
export function buildPhraseEnd(...followingWords: string[]): string {
  return `(?= ?(?:$|[^a-zа-я %-])| - | ${joinAlternatives(followingWords)}${WORD_END})`;
}
