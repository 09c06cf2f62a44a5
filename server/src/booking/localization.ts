import { type Locale, localeSchema } from '../common/schemas.js';
import { capitalizeText } from './booking-text.js';
import type { Booking } from './bookings.dto.js';
import { formatTimeZone } from './time-zone-labels.js';

export interface MeetingTime {
  /** "Wednesday 13 January 2027". */
  date: string;
  /** "11:30 – 12:00". */
  timeRange: string;
  /** "Madrid (GMT+1)". */
  zoneName: string;
}

export function getLocale(languageTag: string): Locale {
  return localeSchema.parse(new Intl.Locale(languageTag).language);
}

export function formatMeetingTime(
  booking: Pick<Booking, 'start' | 'end'>,
  languageTag: string,
  timeZone: string,
): MeetingTime {
  const start = new Date(booking.start);
  const timeFormat = new Intl.DateTimeFormat(languageTag, { timeZone, timeStyle: 'short' });
  return {
    date: capitalizeText(start.toLocaleDateString(languageTag, { timeZone, dateStyle: 'full' })),
    timeRange: `${timeFormat.format(start)} – ${timeFormat.format(new Date(booking.end))}`,
    zoneName: formatTimeZone(timeZone, start, getLocale(languageTag)),
  };
}
