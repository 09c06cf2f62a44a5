// SCAFFOLD
import type { FakePrompt } from './fake-prompt.js';
export function buildTaskStepsReply(_prompt: FakePrompt<object>): object {
  return {};
}
