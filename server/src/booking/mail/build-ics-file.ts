import { createEvent } from 'ics';
import { buildMeetingTitle } from '../booking-text.js';
import { getCancellationUrl } from '../booking-urls.js';
import type { StoredBooking } from '../bookings.repository.js';
import { getLocale } from '../localization.js';
import { MAIL_STRINGS } from './mail-strings.js';

export const ICS_FILE_NAME = 'booking.ics';
export const ICS_CONTENT_TYPE = 'text/calendar; charset=utf-8; method=PUBLISH';

/** The guest's copy of the event. It has no ORGANIZER, which would reveal the owner's address. */
export function buildIcsFile(booking: StoredBooking, ownerName: string, publicUrl: string): string {
  const strings = MAIL_STRINGS[getLocale(booking.guestLanguageTag)];
  const cancellationUrl = getCancellationUrl(publicUrl, booking.guestToken);
  const { error, value } = createEvent({
    productId: '-//Daykeel//Booking//EN',
    // A calendar replaces its copy when the UID is the same and SEQUENCE is higher.
    uid: booking.id,
    sequence: booking.revision,
    status: booking.cancelledAt === null ? 'CONFIRMED' : 'CANCELLED',
    start: Date.parse(booking.start),
    end: Date.parse(booking.end),
    title: buildMeetingTitle(booking.title || strings.meeting, ownerName),
    description: `${strings.guest}: ${booking.guestName}\n${strings.cancellationLink} ${cancellationUrl}`,
  });
  if (value === null) {
    throw new Error(`Cannot build the iCalendar file of booking ${booking.id}`, { cause: error });
  }
  return value;
}
