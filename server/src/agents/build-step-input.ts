import { getJsonByteCount } from '../ai/build-prompt.js';
import { ApiError } from '../common/api-error.js';
import { truncateWithEllipsis } from '../common/text.js';
import type { AgentStepInput, HistoryEntry } from './agent-step.use-case.js';
import type { RunContext } from './run-guard.js';
import { getRemainingStepCount, type RunStep } from './stored-run.js';

/** With less of the input than this, the history could not hold what one step returns. */
const MIN_HISTORY_SHARE = 0.4;
const MAX_SOURCE_TITLE_LENGTH = 60;
const TEXT_LENGTH_LIMITS = [Infinity, 1600, 800, 400, 200, 100];

/** `steps` are the run's steps, without the sources that it may no longer read. */
export function buildStepInput(
  { agent, task }: RunContext,
  steps: RunStep[],
  hasKnowledge: boolean,
  maxInputBytes: number,
): AgentStepInput {
  const input = {
    instructions: agent.instructions,
    task: { title: task.title, notes: task.notes, dueDate: task.dueDate },
    hasKnowledge,
    remainingStepCount: getRemainingStepCount(steps),
    history: [],
  };
  const maxHistoryBytes = maxInputBytes - getJsonByteCount(input);
  if (maxHistoryBytes < maxInputBytes * MIN_HISTORY_SHARE) {
    throw new ApiError(
      'ai_input_too_large',
      `instructions and task leave ${maxHistoryBytes} of ${maxInputBytes} bytes for history`,
    );
  }
  return { ...input, history: fitHistory(steps, maxHistoryBytes) };
}

/** Shortens the least important steps, and drops the oldest of them until the rest fits. */
function fitHistory(steps: RunStep[], maxBytes: number): HistoryEntry[] {
  const reducibleSteps = getLeastImportantSteps(steps);
  for (const maxLength of TEXT_LENGTH_LIMITS) {
    const history = steps.map(step =>
      buildEntry(step, reducibleSteps.includes(step) ? maxLength : Infinity),
    );
    if (getJsonByteCount(history) <= maxBytes) {
      return history;
    }
  }
  return fitHistory(
    steps.filter(step => step !== reducibleSteps[0]),
    maxBytes,
  );
}

/** Earlier searches and reads; without those, earlier questions and replies; last, the newest step. */
function getLeastImportantSteps(steps: RunStep[]): RunStep[] {
  const earlierSteps = steps.slice(0, -1);
  return (
    [earlierSteps.filter(isRetrievalStep), earlierSteps].find(group => group.length > 0) ?? steps
  );
}

function isRetrievalStep({ type }: RunStep): boolean {
  return type === 'search' || type === 'read';
}

function buildEntry(step: RunStep, maxTextLength: number): HistoryEntry {
  const sources = step.sources.map(({ reference, title, page, text }) => ({
    reference,
    title: truncateWithEllipsis(title, MAX_SOURCE_TITLE_LENGTH),
    page: page ?? undefined,
    text: truncateWithEllipsis(text, maxTextLength),
  }));
  return {
    action: step.type,
    text: truncateWithEllipsis(step.input, maxTextLength),
    sources: isRetrievalStep(step) ? sources : undefined,
  };
}
