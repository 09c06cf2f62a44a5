import { configuration, strict } from 'chrono-node/en';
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
  HOUR_DIGITS,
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
  TOMORROW,
  vocabulary,
} from './englishWords';

const ANY_MONTH = joinAlternatives(vocabulary.months);
const ANY_WEEKDAY = joinAlternatives(vocabulary.weekdays);
const MONTH = `(?<month>${ANY_MONTH})`;
const WEEKDAY = `(?<weekday>${ANY_WEEKDAY})`;
const WEEKDAY_LIST = `(?<repeatWeekdays>${ANY_WEEKDAY}(?:(?:,? and |, ?| & |/| )${ANY_WEEKDAY})*)`;
const OPTIONAL_YEAR = raw`(?:\.?(?: ?[,/-] ?| of | in | )?${YEAR})?`;
const NAMED_MONTH = `(?:of|in) (?:${MONTH}${OPTIONAL_YEAR}|(?:the )?(?<monthOffset>${NEXT}|${CURRENT}|the) month)`;
const ANY_DAY_PART = '(?:morning|lunchtime|afternoon|evening|night)';
const DAY_PART = `(?:early |late )?(?<dayPart>${ANY_DAY_PART})`;
const MERIDIEM = `(?:ish)? ?(?:in the )?(?<dayPart>${AM}|${PM})`;
const O_CLOCK = " ?o'? ?clock";
const AT = '(?:(?:at|around)(?: about| around| approximately)? |@ ?)';
const SPOKEN_TIME = raw`${HOUR}[ -](?:(?:oh?|0) (?=\d${WORD_END})|(?=\d\d))(?<minute>[0-5]?\d)`;
const NAMED_HOUR = `(?<hour>${NOON}|${MIDNIGHT}|${HOUR_DIGITS})(?:h|${O_CLOCK})?(?:${MERIDIEM})?`;
const BEFORE_DAY_PART = `(?=,? (?:tonight|(?:in the|in|at|this|${TOMORROW}) ${ANY_DAY_PART}))`;
const AFTER_DAY = `(?<=(?:today|${TOMORROW}|${ANY_WEEKDAY}|${ANY_DAY_PART}) )`;
const AT_MOST_12 = '(?!1[3-9]|2[0-9])';
const NOT_A_TIME = `(?! ?(?:${AM}|${PM})${WORD_END}|${O_CLOCK})`;
const PHRASE_END = buildPhraseEnd(
  'at|on|in|with|to|for|and|or|by|about|from|this|next|every|sharp|please|today|tonight',
  TOMORROW,
  ANY_WEEKDAY,
);

function buildTimeSpan(unit: string): string {
  const amount = `(?<amount>${FRACTION}|${DECIMAL}|(?:a )?(?:couple|pair|few)(?= )|(?:another|an?)(?= ))`;
  const half = ' and (?:an? )?half';
  const secondTerm = raw`(?:,| and)? ?(?<secondAmount>\d{1,2}) ?(?<secondUnit>${unit})`;
  return `${amount}(?<halfBeforeUnit>${half})?(?: more| of)?(?: an?)? ?(?<unit>${unit})(?:(?<halfAfterUnit>${half})|${secondTerm})?`;
}

const OFFSET = `(?<offset>${buildTimeSpan(joinAlternatives(vocabulary.units.map(([unit]) => unit)))})`;
const DURATION = `(?<duration>${buildTimeSpan(`${MINUTE_UNIT}|${HOUR_UNIT}`)})`;

const EXCLUSION_RULES: DateRule[] = [
  { pattern: `(?:last|past|previous|black|cyber|good|every other) ${ANY_WEEKDAY}` },
  { pattern: `${ANY_WEEKDAY} (?:of )?last week|the sun|24/7|(?:i|we|you|he|she|they) may` },
  {
    pattern: raw`(?:chapter|page|room|floor|part|step|lesson|episode|version|number|gate|level)s? \d[\d.-]*`,
  },
];

