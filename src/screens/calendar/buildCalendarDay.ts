import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { parseMinuteOfDay, toInterval } from '../../../server/src/domain/day-intervals';
import type { CalendarEvent, Schemas, Task } from '../../api/types';
import { addDaysToDate, getMinuteOfDay, toTimeString } from '../../domain/dates';
import { filterEventsByDates, getDayInterval } from '../../domain/events/eventDays';
import { getWallClockTimes } from '../../domain/events/eventTimes';
import type { Plan, PlanBlock } from '../../domain/planning/planEdits';
import { hasTime, type ItemReminder } from '../../domain/reminders';
import type { Formatters } from '../../i18n/createFormatters';
import type { CalendarDay, CalendarEntry, TimedEntry } from './calendarDay';

const DEFAULT_TASK_DURATION_MIN = 30;
/** A reminder up to this long before a block is shown only as a bell on that block. */
const MAX_INLINE_REMINDER_MIN = 60;

interface CalendarRecords {
  events: CalendarEvent[];
  tasks: Task[];
  reminders: ItemReminder[];
  holidays: Schemas['Holiday'][];
  /** On the plan's date, its tasks are shown at their planned times instead of their due times. */
  plan?: Plan;
}

interface EntryContext {
  t: TFunction;
  formatters: Formatters;
  bookedEventIds: ReadonlySet<string>;
}

type RecordEntry = Omit<TimedEntry, 'start' | 'end'>;

export function filterRecordsByDates(
  { events, tasks, reminders, holidays, plan }: CalendarRecords,
  firstDate: string,
  lastDate: string,
): CalendarRecords {
  const fromMs = parseISO(firstDate).getTime();
  const toMs = parseISO(addDaysToDate(lastDate, 1)).getTime();
  const isInRange = (date: string | null): boolean =>
    date !== null && date >= firstDate && date <= lastDate;
  const planInRange = plan && isInRange(plan.date) ? plan : undefined;
  return {
    events: filterEventsByDates(events, firstDate, lastDate),
    tasks: tasks.filter(task => isInRange(task.dueDate) || findPlanBlock(planInRange, task)),
    reminders: reminders.filter(({ triggerAtMs }) => triggerAtMs >= fromMs && triggerAtMs < toMs),
    holidays: holidays.filter(holiday => isInRange(holiday.date)),
    plan: planInRange,
  };
}

function findPlanBlock(plan: Plan | undefined, task: Task): PlanBlock | undefined {
  return plan?.blocks.find(block => block.taskId === task.id);
}

export function buildCalendarDay(
  date: string,
  records: CalendarRecords,
  context: EntryContext,
): CalendarDay {
  const { events, tasks, reminders, holidays, plan } = filterRecordsByDates(records, date, date);
  const day: CalendarDay = {
    date,
    allDayEntries: holidays.map(holiday => buildHolidayEntry(holiday, context)),
    taskEntries: [],
    timedEntries: reminders
      .filter(({ start, reminderMin }) => !hasTime(start) || reminderMin > MAX_INLINE_REMINDER_MIN)
      .map(reminder => buildReminderEntry(reminder, context)),
  };
  for (const event of events) {
    const interval = getDayInterval(event, date);
    const entry = buildEventEntry(event, interval === null, context);
    if (interval) {
      day.timedEntries.push({ ...entry, ...interval });
    } else {
      day.allDayEntries.push(entry);
    }
  }
  for (const task of tasks) {
    const planBlock = findPlanBlock(plan, task);
    const entry = buildTaskEntry(task, planBlock, context);
    if (planBlock) {
      day.timedEntries.push({ ...entry, ...toInterval(planBlock) });
    } else if (task.dueTime) {
      const start = parseMinuteOfDay(task.dueTime);
      const end = start + (task.estimateMin ?? DEFAULT_TASK_DURATION_MIN);
      day.timedEntries.push({ ...entry, start, end });
    } else {
      day.taskEntries.push(entry);
    }
  }
  return day;
}

const joinParts = (parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

function buildHolidayEntry({ name }: Schemas['Holiday'], { t }: EntryContext): CalendarEntry {
  return {
    key: `holiday:${name}`,
    title: name,
    subtitle: t('calendar.publicHoliday'),
    hue: 'violet',
    icon: 'flag-outline',
  };
}

function buildEventEntry(
  event: CalendarEvent,
  takesWholeDay: boolean,
  { t, formatters: { formatTime }, bookedEventIds }: EntryContext,
): RecordEntry {
  const { startTime, endTime } = getWallClockTimes(event);
  const isBooked = bookedEventIds.has(event.id);
  return {
    key: event.id,
    title: event.title || t('common.untitled'),
    subtitle: joinParts([
      takesWholeDay ? t('events.allDay') : `${formatTime(startTime)} – ${formatTime(endTime)}`,
      isBooked && t('events.booked'),
      event.location,
      event.source === 'google' && t('events.google'),
    ]),
    hue: isBooked ? 'green' : 'blue',
    icon: event.reminderMin === null ? undefined : 'bell-outline',
    target: { entityType: 'event', id: event.id },
  };
}

function buildTaskEntry(
  task: Task,
  planBlock: PlanBlock | undefined,
  { t, formatters: { formatTime } }: EntryContext,
): RecordEntry {
  return {
    key: task.id,
    title: task.title || t('common.untitled'),
    subtitle: joinParts(
      planBlock
        ? [`${formatTime(planBlock.start)} – ${formatTime(planBlock.end)}`, t('calendar.planned')]
        : [task.dueTime && formatTime(task.dueTime), t('tasks.task')],
    ),
    hue: 'amber',
    icon: task.reminderMin === null ? 'check-circle-outline' : 'bell-outline',
    target: { entityType: 'task', id: task.id },
  };
}

function buildReminderEntry(reminder: ItemReminder, { t, formatters }: EntryContext): TimedEntry {
  const triggerInstant = new Date(reminder.triggerAtMs);
  const minute = getMinuteOfDay(triggerInstant);
  const time = formatters.formatTime(toTimeString(triggerInstant));
  return {
    key: `reminder:${reminder.id}`,
    title: reminder.title || t('common.untitled'),
    subtitle: joinParts([time, t('reminders.reminder')]),
    hue: 'gray',
    icon: 'bell-ring-outline',
    target: reminder,
    start: minute,
    end: minute,
  };
}
