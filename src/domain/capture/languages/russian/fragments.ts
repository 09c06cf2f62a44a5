import {
  buildPhraseEnd,
  DECIMAL,
  HOUR,
  joinAlternatives,
  raw,
  WORD_END,
  YEAR,
} from '../../patterns';
import { CURRENT, HOUR_ORDINALS, HOUR_UNIT, MINUTE_UNIT, NEXT, vocabulary } from './words';

export const ANY_MONTH = joinAlternatives(vocabulary.months);
export const ANY_WEEKDAY = joinAlternatives(vocabulary.weekdays);
export const MONTH = `(?<month>${ANY_MONTH})`;
export const WEEKDAY = `(?<weekday>${ANY_WEEKDAY})`;
export const WEEKDAY_LIST = `(?<repeatWeekdays>${ANY_WEEKDAY}(?:(?: и |, ?)${ANY_WEEKDAY})*)`;
export const OPTIONAL_YEAR = raw`(?:[.,]? ${YEAR}(?: года?| ?г\.?)?)?`;
export const NAMED_MONTH = `(?:в )?(?:${MONTH}${OPTIONAL_YEAR}|(?:(?<monthOffset>${NEXT}|${CURRENT}) )?месяц[ае])`;
export const ANY_MERIDIEM = 'утра|дня|вечера|ночи|после полудня|пополудни';
export const MERIDIEM = ` ?(?<dayPart>${ANY_MERIDIEM})`;
export const NOT_A_DAY = `(?! (?:${ANY_MONTH}|числ[ао])${WORD_END})`;
export const TIME = raw`${HOUR}(?: ?(?:${HOUR_UNIT}))?(?:(?:[:.-]| (?:и |0 |с (?=пол))?)(?<minute>[0-5]?\d|половиной)(?: ?(?:${MINUTE_UNIT}))?)?${NOT_A_DAY}`;
export const AT = '(?:час(?:ов|ам?) )?(?:в|к|около) ';
export const MONDAY_TO_FRIDAY = '(?:с понедельника по пятницу|с пн по пт|пн ?- ?пт)';
export const EVERY = 'кажд(?:ый|ую|ое|ые|ого)';
export const PHRASE_END = buildPhraseEnd(
  'во?|на|со?|у|к|и|по|для|за|будет|надо|нужно|сегодня|(?:после)?завтра|утром|днем|вечером|ночью',
  'возле|около|насчет|про|об?|если|чтобы|потом|после|перед|онлайн',
  '[а-я]+(?:[аеиыя]ть|ться|[йс]ти)',
  EVERY,
  ANY_WEEKDAY,
);

function buildTimeSpan(unit: string): string {
  const amount = `(?<amount>${DECIMAL}|полтор[аы]|пол|четверть|пар[уы]|несколько)`;
  const secondTerm = raw`(?:,| и)? ?(?<secondAmount>\d{1,2}) ?(?<secondUnit>${unit})`;
  return `(?:${amount}(?<halfBeforeUnit> с половиной)?[ -]?)?(?<unit>${unit})(?:${secondTerm})?`;
}

export const ANY_UNIT = joinAlternatives(vocabulary.units.map(([unit]) => unit));
export const OFFSET = `(?<offset>${buildTimeSpan(ANY_UNIT)})`;
export const DURATION = `(?<duration>${buildTimeSpan(`${MINUTE_UNIT}|${HOUR_UNIT}`)})`;
export const UPCOMING_HOUR = `(?<upcomingHour>(?:1[0-2]|[1-9])º?|${HOUR_ORDINALS.map(([word]) => word).join('|')})`;
