import { DEFAULT_ESTIMATE_MIN } from '../../../server/src/domain/planning';
import type { Task } from '../../api/types';
import { toDateString } from '../dates';
import { compareByDueTime } from '../tasks/order';
import { createOverduePredicate } from '../tasks/schedule';

export interface Suggestion {
  task: Task;
  estimateMin: number;
  isOverdue: boolean;
  /** Null unless the task's project has stalled. */
  stalledDayCount: number | null;
}

/** Ranks by priority, then overdue, then stalled project. It leaves out agents' tasks and future occurrences of repeats. */
export function rankTasks(
  openTasks: Task[],
  stalledDayCountsByProjectId: ReadonlyMap<string | null, number | null>,
  now: Date,
  deletedAgentIds: string[] = [],
): Suggestion[] {
  const today = toDateString(now);
  const isOverdue = createOverduePredicate(now);
  return openTasks
    .filter(task => task.assigneeAgentId === null || deletedAgentIds.includes(task.assigneeAgentId))
    .filter(
      task =>
        task.repeatRule === null ||
        task.status === 'in_progress' ||
        (task.dueDate ?? today) <= today,
    )
    .map(task => ({
      task,
      estimateMin: task.estimateMin ?? DEFAULT_ESTIMATE_MIN,
      isOverdue: isOverdue(task),
      stalledDayCount: stalledDayCountsByProjectId.get(task.projectId) ?? null,
    }))
    .sort(compareSuggestions);
}

function compareSuggestions(left: Suggestion, right: Suggestion): number {
  return (
    right.task.priority - left.task.priority ||
    compareFlags(left.isOverdue, right.isOverdue) ||
    compareFlags(left.stalledDayCount !== null, right.stalledDayCount !== null) ||
    compareFlags(left.task.status === 'in_progress', right.task.status === 'in_progress') ||
    compareFlags(left.task.dueDate !== null, right.task.dueDate !== null) ||
    compareByDueTime(left.task, right.task)
  );
}

/** Sorts true before false. */
function compareFlags(left: boolean, right: boolean): number {
  return Number(right) - Number(left);
}

/** A null `freeMin` means no limit. */
export function filterByFreeTime(suggestions: Suggestion[], freeMin: number | null): Suggestion[] {
  return suggestions.filter(({ estimateMin }) => estimateMin <= (freeMin ?? Infinity));
}
