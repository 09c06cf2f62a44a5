import { type DateRule, FIELDS } from '../../language';
import { DAY, DAY_DIGITS, WORD_END } from '../../patterns';
import { CLEAR_WEEKDAY, DAY_PART, WEEKDAY_LIST } from './fragments';
import { PERIOD_END, PERIOD_START } from './words';

export const REPEAT_RULES: DateRule[] = [
  {
    pattern: `cada dia|todos los dias|1 vez al dia|(?:cada|todas las|por las) ${DAY_PART}s?|a diario|diariamente`,
    fields: FIELDS.daily,
  },
  {
    pattern: 'cada semana|todas las semanas|1 vez (?:a la|por) semana|semanalmente',
    fields: FIELDS.weekly,
  },
  { pattern: `(?:cada|todos los|los) ${WEEKDAY_LIST}`, fields: FIELDS.weekly },
  {
    pattern:
      'entre semana|de lunes a viernes|(?:cada|(?:todos )?los) dias? (?:laborables?|habil(?:es)?)',
    fields: FIELDS.everyWeekday,
  },
  {
    pattern: '(?:cada fin|(?:todos )?los fines) de semana',
    fields: FIELDS.everyWeekend,
  },
  {
    pattern: `(?<!el )(?=[a-z]+(?: y |, ?)${CLEAR_WEEKDAY}${WORD_END})${WEEKDAY_LIST}`,
    fields: FIELDS.weekly,
    isAmbiguous: true,
  },
  {
    pattern: `cada mes|todos los meses|1 vez (?:al|por) mes|mensualmente|cada (?:dia |(?=\\d+ de))${DAY}(?: del? mes|(?=$|[,.]| a las? ))`,
    fields: FIELDS.monthly,
  },
  {
    pattern: `(?:dia |los dias )?(?<day>${DAY_DIGITS}|ultimo|${PERIOD_START}|${PERIOD_END})º?(?: dia)? de cada mes`,
    fields: FIELDS.monthly,
  },
];
