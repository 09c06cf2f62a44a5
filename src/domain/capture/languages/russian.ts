import { strict } from 'chrono-node/ru';
import type { CaptureLanguage, DateRule } from '../language';
import {
  buildPhraseEnd,
  CLOCK_TIME,
  DAY,
  DAY_DIGITS,
  DECIMAL,
  END_TIME,
  HOUR,
  HOUR_DIGITS,
  joinAlternatives,
  MINUTE,
  raw,
  START_TIME,
  WORD_END,
  YEAR,
} from '../patterns';
import {
  CURRENT,
  HOUR_ORDINALS,
  HOUR_UNIT,
  LAST,
  MIDNIGHT,
  MINUTE_UNIT,
  NEXT,
  NOON,
  numberWords,
  vocabulary,
} from './russianWords';

const ANY_MONTH = joinAlternatives(vocabulary.months);
const ANY_WEEKDAY = joinAlternatives(vocabulary.weekdays);
const MONTH = `(?<month>${ANY_MONTH})`;
const WEEKDAY = `(?<weekday>${ANY_WEEKDAY})`;
const WEEKDAY_LIST = `(?<repeatWeekdays>${ANY_WEEKDAY}(?:(?: и |, ?)${ANY_WEEKDAY})*)`;
const OPTIONAL_YEAR = raw`(?:[.,]? ${YEAR}(?: года?| ?г\.?)?)?`;
const NAMED_MONTH = `(?:в )?(?:${MONTH}${OPTIONAL_YEAR}|(?:(?<monthOffset>${NEXT}|${CURRENT}) )?месяц[ае])`;
const ANY_MERIDIEM = 'утра|дня|вечера|ночи|после полудня|пополудни';
const MERIDIEM = ` ?(?<dayPart>${ANY_MERIDIEM})`;
const NOT_A_DAY = `(?! (?:${ANY_MONTH}|числ[ао])${WORD_END})`;
const TIME = raw`${HOUR}(?: ?(?:${HOUR_UNIT}))?(?:(?:[:.-]| (?:и |0 |с (?=пол))?)(?<minute>[0-5]?\d|половиной)(?: ?(?:${MINUTE_UNIT}))?)?${NOT_A_DAY}`;
const AT = '(?:в|к|около) ';
const EVERY = 'кажд(?:ый|ую|ое|ые|ого)';
const PHRASE_END = buildPhraseEnd(
  'во?|на|со?|у|к|и|по|для|за|будет|надо|нужно|сегодня|(?:после)?завтра|утром|днем|вечером|ночью',
  '[а-я]+(?:[аеиыя]ть|ться|[йс]ти)',
  EVERY,
  ANY_WEEKDAY,
);

function buildTimeSpan(unit: string): string {
  const amount = `(?<amount>${DECIMAL}|полтор[аы]|пол|четверть|пар[уы]|несколько)`;
  const secondTerm = raw`(?:,| и)? ?(?<secondAmount>\d{1,2}) ?(?<secondUnit>${unit})`;
  return `(?:${amount}(?<halfBeforeUnit> с половиной)?[ -]?)?(?<unit>${unit})(?:${secondTerm})?`;
}

const OFFSET = `(?<offset>${buildTimeSpan(joinAlternatives(vocabulary.units.map(([unit]) => unit)))})`;
const DURATION = `(?<duration>${buildTimeSpan(`${MINUTE_UNIT}|${HOUR_UNIT}`)})`;
const UPCOMING_HOUR = `(?<upcomingHour>(?:1[0-2]|[1-9])º?|${HOUR_ORDINALS.map(([word]) => word).join('|')})`;

const EXCLUSION_RULES: DateRule[] = [
  {
    pattern: `(?:прошл|черн|окружающ|тестов|рабоч)[а-я]{2,3} ${ANY_WEEKDAY}|сред[аыуе] разработки`,
  },
  { pattern: 'с днем|днем рождения|24/7' },
  {
    pattern: raw`(?:глав[аеуы]|страниц[аеуы]|кабинете?|этаж|урок|часть|верси[яюи]|номер|пункт) \d[\d.]*`,
  },
];

