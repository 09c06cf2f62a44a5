import { type DateRule, FIELDS } from '../../language';
import { CLOCK_TIME, END_TIME, HOUR, HOUR_RANGE, MINUTE, raw, START_TIME } from '../../patterns';
import {
  buildMeridiem,
  DAY_PART,
  DURATION,
  MERIDIEM,
  PHRASE_END,
  SPOKEN_MINUTES,
  TIME,
} from './fragments';
import { FRACTION, HOUR_UNIT, MIDNIGHT, NOON } from './words';

export const TIME_RULES: DateRule[] = [
  // Unlike "12 am", this is noon.
  {
    pattern: `(?:(?:a )?las )?(?<hour>12)(?:${SPOKEN_MINUTES})? de la manana`,
    fields: { dayPart: 'midday' },
  },
  { pattern: `${CLOCK_TIME}(?: ?(?:${HOUR_UNIT}))?` },
  { pattern: `(?:(?:a|sobre|hacia) las?|a eso de las?) ${TIME}(?:${MERIDIEM})?` },
  { pattern: raw`(?:las? |(?!\d+ horas? (?:por|en)))${TIME}${MERIDIEM}` },
  { pattern: `${HOUR}${MINUTE}${MERIDIEM}` },
  // A smaller number of hours is a duration.
  { pattern: raw`(?=1\d|2[0-3])${HOUR} ?hs?` },
  { pattern: `(?:antes de|hasta) (?:la )?${MIDNIGHT}`, fields: FIELDS.beforeMidnight },
  { pattern: `(?<=^|(?:son|es|de|para|hasta|desde) )las? ${TIME}${PHRASE_END}` },
  {
    pattern: raw`(?:las? )?(?=\d+ (?:y (?:media|cuarto)|menos cuarto|en punto))${TIME}${PHRASE_END}`,
  },
  {
    pattern: raw`(?:las? |(?=\d+\.\d\d|\d\dh|\d+ (?:y|menos) ))${TIME}${PHRASE_END}`,
    isAmbiguous: true,
  },
  {
    pattern: `(?<minutesBefore>${FRACTION}|5|10|15|20|25)(?: minutos)? para las? ${HOUR}(?:${MERIDIEM})?`,
  },
  {
    pattern: raw`(?<minute>[1-5]?\d)(?: minutos| mins?)? (?:pasad[oa]s|despues)(?: de)? las? ${HOUR}(?:${MERIDIEM})?`,
  },
  { pattern: `(?<hour>${NOON}|${MIDNIGHT})(?:(?= y| menos)${SPOKEN_MINUTES})?` },
  {
    pattern: raw`(?:las? )?${CLOCK_TIME}(?: ?- ?| (?:a|hasta) (?:las? )?)${END_TIME}(?: ?hs?|(?<=:\d\d)|${PHRASE_END})`,
  },
  {
    pattern: `(?:de|desde|entre) (?:las? )?${START_TIME}(?:${MERIDIEM})? (?:a|hasta|y) (?:las? )?${END_TIME}${buildMeridiem('endDayPart')}`,
  },
  {
    pattern: raw`(?:(?:de|desde|entre) las? |de (?=[89]|1\d))${START_TIME} (?:a|hasta|y) (?:las? )?${END_TIME}(?: ?(?:${HOUR_UNIT})|${PHRASE_END})`,
  },
  { pattern: `${HOUR_RANGE}(?: ?hs?|${PHRASE_END})`, isAmbiguous: true },
  {
    pattern: `(?:de|desde|entre) (?:las? )?${HOUR} (?:a|hasta|y) (?:las? )?${END_TIME}${PHRASE_END}`,
    isAmbiguous: true,
  },
  { pattern: `esta ${DAY_PART}`, fields: { dayOffset: 0 } },
  { pattern: `(?:por|en|a) la ${DAY_PART}` },
  { pattern: '(?:al|a|a la) (?<dayPart>atardecer|anochecer|primera hora|hora de comer)' },
  { pattern: '(?<dayPart>despues (?:de (?:comer|almorzar|cenar)|del trabajo))' },
  { pattern: `a (?:primera hora de la|media) ${DAY_PART}` },
  { pattern: 'a (?<dayPart>ultima hora)(?: de la tarde| del dia)' },
  { pattern: '(?<dayPart>temprano)', isAmbiguous: true },
  { pattern: `la ${DAY_PART}`, isAmbiguous: true },
];

export const DURATION_RULES: DateRule[] = [
  { pattern: `(?:durante |por |~)${DURATION}` },
  { pattern: `(?<!cada )${DURATION}${PHRASE_END}` },
];
