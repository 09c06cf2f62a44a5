import { addHours } from 'date-fns/addHours';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import { getNextDueDate, type Weekday, WEEKDAYS } from '../../../server/src/domain/repeats';
import type { Task } from '../../api/types';
import { toDateString, toTimeString } from '../dates';

export type Schedule = Pick<Task, 'dueDate' | 'dueTime' | 'repeatRule'>;

export const EMPTY_SCHEDULE: Schedule = { dueDate: null, dueTime: null, repeatRule: null };

type DueTask = Pick<Task, 'status' | 'dueDate' | 'dueTime'>;

/** Formats `now` once for a whole list. A task without a time is due at the end of its day. */
export function createOverduePredicate(now: Date): (task: DueTask) => boolean {
  const today = toDateString(now);
  const time = toTimeString(now);
  return ({ status, dueDate, dueTime }) => {
    if (status === 'done' || dueDate === null) {
      return false;
    }
    return dueDate === today ? dueTime !== null && dueTime < time : dueDate < today;
  };
}

export function isOverdue(task: DueTask, now: Date): boolean {
  return createOverduePredicate(now)(task);
}

/** The first occurrence of a repeating task that is not overdue at `now`. */
export function getFirstUpcomingDueDate(
  { dueDate, dueTime, repeatRule }: Schedule,
  now: Date,
): string | null {
  let date = dueDate;
  while (
    date !== null &&
    repeatRule !== null &&
    isOverdue({ status: 'todo', dueDate: date, dueTime }, now)
  ) {
    date = getNextDueDate(repeatRule, date);
  }
  return date;
}

/** Moves a task to `dueDate`. A one-off task loses a time that has already passed today, or it would stay overdue. */
export function moveSchedule(
  { dueTime, repeatRule }: Schedule,
  dueDate: string | null,
  now: Date,
): Schedule {
  if (dueDate === null) {
    return EMPTY_SCHEDULE;
  }
  const hasTimePassed =
    dueDate === toDateString(now) && isOverdue({ status: 'todo', dueDate, dueTime }, now);
  return { dueDate, dueTime: hasTimePassed && repeatRule === null ? null : dueTime, repeatRule };
}

/** The next full hour today, or nine in the morning on another day. */
export function getDefaultDueTime(dueDate: string, now: Date): string {
  if (dueDate !== toDateString(now)) {
    return '09:00';
  }
  return now.getHours() === 23 ? '23:59' : toTimeString(addHours(startOfHour(now), 1));
}

export function getWeekday(date: string): Weekday {
  return WEEKDAYS[getISODay(parseISO(date)) - 1] ?? 'MO';
}

export function buildWeeklyRule(weekdays: readonly Weekday[]): string {
  return `weekly:${WEEKDAYS.filter(weekday => weekdays.includes(weekday)).join(',')}`;
}

export const WORKDAYS_RULE = 'weekly:MO,TU,WE,TH,FR';
