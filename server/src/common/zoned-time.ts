import { tz, TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The calendar date (YYYY-MM-DD) of `instant` in `timeZone`. */
export function getZonedDate(instant: Date, timeZone: string): string {
  return formatISO(new TZDate(instant, timeZone), { representation: 'date' });
}

/** The instant at which clocks in `timeZone` show `time` (HH:mm) on `date` (YYYY-MM-DD). */
export function getZonedInstant(date: string, time: string, timeZone: string): Date {
  return new Date(parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime());
}

export function addDaysToDate(date: string, dayCount: number): string {
  return getZonedDate(addDays(new TZDate(date, 'UTC'), dayCount), 'UTC');
}
