import type { IconName } from '../../components/Icon';
import type { Interval } from '../../domain/events/assignLanes';
import type { ReminderTarget } from '../../domain/reminders';
import type { Hue } from '../../theme/palette';

/** An event, task, reminder or holiday as the calendar shows it. */
export interface CalendarEntry {
  /** The same on each day of a multi-day entry. */
  key: string;
  title: string;
  subtitle: string;
  hue: Hue;
  icon?: IconName;
  /** What a press opens. A holiday has none. */
  target?: ReminderTarget;
}

/** The interval is in minutes of the day. */
export type TimedEntry = CalendarEntry & Interval & { target: ReminderTarget };

export interface CalendarDay {
  date: string;
  /** Holidays and the events that take the whole day. */
  allDayEntries: CalendarEntry[];
  /** The tasks that are due without a time. */
  taskEntries: CalendarEntry[];
  timedEntries: TimedEntry[];
}

export function listUntimedEntries(day: CalendarDay): CalendarEntry[] {
  return [...day.allDayEntries, ...day.taskEntries];
}
