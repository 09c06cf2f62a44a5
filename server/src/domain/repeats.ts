import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { v5 as createNameUuid } from 'uuid';

/** In ISO order: the index of a weekday is its ISO number minus one. */
export const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const REPEAT_RULE_PATTERN =
  /^(daily|weekly:(MO|TU|WE|TH|FR|SA|SU)(,(MO|TU|WE|TH|FR|SA|SU)){0,6}|monthly:([1-9]|[12]\d|3[01]))$/;

const SUCCESSOR_NAMESPACE = '6f1d3c0e-5b0a-4d52-9a57-0c7d6f4b8e21';

type Repeat =
  | { frequency: 'daily' }
  | { frequency: 'weekly'; weekdays: Weekday[] }
  | { frequency: 'monthly'; dayOfMonth: number };

/** `repeatRule` must match REPEAT_RULE_PATTERN. */
export function parseRepeatRule(repeatRule: string): Repeat {
  const [frequency, argument = ''] = repeatRule.split(':');
  if (frequency === 'weekly') {
    return { frequency, weekdays: WEEKDAYS.filter(weekday => argument.includes(weekday)) };
  }
  if (frequency === 'monthly') {
    return { frequency, dayOfMonth: Number(argument) };
  }
  return { frequency: 'daily' };
}

export function getNextDueDate(repeatRule: string, dueDate: string): string {
  const nextDate = getNextOccurrence(parseRepeatRule(repeatRule), parseISO(dueDate));
  return formatISO(nextDate, { representation: 'date' });
}

/** The first occurrence on or after `startDate`. */
export function getFirstDueDate(repeatRule: string, startDate: string): string {
  return getNextDueDate(repeatRule, shiftDate(startDate, -1));
}

function shiftDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

function getNextOccurrence(repeat: Repeat, date: Date): Date {
  switch (repeat.frequency) {
    case 'daily':
      return addDays(date, 1);
    case 'weekly':
      return addDays(
        date,
        Math.min(...repeat.weekdays.map(weekday => countDaysUntil(weekday, date))),
      );
    case 'monthly': {
      const dateInSameMonth = setClampedDayOfMonth(date, repeat.dayOfMonth);
      return dateInSameMonth.getDate() > date.getDate()
        ? dateInSameMonth
        : setClampedDayOfMonth(addMonths(date, 1), repeat.dayOfMonth);
    }
  }
}

/** Returns 1 to 7: the weekday of `date` itself is a week away. */
function countDaysUntil(weekday: Weekday, date: Date): number {
  const dayCount = WEEKDAYS.indexOf(weekday) + 1 - getISODay(date);
  return dayCount > 0 ? dayCount : dayCount + 7;
}

function setClampedDayOfMonth(date: Date, dayOfMonth: number): Date {
  return setDate(date, Math.min(dayOfMonth, getDaysInMonth(date)));
}

/** Deterministic, so that every device and the server derive the same successor. */
export function getSuccessorId(taskId: string): string {
  return createNameUuid(taskId, SUCCESSOR_NAMESPACE);
}

interface RepeatableTask {
  id: string;
  parentTaskId: string | null;
  status: string;
  dueDate: string | null;
  dueTime: string | null;
  repeatRule: string | null;
  assigneeAgentId: string | null;
  completedAt: string | null;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
}

/** Returns the next instance of `task` followed by its subtasks, or nothing if `task` does not repeat. */
export function buildSuccessorTasks<Task extends RepeatableTask>(
  task: Task,
  subtasks: Task[],
  createdAt: string,
): Task[] {
  const { repeatRule, dueDate } = task;
  if (repeatRule === null || dueDate === null) {
    return [];
  }
  // Every date moves by the same number of days, so a subtask keeps its offset from the parent.
  const dayCount = differenceInCalendarDays(
    parseISO(getNextDueDate(repeatRule, dueDate)),
    parseISO(dueDate),
  );
  const buildOpenCopy = (source: Task, parentTaskId: string | null): Task => ({
    ...source,
    id: getSuccessorId(source.id),
    parentTaskId,
    dueDate: source.dueDate && shiftDate(source.dueDate, dayCount),
    status: 'todo',
    completedAt: null,
    // An assignment starts a paid agent run, so only the user makes one.
    assigneeAgentId: null,
    createdAt,
    updatedAt: createdAt,
  });
  const successor = buildOpenCopy(task, task.parentTaskId);
  const liveSubtasks = subtasks.filter(subtask => subtask.deletedAt === null);
  return [successor, ...liveSubtasks.map(subtask => buildOpenCopy(subtask, successor.id))];
}
