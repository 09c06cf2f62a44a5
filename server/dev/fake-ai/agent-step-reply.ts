// SCAFFOLD
import type { FakePrompt } from './fake-prompt.js';
export function buildAgentStepReply(_prompt: FakePrompt<object>): object {
  return {};
}
