import { addMinutes } from 'date-fns/addMinutes';
import { ApiError } from '../common/api-error.js';
import { addDaysToDate, getZonedInstant } from '../common/zoned-time.js';
import { DEFAULT_EVENT_DURATION_MIN } from '../domain/event-defaults.js';
import type { Event, EventQuery } from './events.dto.js';

type EventTimes = Pick<Event, 'start' | 'end' | 'isAllDay'>;

/** The interval [from, to). `timeZone` says when an all-day event begins and ends. */
export interface ZonedRange {
  from: Date;
  to: Date;
  timeZone: string;
}

const isDate = (instantOrDate: string): boolean => !instantOrDate.includes('T');

/** A client that sends `start` may omit `isAllDay`, which follows from its format. */
export function inferIsAllDay({ start, isAllDay }: Partial<EventTimes>): boolean | undefined {
  return isAllDay ?? (start === undefined ? undefined : isDate(start));
}

export function buildDefaultTimes(start: string): EventTimes {
  return isDate(start)
    ? { start, end: addDaysToDate(start, 1), isAllDay: true }
    : { start, end: addMinutes(start, DEFAULT_EVENT_DURATION_MIN).toISOString(), isAllDay: false };
}

export function validateTimes({ start, end, isAllDay }: EventTimes): void {
  if (isDate(start) !== isAllDay || isDate(end) !== isAllDay) {
    throw new ApiError(
      'validation_failed',
      `start and end must be ${isAllDay ? 'dates' : 'instants'} when isAllDay is ${isAllDay}, received ${start} and ${end}`,
    );
  }
  // A timed event may have no duration, as in Google Calendar.
  if (isAllDay ? end <= start : end < start) {
    throw new ApiError('validation_failed', `end must be after start ${start}, received ${end}`);
  }
}

/** The instant of an event's `start` or `end`. A date means its midnight in `timeZone`. */
export function resolveEventTime(instantOrDate: string, timeZone: string): Date {
  return isDate(instantOrDate)
    ? getZonedInstant(instantOrDate, '00:00', timeZone)
    : new Date(instantOrDate);
}

export function resolveQueryRange(
  { from = '1899-01-01T00:00:00Z', to = '3001-01-01T00:00:00Z' }: EventQuery,
  timeZone: string,
): ZonedRange {
  return {
    from: resolveEventTime(from, timeZone),
    to: resolveEventTime(isDate(to) ? addDaysToDate(to, 1) : to, timeZone),
    timeZone,
  };
}
