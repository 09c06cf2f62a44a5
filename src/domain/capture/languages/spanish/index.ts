import { strict } from 'chrono-node/es';
import type { CaptureLanguage } from '../../language';
import { DAY_RULES } from './dayRules';
import { EXCLUSION_RULES } from './exclusionRules';
import { PHRASE_END } from './fragments';
import { REPEAT_RULES } from './repeatRules';
import { DURATION_RULES, TIME_RULES } from './timeRules';
import { numberWords, vocabulary } from './words';

export const spanish: CaptureLanguage = {
  numberWords,
  vocabulary,
  rules: [...EXCLUSION_RULES, ...DAY_RULES, ...TIME_RULES, ...REPEAT_RULES, ...DURATION_RULES],
  builtInParsers: strict.parsers,
  preposition:
    'el|las?|al?|del?|para|antes|hasta|desde|a partir|sobre|hacia|cerca|alrededor|despues|tipo|a mas tardar|como muy tarde',
  phraseEnd: `(?! de )${PHRASE_END}`,
  activities: {
    morning: 'desayun(?:o|ar)|levantar[ms]e|despertar(?:[ms]e)?|despertador|alarma',
    evening: 'cenar?|copas|fiesta|concierto|teatro|cine',
  },
  priorities: ['baja', 'media', 'alta|urgente'],
};
