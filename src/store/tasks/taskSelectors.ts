import type { Task } from '../../api/types';
import { groupByKey, hasSameItems } from '../../domain/collections';
import { getProjectProgress, type ProjectProgress } from '../../domain/projects/progress';
import { compareBySortOrder } from '../../domain/tasks/order';
import { getTodaySections, type TodaySections } from '../../domain/tasks/todaySections';
import { memoizeLatest } from '../memoizeLatest';
import type { Tables } from '../records';
import type { WorkspaceState } from '../workspaceStore';

interface TaskIndex {
  openTasks: Task[];
  completedTasks: Task[];
  tasksByProjectId: Map<string | null, Task[]>;
  subtasksByParentId: Map<string | null, Task[]>;
}

const NO_TASKS: Task[] = [];

/** Deleting a project or a parent task hides the tasks beneath it without marking them. */
function isTaskLive(task: Task, tasks: Tables['task'], projects: Tables['project']): boolean {
  return (
    task.deletedAt === null &&
    !(task.parentTaskId !== null && tasks.get(task.parentTaskId)?.deletedAt) &&
    !(task.projectId !== null && projects.get(task.projectId)?.deletedAt)
  );
}

const groupsByFirstTask = new WeakMap<Task, Task[]>();

/** Returns the previous array if it has the same tasks, so that an edit recomputes the progress of one project only. */
function reuseEqualGroup(group: Task[]): Task[] {
  const [firstTask] = group;
  if (!firstTask) {
    return group;
  }
  const previousGroup = groupsByFirstTask.get(firstTask);
  if (previousGroup && hasSameItems(previousGroup, group)) {
    return previousGroup;
  }
  groupsByFirstTask.set(firstTask, group);
  return group;
}

const buildTaskIndex = memoizeLatest(
  (tasks: Tables['task'], projects: Tables['project']): TaskIndex => {
    const liveTasks = [...tasks.values()].filter(task => isTaskLive(task, tasks, projects));
    const subtasks = liveTasks.filter(task => task.parentTaskId !== null).sort(compareBySortOrder);
    const tasksByProjectId = groupByKey(liveTasks, task => task.projectId);
    tasksByProjectId.forEach((group, id) => tasksByProjectId.set(id, reuseEqualGroup(group)));
    return {
      openTasks: liveTasks.filter(
        task => task.status !== 'done' && projects.get(task.projectId ?? '')?.status !== 'archived',
      ),
      completedTasks: liveTasks.filter(
        task => task.status === 'done' && (task.parentTaskId === null || task.dueDate !== null),
      ),
      tasksByProjectId,
      subtasksByParentId: groupByKey(subtasks, task => task.parentTaskId),
    };
  },
);

const getMemoizedSections = memoizeLatest(getTodaySections);
const getMemoizedProgress = memoizeLatest(getProjectProgress);

function selectTaskIndex({ records }: WorkspaceState): TaskIndex {
  return buildTaskIndex(records.task, records.project);
}

export function selectTask(
  { records }: WorkspaceState,
  taskId: string | null | undefined,
): Task | undefined {
  const task = records.task.get(taskId ?? '');
  return task && isTaskLive(task, records.task, records.project) ? task : undefined;
}

/** Unsorted. Includes subtasks and excludes the tasks of archived projects. */
export function selectOpenTasks(state: WorkspaceState): Task[] {
  return selectTaskIndex(state).openTasks;
}

/** Unsorted. Includes only the subtasks with a due date, which Today and Upcoming also list. */
export function selectCompletedTasks(state: WorkspaceState): Task[] {
  return selectTaskIndex(state).completedTasks;
}

/** Unsorted, with subtasks and completed tasks. A null `projectId` selects the Inbox. */
export function selectProjectTasks(state: WorkspaceState, projectId: string | null): Task[] {
  return selectTaskIndex(state).tasksByProjectId.get(projectId) ?? NO_TASKS;
}

export function selectTodaySections(state: WorkspaceState, now: Date): TodaySections {
  return getMemoizedSections(selectOpenTasks(state), selectCompletedTasks(state), now);
}

export function selectProjectProgress(
  state: WorkspaceState,
  projectId: string,
  now: Date,
): ProjectProgress {
  return getMemoizedProgress(selectProjectTasks(state, projectId), now);
}

/** The open top-level tasks in the user's order. A null `projectId` selects the Inbox. */
export function selectOrderedOpenTasks(state: WorkspaceState, projectId: string | null): Task[] {
  return selectProjectTasks(state, projectId)
    .filter(task => task.status !== 'done' && task.parentTaskId === null)
    .sort(compareBySortOrder);
}

export function selectSubtasks(state: WorkspaceState, parentTaskId: string): Task[] {
  return selectTaskIndex(state).subtasksByParentId.get(parentTaskId) ?? NO_TASKS;
}
