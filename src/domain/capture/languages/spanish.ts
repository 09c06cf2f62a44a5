import { strict } from 'chrono-node/es';
import type { CaptureLanguage, DateRule } from '../language';
import {
  AM,
  buildPhraseEnd,
  CLOCK_TIME,
  DAY,
  DAY_DIGITS,
  DECIMAL,
  END_TIME,
  HOUR,
  joinAlternatives,
  MINUTE,
  PM,
  raw,
  START_TIME,
  WORD_END,
  YEAR,
} from '../patterns';
import {
  CURRENT,
  FRACTION,
  HOUR_UNIT,
  MIDNIGHT,
  MINUTE_UNIT,
  NEXT,
  NOON,
  numberWords,
  vocabulary,
} from './spanishWords';

const ANY_WEEKDAY = joinAlternatives(vocabulary.weekdays);
/** Leaves out "mar", "mi", "vi" and the other abbreviations that are also words. */
const CLEAR_WEEKDAY = `(?!(?:mar|[a-z]{2})${WORD_END})${ANY_WEEKDAY}`;
const MONTH = `(?<month>${joinAlternatives(vocabulary.months)})`;
const WEEKDAY = `(?<weekday>${CLEAR_WEEKDAY})`;
const WEEKDAY_LIST = `(?<repeatWeekdays>${CLEAR_WEEKDAY}(?:(?: y |, ?)(?:los )?${CLEAR_WEEKDAY})*)`;
const OPTIONAL_YEAR = raw`(?:\.?(?: ?[,/-] ?| del? (?:ano )?| )${YEAR})?`;
const NEXT_MONTH = `(?:${NEXT}) mes|mes (?:${NEXT})`;
const NAMED_MONTH = `(?:del?|en) (?:${MONTH}${OPTIONAL_YEAR}|(?<monthOffset>${NEXT_MONTH}|este mes|mes))`;
const ANY_DAY_PART = '(?:manana|madrugada|tarde|noche)';
const DAY_PART = `(?<dayPart>${ANY_DAY_PART})`;
const buildMeridiem = (groupName: string): string =>
  `(?: (?:de|en|por) la | del | ?(?=[ap]))(?<${groupName}>${ANY_DAY_PART}|${NOON}|dia(?! \\d| de)|${AM}|${PM})`;
const MERIDIEM = buildMeridiem('dayPart');
const SPOKEN_MINUTES = raw`(?:(?:[:.h]|(?: horas?)? (?:y |con |0 )?)(?<minute>${FRACTION}|[0-5]?\d)(?::\d\d)?| menos (?<minutesBefore>${FRACTION}|[12]?\d))(?: (?:${MINUTE_UNIT}))?`;
const NOT_A_DAY = `(?!(?: de)? ${joinAlternatives(vocabulary.months)}${WORD_END})`;
const TIME = `${HOUR}(?:${SPOKEN_MINUTES}${NOT_A_DAY})?(?: ?(?:${HOUR_UNIT}))?(?: en punto)?`;
const PHRASE_END = buildPhraseEnd(
  'a|al|de|del|en|el|con|para|por|y|o|sobre|hoy|manana|pasado|cada|todos',
  CURRENT,
  CLEAR_WEEKDAY,
);

function buildTimeSpan(unit: string): string {
  const amount = `(?<amount>${FRACTION}|${DECIMAL}|un par|un[oa]s(?: poc[oa]s)?|un)`;
  const secondTerm = raw`(?:,| y)? ?(?<secondAmount>\d{1,2}) ?(?<secondUnit>${unit})`;
  return `${amount}(?: de)? ?(?<unit>${unit})(?:(?<halfAfterUnit> y medi[oa])|${secondTerm})?`;
}

const OFFSET = `(?<offset>${buildTimeSpan(joinAlternatives(vocabulary.units.map(([unit]) => unit)))})`;
const DURATION = `(?<duration>${buildTimeSpan(`${MINUTE_UNIT}|${HOUR_UNIT}`)})`;
const WITHIN = '(?:en|dentro de|despues de|de aqui a) (?:un[oa]s )?';

const EXCLUSION_RULES: DateRule[] = [
  {
    pattern: `pasado ${CLEAR_WEEKDAY}|${CLEAR_WEEKDAY} (?:pasado|santo|negro|de la semana pasada)`,
  },
  { pattern: '(?:santo|con|a) domingo|24/7' },
  {
    pattern: raw`(?:capitulo|pagina|sala|piso|parte|paso|tema|leccion|episodio|version|numero) \d[\d.]*`,
  },
];

