// SCAFFOLD
import type { FakePrompt } from './fake-prompt.js';
export function buildCaptureReply(_prompt: FakePrompt<object>): object {
  return {};
}
