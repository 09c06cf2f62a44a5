import { z } from 'zod';
import { idSchema } from '../common/schemas.js';
import { MINUTES_PER_DAY } from '../domain/day-intervals.js';

const MAX_CANDIDATE_COUNT = 10;

export const taskStepsRequestSchema = z.object({ taskId: idSchema });
export type TaskStepsRequest = z.infer<typeof taskStepsRequestSchema>;

export const taskStepsSchema = z.object({ steps: z.array(z.string()) }).meta({ id: 'TaskSteps' });
export type TaskSteps = z.infer<typeof taskStepsSchema>;

export const nextStepRequestSchema = z.object({
  taskIds: z.array(idSchema).min(1).max(MAX_CANDIDATE_COUNT),
  freeMin: z.int().min(1).max(MINUTES_PER_DAY).nullish().describe('null means no time limit'),
});
export type NextStepRequest = z.infer<typeof nextStepRequestSchema>;

export const nextStepSchema = z
  .object({ taskId: idSchema, reason: z.string() })
  .meta({ id: 'NextStep' });
export type NextStep = z.infer<typeof nextStepSchema>;