const DAY_RULES: DateRule[] = [
  { pattern: '(?<dayOffset>сегодня|(?:после ?|послепосле)?завтра)' },
  { pattern: `(?<dayOffset>${NEXT}) день` },
  { pattern: `${DAY}º?[ -]?${MONTH}${OPTIONAL_YEAR}` },
  { pattern: `${MONTH},? ${DAY}º?${OPTIONAL_YEAR}${PHRASE_END}` },
  { pattern: raw`${DAY}\.(?<month>0[1-9]|1[0-2])${PHRASE_END}` },
  { pattern: raw`^${DAY}\.(?<month>0[1-9]|1[0-2]|[1-9]$)` },
  {
    pattern: `(?<day>${DAY_DIGITS}|${LAST}|конц[еау])º?(?: день| числ[аоу]|(?<![0-9º])) ${NAMED_MONTH}`,
  },
  { pattern: `(?<weekdayOrdinal>[1-5]º|${LAST}) ${WEEKDAY} ${NAMED_MONTH}` },
  { pattern: `${DAY}º? числ[аоу]` },
  { pattern: `(?:к|до) ${DAY}º${PHRASE_END}` },
  { pattern: `${DAY}º${PHRASE_END}`, isAmbiguous: true },
  { pattern: `(?:ближайш[а-я]{2,3} )?${WEEKDAY}` },
  { pattern: `(?:${CURRENT}) ${WEEKDAY}`, fields: { includesToday: true } },
  { pattern: `(?<weekOffset>${NEXT}) (?:недел[еиюя]|${WEEKDAY})` },
  { pattern: `(?<weekOffset>${CURRENT}) неделе(?=,? (?:во? )?${ANY_WEEKDAY}${WORD_END})` },
  { pattern: `${WEEKDAY} (?:на )?(?<weekOffset>${CURRENT}) недел[еи]` },
  { pattern: `(?<monthOffset>${NEXT}) месяц[ае]?` },
  { pattern: '(?:на|в) (?:эти |этих )?выходны[ех]', fields: { weekday: 6, includesToday: true } },
  { pattern: `(?<weekOffset>${NEXT}) выходны[ех]`, fields: { weekday: 6 } },
  { pattern: `(?:через|спустя|в течени[еи]) ${OFFSET}` },
];

