import { strict } from 'chrono-node/ru';
import type { CaptureLanguage } from '../../language';
import { DAY_RULES } from './dayRules';
import { EXCLUSION_RULES } from './exclusionRules';
import { PHRASE_END } from './fragments';
import { REPEAT_RULES } from './repeatRules';
import { DURATION_RULES, TIME_RULES } from './timeRules';
import { numberWords, vocabulary } from './words';

export const russian: CaptureLanguage = {
  numberWords,
  vocabulary,
  rules: [...EXCLUSION_RULES, ...DAY_RULES, ...TIME_RULES, ...REPEAT_RULES, ...DURATION_RULES],
  builtInParsers: strict.parsers,
  preposition: 'во?|ко?|на|до|со?|около|примерно|начиная|после|не поз(?:же|днее)|ближе|рано|поздно',
  phraseEnd: PHRASE_END,
  // Timetables use the 24-hour clock.
  activities: {
    morning: 'завтрак|подъем|встать|проснуться|будильник|рейс|вылет|самолет|поезд',
    evening: '(?:семейный )?ужин|поужинать|вечеринка|концерт|спектакль|театр|кино|бар',
  },
  priorities: ['низк(?:ий|ая)', 'средн(?:ий|яя)', 'высок(?:ий|ая)|важно|срочно'],
};
