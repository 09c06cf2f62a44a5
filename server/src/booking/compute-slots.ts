import { millisecondsInMinute } from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, getZonedInstant } from '../common/zoned-time.js';
import { WEEKDAYS } from '../domain/repeats.js';
import type { BookingLinkFields } from './booking-links.dto.js';

type SlotRules = Omit<BookingLinkFields, 'title' | 'active' | 'deletedAt'>;

/** Dates in the link's zone. Both are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

interface BusyInterval {
  startMs: number;
  endMs: number;
}

/** Returns the start of every free slot in `range`, in ascending order. */
export function computeSlots(
  rules: SlotRules,
  range: DateRange,
  busyIntervals: BusyInterval[],
  now: Date,
): Date[] {
  const durationMs = rules.durationMin * millisecondsInMinute;
  const bufferMs = rules.bufferMin * millisecondsInMinute;
  const earliestStartMs = now.getTime() + rules.minNoticeMin * millisecondsInMinute;
  const findConflicts = (
    intervals: BusyInterval[],
    startMs: number,
    endMs: number,
  ): BusyInterval[] =>
    intervals.filter(busy => busy.startMs < endMs + bufferMs && busy.endMs > startMs - bufferMs);

  const slots: Date[] = [];
  for (const date of listOpenDates(rules, range)) {
    const dayStartMs = getZonedInstant(date, rules.dayStart, rules.tz).getTime();
    const dayEndMs = getZonedInstant(date, rules.dayEnd, rules.tz).getTime();
    const dayIntervals = findConflicts(busyIntervals, dayStartMs, dayEndMs);
    // Steps are elapsed time, so every slot has its full duration on the day of a DST change.
    for (let startMs = dayStartMs; startMs + durationMs <= dayEndMs; startMs += durationMs) {
      const isFree = findConflicts(dayIntervals, startMs, startMs + durationMs).length === 0;
      if (isFree && startMs >= earliestStartMs) {
        slots.push(new Date(startMs));
      }
    }
  }
  return slots;
}

/** The part of `range` inside the link's date window. It is empty if `from` is after `to`. */
export function clampToWindow({ fromDate, toDate }: SlotRules, { from, to }: DateRange): DateRange {
  return { from: from > fromDate ? from : fromDate, to: to < toDate ? to : toDate };
}

function listOpenDates(rules: SlotRules, range: DateRange): string[] {
  const { from, to } = clampToWindow(rules, range);
  const isoWeekdays = rules.weekdays.map(weekday => WEEKDAYS.indexOf(weekday) + 1);
  const dates: string[] = [];
  for (let date = from; date <= to; date = addDaysToDate(date, 1)) {
    if (isoWeekdays.includes(getISODay(parseISO(date)))) {
      dates.push(date);
    }
  }
  return dates;
}
