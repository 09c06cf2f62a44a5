import { type DateRule, FIELDS } from '../../language';
import {
  CLOCK_TIME,
  END_TIME,
  HOUR,
  HOUR_DIGITS,
  HOUR_RANGE,
  MINUTE,
  raw,
  START_TIME,
  WORD_END,
} from '../../patterns';
import {
  ANY_MERIDIEM,
  ANY_MONTH,
  ANY_WEEKDAY,
  AT,
  DURATION,
  MERIDIEM,
  PHRASE_END,
  TIME,
  UPCOMING_HOUR,
} from './fragments';
import { HOUR_UNIT, MIDNIGHT, NOON } from './words';

export const TIME_RULES: DateRule[] = [
  { pattern: `${CLOCK_TIME}(?:${MERIDIEM})?` },
  { pattern: `${AT}${TIME}(?:${MERIDIEM}|${PHRASE_END})` },
  {
    pattern: raw`(?:${AT}(?=\d+(?:[:.-]\d\d| 00))|(?:${AT}|до |после )(?=\d+ ?(?:${HOUR_UNIT})(?![а-я])))${TIME}`,
  },
  // A noun in the prepositional case shows that the number is no hour: "в 5 классе".
  {
    pattern: `(?<=^|(?:сегодня|завтра|ом|${ANY_WEEKDAY}|${ANY_MONTH}) )в ${HOUR}(?! (?:[а-я]+(?:[^иь ]е|[ая]х)|раза?)${WORD_END})`,
  },
  // Without a preposition, "3 дня" and "3 ночи" are lengths of time.
  { pattern: raw`(?!\d+ (?:дня|ночи))${TIME}${MERIDIEM}` },
  // Likewise "2 часа", but not "15 часов".
  { pattern: raw`(?=(?:1\d|2[0-3]) ?(?:${HOUR_UNIT})${WORD_END})${TIME}` },
  { pattern: raw`${HOUR}(?:[. ]|-(?=00|15|20|[3-5]))${MINUTE}${PHRASE_END}`, isAmbiguous: true },
  { pattern: raw`(?:до |после |на (?=[89]|\d\d))${HOUR}${PHRASE_END}`, isAmbiguous: true },
  { pattern: `(?:[вк] )?(?<hour>часу?)${MERIDIEM}` },
  {
    pattern: raw`(?<!(?:раза?|км|руб(?:л[яе]й?|\.)?|[\d₽$€]) )[вк] (?<hour>часу?)(?: ${MINUTE})?${PHRASE_END}`,
  },
  { pattern: `(?<hour>${NOON}|${MIDNIGHT})` },
  { pattern: '(?:до|к) полуночи', fields: FIELDS.beforeMidnight },
  // "Без двадцати пять" is 4:40, but it is normalized to "без 25".
  { pattern: `без 2(?<hour>[1-9])(?:${MERIDIEM}|${PHRASE_END})`, fields: { minute: -20 } },
  {
    pattern: `(?<minute>половин[аеуы]|пол|четверть)[ -]?${UPCOMING_HOUR}(?:${MERIDIEM}|(?<!º)|${PHRASE_END})`,
  },
  { pattern: raw`(?:в )?(?<minute>[12]?\d) минут[ыу]? (?=\d+º)${UPCOMING_HOUR}(?:${MERIDIEM})?` },
  {
    pattern: raw`без (?<minutesBefore>четверти|[12]?\d)(?: минуты?)? (?<hour>${HOUR_DIGITS}|час)(?: час(?:а|ов))?(?:${MERIDIEM})?`,
  },
  { pattern: raw`(?:[вс] )?${CLOCK_TIME}(?: ?- ?| до )${END_TIME}(?:(?<=:\d\d)|${PHRASE_END})` },
  {
    pattern: `с ${START_TIME}(?:${MERIDIEM})? до ${END_TIME}(?: часов| (?<endDayPart>${ANY_MERIDIEM}))`,
  },
  { pattern: raw`с (?=[89]|1\d)${START_TIME} до ${END_TIME}${PHRASE_END}` },
  { pattern: `с ${HOUR} до ${END_TIME}${PHRASE_END}`, isAmbiguous: true },
  { pattern: `${HOUR_RANGE}${PHRASE_END}`, isAmbiguous: true },
  { pattern: '1º половин[еу] дня', fields: { dayPart: 'morning' } },
  { pattern: '2º половин[еу] дня', fields: { dayPart: 'afternoon' } },
  { pattern: 'эт(?:им|ой) (?<dayPart>утром|днем|вечером|ночью)', fields: { dayOffset: 0 } },
  { pattern: '(?<dayPart>утром|днем|вечером|ночью|после (?:обеда|полудня|работы|ужина))' },
  { pattern: '(?:с самого|с|до|к|в(?= обед)) (?<dayPart>утр[ау]|обед[ау]?|вечер[ау])' },
  { pattern: 'на (?<dayPart>утро|вечер)', isAmbiguous: true },
];

export const DURATION_RULES: DateRule[] = [
  {
    pattern: `(?:на |по (?=\\d)|~)(?!(?:1\\d|2[0-3]) час)${DURATION}(?! (?:${ANY_MERIDIEM}|раньше|позже|вперед|назад))`,
  },
  { pattern: raw`(?<!(?:за|каждые) )(?=\d|пол)${DURATION}${PHRASE_END}` },
];
