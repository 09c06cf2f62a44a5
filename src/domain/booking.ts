import type { Booking, BookingLink } from '../api/types';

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
