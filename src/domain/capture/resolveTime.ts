import { MINUTES_PER_DAY } from '../dates';
import type { DateFields, DayPart } from './language';

interface ResolvedTime {
  minuteOfDay: number;
  /** Set by a range such as "3-5pm". */
  durationMin?: number;
}

export const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;

const DEFAULT_HOURS: Record<DayPart, number> = {
  morning: 9,
  midday: 12,
  afternoon: 15,
  evening: 19,
  night: 21,
};
/** The hour at which the twelve hours that a part of the day can refer to begin. */
const FIRST_HOURS: Record<DayPart, number> = {
  morning: 0,
  midday: 9,
  afternoon: 12,
  evening: 13,
  night: 18,
};
/** Without a part of the day, "at 7" is 07:00 and "at 6" is 18:00. */
const FIRST_DAYTIME_HOUR = 7;

const wrapValue = (value: number, modulus: number): number =>
  ((value % modulus) + modulus) % modulus;

export function resolveTime(fields: DateFields): ResolvedTime | undefined {
  const { hour, minute = 0, dayPart, is24Hour, endHour, endMinute = 0, endDayPart } = fields;
  if (hour === undefined) {
    return dayPart && { minuteOfDay: DEFAULT_HOURS[dayPart] * 60 };
  }
  const start = toMinuteOfDay(
    hour,
    minute,
    dayPart ?? (is24Hour && hour < 12 ? 'morning' : undefined),
  );
  if (endHour === undefined) {
    return { minuteOfDay: start };
  }
  const end = toMinuteOfDay(endHour, endMinute, endDayPart);
  const isStartExact = Boolean(dayPart ?? is24Hour) || hour > 12;
  const isEndExact = endHour > 12 || (isStartExact && endDayPart !== undefined);
  const durationMin = wrapValue(end - start, isEndExact ? MINUTES_PER_DAY : MINUTES_PER_HALF_DAY);
  // In "11-1pm" only the end is exact, so the start is counted back from it.
  const minuteOfDay =
    endDayPart && !isStartExact ? wrapValue(end - durationMin, MINUTES_PER_DAY) : start;
  return { minuteOfDay, durationMin };
}

function toMinuteOfDay(hour: number, minute: number, dayPart: DayPart | undefined): number {
  const firstHour = dayPart ? FIRST_HOURS[dayPart] : FIRST_DAYTIME_HOUR;
  const fullHour = hour === 0 || hour > 12 ? hour : firstHour + wrapValue(hour - firstHour, 12);
  return wrapValue(fullHour * 60 + minute, MINUTES_PER_DAY);
}
