import { type DateRule, FIELDS } from '../../language';
import { DAY, DAY_DIGITS, raw, YEAR } from '../../patterns';
import {
  ANY_MONTH,
  ANY_WEEKDAY,
  CLEAR_WEEKDAY,
  MONTH,
  NAMED_MONTH,
  NEXT_MONTH,
  NEXT_WEEK,
  OFFSET,
  OPTIONAL_YEAR,
  PHRASE_END,
  WEEKDAY,
  WEEKEND,
  WITHIN,
} from './fragments';
import { NEXT, PERIOD_END, PERIOD_START } from './words';

export const DAY_RULES: DateRule[] = [
  { pattern: 'dia despues de manana', fields: { dayOffset: 2 } },
  { pattern: '(?:dia de )?(?<dayOffset>hoy|(?:pasado ?)?manana)(?: mismo)?' },
  { pattern: '(?:dia siguiente|(?:siguiente|proximo) dia(?! \\d))', fields: { dayOffset: 1 } },
  {
    pattern: raw`(?:proximo )?(?:dia )?${DAY}º?(?:(?: dia)? de |\.? ?|[/-])${MONTH}${OPTIONAL_YEAR}`,
  },
  { pattern: raw`${MONTH}(?:[.,]? ?|[/-])${DAY}º?${OPTIONAL_YEAR}${PHRASE_END}` },
  {
    pattern: raw`${YEAR}[ /.-](?<month>1[0-2]|0?[1-9]|${ANY_MONTH})[ /.-]${DAY}`,
  },
  {
    pattern: `(?:dia )?(?<day>${DAY_DIGITS}|ultimo|${PERIOD_START}|mediados|${PERIOD_END})º?(?: dia)? ${NAMED_MONTH}`,
  },
  { pattern: '(?:final del|que (?:acabe|termine) el) dia', fields: { isTodayByDefault: true } },
  {
    pattern: `(?:final(?:es)? de|que acabe|que termine) (?:la |esta )?semana|esta semana(?!,? (?:el )?${CLEAR_WEEKDAY})|antes del ${WEEKEND}`,
    fields: FIELDS.endOfWeek,
  },
  { pattern: `final(?:es)? de la ${NEXT_WEEK}`, fields: { weekday: 5 } },
  {
    pattern: `(?:a|antes del?|para|hasta) ${PERIOD_END} del? (?:este )?ano`,
    fields: FIELDS.endOfYear,
  },
  { pattern: `(?<weekdayOrdinal>[1-5]º|ultimo) ${WEEKDAY} ${NAMED_MONTH}` },
  { pattern: `cuarto ${WEEKDAY} ${NAMED_MONTH}`, fields: { weekdayOrdinal: 4 } },
  { pattern: raw`(?<=el )${DAY}[.-](?<month>1[0-2]|0?[1-9])${PHRASE_END}` },
  { pattern: `(?<=(?:^| )d?el )(?:dia ${DAY}º?)` },
  { pattern: `(?<=(?:^| )d?el )${DAY}(?! de (?!cada))${PHRASE_END}` },
  {
    pattern: `${WEEKDAY},? (?:el )?(?:dia )?${DAY}(?! de| y | menos| en punto| por la)${PHRASE_END}`,
  },
  { pattern: `(?:(?:este )?(?:${NEXT}) )?${WEEKDAY}(?: (?:${NEXT})(?! semana))?` },
  { pattern: raw`(?<weekday>${ANY_WEEKDAY})(?=$|[.,]| \d)`, isAmbiguous: true },
  { pattern: `este ${WEEKDAY}`, fields: { includesToday: true } },
  { pattern: `(?:(?:${PERIOD_START}) de la )?${NEXT_WEEK}` },
  { pattern: `(?<weekOffset>esta) semana(?=,? (?:el )?${CLEAR_WEEKDAY})` },
  { pattern: `${WEEKDAY} (?:de )?(?<weekOffset>esta) semana` },
  { pattern: `(?<monthOffset>${NEXT_MONTH})` },
  { pattern: `despues del ${WEEKEND}`, fields: { weekday: 1 } },
  { pattern: `(?:este|el) ${WEEKEND}`, fields: FIELDS.thisWeekend },
  { pattern: `(?:${NEXT}) ${WEEKEND}|el ${WEEKEND} (?:${NEXT})`, fields: { weekday: 6 } },
  {
    pattern: raw`${WITHIN}(?<offset>(?<amount>\d{1,3}) (?<unit>dias)) (?:habiles|laborables)`,
    fields: { isBusinessDays: true },
  },
  { pattern: `${WITHIN}hora y media`, fields: { offset: { months: 0, days: 0, minutes: 90 } } },
  { pattern: `${WITHIN}${OFFSET}(?: (?:a partir de|desde) ahora)?` },
  { pattern: `${OFFSET} (?:(?:a partir de|desde) ahora|despues(?! de)|mas tarde)` },
  {
    pattern: `(?:${WITHIN})?${OFFSET}(?<=dias?|semanas?|mes|meses|anos?) (?:a partir del?|despues del?|desde)`,
    fields: { isOffsetAnchored: true },
    isAmbiguous: true,
  },
];
