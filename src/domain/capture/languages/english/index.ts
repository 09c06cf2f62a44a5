import { configuration, strict } from 'chrono-node/en';
import type { CaptureLanguage } from '../../language';
import { DAY_RULES } from './dayRules';
import { EXCLUSION_RULES } from './exclusionRules';
import { PHRASE_END } from './fragments';
import { REPEAT_RULES } from './repeatRules';
import { DURATION_RULES, TIME_RULES } from './timeRules';
import { numberWords, vocabulary } from './words';

export const english: CaptureLanguage = {
  numberWords,
  vocabulary,
  rules: [...EXCLUSION_RULES, ...DAY_RULES, ...TIME_RULES, ...REPEAT_RULES, ...DURATION_RULES],
  builtInParsers: strict.parsers,
  preposition:
    'on|at|@|by|for|of|to|due|before|after|until|till|from|starting|around|about|early|no later than|later|some ?time',
  phraseEnd: PHRASE_END,
  activities: {
    morning: 'breakfast|wake up|get up|(?:set (?:an |the )?)?alarm',
    evening: '(?:(?:team|family|birthday|have) )?(?:dinner|supper|drinks|party|concert|cinema|pub)',
  },
  priorities: ['low', 'med(?:ium)?', 'high|urgent'],
};

export const dayFirstEnglish: CaptureLanguage = {
  ...english,
  builtInParsers: configuration.createConfiguration(true, true).parsers,
};
