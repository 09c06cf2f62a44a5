import { z } from 'zod';
import { type AiUseCase, createModelTextSchema } from '../ai/ai-use-case.js';
import type { Task } from '../tasks/tasks.dto.js';

const MAX_REASON_LENGTH = 300;

export interface NextStepCandidate extends Pick<
  Task,
  'title' | 'status' | 'priority' | 'dueDate' | 'dueTime'
> {
  ref: string;
  estimateMin: number;
}

export interface NextStepInput {
  freeMin: number | null;
  candidates: NextStepCandidate[];
}

export interface NextStepResult {
  ref: string;
  reason: string;
}

/** Any other reference is invalid output, which the gateway retries once and then refunds. */
export function createNextStepResultSchema(refs: string[]): z.ZodType<NextStepResult> {
  return z.object({ ref: z.enum(refs), reason: createModelTextSchema(MAX_REASON_LENGTH).min(1) });
}

const SAMPLE_FIELDS = { status: 'todo', dueDate: null, dueTime: null } as const;

export const nextStepUseCase: AiUseCase<NextStepInput, NextStepResult> = {
  name: 'next_step',
  instructions: [
    'Choose the one task of `candidates` to do now, with `freeMin` minutes available (null means no limit).',
    'Weigh due dates, priority (3 is highest), work in progress and what would unblock other tasks.',
    'ref: the ref of that task. reason: one short sentence, addressed to the user, that says why. Never mention a ref in it.',
  ].join('\n'),
  resultSchema: createNextStepResultSchema(['t1', 't2']),
  sampleInput: {
    freeMin: 30,
    candidates: [
      { ...SAMPLE_FIELDS, ref: 't1', title: 'Send the deposit', priority: 3, estimateMin: 15 },
      { ...SAMPLE_FIELDS, ref: 't2', title: 'Order paper', priority: 1, estimateMin: 30 },
    ],
  },
};
