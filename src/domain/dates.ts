import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Dates are YYYY-MM-DD and times are HH:mm, both in the device's time zone. They compare as strings.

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
