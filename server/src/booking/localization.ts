import { type Locale, localeSchema } from '../common/schemas.js';
import type { Booking } from './bookings.dto.js';

export interface MeetingTime {
  /** "Wednesday 13 January 2027". */
  date: string;
  /** "11:30 – 12:00". */
  timeRange: string;
  /** "Central European Standard Time". */
  zoneName: string;
}

export function getLocale(languageTag: string): Locale {
  return localeSchema.parse(new Intl.Locale(languageTag).language);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatMeetingTime(
  booking: Pick<Booking, 'start' | 'end'>,
  languageTag: string,
  timeZone: string,
): MeetingTime {
  const start = new Date(booking.start);
  const timeFormat = new Intl.DateTimeFormat(languageTag, { timeZone, timeStyle: 'short' });
  const zoneFormat = new Intl.DateTimeFormat(languageTag, { timeZone, timeZoneName: 'long' });
  const zonePart = zoneFormat.formatToParts(start).find(part => part.type === 'timeZoneName');
  return {
    date: capitalizeText(start.toLocaleDateString(languageTag, { timeZone, dateStyle: 'full' })),
    timeRange: `${timeFormat.format(start)} – ${timeFormat.format(new Date(booking.end))}`,
    zoneName: zonePart?.value ?? timeZone,
  };
}
