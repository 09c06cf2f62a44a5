import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import type { CalendarEvent, Task } from '../api/types';
import { addDaysToDate, combineDateAndTime, MINUTES_PER_DAY } from './dates';

export interface ReminderTarget {
  entityType: 'event' | 'task';
  id: string;
}

/** The reminder of an event or a task. */
export interface ItemReminder extends ReminderTarget {
  title: string;
  /** When the item starts or is due: a date, a wall-clock date and time, or an instant. */
  start: string;
  location: string | null;
  reminderMin: number;
  triggerAtMs: number;
}

export function hasTime(start: string): boolean {
  return start.includes('T');
}

export function getTaskStart({ dueDate, dueTime }: Task): string | null {
  return dueTime === null ? dueDate : `${dueDate}T${dueTime}`;
}

/** An item without a time counts from `workdayStart`. Whole days keep the wall-clock time across DST. */
export function getTriggerAtMs(start: string, reminderMin: number, workdayStart: string): number {
  const startInstant = hasTime(start) ? parseISO(start) : combineDateAndTime(start, workdayStart);
  const dayCount = Math.floor(reminderMin / MINUTES_PER_DAY);
  return subMinutes(subDays(startInstant, dayCount), reminderMin % MINUTES_PER_DAY).getTime();
}

/** Earliest first. Items from before yesterday are skipped, so that years of events stay cheap. */
export function listReminders(
  events: CalendarEvent[],
  openTasks: Task[],
  workdayStart: string,
  today: string,
): ItemReminder[] {
  const yesterday = addDaysToDate(today, -1);
  const reminders: ItemReminder[] = [];
  const addReminder = (
    entityType: ReminderTarget['entityType'],
    { id, title, reminderMin }: CalendarEvent | Task,
    start: string | null,
    location: string | null,
  ): void => {
    if (reminderMin !== null && start !== null && start >= yesterday) {
      const triggerAtMs = getTriggerAtMs(start, reminderMin, workdayStart);
      reminders.push({ entityType, id, title, start, location, reminderMin, triggerAtMs });
    }
  };
  events.forEach(event => addReminder('event', event, event.start, event.location));
  openTasks.forEach(task => addReminder('task', task, getTaskStart(task), null));
  return reminders.sort((left, right) => left.triggerAtMs - right.triggerAtMs);
}
