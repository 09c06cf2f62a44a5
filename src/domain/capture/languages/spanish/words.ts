import type { NumberWords, Vocabulary } from '../../language';
import { enumerateWords } from '../../normalizeText';
import { AM, PM, raw } from '../../patterns';

export const numberWords: NumberWords = {
  cardinals: new Map([
    ...enumerateWords('cero uno/una dos tres cuatro cinco seis siete ocho nueve diez once doce', 0),
    ...enumerateWords('trece catorce quince dieciseis diecisiete dieciocho diecinueve', 13),
    ...enumerateWords('veintiuno/veintiuna/veintiun veintidos veintitres veinticuatro', 21),
    ...enumerateWords('veinticinco veintiseis veintisiete veintiocho veintinueve', 25),
    ...enumerateWords('veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa', 20, 10),
  ]),
  // "Cuarto" is left out because it is also a quarter of an hour.
  ordinals: new Map([
    ...enumerateWords('primero/primer segundo tercero/tercer', 1),
    ...enumerateWords('quinto sexto septimo octavo noveno decimo', 5),
  ]),
  ordinalSuffix: raw`\.?(?:º|°|ero?|ro|do|to|mo|vo|no|o)`,
  compoundSeparator: /^ y $/,
};

export const NEXT = raw`proxim[oa]|prox\.?|siguiente|que viene|entrante`;
export const CURRENT = 'est[ea]';
export const PERIOD_START = 'principios?|primeros|comienzos?|inicios?';
export const PERIOD_END = 'fin(?:al|ales|es)?';
export const NOON = 'medio ?dia';
export const MIDNIGHT = 'media ?noche';
export const FRACTION = 'medi[oa]|(?:un )?cuarto|3 cuartos';
export const MINUTE_UNIT = 'minutos?|mins?';
export const HOUR_UNIT = 'horas?|hrs?|hs?';

export const vocabulary: Vocabulary = {
  months: [
    'ene(?:ro)?',
    'feb(?:rero)?',
    'mar(?:zo)?',
    'abr(?:il)?',
    'mayo?',
    'jun(?:io)?',
    'jul(?:io)?',
    'ago(?:sto)?',
    'sep?tiembre|sept?',
    'oct(?:ubre)?',
    'nov(?:iembre)?',
    'dic(?:iembre)?',
  ],
  weekdays: [
    'lu(?:nes|n)?',
    'ma(?:rtes|r)?',
    'mi(?:ercoles|er?)?',
    'ju(?:eves|e)?',
    'vi(?:ernes|e)?',
    'sa(?:bados?|b)?',
    'do(?:mingos?|m)?',
  ],
  dayParts: {
    morning: `manana|madrugada|primera hora|temprano|${AM}`,
    midday: `dia|hora de comer|${NOON}`,
    afternoon: `tarde|despues de (?:comer|almorzar)|${PM}`,
    evening: 'atardecer|anochecer|ultima hora|despues del trabajo',
    night: 'noche|despues de cenar',
  },
  units: [
    ['segundos|segs?', { minutes: 1 / 60 }],
    [MINUTE_UNIT, { minutes: 1 }],
    [HOUR_UNIT, { minutes: 60 }],
    ['dias?', { days: 1 }],
    ['semanas?', { days: 7 }],
    ['quincenas?', { days: 15 }],
    ['mes(?:es)?', { months: 1 }],
    ['anos?', { months: 12 }],
  ],
  values: [
    [`ultimo|${PERIOD_END}`, -1],
    [`hoy|${CURRENT}|${MIDNIGHT}`, 0],
    ['(?:un )?cuarto', 0.25],
    ['medi[oa]', 0.5],
    ['3 cuartos', 0.75],
    [`un|manana|${PERIOD_START}|(?:mes |semana )?(?:${NEXT})(?: mes| semana)?`, 1],
    ['este mes', 0],
    ['un par|pasado ?manana', 2],
    ['un[oa]s(?: poc[oa]s)?', 3],
    [NOON, 12],
    ['mediados', 15],
  ],
};
