import type { DateRule } from '../../language';
import { DAY_DIGITS, raw, VERSIONED_PRODUCT, WORD_END } from '../../patterns';
import { ANY_MONTH, ANY_WEEKDAY, EVERY, NOT_A_DAY } from './fragments';
import { LAST, MINUTE_UNIT } from './words';

export const EXCLUSION_RULES: DateRule[] = [
  { pattern: `(?:прошл|черн)[а-я]{2,3} ${ANY_WEEKDAY}` },
  // "Среда" is also an environment, and "Вт" a watt.
  {
    pattern: raw`(?!след|будущ|ближайш|кажд|эт)[а-я]{3,}(?:ая|ую|ой) сред[аыуе]|в среде|сред[аыуе] разработки|\d+ вт`,
  },
  // The date of a document or the name of a street.
  {
    pattern: raw`(?:за|от|ул\.?|улиц[аеуы]|площад[ьи]) (?:${ANY_WEEKDAY}|${DAY_DIGITS}º? ${ANY_MONTH}|\d+\.\d+(?:\.\d+)?)`,
  },
  {
    pattern: raw`(?:масштаб|формат|соотношени|счет)[а-я]{0,2} \d+:\d+|[2-9] в 1(?! (?:час|дня|ночи))`,
  },
  { pattern: raw`до \d+ (?:${MINUTE_UNIT})` },
  // A range of days has no single date.
  { pattern: `(?:с )?${DAY_DIGITS}º?(?:-| по | до )${DAY_DIGITS}º? ${ANY_MONTH}` },
  { pattern: 'с днем|днем рождения|24/7' },
  {
    pattern: raw`(?:глав[аеуы]|страниц[аеуы]|верси[яюи]|пункт) \d[\d.]*`,
  },
  {
    pattern: raw`(?:кабинете?|этаж|урок|часть|номер) \d+${NOT_A_DAY}(?! (?:${MINUTE_UNIT})${WORD_END})`,
  },
  // A repeat that no rule can express.
  {
    pattern: `${EVERY} (?:[1-5]º|${LAST}) ${ANY_WEEKDAY}(?: месяца)?|(?:[1-5]º|${LAST}) ${ANY_WEEKDAY} каждого месяца`,
  },
  { pattern: raw`(?:[2-9]|\d\d) раз в (?:день|неделю|месяц)` },
  { pattern: raw`(?:${VERSIONED_PRODUCT}) (?:до )?\d+\.[\d.]+` },
];
