// SCAFFOLD
import type { FakePrompt } from './fake-prompt.js';
export function buildMeetingSummaryReply(_prompt: FakePrompt<object>): object {
  return {};
}
