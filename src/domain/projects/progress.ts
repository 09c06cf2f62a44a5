import { differenceInDays } from 'date-fns/differenceInDays';
import type { Task } from '../../api/types';
import { createOverduePredicate } from '../tasks/schedule';

const STALLED_AFTER_DAYS = 7;

export interface ProjectProgress {
  doneCount: number;
  totalCount: number;
  overdueCount: number;
  nextDueDate: string | null;
  /** Days since any task changed, if the project has open tasks and that is at least a week. */
  stalledDayCount: number | null;
}

/** `tasks` includes subtasks, which count as activity and can be overdue but are not part of the totals. */
export function getProjectProgress(tasks: Task[], now: Date): ProjectProgress {
  const topLevelTasks = tasks.filter(task => task.parentTaskId === null);
  const openTasks = tasks.filter(task => task.status !== 'done');
  const lastUpdatedAt = tasks.reduce(
    (latest, task) => (task.updatedAt > latest ? task.updatedAt : latest),
    '',
  );
  const idleDayCount = openTasks.length > 0 ? differenceInDays(now, new Date(lastUpdatedAt)) : 0;
  return {
    doneCount: topLevelTasks.filter(task => task.status === 'done').length,
    totalCount: topLevelTasks.length,
    overdueCount: openTasks.filter(createOverduePredicate(now)).length,
    nextDueDate: openTasks.flatMap(task => task.dueDate ?? []).sort()[0] ?? null,
    stalledDayCount: idleDayCount >= STALLED_AFTER_DAYS ? idleDayCount : null,
  };
}
