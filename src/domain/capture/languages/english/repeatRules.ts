import { type DateRule, FIELDS } from '../../language';
import { DAY, DAY_DIGITS, WORD_END } from '../../patterns';
import { ANY_WEEKDAY, DAY_PART, MONDAY_TO_FRIDAY, PHRASE_END, WEEKDAY_LIST } from './fragments';
import { MONTH_START } from './words';

export const REPEAT_RULES: DateRule[] = [
  {
    pattern: `(?:every|each) (?:day|${DAY_PART})|once a day|(?:daily|everyday)${PHRASE_END}`,
    fields: FIELDS.daily,
  },
  { pattern: `(?:every|each|once a) week|weekly${PHRASE_END}`, fields: FIELDS.weekly },
  { pattern: `(?:every |each |on (?=[a-z]+days))${WEEKDAY_LIST}`, fields: FIELDS.weekly },
  {
    pattern: `(?:every|each) (?:(?:week|work|working )day|${MONDAY_TO_FRIDAY})|on weekdays`,
    fields: FIELDS.everyWeekday,
  },
  { pattern: `weekdays|${MONDAY_TO_FRIDAY}`, fields: FIELDS.everyWeekday, isAmbiguous: true },
  {
    pattern: `(?=[a-z]+days|[a-z]+(?:/| and | & )${ANY_WEEKDAY}${WORD_END})${WEEKDAY_LIST}`,
    fields: FIELDS.weekly,
    isAmbiguous: true,
  },
  {
    pattern: `(?:the )?(?<day>${DAY_DIGITS}|last|end|${MONTH_START})º?(?: day)? of (?:every|each) month`,
    fields: FIELDS.monthly,
  },
  {
    pattern: '(?:every|each) weekend|on weekends',
    fields: FIELDS.everyWeekend,
  },
  {
    pattern: `(?:every|each) (?:month|${DAY}º(?: of the month|${PHRASE_END}))|once a month|monthly${PHRASE_END}`,
    fields: FIELDS.monthly,
  },
];
