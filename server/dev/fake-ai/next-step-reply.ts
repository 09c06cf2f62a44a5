// SCAFFOLD
import type { FakePrompt } from './fake-prompt.js';
export function buildNextStepReply(_prompt: FakePrompt<object>): object {
  return {};
}