const TIME_RULES: DateRule[] = [
  { pattern: `${CLOCK_TIME}(?:${MERIDIEM})?` },
  { pattern: `${AT}${TIME}(?:${MERIDIEM}|${PHRASE_END})` },
  { pattern: raw`(?:${AT}(?=\d+(?: ?ч|[:.-]\d\d| 00))|до (?=\d+ ?ч))${TIME}` },
  // A noun in the prepositional case shows that the number is no hour: "в 5 классе".
  {
    pattern: `(?<=^|(?:сегодня|завтра|ом|${ANY_WEEKDAY}|${ANY_MONTH}) )в ${HOUR}(?! (?:[а-я]+(?:[^иь ]е|[ая]х)|раза?)${WORD_END})`,
  },
  // Without a preposition, "3 дня" and "3 ночи" are lengths of time.
  { pattern: raw`(?!\d+ (?:дня|ночи))${TIME}${MERIDIEM}` },
  // Likewise "2 часа", but not "15 часов".
  { pattern: raw`(?=(?:1\d|2[0-3]) ?(?:${HOUR_UNIT})${WORD_END})${TIME}` },
  { pattern: raw`${HOUR}[. ]${MINUTE}${PHRASE_END}`, isAmbiguous: true },
  { pattern: `(?:[вк] )?(?<hour>часу?)${MERIDIEM}` },
  {
    pattern: raw`(?<!(?:раза?|км|руб(?:л[яе]й?|\.)?|[\d₽$€]) )[вк] (?<hour>часу?)(?: ${MINUTE})?${PHRASE_END}`,
  },
  { pattern: `(?<hour>${NOON}|${MIDNIGHT})` },
  // "Без двадцати пять" is 4:40, but it is normalized to "без 25".
  { pattern: `без 2(?<hour>[1-9])(?:${MERIDIEM}|${PHRASE_END})`, fields: { minute: -20 } },
  {
    pattern: `(?<minute>половин[аеуы]|пол|четверть)[ -]?${UPCOMING_HOUR}(?:${MERIDIEM}|(?<!º)|${PHRASE_END})`,
  },
  { pattern: raw`(?:в )?(?<minute>[12]?\d) минут[ыу]? (?=\d+º)${UPCOMING_HOUR}(?:${MERIDIEM})?` },
  {
    pattern: raw`без (?<minutesBefore>четверти|[12]?\d)(?: минуты?)? (?<hour>${HOUR_DIGITS}|час)(?: час(?:а|ов))?(?:${MERIDIEM})?`,
  },
  { pattern: raw`(?:[вс] )?${CLOCK_TIME}(?: ?- ?| до )(?=\d+:)${END_TIME}` },
  {
    pattern: `с ${START_TIME}(?:${MERIDIEM})? до ${END_TIME}(?: часов| (?<endDayPart>${ANY_MERIDIEM}))`,
  },
  { pattern: `с ${HOUR} до ${END_TIME}${PHRASE_END}`, isAmbiguous: true },
  { pattern: 'эт(?:им|ой) (?<dayPart>утром|днем|вечером|ночью)', fields: { dayOffset: 0 } },
  { pattern: '(?<dayPart>утром|днем|вечером|ночью|после (?:обеда|полудня))' },
  { pattern: '(?:с|на|в) (?<dayPart>утр[ао]|вечер|(?<=в )обед)', isAmbiguous: true },
];

const REPEAT_RULES: DateRule[] = [
  {
    pattern: `${EVERY} (?:день|(?<dayPart>утро|вечер|ночь))|ежедневно`,
    fields: { frequency: 'daily' },
  },
  { pattern: 'каждую неделю|раз в неделю|еженедельно', fields: { frequency: 'weekly' } },
  {
    pattern: `(?:${EVERY} |по (?=[а-я]+ам|воскресеньям|[а-я]{2}${WORD_END}))${WEEKDAY_LIST}`,
    fields: { frequency: 'weekly' },
  },
  {
    pattern: 'по будням|по (?:будним|рабочим) дням|каждый (?:будний|рабочий) день',
    fields: { frequency: 'weekly', repeatWeekdays: [1, 2, 3, 4, 5] },
  },
  {
    pattern: 'по выходным|каждые выходные',
    fields: { frequency: 'weekly', repeatWeekdays: [6, 7] },
  },
  {
    pattern: `${EVERY} (?:месяца?|${DAY}º? числ[оа])|раз в месяц|ежемесячно`,
    fields: { frequency: 'monthly' },
  },
];

const DURATION_RULES: DateRule[] = [
  { pattern: `(?:на |~)(?!(?:1\\d|2[0-3]) час)${DURATION}(?! (?:${ANY_MERIDIEM}))` },
  { pattern: raw`(?<!(?:за|каждые) )(?=\d|пол)${DURATION}${PHRASE_END}` },
];

export const russian: CaptureLanguage = {
  numberWords,
  vocabulary,
  rules: [...EXCLUSION_RULES, ...DAY_RULES, ...TIME_RULES, ...REPEAT_RULES, ...DURATION_RULES],
  builtInParsers: strict.parsers,
  preposition: 'во?|ко?|на|до|со?|около|примерно|начиная',
  phraseEnd: PHRASE_END,
  priorities: ['низк(?:ий|ая)', 'средн(?:ий|яя)', 'высок(?:ий|ая)|важно|срочно'],
};
