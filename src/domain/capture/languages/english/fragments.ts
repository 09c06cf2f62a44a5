import {
  AM,
  buildPhraseEnd,
  DECIMAL,
  HOUR,
  HOUR_DIGITS,
  joinAlternatives,
  PM,
  raw,
  WORD_END,
  YEAR,
} from '../../patterns';
import {
  CURRENT,
  FRACTION,
  HOUR_UNIT,
  MIDNIGHT,
  MINUTE_UNIT,
  NEXT,
  NOON,
  TOMORROW,
  vocabulary,
} from './words';

export const ANY_MONTH = joinAlternatives(vocabulary.months);
export const ANY_WEEKDAY = joinAlternatives(vocabulary.weekdays);
export const MONTH = `(?<month>${ANY_MONTH})`;
export const WEEKDAY = `(?<weekday>${ANY_WEEKDAY})`;
export const WEEKDAY_LIST = `(?<repeatWeekdays>${ANY_WEEKDAY}(?:(?:,? and |, ?| & |/| )${ANY_WEEKDAY})*)`;
export const OPTIONAL_YEAR = raw`(?:\.?(?: ?[,/-] ?| of | in | )?${YEAR})?`;
export const NAMED_MONTH = `(?:of|in) (?:${MONTH}${OPTIONAL_YEAR}|(?:(?:the )?(?<monthOffset>${NEXT}|${CURRENT})|the) month)`;
export const ANY_DAY_PART = '(?:morning|lunchtime|afternoon|evening|night)';
export const DAY_PART = `(?:early |late )?(?<dayPart>${ANY_DAY_PART})`;
export const MERIDIEM = `(?:ish)? ?(?:in the )?(?<dayPart>${AM}|${PM})`;
export const O_CLOCK = " ?o'? ?clock";
export const AT = '(?:(?:at|around)(?: about| around| approximately)? |@ ?)';
export const SPOKEN_TIME = raw`${HOUR}[ -](?:(?:oh?|0) (?=\d${WORD_END})|(?=\d\d))(?<minute>[0-5]?\d)`;
export const NAMED_HOUR = `(?<hour>${NOON}|${MIDNIGHT}|${HOUR_DIGITS})(?:h|${O_CLOCK})?(?:${MERIDIEM})?`;
export const BEFORE_DAY_PART = `(?=,? (?:tonight|(?:in the|in|at|this|${TOMORROW}) ${ANY_DAY_PART}))`;
export const AFTER_DAY = `(?<=(?:today|${TOMORROW}|${ANY_WEEKDAY}|${ANY_DAY_PART}) )`;
export const RANGE_SEPARATOR = '(?: ?- ?| to | till | until | through | thru )';
export const MONDAY_TO_FRIDAY = `mon(?:day)?${RANGE_SEPARATOR}fri(?:day)?`;
export const END_OF_DAY = '(?:(?:the )?end of (?:the )?day|eod|close of business)';
export const AT_MOST_12 = '(?!1[3-9]|2[0-9])';
export const NOT_A_TIME = `(?! ?(?:${AM}|${PM})${WORD_END}|${O_CLOCK})`;
export const PHRASE_END = buildPhraseEnd(
  'at|on|in|with|to|for|and|or|by|about|from|this|next|every|sharp|please|today|tonight',
  'via|re|regarding|if|when|then|so|but|because|before|after|near|outside|inside|over|w',
  TOMORROW,
  ANY_WEEKDAY,
);

function buildTimeSpan(unit: string): string {
  const amount = `(?<amount>${FRACTION}|${DECIMAL}|(?:a )?(?:couple|pair|few)(?= )|(?:another|an?)(?= ))`;
  const half = ' and (?:an? )?half';
  const secondTerm = raw`(?:,| and)? ?(?<secondAmount>\d{1,2}) ?(?<secondUnit>${unit})`;
  return `${amount}(?<halfBeforeUnit>${half})?(?: more| of)?(?: an?)? ?(?<unit>${unit})(?:(?<halfAfterUnit>${half})|${secondTerm})?`;
}

export const OFFSET = `(?<offset>${buildTimeSpan(joinAlternatives(vocabulary.units.map(([unit]) => unit)))})`;
export const DURATION = `(?<duration>${buildTimeSpan(`${MINUTE_UNIT}|${HOUR_UNIT}`)})`;
