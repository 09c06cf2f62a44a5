import type { Locale } from '../../src/common/schemas.js';

/** What the fake model understands of a prompt. */
export interface FakePrompt<Data> {
  data: Data;
  locale: Locale;
  /** The user's date (YYYY-MM-DD) and time (HH:mm). */
  today: string;
  time: string;
}

export interface ChatRequest {
  model: string;
  messages: [{ content: string }, { content: string }];
  response_format: { json_schema: { name: string; schema: object } };
}

const LOCALES_BY_LANGUAGE_NAME: Record<string, Locale> = { Russian: 'ru', Spanish: 'es' };

export function parseFakePrompt<Data>({
  messages: [systemMessage, userMessage],
}: ChatRequest): FakePrompt<Data> {
  const [, languageName = ''] = /Write all text in (\w+)/.exec(systemMessage.content) ?? [];
  const [, today = '', time = ''] = /Now: \w+ (\S+) (\d\d:\d\d)/.exec(systemMessage.content) ?? [];
  return {
    data: JSON.parse(userMessage.content),
    locale: LOCALES_BY_LANGUAGE_NAME[languageName] ?? 'en',
    today,
    time,
  };
}
