import { type DateRule, FIELDS } from '../../language';
import { DAY, DAY_DIGITS, raw, WORD_END, YEAR } from '../../patterns';
import {
  ANY_WEEKDAY,
  END_OF_DAY,
  MONTH,
  NAMED_MONTH,
  NOT_A_TIME,
  OFFSET,
  OPTIONAL_YEAR,
  PHRASE_END,
  WEEKDAY,
} from './fragments';
import { CURRENT, MONTH_MIDDLE, MONTH_START, NEXT, TOMORROW } from './words';

export const DAY_RULES: DateRule[] = [
  { pattern: `(?:the (?=day))?(?<dayOffset>today|(?:day after )?(?:${TOMORROW}))` },
  { pattern: `the (?<dayOffset>${NEXT}) day` },
  { pattern: raw`(?:the )?${DAY}º?(?:(?: day)? of |\.? ?|[/-])${MONTH}${OPTIONAL_YEAR}` },
  { pattern: raw`${DAY}(?:º |[/-])${MONTH}[ /-]'?(?<year>1[3-9]|[2-9]\d)(?=$|[,.])` },
  { pattern: raw`${MONTH}(?:[.,]? ?(?:the )?|[/-])${DAY}º?${NOT_A_TIME}${OPTIONAL_YEAR}` },
  { pattern: `${YEAR}(?:,? |[/-])${MONTH}[ /-]${DAY}º?` },
  {
    pattern: `(?:the )?(?<day>${DAY_DIGITS}|last|end|${MONTH_START}|${MONTH_MIDDLE})º?(?: day)? ${NAMED_MONTH}`,
  },
  { pattern: `(?:in )?(?<day>early|mid)[ -]${MONTH}${OPTIONAL_YEAR}${PHRASE_END}` },
  {
    pattern: `(?:the )?(?:end of month|month[ -]end)${PHRASE_END}`,
    fields: { day: -1, monthOffset: 0 },
  },
  {
    pattern: `(?:the )?(?:end of (?:the |this )?year|year[ -]end)${PHRASE_END}`,
    fields: FIELDS.endOfYear,
  },
  {
    pattern: `(?:(?:the )?end of (?:the |this )?week|this week(?!,? (?:on )?${ANY_WEEKDAY}${WORD_END})|eow|before the weekend)${PHRASE_END}`,
    fields: FIELDS.endOfWeek,
  },
  { pattern: `(?:the )?(?:end of|late) (?<weekOffset>next) week`, fields: { weekday: 5 } },
  { pattern: `(?:the )?(?:start of|beginning of) (?<weekOffset>next) week` },
  { pattern: '(?:the )?week after next', fields: { weekOffset: 2 } },
  { pattern: `${END_OF_DAY}${PHRASE_END}`, fields: { isTodayByDefault: true } },
  { pattern: `(?:the )?(?<weekdayOrdinal>[1-5]º|last) ${WEEKDAY} ${NAMED_MONTH}` },
  { pattern: `(?:the )?(?<weekdayOrdinal>[1-5]º) ${WEEKDAY}${PHRASE_END}` },
  { pattern: `(?:on|by|due|until|before) (?:the )?${DAY}º${PHRASE_END}(?! [1-9](?: (?![ap]m)|$))` },
  { pattern: raw`on (?:the )?${DAY}(?= ?(?:$|[,.?|])| at \d| \d+(?::| ?[ap]m))` },
  { pattern: `on (?<month>1[0-2]|0?[1-9])[.-]${DAY}${PHRASE_END}` },
  { pattern: raw`the ${DAY}º(?= ?(?:$|[,.?|])| at \d| \d+(?::| ?[ap]m)| (?:of )?every month)` },
  { pattern: raw`${WEEKDAY},? (?:the |(?=\d+º|2[5-9]|3[01]))${DAY}º?${PHRASE_END}` },
  { pattern: `(?!(?:sat|sun)${WORD_END})${WEEKDAY}(?<!days)` },
  { pattern: `${WEEKDAY}(?<!days)`, isAmbiguous: true },
  { pattern: `(?:on|by|due|until) ${WEEKDAY}(?<!days)${PHRASE_END}` },
  { pattern: `this ${WEEKDAY}`, fields: { includesToday: true } },
  { pattern: `(?:this |the )?(?:up)?coming ${WEEKDAY}` },
  { pattern: `(?:the )?(?<weekOffset>${NEXT}) (?:week|${WEEKDAY})` },
  { pattern: `${WEEKDAY} after next`, fields: { offset: { months: 0, days: 7, minutes: 0 } } },
  { pattern: `(?:the )?(?<weekOffset>${CURRENT}) week(?=,? (?:on )?${ANY_WEEKDAY}${WORD_END})` },
  { pattern: `${WEEKDAY},? (?:of )?(?:the )?(?<weekOffset>${CURRENT}) week` },
  { pattern: `(?:the )?(?<monthOffset>${NEXT}) month` },
  { pattern: '(?:this|(?:on|at|over) the) weekend', fields: FIELDS.thisWeekend },
  { pattern: 'after the weekend', fields: { weekday: 1 } },
  { pattern: '(?<weekOffset>next) weekend', fields: { weekday: 6 } },
  { pattern: `(?:in|within|after) (?:about |around )?${OFFSET}(?:'?s?'? time| from now| or so)?` },
  {
    pattern: raw`(?:in|within) (?<offset>(?<amount>\d{1,3}) (?:business|working) (?<unit>days?))`,
    fields: { isBusinessDays: true },
  },
  {
    pattern: `${OFFSET}(?<=weeks?|nights?)(?= (?:today|${TOMORROW}|on ${ANY_WEEKDAY}))`,
    fields: { isOffsetAnchored: true },
    isAmbiguous: true,
  },
  { pattern: `${OFFSET} (?:from (?:right )?now|later|hence)` },
  {
    pattern: `(?:in )?${OFFSET}(?<=days?|weeks?|nights?|months?|years?) (?:from|after)`,
    fields: { isOffsetAnchored: true },
    isAmbiguous: true,
  },
];
