import { z } from 'zod';
import { idSchema, longTextSchema } from '../common/schemas.js';
import { taskFieldsSchema } from '../tasks/tasks.dto.js';

export const projectPlanRequestSchema = z.object({
  goal: longTextSchema.trim().min(1),
  projectId: idSchema.optional(),
});
export type ProjectPlanRequest = z.infer<typeof projectPlanRequestSchema>;

const proposedTaskSchema = taskFieldsSchema
  .pick({ title: true, dueDate: true, priority: true, estimateMin: true })
  .extend({ subtasks: z.array(z.string()) })
  .meta({ id: 'ProposedTask' });

export const projectPlanSchema = z
  .object({ title: z.string(), tasks: z.array(proposedTaskSchema) })
  .meta({ id: 'ProjectPlan' });
export type ProjectPlan = z.infer<typeof projectPlanSchema>;
