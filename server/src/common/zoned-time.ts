import { TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

/** The calendar date (YYYY-MM-DD) of `instant` in `timeZone`. */
export function getZonedDate(instant: Date, timeZone: string): string {
  return formatISO(new TZDate(instant, timeZone), { representation: 'date' });
}
