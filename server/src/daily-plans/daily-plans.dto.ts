import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  patchMetadataShape,
  recordMetadataShape,
  timeSchema,
} from '../common/schemas.js';
import { MINUTES_PER_DAY } from '../domain/day-intervals.js';
import { MAX_PLAN_INSTRUCTION_LENGTH, MAX_PLAN_TASK_COUNT } from '../domain/planning.js';

export const MAX_BREAK_COUNT = 20;

export const timeRangeSchema = z
  .object({ start: timeSchema, end: timeSchema })
  .refine(({ start, end }) => start < end, 'end must be after start');

const planBlockSchema = timeRangeSchema.safeExtend({ taskId: idSchema }).meta({ id: 'PlanBlock' });
export type PlanBlock = z.infer<typeof planBlockSchema>;

export const taskConstraintSchema = z
  .object({
    taskId: idSchema,
    notBefore: timeSchema.nullable(),
    durationMin: z.int().min(1).max(MINUTES_PER_DAY).nullable(),
    isSkipped: z.boolean(),
  })
  .meta({ id: 'TaskConstraint' });
export type TaskConstraint = z.infer<typeof taskConstraintSchema>;

const planConstraintsSchema = z
  .object({
    dayStart: timeSchema.nullable(),
    dayEnd: timeSchema.nullable(),
    breaks: z.array(timeRangeSchema).max(MAX_BREAK_COUNT),
    tasks: z.array(taskConstraintSchema).max(MAX_PLAN_TASK_COUNT),
  })
  .meta({ id: 'PlanConstraints' });
export type PlanConstraints = z.infer<typeof planConstraintsSchema>;

export const dailyPlanFieldsSchema = z.object({
  date: dateSchema,
  blocks: z
    .array(planBlockSchema)
    .max(MAX_PLAN_TASK_COUNT)
    .refine(
      blocks => new Set(blocks.map(block => block.taskId)).size === blocks.length,
      'taskId must be unique',
    ),
  constraints: planConstraintsSchema,
});
export type DailyPlanFields = z.infer<typeof dailyPlanFieldsSchema>;

export const dailyPlanPatchSchema = dailyPlanFieldsSchema.partial().extend(patchMetadataShape);
export type DailyPlanPatch = z.infer<typeof dailyPlanPatchSchema>;

export const dailyPlanSchema = dailyPlanFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'DailyPlan' });
export type DailyPlan = z.infer<typeof dailyPlanSchema>;

/** `blocks` and `constraints` are those of the plan to adjust. */
export const planProposalRequestSchema = dailyPlanFieldsSchema
  .extend({ instruction: createTextSchema(MAX_PLAN_INSTRUCTION_LENGTH).trim() })
  .partial();
export type PlanProposalRequest = z.infer<typeof planProposalRequestSchema>;

export const planProposalSchema = dailyPlanFieldsSchema
  .extend({
    unscheduledTaskIds: z.array(idSchema),
    emptyReason: z
      .enum(['day_over', 'no_free_time', 'no_tasks'])
      .nullable()
      .describe('Why the model was not asked. Such a request costs nothing'),
  })
  .meta({ id: 'DailyPlanProposal' });
export type PlanProposal = z.infer<typeof planProposalSchema>;