const DAY_RULES: DateRule[] = [
  { pattern: `(?:the (?=day))?(?<dayOffset>today|(?:day after )?(?:${TOMORROW}))` },
  { pattern: `the (?<dayOffset>${NEXT}) day` },
  { pattern: raw`(?:the )?${DAY}º?(?:(?: day)? of |\.? ?|[/-])${MONTH}${OPTIONAL_YEAR}` },
  { pattern: raw`${DAY}(?:º |[/-])${MONTH}[ /-]'?(?<year>1[3-9]|[2-9]\d)(?=$|[,.])` },
  { pattern: raw`${MONTH}(?:[.,]? ?(?:the )?|[/-])${DAY}º?${NOT_A_TIME}${OPTIONAL_YEAR}` },
  { pattern: `${YEAR}(?:,? |[/-])${MONTH}[ /-]${DAY}º?` },
  { pattern: `(?:the )?(?<day>${DAY_DIGITS}|last|end)º?(?: day)? ${NAMED_MONTH}` },
  { pattern: `(?:the )?(?<weekdayOrdinal>[1-5]º|last) ${WEEKDAY} ${NAMED_MONTH}` },
  { pattern: `(?:the )?(?<weekdayOrdinal>[1-5]º) ${WEEKDAY}${PHRASE_END}` },
  { pattern: `(?:on|by|due|until|before) (?:the )?${DAY}º${PHRASE_END}(?! [1-9](?: (?![ap]m)|$))` },
  { pattern: raw`on (?:the )?${DAY}(?= ?(?:$|[,.?|])| at \d| \d+(?::| ?[ap]m))` },
  { pattern: `on (?<month>1[0-2]|0?[1-9])[.-]${DAY}${PHRASE_END}` },
  { pattern: raw`the ${DAY}º(?= ?(?:$|[,.?|])| at \d| \d+(?::| ?[ap]m)| (?:of )?every month)` },
  { pattern: raw`${WEEKDAY},? (?:the |(?=\d+º|2[5-9]|3[01]))${DAY}º?${PHRASE_END}` },
  { pattern: `(?!(?:sat|sun)${WORD_END})${WEEKDAY}(?<!days)` },
  { pattern: WEEKDAY, isAmbiguous: true },
  { pattern: `(?:on|by|due|until) ${WEEKDAY}(?<!days)${PHRASE_END}` },
  { pattern: `this ${WEEKDAY}`, fields: { includesToday: true } },
  { pattern: `(?:this |the )?(?:up)?coming ${WEEKDAY}` },
  { pattern: `(?:the )?(?<weekOffset>${NEXT}) (?:week|${WEEKDAY})` },
  { pattern: `${WEEKDAY} after next`, fields: { offset: { months: 0, days: 7, minutes: 0 } } },
  { pattern: `(?:the )?(?<weekOffset>${CURRENT}) week(?=,? (?:on )?${ANY_WEEKDAY}${WORD_END})` },
  { pattern: `${WEEKDAY},? (?:of )?(?:the )?(?<weekOffset>${CURRENT}) week` },
  { pattern: `(?:the )?(?<monthOffset>${NEXT}) month` },
  { pattern: '(?:this|(?:on|at|over) the) weekend', fields: { weekday: 6, includesToday: true } },
  { pattern: '(?<weekOffset>next) weekend', fields: { weekday: 6 } },
  { pattern: `(?:in|within|after) (?:about |around )?${OFFSET}(?:'?s?'? time| from now)?` },
  { pattern: `${OFFSET} (?:from (?:right )?now|later|hence)` },
  {
    pattern: `(?:in )?${OFFSET}(?<=days?|weeks?|nights?|months?|years?) (?:from|after)`,
    isAmbiguous: true,
  },
];

