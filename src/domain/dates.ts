import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Dates are YYYY-MM-DD and times are HH:mm, both in the device's time zone. They compare as strings.

export { formatMinuteOfDay, MINUTES_PER_DAY } from '../../server/src/domain/day-intervals';

export function toDateString(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function toTimeString(instant: Date): string {
  return lightFormat(instant, 'HH:mm');
}

export function combineDateAndTime(date: string, time: string): Date {
  return parseISO(`${date}T${time}`);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toDateString(addDays(parseISO(date), dayCount));
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}

/** Minutes since midnight as the clock shows them, whatever the length of the day. */
export function getMinuteOfDay(instant: Date): number {
  return instant.getHours() * 60 + instant.getMinutes();
}
