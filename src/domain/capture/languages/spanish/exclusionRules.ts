import type { DateRule } from '../../language';
import { AM, DAY_DIGITS, PM, raw, VERSIONED_PRODUCT, WORD_END } from '../../patterns';
import { ANY_MONTH, CLEAR_WEEKDAY, NOT_A_DAY, NOT_A_NOUN } from './fragments';
import { MINUTE_UNIT } from './words';

export const EXCLUSION_RULES: DateRule[] = [
  {
    pattern: `pasado ${CLEAR_WEEKDAY}|${CLEAR_WEEKDAY} (?:pasado|santo|negro|de la semana pasada)`,
  },
  { pattern: '(?:santo|con|a) domingo|24/7|(?<!(?:en|de|durante|las) )24 horas' },
  { pattern: 'hoy (?:en )?dia(?! \\d)|(?:turno|horario|rutina) de manana' },
  // "Las" is also the article of a counted noun: "Invitar a las 3 hermanas".
  {
    pattern: raw`(?<=[aei]r )(?:a |sobre )?las \d+ (?!${NOT_A_NOUN}${WORD_END})[a-z]{3,}[ae]s|1 de las \d+`,
  },
  { pattern: raw`\d+ por ciento|(?:escala|formato|proporcion) \d+:\d+|de [1-7]/[248]` },
  { pattern: raw`(?:calle|avenida|av\.?|plaza) ${DAY_DIGITS} de ${ANY_MONTH}` },
  // A range of days has no single date.
  { pattern: `${DAY_DIGITS}(?:-| al )${DAY_DIGITS} (?:de )?${ANY_MONTH}` },
  {
    pattern: raw`(?:capitulo|pagina|tema|version|${VERSIONED_PRODUCT}) \d[\d.]*`,
  },
  {
    pattern: raw`(?:sala|piso|parte|paso|leccion|episodio|numero) \d+${NOT_A_DAY}(?! (?:${AM}|${PM}|${MINUTE_UNIT})${WORD_END})`,
  },
  // A repeat that no rule can express.
  { pattern: `cada [2-5]º? ${CLEAR_WEEKDAY}|(?:[1-5]º|ultimo) ${CLEAR_WEEKDAY} de cada mes` },
];
