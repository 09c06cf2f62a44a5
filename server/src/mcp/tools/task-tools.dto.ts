import { z } from 'zod';
import { createPageSchema } from '../../common/pagination.js';
import { idSchema } from '../../common/schemas.js';
import { taskQuerySchema, taskSchema } from '../../tasks/tasks.dto.js';
import { nextTextOffsetSchema, pageInputShape, textInputShape } from './paging.js';

const fields = taskSchema.shape;
const filters = taskQuerySchema.shape;

const editableFieldsSchema = z.strictObject({
  title: fields.title.trim().min(1),
  notes: fields.notes,
  projectId: fields.projectId.describe('From list_projects. null is the Inbox'),
  parentTaskId: fields.parentTaskId.describe(
    "Makes it a subtask, one level deep and in its parent's project",
  ),
  status: fields.status,
  priority: fields.priority,
  dueDate: fields.dueDate.describe("YYYY-MM-DD in the user's time zone"),
  dueTime: fields.dueTime.describe("HH:mm in the user's time zone. Needs dueDate"),
  repeatRule: fields.repeatRule.describe('Like daily, weekly:MO,WE or monthly:31. Needs dueDate'),
  estimateMin: fields.estimateMin.describe('Minutes of work'),
  reminderMin: fields.reminderMin.describe('Minutes before the task is due'),
});

export const taskItemSchema = z.object({
  id: idSchema,
  ...editableFieldsSchema.shape,
  // The app can save an empty title.
  title: fields.title,
  completedAt: fields.completedAt,
  nextTextOffset: nextTextOffsetSchema,
});
export type TaskItem = z.infer<typeof taskItemSchema>;

export const LIST_TASKS = {
  name: 'list_tasks',
  title: 'List tasks',
  description:
    "Lists the user's tasks and subtasks, including those of shared and archived projects. Open tasks are sorted by due date and time, undated last, then by priority. Done tasks are sorted by completion, latest first. Long notes are truncated; pass id to read them. To find a task by its words, use search_knowledge.",
  effect: 'read',
  inputSchema: z.strictObject({
    projectId: filters.projectId,
    status: filters.status.default('open'),
    dueFrom: filters.dueFrom.describe('The earliest dueDate, inclusive'),
    dueTo: filters.dueTo.describe(
      "The latest dueDate, inclusive. Today's date alone gives what is due or overdue",
    ),
    ...pageInputShape,
    ...textInputShape,
  }),
  outputSchema: createPageSchema(taskItemSchema),
} as const;
export type ListTasksInput = z.infer<typeof LIST_TASKS.inputSchema>;

export const CREATE_TASK = {
  name: 'create_task',
  title: 'Create a task',
  description:
    "Creates a task in the Inbox, in a project or under a parent task. It appears on the user's devices at once. Each call creates another task.",
  effect: 'create',
  inputSchema: editableFieldsSchema.partial().required({ title: true }),
  outputSchema: z.object({ task: taskItemSchema }),
} as const;
export type CreateTaskInput = z.infer<typeof CREATE_TASK.inputSchema>;

export const UPDATE_TASK = {
  name: 'update_task',
  title: 'Update a task',
  description:
    'Changes, completes or reopens an existing task. An omitted field keeps its value, and null clears it. notes replaces the whole text, so read all of it first. Completing a repeating task creates its next occurrence.',
  effect: 'update',
  inputSchema: editableFieldsSchema.partial().extend({
    id: idSchema,
    completeSubtasks: z
      .boolean()
      .default(false)
      .describe(
        'Must be true to set status to done on a task with open subtasks, which completes them too',
      ),
  }),
  outputSchema: z.object({ task: taskItemSchema }),
} as const;
export type UpdateTaskInput = z.infer<typeof UPDATE_TASK.inputSchema>;
