import { type DateRule, FIELDS } from '../../language';
import {
  AM,
  CLOCK_TIME,
  END_TIME,
  HOUR,
  HOUR_RANGE,
  MINUTE,
  PM,
  raw,
  START_TIME,
  WORD_END,
} from '../../patterns';
import {
  AFTER_DAY,
  ANY_DAY_PART,
  ANY_WEEKDAY,
  AT,
  AT_MOST_12,
  BEFORE_DAY_PART,
  DAY_PART,
  DURATION,
  MERIDIEM,
  NAMED_HOUR,
  NOT_A_TIME,
  O_CLOCK,
  PHRASE_END,
  RANGE_SEPARATOR,
  SPOKEN_TIME,
} from './fragments';
import { FRACTION, MIDNIGHT, NOON, TOMORROW } from './words';

export const TIME_RULES: DateRule[] = [
  // "Nine-fifteen" and "nine-twenty" are times.
  { pattern: `${HOUR_RANGE}(?<!-15|-20)${PHRASE_END}`, isAmbiguous: true },
  { pattern: CLOCK_TIME },
  { pattern: `${START_TIME}(?:${O_CLOCK})?${MERIDIEM}` },
  { pattern: `${HOUR}${MINUTE}${MERIDIEM}` },
  { pattern: raw`(?:${AT}|(?=\d+:))${START_TIME}(?<dayPart>[ap])` },
  { pattern: `${HOUR}(?:${O_CLOCK}|ish)` },
  { pattern: raw`(?:${AT}|(?=\d\dh\d))${HOUR}h${MINUTE}?` },
  { pattern: `${AT}${START_TIME}(?:${MERIDIEM}|${PHRASE_END})` },
  { pattern: `(?:^|${AFTER_DAY})at ${HOUR}${NOT_A_TIME}` },
  { pattern: raw`${AT}(?=\d{4})${HOUR}${MINUTE}${PHRASE_END}` },
  { pattern: `${START_TIME}${BEFORE_DAY_PART}` },
  { pattern: `${SPOKEN_TIME}(?:${MERIDIEM}|${BEFORE_DAY_PART})` },
  { pattern: `${AT}${SPOKEN_TIME}(?:${MERIDIEM}|${PHRASE_END})` },
  { pattern: `(?:^|${AFTER_DAY})${SPOKEN_TIME}${PHRASE_END}`, isAmbiguous: true },
  { pattern: `(?:by|before|until) ${HOUR}${PHRASE_END}`, isAmbiguous: true },
  {
    pattern: `(?<=(?:${ANY_DAY_PART}|today|${TOMORROW}) )${HOUR}(?:${MINUTE}(?! \\d))?${PHRASE_END}`,
    isAmbiguous: true,
  },
  { pattern: `${AT}?(?<hour>${NOON}|${MIDNIGHT})${PHRASE_END}` },
  { pattern: `${AT}(?<hour>${NOON}|${MIDNIGHT})` },
  { pattern: `(?:by|before|until|till) ${MIDNIGHT}`, fields: FIELDS.beforeMidnight },
  {
    pattern: raw`${AT}?(?<minute>${FRACTION}|[1-5]?\d)(?: minutes?| mins?)? (?:past|after) ${NAMED_HOUR}`,
  },
  { pattern: `${AT}?(?<minute>half) ${NAMED_HOUR}${PHRASE_END}` },
  {
    pattern: raw`${AT}?(?<minutesBefore>${FRACTION}|[1-5]?\d(?= min| to (?:noon|mid))|(?:15|20|25)(?= to \d+ ?[ap]m))(?: minutes?| mins?)? (?:to|till|before) ${NAMED_HOUR}`,
  },
  { pattern: `${AT}(?<minutesBefore>5|10|20|25) to ${NAMED_HOUR}` },
  {
    pattern: `${AT}?${AT_MOST_12}${START_TIME}(?:${MERIDIEM})?${RANGE_SEPARATOR}${AT_MOST_12}${END_TIME} ?(?<endDayPart>${AM}|${PM})`,
  },
  { pattern: raw`${AT}?${CLOCK_TIME}${RANGE_SEPARATOR}${END_TIME}(?:(?<=:\d\d)|${PHRASE_END})` },
  { pattern: `between ${START_TIME}(?:${MERIDIEM})? and ${END_TIME} ?(?<endDayPart>${AM}|${PM})` },
  { pattern: `(?<hour>${NOON})${RANGE_SEPARATOR}${END_TIME}(?: ?${PM}|${PHRASE_END})` },
  {
    pattern: `(?:from |(?=[\\d:]+ ?a))${START_TIME}(?: ?${AM})?${RANGE_SEPARATOR}(?<endHour>${NOON})`,
  },
  {
    pattern: `(?:from|between) ${HOUR}(?: ?- ?| to | till | until | and )${END_TIME}${PHRASE_END}`,
    isAmbiguous: true,
  },
  { pattern: 'to(?<dayPart>night|nite)', fields: { dayOffset: 0 } },
  { pattern: `(?<dayPart>before lunch|after (?:lunch|work|dinner))${PHRASE_END}` },
  { pattern: '(?<dayPart>1º thing)', isAmbiguous: true },
  { pattern: `${AFTER_DAY}(?<dayPart>[ap]m)(?=$|[,.])` },
  { pattern: `this ${DAY_PART}`, fields: { dayOffset: 0 } },
  { pattern: `(?:in the|in|at) ${DAY_PART}${PHRASE_END}` },
  {
    pattern: raw`(?<=(?:today|${TOMORROW}|${ANY_WEEKDAY}|\d|clock) )${DAY_PART}`,
    isAmbiguous: true,
  },
  { pattern: raw`(?!night)${DAY_PART}(?= (?:at )?\d)`, isAmbiguous: true },
];

export const DURATION_RULES: DateRule[] = [
  { pattern: `(?:for (?:about )?|~)${DURATION}` },
  // Without "for", "400m" is more likely a distance.
  {
    pattern: raw`(?<!every )(?=\d)(?![\d.]+ ?m${WORD_END})${DURATION}(?! (?:for|to|before|after) )${PHRASE_END}`,
  },
];
