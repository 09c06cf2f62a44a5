import { startOfDay } from 'date-fns/startOfDay';
import type { Task } from '../../api/types';
import { toDateString } from '../dates';
import { compareByDueTime, compareByLatestCompletion } from './order';
import { createOverduePredicate } from './schedule';

export interface TodaySections {
  overdueTasks: Task[];
  dueTasks: Task[];
  doneTasks: Task[];
}

export function getTodaySections(
  openTasks: Task[],
  completedTasks: Task[],
  now: Date,
): TodaySections {
  const today = toDateString(now);
  const isOverdue = createOverduePredicate(now);
  const dayStart = startOfDay(now).toISOString();
  return {
    overdueTasks: openTasks.filter(isOverdue).sort(compareByDueTime),
    dueTasks: openTasks
      .filter(task => task.dueDate === today && !isOverdue(task))
      .sort(compareByDueTime),
    doneTasks: completedTasks
      .filter(task => (task.completedAt ?? '') >= dayStart)
      .sort(compareByLatestCompletion),
  };
}

export function getUpcomingTasks(openTasks: Task[], today: string): Task[] {
  return openTasks
    .filter(task => task.dueDate !== null && task.dueDate > today)
    .sort(compareByDueTime);
}
