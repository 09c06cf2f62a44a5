import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, getMinuteOfDay, MINUTES_PER_DAY, toDateString } from '../dates';
import type { Interval } from './assignLanes';
import type { EventTimes } from './eventTimes';

/** The events that fall on any day from `firstDate` to `lastDate`. It parses none of them, to stay fast. */
export function filterEventsByDates<Event extends EventTimes>(
  events: Event[],
  firstDate: string,
  lastDate: string,
): Event[] {
  const from = parseISO(firstDate).toISOString();
  const to = parseISO(addDaysToDate(lastDate, 1)).toISOString();
  return events.filter(({ start, end, isAllDay }) =>
    isAllDay ? start <= lastDate && end > firstDate : start < to && (end > from || start === from),
  );
}

/** The wall-clock minutes of `date` that an event on that day takes, or null if it takes the whole day. */
export function getDayInterval(event: EventTimes, date: string): Interval | null {
  if (event.isAllDay) {
    return null;
  }
  const [startInstant, endInstant] = [parseISO(event.start), parseISO(event.end)];
  const start = toDateString(startInstant) < date ? 0 : getMinuteOfDay(startInstant);
  const end = toDateString(endInstant) > date ? MINUTES_PER_DAY : getMinuteOfDay(endInstant);
  if (end - start === MINUTES_PER_DAY) {
    return null;
  }
  // When DST ends, the clock can show an earlier time at the end than at the start.
  return { start, end: end > start ? end : start + differenceInMinutes(endInstant, startInstant) };
}
