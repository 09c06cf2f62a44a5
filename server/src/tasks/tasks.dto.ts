import { z } from 'zod';
import { pageQuerySchema } from '../common/pagination.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  patchMetadataShape,
  recordMetadataShape,
  timeSchema,
  titleSchema,
} from '../common/schemas.js';
import { MAX_ESTIMATE_MIN, MAX_REMINDER_MIN } from '../domain/limits.js';
import { REPEAT_RULE_PATTERN } from '../domain/repeats.js';

const taskStatusSchema = z.enum(['todo', 'in_progress', 'done']);

export const taskFieldsSchema = z.object({
  projectId: idSchema.nullable(),
  parentTaskId: idSchema.nullable(),
  title: titleSchema,
  notes: longTextSchema.nullable(),
  status: taskStatusSchema,
  priority: z.int().min(0).max(3).describe('0 none, 1 low, 2 medium, 3 high'),
  dueDate: dateSchema.nullable(),
  dueTime: timeSchema.nullable(),
  repeatRule: z
    .string()
    .regex(REPEAT_RULE_PATTERN, 'must be like daily, weekly:MO,WE or monthly:31')
    .nullable(),
  estimateMin: z.int().min(1).max(MAX_ESTIMATE_MIN).nullable(),
  reminderMin: z.int().min(0).max(MAX_REMINDER_MIN).nullable(),
  sortOrder: z.number(),
  assigneeAgentId: idSchema.nullable(),
  deletedAt: instantSchema.nullable(),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const taskPatchSchema = taskFieldsSchema.partial().extend(patchMetadataShape);
export type TaskPatch = z.infer<typeof taskPatchSchema>;

export const taskSchema = taskFieldsSchema
  .extend({ ...recordMetadataShape, completedAt: instantSchema.nullable() })
  .meta({ id: 'Task' });
export type Task = z.infer<typeof taskSchema>;

export const taskQuerySchema = pageQuerySchema.extend({
  projectId: idSchema.optional(),
  status: z
    .enum([...taskStatusSchema.options, 'open'])
    .optional()
    .describe('open means todo or in_progress'),
  dueFrom: dateSchema.optional(),
  dueTo: dateSchema.optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;
