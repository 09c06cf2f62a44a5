import { z } from 'zod';
import { type AiUseCase, createModelTextSchema } from '../ai/ai-use-case.js';
import { dateSchema } from '../common/schemas.js';
import { MAX_ESTIMATE_MIN, MAX_TITLE_LENGTH } from '../domain/limits.js';

const MAX_DAY_OFFSET = 3650;

const modelTitleSchema = createModelTextSchema(MAX_TITLE_LENGTH).min(1);

const resultSchema = z.object({
  title: modelTitleSchema,
  deadline: dateSchema.nullable(),
  tasks: z
    .array(
      z.object({
        title: modelTitleSchema,
        dayOffset: z.int().min(0).max(MAX_DAY_OFFSET),
        priority: z.int().min(0).max(3),
        estimateMin: z.int().min(1).max(MAX_ESTIMATE_MIN),
        subtasks: z.array(modelTitleSchema).max(10),
      }),
    )
    .min(1)
    .max(30),
});
export type ProjectPlanResult = z.infer<typeof resultSchema>;

export const projectPlanUseCase: AiUseCase<{ goal: string }, ProjectPlanResult> = {
  name: 'project_plan',
  instructions: [
    'Turn `goal` into a project plan of 4 to 10 tasks, in the order in which to do them.',
    'title: a project name of 2 to 5 words. deadline: the date that the goal names, as YYYY-MM-DD, or null.',
    'Each task title is a concrete action that starts with a verb. The first task is small enough to start today.',
    'dayOffset: days from today until the task is due. priority: 0 none, 1 low, 2 medium, 3 high.',
    'estimateMin: minutes of work. subtasks: up to 4 short steps, only for a large task.',
    'Do not repeat `existingTasks`. Use facts from `knowledgeExcerpts` where they apply.',
  ].join('\n'),
  resultSchema,
  sampleInput: { goal: 'Run a two-day printmaking workshop for twelve people in six weeks' },
};
