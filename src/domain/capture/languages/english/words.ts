import type { NumberWords, Vocabulary } from '../../language';
import { enumerateWords } from '../../normalizeText';
import { AM, PM, raw } from '../../patterns';

export const numberWords: NumberWords = {
  cardinals: new Map([
    ...enumerateWords('zero one two three four five six seven eight nine ten eleven twelve', 0),
    ...enumerateWords('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13),
    ...enumerateWords('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ]),
  ordinals: new Map([
    ...enumerateWords('first second third fourth fifth sixth seventh eighth ninth tenth', 1),
    ...enumerateWords('eleventh twelfth thirteenth fourteenth fifteenth sixteenth', 11),
    ...enumerateWords('seventeenth eighteenth nineteenth twentieth', 17),
    ['thirtieth', 30],
  ]),
  ordinalSuffix: 'st|nd|rd|th',
  compoundSeparator: /^[ -]$/,
};

export const TOMORROW = 'tomm?orr?ows?|tmrw?';
export const NEXT = 'next|following';
export const CURRENT = 'this|current';
export const NOON = '(?:12 ?)?(?:noon(?:ish)?|mid[ -]?day)';
export const MIDNIGHT = '(?:12 ?)?mid[ -]?night';
export const MONTH_START = 'start|beginning|early';
export const MONTH_MIDDLE = 'mid(?:dle)?';
export const FRACTION = '(?:a )?half|(?:a |1 )?quarter|3[ -]quarters?';
export const MINUTE_UNIT = 'minutes?|mins?|m';
export const HOUR_UNIT = 'hours?|hrs?|h';

export const vocabulary: Vocabulary = {
  months: [
    'jan(?:uary)?',
    'feb(?:ruary)?',
    'mar(?:ch)?',
    'apr(?:il)?',
    'may',
    'june?',
    'july?',
    'aug(?:ust)?',
    'sep(?:t|tember)?',
    'oct(?:ober)?',
    'nov(?:ember)?',
    'dec(?:ember)?',
  ],
  weekdays: [
    'mon(?:days?)?',
    'tue(?:sdays?|s)?',
    'wed(?:nesdays?|s)?',
    'thu(?:rsdays?|rs?)?',
    'fri(?:days?)?',
    'sat(?:urdays?)?',
    'sun(?:days?)?',
  ],
  dayParts: {
    morning: raw`morning|1º thing|${AM}|a`,
    midday: 'lunchtime|before lunch',
    afternoon: raw`afternoon|after lunch|${PM}|p`,
    evening: 'evening|after (?:work|dinner)',
    night: 'night|nite',
  },
  units: [
    ['seconds|secs?', { minutes: 1 / 60 }],
    [MINUTE_UNIT, { minutes: 1 }],
    [HOUR_UNIT, { minutes: 60 }],
    ['days?', { days: 1 }],
    ['weeks?|wks?', { days: 7 }],
    ['fortnights?', { days: 14 }],
    ['months?', { months: 1 }],
    ['years?|yrs?', { months: 12 }],
  ],
  values: [
    ['last|end', -1],
    [`today|${CURRENT}|${MIDNIGHT}`, 0],
    ['(?:a |1 )?quarter', 0.25],
    ['(?:a )?half', 0.5],
    ['3[ -]quarters?', 0.75],
    [`an?|another|${TOMORROW}|${NEXT}|${MONTH_START}`, 1],
    [`(?:a )?(?:couple|pair)|day after (?:${TOMORROW})`, 2],
    ['(?:a )?few', 3],
    [NOON, 12],
    [MONTH_MIDDLE, 15],
  ],
};
