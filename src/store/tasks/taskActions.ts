import { v4 as createUuid } from 'uuid';
import { TASK_DEFAULTS } from '../../../server/src/domain/task-defaults';
import type { Task } from '../../api/types';
import { getReorderChanges } from '../../domain/tasks/order';
import { getFirstUpcomingDueDate, moveSchedule } from '../../domain/tasks/schedule';
import {
  buildCreate,
  buildUpdate,
  enqueueChanges,
  type Fields,
  type RecordChange,
  type UpdateOptions,
} from '../mutations';
import type { WorkspaceStore } from '../workspaceStore';
import { selectSubtasks } from './taskSelectors';

export type NewTask = Omit<Fields<'task'>, 'deletedAt'> & { id?: string; subtaskTitles?: string[] };

export type Undo = () => void;

export function buildTaskCreates(tasks: NewTask[]): RecordChange[] {
  // The creation time as sortOrder appends a task to its list.
  const firstSortOrder = Date.now();
  return tasks.flatMap(({ id = createUuid(), subtaskTitles = [], ...fields }, index) => [
    buildCreate('task', id, { ...TASK_DEFAULTS, sortOrder: firstSortOrder + index, ...fields }),
    ...buildTaskCreates(
      subtaskTitles.map(title => ({
        title,
        parentTaskId: id,
        projectId: fields.projectId ?? null,
      })),
    ),
  ]);
}

export function createTasks(store: WorkspaceStore, tasks: NewTask[], createdAt?: string): void {
  enqueueChanges(store, buildTaskCreates(tasks), createdAt);
}

/** Returns the new task's id. */
export function createTask(store: WorkspaceStore, task: NewTask): string {
  const id = createUuid();
  createTasks(store, [{ ...task, id }]);
  return id;
}

export function createSubtasks(store: WorkspaceStore, parent: Task, titles: string[]): void {
  createTasks(
    store,
    titles.map(title => ({ title, parentTaskId: parent.id, projectId: parent.projectId })),
  );
}

export function updateTask(
  store: WorkspaceStore,
  taskId: string,
  fields: Fields<'task'>,
  options?: UpdateOptions<'task'>,
): void {
  enqueueChanges(store, [buildUpdate('task', taskId, fields, options)]);
}

function updateTasks(
  store: WorkspaceStore,
  tasks: Task[],
  getFields: (task: Task) => Fields<'task'>,
): void {
  enqueueChanges(
    store,
    tasks.map(task => buildUpdate('task', task.id, getFields(task))),
  );
}

/** Also completes the task's open subtasks. */
export function completeTask(store: WorkspaceStore, task: Task): Undo {
  const tasks = [
    ...selectSubtasks(store.getState(), task.id).filter(subtask => subtask.status !== 'done'),
    task,
  ];
  updateTasks(store, tasks, () => ({ status: 'done' }));
  return () => updateTasks(store, tasks, ({ status }) => ({ status }));
}

export function rescheduleTasks(
  store: WorkspaceStore,
  tasks: Task[],
  newDueDate: string | null,
): Undo {
  updateTasks(store, tasks, task => moveSchedule(task, newDueDate, new Date()));
  return () =>
    updateTasks(store, tasks, ({ dueDate, dueTime, repeatRule }) => ({
      dueDate,
      dueTime,
      repeatRule,
    }));
}

export function skipMissedOccurrences(store: WorkspaceStore, task: Task): void {
  updateTask(store, task.id, { dueDate: getFirstUpcomingDueDate(task, new Date()) });
}

export function reorderTasks(
  store: WorkspaceStore,
  tasks: Task[],
  fromIndex: number,
  toIndex: number,
): void {
  const changes = getReorderChanges(tasks, fromIndex, toIndex);
  enqueueChanges(
    store,
    changes.map(({ id, sortOrder }) => buildUpdate('task', id, { sortOrder })),
  );
}
