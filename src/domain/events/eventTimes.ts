import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import { DEFAULT_EVENT_DURATION_MIN } from '../../../server/src/domain/event-defaults';
import type { CalendarEvent } from '../../api/types';
import {
  addDaysToDate,
  combineDateAndTime,
  MINUTES_PER_DAY,
  toDateString,
  toTimeString,
} from '../dates';

export type EventTimes = Pick<CalendarEvent, 'start' | 'end' | 'isAllDay'>;

type WallClockTimes = Record<'startDate' | 'startTime' | 'endDate' | 'endTime', string>;

const toInstant = (date: string, time: string): string =>
  combineDateAndTime(date, time).toISOString();

/** The values that the user sees. For an all-day event, `endDate` is its last day. */
export function getWallClockTimes({ start, end, isAllDay }: EventTimes): WallClockTimes {
  return {
    startDate: toDateString(parseISO(start)),
    startTime: toTimeString(parseISO(start)),
    endDate: isAllDay ? addDaysToDate(end, -1) : toDateString(parseISO(end)),
    endTime: toTimeString(parseISO(end)),
  };
}

export function buildEventTimes(
  date: string,
  time: string,
  durationMin = DEFAULT_EVENT_DURATION_MIN,
): EventTimes {
  const start = toInstant(date, time);
  return { start, end: addMinutes(start, durationMin).toISOString(), isAllDay: false };
}

/** Keeps the duration. An all-day event ignores `time`. */
export function moveStart(times: EventTimes, date: string, time: string): EventTimes {
  const [start, end] = [parseISO(times.start), parseISO(times.end)];
  return times.isAllDay
    ? {
        start: date,
        end: addDaysToDate(date, differenceInCalendarDays(end, start)),
        isAllDay: true,
      }
    : buildEventTimes(date, time, differenceInMinutes(end, start));
}

/** Returns the new `end`, or null if it would precede the start. */
export function getEndForDate(times: EventTimes, date: string): string | null {
  if (times.isAllDay) {
    return date < times.start ? null : addDaysToDate(date, 1);
  }
  const end = toInstant(date, getWallClockTimes(times).endTime);
  return end < times.start ? null : end;
}

/** An event shorter than a day ends when the clock next shows `time`, which can be after midnight. */
export function getEndForTime(times: EventTimes, time: string): string {
  const { startDate, endDate } = getWallClockTimes(times);
  const date = differenceInMinutes(times.end, times.start) < MINUTES_PER_DAY ? startDate : endDate;
  const end = toInstant(date, time);
  return end < times.start ? toInstant(addDaysToDate(date, 1), time) : end;
}

/** Keeps the event's days. One that stops being all-day starts at `defaultTime`. */
export function toggleAllDay(times: EventTimes, defaultTime: string): EventTimes {
  const { startDate, endDate, endTime } = getWallClockTimes(times);
  if (times.isAllDay) {
    return { ...buildEventTimes(endDate, defaultTime), start: toInstant(startDate, defaultTime) };
  }
  const endsAtMidnight = endTime === '00:00' && endDate > startDate;
  return {
    start: startDate,
    end: endsAtMidnight ? endDate : addDaysToDate(endDate, 1),
    isAllDay: true,
  };
}
