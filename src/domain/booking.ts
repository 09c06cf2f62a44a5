import { findCityName } from '../../server/src/domain/time-zone-cities';
import type { Booking, BookingLink, Locale } from '../api/types';

export type BookingStatus = 'upcoming' | 'past' | 'cancelled';

export function getLinkStatus(link: BookingLink, today: string): 'open' | 'paused' | 'expired' {
  if (link.toDate < today) {
    return 'expired';
  }
  return link.active ? 'open' : 'paused';
}

export function getBookingStatus(booking: Booking, now: Date): BookingStatus {
  if (booking.cancelledAt !== null) {
    return 'cancelled';
  }
  return Date.parse(booking.end) > now.getTime() ? 'upcoming' : 'past';
}

/** A zone without a translated city is named by the city in its identifier. */
export function getTimeZoneName(timeZone: string, locale: Locale): string {
  return (
    findCityName(timeZone, locale) ?? timeZone.replace(/^(?!Etc).*\//, '').replaceAll('_', ' ')
  );
}
