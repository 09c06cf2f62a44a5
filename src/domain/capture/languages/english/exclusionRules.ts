import type { DateRule } from '../../language';
import { DAY_DIGITS, raw, VERSIONED_PRODUCT, WORD_END } from '../../patterns';
import {
  ANY_DAY_PART,
  ANY_MONTH,
  ANY_WEEKDAY,
  NOT_A_TIME,
  PHRASE_END,
  RANGE_SEPARATOR,
} from './fragments';
import { HOUR_UNIT, MINUTE_UNIT, TOMORROW } from './words';

export const EXCLUSION_RULES: DateRule[] = [
  { pattern: `(?:last|past|previous|black|cyber|good|every other) ${ANY_WEEKDAY}` },
  { pattern: `${ANY_WEEKDAY} (?:of )?last week|the sun|24/7|(?:i|we|you|he|she|they) may` },
  {
    pattern: raw`(?:room|floor|part|step|lesson|episode|number|gate|level)s? \d+(?! (?:${ANY_MONTH}|${MINUTE_UNIT}|${HOUR_UNIT})${WORD_END})${NOT_A_TIME}`,
  },
  {
    pattern: raw`(?:chapter|section|page|version|size|score|${VERSIONED_PRODUCT})s? \d[\d.:/-]*${NOT_A_TIME}`,
  },
  // A repeat that no rule can express.
  {
    pattern: `(?:every|each) (?:[1-5]º|last) ${ANY_WEEKDAY}(?: of the month)?|(?:on )?(?:the )?(?:[1-5]º|last) ${ANY_WEEKDAY} of (?:every|each) month`,
  },
  {
    pattern: `from ${ANY_WEEKDAY}(?=$|[,.])|(?:stop|drop|swing|come|pop) by|by \\d+ (?:${MINUTE_UNIT}|${HOUR_UNIT})`,
  },
  // A weekday between a determiner and a noun: "the Friday newsletter".
  {
    pattern: `(?:the|an?|my|our|your|his|their) ${ANY_WEEKDAY}(?: ${ANY_DAY_PART}|(?! ${ANY_DAY_PART}))(?!${PHRASE_END}| of )`,
  },
  { pattern: raw`(?<=(?:^| )an? )\d+/\d+|\d+/\d+ (?:inch(?:es)?|cups?|tsp|tbsp|stars?)` },
  { pattern: raw`\d+:\d+ (?:scale|ratio|aspect)|(?:scale|ratio) (?:of )?\d+:\d+` },
  { pattern: 'to (?:daily|weekly|monthly)' },
  // A range of days has no single date.
  {
    pattern: `${DAY_DIGITS}º?${RANGE_SEPARATOR}${DAY_DIGITS}º? (?:of )?${ANY_MONTH}(?! \\d{1,2}${WORD_END})`,
  },
  { pattern: `${ANY_MONTH} ${DAY_DIGITS}º?(?:-| to )${DAY_DIGITS}º?${NOT_A_TIME}` },
  // The particle of a verb: "Put the heating on tomorrow".
  {
    pattern: `on(?= (?:today|tonight|${TOMORROW})${WORD_END})|(?:on|to)(?= (?:on|at|in|by|every) )`,
  },
];
