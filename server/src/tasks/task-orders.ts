import { z } from 'zod';
import { dateSchema, instantSchema, timeSchema } from '../common/schemas.js';
import { SortOrder } from '../common/sort-order.js';
import type { Task } from './tasks.dto.js';

// Migration 024 has an index with exactly the expressions of each order.

const NO_DUE_DATE = 'infinity';
const END_OF_DAY = '24:00';

/** SQL expression on `tasks`: the due date, or infinity for a task without one. */
export const SORTABLE_DUE_DATE = `coalesce(due_date, '${NO_DUE_DATE}')`;

/** For open tasks: earliest due first and undated last, then highest priority first. */
export const DUE_ORDER = new SortOrder<Task>('ASC', [
  {
    expression: SORTABLE_DUE_DATE,
    getValue: task => task.dueDate ?? NO_DUE_DATE,
    valueSchema: dateSchema.or(z.literal(NO_DUE_DATE)),
  },
  {
    expression: `coalesce(due_time, '${END_OF_DAY}')`,
    getValue: task => task.dueTime ?? END_OF_DAY,
    valueSchema: timeSchema.or(z.literal(END_OF_DAY)),
  },
  {
    expression: '-priority',
    getValue: task => String(-task.priority),
    valueSchema: z.string().regex(/^-?\d$/),
  },
]);

/** For done tasks: most recently completed first. */
export const COMPLETION_ORDER = new SortOrder<Task>('DESC', [
  {
    expression: 'completed_at',
    getValue: task => String(task.completedAt),
    valueSchema: instantSchema,
  },
]);
