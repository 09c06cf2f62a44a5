import type { ConsentCategory } from '../account/account.dto.js';
import type { ItemSection } from '../knowledge/knowledge-items.dto.js';
import type { UsageAmount } from '../usage/usage.repository.js';
import type { AgentRun, LogEntry } from './agent-runs.dto.js';

export const MAX_STEP_COUNT = 12;

/** A position in a knowledge item's text. */
export interface TextPosition {
  sectionIndex: number;
  offset: number;
}

export interface ItemPassage extends ItemSection {
  itemId: string;
  title: string;
  categories: readonly ConsentCategory[];
  /** Where a `read` of this passage starts. */
  readPosition: TextPosition;
}

/** A passage that the model was shown. It can read or cite nothing else. */
export interface Source extends ItemPassage {
  /** `S1`, `S2`, …, unique in the run. */
  reference: string;
}

export interface RunStep extends LogEntry {
  /** The query, reference, question or reply. */
  input: string;
  /** The categories of the prompt that produced `input`, which can quote that prompt. */
  categories: ConsentCategory[];
  sources: Source[];
}

/** A run as its table stores it. */
export interface StoredRun extends Omit<AgentRun, 'log'> {
  steps: RunStep[];
  /** A fencing token: only the job that carries it may write the next step. */
  pendingStepId: string | null;
  /** The AI request to refund if the run fails before it asks or finishes. */
  reservation: UsageAmount | null;
}

export type PendingStep = Pick<StoredRun, 'id' | 'pendingStepId'>;

export function toAgentRun(storedRun: StoredRun): AgentRun {
  const { steps, pendingStepId: _pendingStepId, reservation: _reservation, ...run } = storedRun;
  return { ...run, log: steps.map(({ at, type, text }) => ({ at, type, text })) };
}

/** The consent that sending `steps` to the model needs. */
export function getConsentCategories(steps: RunStep[]): ConsentCategory[] {
  const categories = steps
    .flatMap(step => [step, ...step.sources])
    .flatMap(part => part.categories);
  return [...new Set<ConsentCategory>(['tasks', ...categories])];
}

export function getRemainingStepCount(steps: RunStep[]): number {
  const stepsSinceReply = steps.slice(steps.findLastIndex(step => step.type === 'reply') + 1);
  return MAX_STEP_COUNT - stepsSinceReply.length;
}

/** Returns `steps` with one more. Its log text defaults to `input`. */
export function appendStep(
  steps: RunStep[],
  { type, input, text = input }: Pick<RunStep, 'type' | 'input'> & { text?: string },
  passages: ItemPassage[] = [],
): RunStep[] {
  const sourceCount = steps.flatMap(step => step.sources).length;
  const sources = passages.map((passage, index) => ({
    ...passage,
    reference: `S${sourceCount + index + 1}`,
  }));
  const categories = getConsentCategories(steps);
  return [...steps, { at: new Date().toISOString(), type, text, input, categories, sources }];
}
