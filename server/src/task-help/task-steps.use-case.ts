import { z } from 'zod';
import { type AiUseCase, createModelTextSchema } from '../ai/ai-use-case.js';
import { MAX_TITLE_LENGTH } from '../domain/limits.js';
import type { TaskSteps } from './task-help.dto.js';

export interface TaskStepsInput {
  title: string;
  notes?: string;
  projectTitle?: string;
}

export const taskStepsUseCase: AiUseCase<TaskStepsInput, TaskSteps> = {
  name: 'task_steps',
  instructions: [
    'The user finds it hard to start the task in `title`. Give 3 to 7 steps, in the order in which to do them.',
    'Each step is one concrete action of at most 12 words that starts with a verb. Do not number the steps.',
    'The first step takes under 5 minutes. Use the details in `notes`, and do not repeat `existingSubtasks`.',
  ].join('\n'),
  resultSchema: z.object({
    steps: z.array(createModelTextSchema(MAX_TITLE_LENGTH).min(1)).min(3).max(7),
  }),
  sampleInput: { title: 'Write the pricing page', notes: 'Three tiers, yearly price first.' },
};
