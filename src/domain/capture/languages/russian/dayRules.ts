import { type DateRule, FIELDS } from '../../language';
import { DAY, DAY_DIGITS, DECIMAL, raw, WORD_END } from '../../patterns';
import {
  ANY_UNIT,
  ANY_WEEKDAY,
  MONTH,
  NAMED_MONTH,
  OFFSET,
  OPTIONAL_YEAR,
  PHRASE_END,
  WEEKDAY,
} from './fragments';
import { CURRENT, LAST, NEXT, PERIOD_END, PERIOD_MIDDLE, PERIOD_START } from './words';

export const DAY_RULES: DateRule[] = [
  { pattern: '(?<dayOffset>сегодня|(?:после ?|послепосле)?завтра)' },
  { pattern: `(?<dayOffset>${NEXT}) день` },
  { pattern: `${DAY}º?[ -]?${MONTH}${OPTIONAL_YEAR}` },
  { pattern: `${MONTH},? ${DAY}º?${OPTIONAL_YEAR}${PHRASE_END}` },
  { pattern: raw`${DAY}\.(?<month>0[1-9]|1[0-2])${PHRASE_END}` },
  {
    pattern: raw`(?=\d\d\.0)${DAY}\.(?<month>0[1-9])(?! ?(?:[₽$€]|руб|евро|долл|[кмс]?[мгл]${WORD_END}))`,
  },
  { pattern: raw`^${DAY}\.(?<month>0[1-9]|1[0-2]|[1-9]$)` },
  {
    pattern: `(?<day>${DAY_DIGITS}|${LAST}|${PERIOD_START}|${PERIOD_MIDDLE}|${PERIOD_END})º?(?: день| числ[аоу]|(?<![0-9º])) ${NAMED_MONTH}`,
  },
  { pattern: `(?<weekdayOrdinal>[1-5]º|${LAST}) ${WEEKDAY} ${NAMED_MONTH}` },
  { pattern: `(?:${PERIOD_END}|в течение) (?:рабочего )?дня`, fields: { isTodayByDefault: true } },
  {
    pattern: `${PERIOD_END} (?:этой )?недели|на этой неделе(?!,? (?:во? )?${ANY_WEEKDAY}${WORD_END})|до выходных`,
    fields: FIELDS.endOfWeek,
  },
  { pattern: `${PERIOD_END} (?<weekOffset>${NEXT}) недели`, fields: { weekday: 5 } },
  { pattern: `${PERIOD_START} (?<weekOffset>${NEXT}) недели` },
  { pattern: `${PERIOD_END} (?:этого )?года`, fields: FIELDS.endOfYear },
  { pattern: `${DAY}º? числ[аоу]` },
  // Ordinals up to the ninth often stand for a noun: "выбрать второй".
  { pattern: raw`(?=\d\d)${DAY}º(?=$|[,.])` },
  { pattern: `(?:к|до) ${DAY}º${PHRASE_END}` },
  { pattern: `${DAY}º${PHRASE_END}`, isAmbiguous: true },
  // Without a preposition, a genitive describes a noun: "повестка понедельника".
  {
    pattern: `(?:ближайш[а-я]{2,3} |(?:в|к|на|до|со?|после|не поз(?:же|днее)) |(?!сред[уе]|[а-я]+(?:[кг]а|ы|ья)${WORD_END}))${WEEKDAY}`,
  },
  { pattern: WEEKDAY, isAmbiguous: true },
  { pattern: `(?:${CURRENT}) ${WEEKDAY}`, fields: { includesToday: true } },
  { pattern: `(?<weekOffset>${NEXT}) (?:недел[еиюя]|${WEEKDAY})` },
  { pattern: `(?<weekOffset>${CURRENT}) неделе(?=,? (?:во? )?${ANY_WEEKDAY}${WORD_END})` },
  { pattern: `${WEEKDAY} (?:на )?(?<weekOffset>${CURRENT}) недел[еи]` },
  { pattern: `(?<monthOffset>${NEXT}) месяц[ае]?` },
  { pattern: '(?:на|в) (?:эти |этих )?выходны[ех]', fields: FIELDS.thisWeekend },
  { pattern: 'после выходных', fields: { weekday: 1 } },
  { pattern: `(?<weekOffset>${NEXT}) выходны[ех]`, fields: { weekday: 6 } },
  { pattern: `(?:через|спустя|в течени[еи]) ${OFFSET}` },
  {
    pattern: raw`(?:через|в течени[еи]) (?<offset>(?<amount>\d{1,3}) рабочи[йх] (?<unit>день|дня|дней))`,
    fields: { isBusinessDays: true },
  },
  // The unit precedes an approximate amount: "минут через 20".
  {
    pattern: `(?<offset>(?<unit>${ANY_UNIT}) через (?<amount>${DECIMAL}|полтора))(?! ${ANY_UNIT}${WORD_END})`,
  },
];
