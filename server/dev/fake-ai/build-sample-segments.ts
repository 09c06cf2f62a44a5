export interface FakeTranscriptSegment {
  start: number;
  end: number;
  text: string;
}

const ENGLISH_SENTENCES = [
  'This is a sample transcript from the development server, not what was said.',
  'We can refund the deposit if the date moves.',
  'Maya will send the revised budget tomorrow.',
];

const SENTENCES_BY_LANGUAGE: Record<string, string[]> = {
  ru: [
    'Это пример расшифровки с сервера разработки, а не текст записи.',
    'Мы вернём залог, если дата изменится.',
    'Майя завтра пришлёт новый бюджет.',
  ],
  es: [
    'Esta es una transcripción de ejemplo del servidor de desarrollo, no lo que se dijo.',
    'Podemos devolver el depósito si cambia la fecha.',
    'Maya enviará mañana el presupuesto revisado.',
  ],
};

/** Three sentences that divide `durationSec` evenly. */
export function buildSampleSegments(durationSec: number, language = 'en'): FakeTranscriptSegment[] {
  const sentences = SENTENCES_BY_LANGUAGE[language] ?? ENGLISH_SENTENCES;
  return sentences.map((text, index) => ({
    start: (durationSec * index) / sentences.length,
    end: (durationSec * (index + 1)) / sentences.length,
    text,
  }));
}