const DAY_RULES: DateRule[] = [
  { pattern: 'dia despues de manana', fields: { dayOffset: 2 } },
  { pattern: '(?:dia de )?(?<dayOffset>hoy|(?:pasado ?)?manana)' },
  { pattern: '(?:dia siguiente|(?:siguiente|proximo) dia(?! \\d))', fields: { dayOffset: 1 } },
  {
    pattern: raw`(?:proximo )?(?:dia )?${DAY}º?(?:(?: dia)? de |\.? ?|[/-])${MONTH}${OPTIONAL_YEAR}`,
  },
  { pattern: raw`${MONTH}(?:[.,]? ?|[/-])${DAY}º?${OPTIONAL_YEAR}${PHRASE_END}` },
  {
    pattern: raw`${YEAR}[ /.-](?<month>1[0-2]|0?[1-9]|${joinAlternatives(vocabulary.months)})[ /.-]${DAY}`,
  },
  { pattern: `(?:dia )?(?<day>${DAY_DIGITS}|ultimo|fin(?:al|ales)?)º?(?: dia)? ${NAMED_MONTH}` },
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
  { pattern: `(?<weekOffset>(?:${NEXT}) semana|semana (?:${NEXT}))` },
  { pattern: `(?<weekOffset>esta) semana(?=,? (?:el )?${CLEAR_WEEKDAY})` },
  { pattern: `${WEEKDAY} (?:de )?(?<weekOffset>esta) semana` },
  { pattern: `(?<monthOffset>${NEXT_MONTH})` },
  { pattern: '(?:este|el) (?:fin de semana|finde)', fields: { weekday: 6, includesToday: true } },
  { pattern: `${WITHIN}${OFFSET}(?: (?:a partir de|desde) ahora)?` },
  { pattern: `${OFFSET} (?:(?:a partir de|desde) ahora|despues(?! de)|mas tarde)` },
  {
    pattern: `(?:${WITHIN})?${OFFSET}(?<=dias?|semanas?|mes|meses|anos?) (?:a partir del?|despues del?|desde)`,
    isAmbiguous: true,
  },
];

const TIME_RULES: DateRule[] = [
  // Unlike "12 am", this is noon.
  {
    pattern: `(?:(?:a )?las )?(?<hour>12)(?:${SPOKEN_MINUTES})? de la manana`,
    fields: { dayPart: 'midday' },
  },
  { pattern: `${CLOCK_TIME}(?: ?(?:${HOUR_UNIT}))?` },
  { pattern: `(?:(?:a|sobre|hacia) las?|a eso de las?) ${TIME}(?:${MERIDIEM})?` },
  { pattern: raw`(?:las? |(?!\d+ horas? (?:por|en)))${TIME}${MERIDIEM}` },
  { pattern: `${HOUR}${MINUTE}${MERIDIEM}` },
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
  { pattern: raw`(?:las? )?${CLOCK_TIME}(?: ?- ?| (?:a|hasta) (?:las? )?)(?=\d+:)${END_TIME}` },
  {
    pattern: `(?:de|desde|entre) (?:las? )?${START_TIME}(?:${MERIDIEM})? (?:a|hasta|y) (?:las? )?${END_TIME}${buildMeridiem('endDayPart')}`,
  },
  {
    pattern: `(?:de|desde|entre) (?:las? )?${HOUR} (?:a|hasta|y) (?:las? )?${END_TIME}${PHRASE_END}`,
    isAmbiguous: true,
  },
  { pattern: `esta ${DAY_PART}`, fields: { dayOffset: 0 } },
  { pattern: `(?:por|en|a) la ${DAY_PART}` },
  { pattern: 'al (?<dayPart>atardecer|anochecer)' },
  { pattern: `la ${DAY_PART}`, isAmbiguous: true },
];

const REPEAT_RULES: DateRule[] = [
  {
    pattern: `cada dia|todos los dias|(?:cada|todas las) ${DAY_PART}s?|a diario|diariamente`,
    fields: { frequency: 'daily' },
  },
  { pattern: 'cada semana|todas las semanas|semanalmente', fields: { frequency: 'weekly' } },
  { pattern: `(?:cada|todos los|los) ${WEEKDAY_LIST}`, fields: { frequency: 'weekly' } },
  {
    pattern:
      'entre semana|de lunes a viernes|(?:cada|(?:todos )?los) dias? (?:laborables?|habil(?:es)?)',
    fields: { frequency: 'weekly', repeatWeekdays: [1, 2, 3, 4, 5] },
  },
  {
    pattern: '(?:cada fin|(?:todos )?los fines) de semana',
    fields: { frequency: 'weekly', repeatWeekdays: [6, 7] },
  },
  { pattern: 'cada mes|todos los meses|mensualmente', fields: { frequency: 'monthly' } },
];

const DURATION_RULES: DateRule[] = [
  { pattern: `(?:durante |por |~)${DURATION}` },
  { pattern: `(?<!cada )${DURATION}${PHRASE_END}` },
];

export const spanish: CaptureLanguage = {
  numberWords,
  vocabulary,
  rules: [...EXCLUSION_RULES, ...DAY_RULES, ...TIME_RULES, ...REPEAT_RULES, ...DURATION_RULES],
  builtInParsers: strict.parsers,
  preposition: 'el|las?|al?|del?|para|antes|hasta|desde|a partir|sobre|hacia|cerca|alrededor',
  phraseEnd: `(?! de )${PHRASE_END}`,
  priorities: ['baja', 'media', 'alta|urgente'],
};
