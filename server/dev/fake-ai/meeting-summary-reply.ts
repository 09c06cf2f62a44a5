import type { Locale } from '../../src/common/schemas.js';
import type {
  MeetingSummary,
  MeetingSummaryInput,
} from '../../src/recordings/meeting-summary.use-case.js';
import type { FakePrompt } from './fake-prompt.js';

const SUMMARY_SENTENCE_COUNT = 2;
const COMMITMENT_PATTERN = /\bwill\b|\bneed to\b|tomorrow|завтра|нужно|надо|mañana|hay que/i;

const TEXTS: Record<Locale, { title: string; prefix: string }> = {
  en: { title: 'Meeting notes', prefix: 'Main points:' },
  ru: { title: 'Итоги встречи', prefix: 'Главное:' },
  es: { title: 'Notas de la reunión', prefix: 'Puntos clave:' },
};

/** Sentences that promise something become action items, and the first of the others the summary. */
export function buildMeetingSummaryReply({
  data,
  locale,
}: FakePrompt<MeetingSummaryInput>): MeetingSummary {
  const { title, prefix } = TEXTS[locale];
  const text = data.lines.join(' ').replaceAll(`${prefix} `, '');
  const sentences = [...new Set(text.split(/(?<=[.!?])\s+/))];
  const statements = sentences.filter(sentence => !COMMITMENT_PATTERN.test(sentence));
  return {
    title,
    summary: [prefix, ...statements.slice(0, SUMMARY_SENTENCE_COUNT)].join(' '),
    actionItems: sentences
      .filter(sentence => COMMITMENT_PATTERN.test(sentence))
      .map(sentence => sentence.replace(/\.$/, '')),
  };
}
