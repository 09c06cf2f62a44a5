import { add } from 'date-fns/add';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';
import { startOfDay } from 'date-fns/startOfDay';
import { MAX_ESTIMATE_MIN } from '../../../server/src/domain/limits';
import { getFirstDueDate, WEEKDAYS } from '../../../server/src/domain/repeats';
import { formatMinuteOfDay, getMinuteOfDay, toDateString } from '../dates';
import { buildWeeklyRule, type Schedule } from '../tasks/schedule';
import type { DateFields, TimeSpan } from './language';
import { resolveDay } from './resolveDay';
import { MINUTES_PER_HALF_DAY, resolveTime } from './resolveTime';

export interface CapturedSchedule extends Schedule {
  estimateMin: number | null;
}

interface DayAndTime {
  day?: Date;
  minuteOfDay?: number;
}

const DAYS_PER_MONTH = 30;
const NIGHT_END_MINUTE = 5 * 60;

/** Completes `fields` with the nearest future values. Returns null for a date that does not exist. */
export function resolveSchedule(
  fields: DateFields,
  now: Date,
  defaultDate?: string | null,
): CapturedSchedule | null {
  const today = startOfDay(now);
  const { minuteOfDay, durationMin = fields.durationMin } = resolveTime(fields) ?? {};
  const isTimeAhead = minuteOfDay !== undefined && minuteOfDay >= getMinuteOfDay(now);
  const day = resolveDay({ includesToday: isTimeAhead, ...fields }, today);
  if (day === null) {
    return null;
  }
  const usesDefaultDate =
    defaultDate &&
    defaultDate > toDateString(now) &&
    (minuteOfDay !== undefined || fields.frequency);
  const defaultDay = usesDefaultDate ? parseISO(defaultDate) : undefined;
  const due = fields.offset
    ? applyOffset({ day, minuteOfDay }, fields.offset, fields, now)
    : movePassedTime({ day: day ?? defaultDay, minuteOfDay }, fields, now);
  const firstDay = due.day ?? today;
  const repeatRule = buildRepeatRule(fields, firstDay);
  const dueDate = repeatRule
    ? getFirstDueDate(repeatRule, toDateString(firstDay))
    : due.day && toDateString(due.day);
  return {
    dueDate: dueDate ?? null,
    dueTime: due.minuteOfDay === undefined ? null : formatMinuteOfDay(due.minuteOfDay),
    repeatRule,
    estimateMin: durationMin ? Math.min(durationMin, MAX_ESTIMATE_MIN) : null,
  };
}

function applyOffset(
  { day, minuteOfDay }: DayAndTime,
  { months, days, minutes }: TimeSpan,
  { weekday, isOffsetAnchored, isBusinessDays }: DateFields,
  now: Date,
): DayAndTime {
  if (isBusinessDays) {
    return { day: addBusinessDays(now, days), minuteOfDay };
  }
  const duration = {
    months: Math.floor(months),
    days: Math.round(days + (months % 1) * DAYS_PER_MONTH),
    minutes,
  };
  const instant = add(now, duration);
  if (minutes > 0) {
    return { day: instant, minuteOfDay: getMinuteOfDay(instant) };
  }
  if (weekday && !isOffsetAnchored) {
    return { day: setISODay(instant, weekday), minuteOfDay };
  }
  return { day: add(day ?? now, duration), minuteOfDay };
}

function movePassedTime(
  { day, minuteOfDay }: DayAndTime,
  fields: DateFields,
  now: Date,
): DayAndTime {
  if (minuteOfDay === undefined) {
    return { day };
  }
  if (minuteOfDay >= getMinuteOfDay(now)) {
    return { day: day ?? now, minuteOfDay };
  }
  const isToday = fields.dayOffset === 0;
  // "Tonight at 1" is on tomorrow's date.
  if (!day || (isToday && minuteOfDay < NIGHT_END_MINUTE)) {
    return { day: addDays(now, 1), minuteOfDay };
  }
  // "Today at 8", written at noon, is 20:00.
  const isEvening =
    isToday && !fields.dayPart && !fields.is24Hour && minuteOfDay < MINUTES_PER_HALF_DAY;
  return { day, minuteOfDay: minuteOfDay + (isEvening ? MINUTES_PER_HALF_DAY : 0) };
}

function buildRepeatRule(
  { frequency, repeatWeekdays, day }: DateFields,
  firstDay: Date,
): string | null {
  if (frequency === 'weekly') {
    const weekdays = repeatWeekdays ?? [getISODay(firstDay)];
    return buildWeeklyRule(WEEKDAYS.filter((_weekday, index) => weekdays.includes(index + 1)));
  }
  if (frequency === 'monthly') {
    return `monthly:${day === -1 ? 31 : firstDay.getDate()}`;
  }
  return frequency ?? null;
}
