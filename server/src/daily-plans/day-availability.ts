import { TZDate } from '@date-fns/tz';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import type { User } from '../account/account.dto.js';
import { getZonedDate } from '../common/zoned-time.js';
import { type Interval, MINUTES_PER_DAY, parseMinuteOfDay } from '../domain/day-intervals.js';
import { resolveEventTime } from '../events/event-times.js';
import type { Event } from '../events/events.dto.js';

/** In wall-clock minutes of the day. */
export interface DayAvailability {
  /** What is left of the working hours. Once they are over, `start` is not before `end`. */
  bounds: Interval;
  busyIntervals: Interval[];
}

export function getDayAvailability(
  { workdayStart, workdayEnd, tz }: User,
  events: Event[],
  date: string,
  now: Date,
): DayAvailability {
  return {
    bounds: {
      start: Math.max(
        parseMinuteOfDay(workdayStart),
        getClampedMinute(roundUpToMinute(now), date, tz),
      ),
      end: parseMinuteOfDay(workdayEnd),
    },
    busyIntervals: events
      .filter(event => event.isBusy)
      .map(event => getEventInterval(event, date, tz)),
  };
}

export function getEventInterval(event: Event, date: string, timeZone: string): Interval {
  const startInstant = resolveEventTime(event.start, timeZone);
  const endInstant = roundUpToMinute(resolveEventTime(event.end, timeZone));
  const start = getClampedMinute(startInstant, date, timeZone);
  const end = getClampedMinute(endInstant, date, timeZone);
  // When DST ends, the clock can show an earlier time at the end than at the start.
  return { start, end: end > start ? end : start + differenceInMinutes(endInstant, startInstant) };
}

function roundUpToMinute(instant: Date): Date {
  return new Date(Math.ceil(instant.getTime() / millisecondsInMinute) * millisecondsInMinute);
}

/** An instant before `date` gives 0, and one after it gives the end of the day. */
function getClampedMinute(instant: Date, date: string, timeZone: string): number {
  const instantDate = getZonedDate(instant, timeZone);
  if (instantDate !== date) {
    return instantDate < date ? 0 : MINUTES_PER_DAY;
  }
  const zonedInstant = new TZDate(instant, timeZone);
  return zonedInstant.getHours() * 60 + zonedInstant.getMinutes();
}
