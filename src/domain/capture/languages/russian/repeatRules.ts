import { type DateRule, FIELDS } from '../../language';
import { DAY, WORD_END } from '../../patterns';
import { ANY_WEEKDAY, EVERY, MONDAY_TO_FRIDAY, WEEKDAY_LIST } from './fragments';
import { LAST, PERIOD_END, PERIOD_START } from './words';

export const REPEAT_RULES: DateRule[] = [
  {
    pattern: `${EVERY} (?:день|(?<dayPart>утро|вечер|ночь))|раз в день|ежедневно`,
    fields: FIELDS.daily,
  },
  { pattern: 'по (?<dayPart>утрам|вечерам)', fields: FIELDS.daily },
  { pattern: 'каждую неделю|раз в неделю|еженедельно', fields: FIELDS.weekly },
  {
    pattern: `(?:${EVERY} |по (?=[а-я]+ам|воскресеньям|[а-я]{2}${WORD_END}))${WEEKDAY_LIST}`,
    fields: FIELDS.weekly,
  },
  {
    pattern: 'по будням|по (?:будним|рабочим) дням|каждый (?:будний|рабочий) день',
    fields: FIELDS.everyWeekday,
  },
  {
    pattern: `(?=[а-я]+(?:, ?| и )${ANY_WEEKDAY}${WORD_END})${WEEKDAY_LIST}`,
    fields: FIELDS.weekly,
    isAmbiguous: true,
  },
  { pattern: `в будни|${MONDAY_TO_FRIDAY}`, fields: FIELDS.everyWeekday, isAmbiguous: true },
  {
    pattern: `(?<day>${LAST}|${PERIOD_START}|${PERIOD_END})(?: день| числ[оа])? каждого месяца`,
    fields: FIELDS.monthly,
  },
  {
    pattern: 'по выходным|каждые выходные',
    fields: FIELDS.everyWeekend,
  },
  {
    pattern: `${EVERY} (?:месяца?|${DAY}º? числ[оа])|раз в месяц|ежемесячно`,
    fields: FIELDS.monthly,
  },
];
