// SCAFFOLD
import type { FakePrompt } from './fake-prompt.js';
export function buildDailyPlanReply(_prompt: FakePrompt<object>): object {
  return {};
}
