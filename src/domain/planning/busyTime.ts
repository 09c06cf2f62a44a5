import { type Interval, MINUTES_PER_DAY } from '../../../server/src/domain/day-intervals';
import type { CalendarEvent } from '../../api/types';
import { getDayInterval } from '../events/eventDays';

/** In minutes of the day. */
export interface BusyInterval extends Interval {
  title: string;
}

export function getBusyIntervals(dayEvents: CalendarEvent[], date: string): BusyInterval[] {
  return dayEvents
    .filter(event => event.isBusy)
    .map(event => ({
      title: event.title,
      ...(getDayInterval(event, date) ?? { start: 0, end: MINUTES_PER_DAY }),
    }));
}

/** The gap before the next event, counted from the end of a current one. Null if no event follows. */
export function getGapMin(busyIntervals: Interval[], currentMinute: number): number | null {
  let gapStart = currentMinute;
  for (const { start, end } of [...busyIntervals].sort((left, right) => left.start - right.start)) {
    if (start > gapStart) {
      return start - gapStart;
    }
    gapStart = Math.max(gapStart, end);
  }
  return null;
}