const TIME_RULES: DateRule[] = [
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
    pattern: `(?<=(?:${ANY_DAY_PART}|today|${TOMORROW}) )${HOUR}${MINUTE}?${PHRASE_END}`,
    isAmbiguous: true,
  },
  { pattern: `${AT}?(?<hour>${NOON}|${MIDNIGHT})${PHRASE_END}` },
  { pattern: `${AT}(?<hour>${NOON}|${MIDNIGHT})` },
  {
    pattern: raw`${AT}?(?<minute>${FRACTION}|[1-5]?\d)(?: minutes?| mins?)? (?:past|after) ${NAMED_HOUR}`,
  },
  { pattern: `${AT}?(?<minute>half) ${NAMED_HOUR}${PHRASE_END}` },
  {
    pattern: raw`${AT}?(?<minutesBefore>${FRACTION}|[1-5]?\d(?= min| to (?:noon|mid))|(?:15|20|25)(?= to \d+ ?[ap]m))(?: minutes?| mins?)? (?:to|till|before) ${NAMED_HOUR}`,
  },
  { pattern: `${AT}(?<minutesBefore>5|10|20|25) to ${NAMED_HOUR}` },
  {
    pattern: `${AT}?${AT_MOST_12}${START_TIME}(?:${MERIDIEM})?(?: ?- ?| to | till | until )${AT_MOST_12}${END_TIME} ?(?<endDayPart>${AM}|${PM})`,
  },
  { pattern: raw`${AT}?${CLOCK_TIME}(?: ?- ?| to | till | until )(?=\d+:)${END_TIME}` },
  {
    pattern: `(?:from|between) ${HOUR}(?: ?- ?| to | till | until | and )${END_TIME}${PHRASE_END}`,
    isAmbiguous: true,
  },
  { pattern: 'to(?<dayPart>night|nite)', fields: { dayOffset: 0 } },
  { pattern: `this ${DAY_PART}`, fields: { dayOffset: 0 } },
  { pattern: `(?:in the|in|at) ${DAY_PART}${PHRASE_END}` },
  {
    pattern: raw`(?<=(?:today|${TOMORROW}|${ANY_WEEKDAY}|\d|clock) )${DAY_PART}`,
    isAmbiguous: true,
  },
  { pattern: raw`(?!night)${DAY_PART}(?= (?:at )?\d)`, isAmbiguous: true },
];

const REPEAT_RULES: DateRule[] = [
  {
    pattern: `(?:every|each) (?:day|${DAY_PART})|(?:daily|everyday)${PHRASE_END}`,
    fields: { frequency: 'daily' },
  },
  { pattern: `(?:every|each) week|weekly${PHRASE_END}`, fields: { frequency: 'weekly' } },
  { pattern: `(?:every |each |on (?=[a-z]+days))${WEEKDAY_LIST}`, fields: { frequency: 'weekly' } },
  {
    pattern: '(?:every|each) (?:week|work|working )day|on weekdays',
    fields: { frequency: 'weekly', repeatWeekdays: [1, 2, 3, 4, 5] },
  },
  {
    pattern: '(?:every|each) weekend|on weekends',
    fields: { frequency: 'weekly', repeatWeekdays: [6, 7] },
  },
  {
    pattern: `(?:every|each) (?:month|${DAY}º${PHRASE_END})|monthly${PHRASE_END}`,
    fields: { frequency: 'monthly' },
  },
];

const DURATION_RULES: DateRule[] = [
  { pattern: `(?:for (?:about )?|~)${DURATION}` },
  // Without "for", "400m" is more likely a distance.
  { pattern: raw`(?<!every )(?=\d)(?![\d.]+ ?m${WORD_END})${DURATION}${PHRASE_END}` },
];

export const english: CaptureLanguage = {
  numberWords,
  vocabulary,
  rules: [...EXCLUSION_RULES, ...DAY_RULES, ...TIME_RULES, ...REPEAT_RULES, ...DURATION_RULES],
  builtInParsers: strict.parsers,
  preposition: 'on|at|@|by|for|of|due|before|until|from|starting|around|about',
  phraseEnd: PHRASE_END,
  priorities: ['low', 'med(?:ium)?', 'high|urgent'],
};

export const dayFirstEnglish: CaptureLanguage = {
  ...english,
  builtInParsers: configuration.createConfiguration(true, true).parsers,
};
