import {
  AM,
  buildPhraseEnd,
  DECIMAL,
  HOUR,
  joinAlternatives,
  PM,
  raw,
  WORD_END,
  YEAR,
} from '../../patterns';
import { CURRENT, FRACTION, HOUR_UNIT, MINUTE_UNIT, NEXT, NOON, vocabulary } from './words';

export const ANY_MONTH = joinAlternatives(vocabulary.months);
export const ANY_WEEKDAY = joinAlternatives(vocabulary.weekdays);
/** Leaves out "mar", "mi", "vi" and the other abbreviations that are also words. */
export const CLEAR_WEEKDAY = `(?!(?:mar|[a-z]{2})${WORD_END})${ANY_WEEKDAY}`;
export const MONTH = `(?<month>${ANY_MONTH})`;
export const WEEKDAY = `(?<weekday>${CLEAR_WEEKDAY})`;
export const WEEKDAY_LIST = `(?<repeatWeekdays>${CLEAR_WEEKDAY}(?:(?: y |, ?)(?:los )?${CLEAR_WEEKDAY})*)`;
export const OPTIONAL_YEAR = raw`(?:\.?(?: ?[,/-] ?| del? (?:ano )?| )${YEAR})?`;
export const NEXT_WEEK = `(?<weekOffset>(?:${NEXT}) semana|semana (?:${NEXT}))`;
export const NEXT_MONTH = `(?:${NEXT}) mes|mes (?:${NEXT})`;
export const NAMED_MONTH = `(?:del?|en) (?:${MONTH}${OPTIONAL_YEAR}|(?<monthOffset>${NEXT_MONTH}|este mes)|mes)`;
const ANY_DAY_PART = '(?:manana|madrugada|tarde|noche)';
export const DAY_PART = `(?<dayPart>${ANY_DAY_PART})`;
export const buildMeridiem = (groupName: string): string =>
  `(?: (?:de|en|por) la | del | ?(?=[ap]))(?<${groupName}>${ANY_DAY_PART}|${NOON}|dia(?! \\d| de)|${AM}|${PM})`;
export const MERIDIEM = buildMeridiem('dayPart');
export const SPOKEN_MINUTES = raw`(?:(?:[:.h]|(?: horas?)? (?:y |con |0 )?)(?<minute>${FRACTION}|[0-5]?\d)(?::\d\d)?| menos (?<minutesBefore>${FRACTION}|[12]?\d))(?: (?:${MINUTE_UNIT}))?`;
export const NOT_A_DAY = `(?!(?: de)? ${ANY_MONTH}${WORD_END})`;
export const TIME = `${HOUR}(?:${SPOKEN_MINUTES}${NOT_A_DAY})?(?: ?(?:${HOUR_UNIT}))?(?: en punto)?`;
export const PHRASE_END = buildPhraseEnd(
  'a|al|de|del|en|el|con|para|por|y|o|sobre|hoy|manana|pasado|cada|todos',
  CURRENT,
  CLEAR_WEEKDAY,
);

function buildTimeSpan(unit: string): string {
  const amount = `(?<amount>${FRACTION}|${DECIMAL}|un par|un[oa]s(?: poc[oa]s)?|un)`;
  const secondTerm = raw`(?:,| y)? ?(?<secondAmount>\d{1,2}) ?(?<secondUnit>${unit})`;
  return `${amount}(?: de)? ?(?<unit>${unit})(?:(?<halfAfterUnit> y medi[oa])|${secondTerm})?`;
}

export const OFFSET = `(?<offset>${buildTimeSpan(joinAlternatives(vocabulary.units.map(([unit]) => unit)))})`;
export const DURATION = `(?<duration>${buildTimeSpan(`${MINUTE_UNIT}|${HOUR_UNIT}`)})`;
export const WEEKEND = '(?:fin de semana|finde)';
/** Ends like a feminine plural noun, but can follow an hour. */
export const NOT_A_NOUN = `(?:horas|antes|despues|mientras|todas|tienes|puntuales|${ANY_WEEKDAY})`;
export const WITHIN = '(?:en|dentro de|despues de|de aqui a) (?:un[oa]s )?';
