import type { NumberWords, Vocabulary } from '../../language';
import { enumerateWords } from '../../normalizeText';
import { raw } from '../../patterns';

const ORDINAL_ENDINGS = 'ый ой ое ая ую ого ому ом'.split(' ');
/** Stems that take -ь or -и as cardinals and an adjective's ending as ordinals. */
const REGULAR_STEMS: [string, number][] = [
  ...enumerateWords('пят шест', 5),
  ...enumerateWords('девят десят одиннадцат двенадцат тринадцат четырнадцат пятнадцат', 9),
  ...enumerateWords('шестнадцат семнадцат восемнадцат девятнадцат двадцат', 16),
  ['тридцат', 30],
];

function inflectStems(stems: [string, number][], endings: string[]): [string, number][] {
  return stems.flatMap(([stem, value]) =>
    endings.map((ending): [string, number] => [stem + ending, value]),
  );
}

const ORDINALS = [
  ...inflectStems([...enumerateWords('перв втор', 1), ['четверт', 4]], ORDINAL_ENDINGS),
  ...inflectStems([['трет', 3]], 'ий ье ья ью ьего ьему ьем'.split(' ')),
  ...inflectStems([...enumerateWords('седьм восьм', 7), ...REGULAR_STEMS], ORDINAL_ENDINGS),
];

export const numberWords: NumberWords = {
  cardinals: new Map([
    ...enumerateWords('ноль один/одна/одну/одного/одной два/две/двух/двум три/трех/трем', 0),
    ...enumerateWords('четыре/четырех/четырем', 4),
    ...enumerateWords('семь/семи восемь/восьми', 7),
    ...inflectStems(REGULAR_STEMS, ['ь', 'и']),
    ...enumerateWords('сорок/сорока пятьдесят шестьдесят семьдесят восемьдесят девяносто', 40, 10),
  ]),
  ordinals: new Map(ORDINALS),
  ordinalSuffix: '-?(?:[ое]?го|[ое]?му|[оь]?е|[ыои]?й|[аь]?я)|-о?м',
  compoundSeparator: /^ $/,
};

/** The ordinals that follow "пол" without a space, as in "полвосьмого". */
export const HOUR_ORDINALS = ORDINALS.filter(([word, value]) => value <= 12 && word.endsWith('го'));
export const NEXT = raw`(?:следующ|будущ)[а-я]{2,3}|след\.?`;
export const CURRENT = 'эт(?:от|[аоу]|о[йм]|ого)|текущ[а-я]{2,3}';
export const LAST = 'последн[а-я]{2,3}';
export const PERIOD_START = 'начал[еау]';
export const PERIOD_MIDDLE = 'середин[еыу]';
export const PERIOD_END = 'конц[еау]';
export const NOON = 'полдень|полудн[яю]';
export const MIDNIGHT = 'полночь|полуночи';
export const MINUTE_UNIT = 'минут[ауы]?|минутку|мин';
export const HOUR_UNIT = 'час(?:а|ов|ам|у|ик)?|ч';

export const vocabulary: Vocabulary = {
  months: [
    'янв(?:ар[ьяе])?',
    'фев(?:рал[ьяе]|р)?',
    'мар(?:т[ае]?)?',
    'апр(?:ел[ьяе])?',
    'ма[йяе]',
    'июн[ьяе]?',
    'июл[ьяе]?',
    'авг(?:уст[ае]?)?',
    'сен(?:тябр[ьяе]|т)?',
    'окт(?:ябр[ьяе])?',
    'ноя(?:бр[ьяе]|б)?',
    'дек(?:абр[ьяе])?',
  ],
  weekdays: [
    'понедельник(?:ам|[ау])?|пн',
    'вторник(?:ам|[ау])?|вт',
    'сред(?:ам|[аыуе])|ср',
    'четверг(?:ам|[ау])?|чт',
    'пятниц(?:ам|[аыуе])|пт',
    'суббот(?:ам|[аыуе])|сб',
    'воскресень(?:ям|[еяю])|вс',
  ],
  dayParts: {
    morning: 'утр(?:[оа]м|[аоу])',
    midday: 'дня|днем|обед[ау]?',
    afternoon: 'после (?:полудня|обеда)|пополудни',
    evening: 'вечер(?:[оа]м|[ау])?|после (?:работы|ужина)',
    night: 'ноч(?:ью|[иь])',
  },
  units: [
    ['секунд[уы]?|сек', { minutes: 1 / 60 }],
    [MINUTE_UNIT, { minutes: 1 }],
    [HOUR_UNIT, { minutes: 60 }],
    ['день|дня|дней|сутки|суток', { days: 1 }],
    ['недел[юиь]|нед', { days: 7 }],
    ['месяц(?:а|ев)?|мес', { months: 1 }],
    ['года?|лет', { months: 12 }],
  ],
  values: [
    [`${LAST}|${PERIOD_END}`, -1],
    [`сегодня|${CURRENT}|${MIDNIGHT}`, 0],
    ['четверт[ьи]', 0.25],
    ['пол|половин(?:ой|[аеуы])', 0.5],
    [`завтра|${NEXT}|${PERIOD_START}|часу?`, 1],
    ['полтор[аы]', 1.5],
    ['пар[уы]|после ?завтра', 2],
    ['несколько|послепослезавтра', 3],
    [NOON, 12],
    [PERIOD_MIDDLE, 15],
    ...HOUR_ORDINALS,
  ],
};
