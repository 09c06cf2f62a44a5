import type { User } from '../../account/account.dto.js';
import type { MailMessage } from '../../mail/mail.service.js';
import { buildMeetingTitle } from '../booking-text.js';
import { getCancellationUrl } from '../booking-urls.js';
import type { StoredBooking } from '../bookings.repository.js';
import { formatMeetingTime, getLocale, type MeetingTime } from '../localization.js';
import { buildIcsFile, ICS_CONTENT_TYPE, ICS_FILE_NAME } from './build-ics-file.js';
import { MAIL_STRINGS } from './mail-strings.js';

export function buildOwnerMail(booking: StoredBooking, owner: User): MailMessage {
  const strings = MAIL_STRINGS[owner.locale];
  const { subject, summary } = strings.toOwner[booking.cancelledAt ? 'cancelled' : 'confirmed'];
  const title = buildMeetingTitle(booking.title, booking.guestName);
  const paragraphs = [
    summary,
    describeMeeting(title, formatMeetingTime(booking, owner.locale, owner.tz)),
    `${strings.guest}: ${booking.guestName}, ${booking.guestContact}`,
  ];
  return { to: owner.email, subject: `${subject}: ${title}`, text: paragraphs.join('\n\n') };
}

/** Nobody has verified the recipient's address, so the subject and the body hold nothing that the guest typed. */
export function buildGuestMail(
  booking: StoredBooking,
  ownerName: string,
  publicUrl: string,
  activeLinkUrl: string | undefined,
): Omit<MailMessage, 'to'> {
  const strings = MAIL_STRINGS[getLocale(booking.guestLanguageTag)];
  const { subject, summary } = strings.toGuest[getChangeKind(booking)];
  const title = buildMeetingTitle(booking.title || strings.meeting, ownerName);
  const paragraphs = [
    summary,
    describeMeeting(title, formatMeetingTime(booking, booking.guestLanguageTag, booking.guestTz)),
  ];
  if (booking.cancelledAt === null) {
    paragraphs.push(
      `${strings.cancellationLink}\n${getCancellationUrl(publicUrl, booking.guestToken)}`,
    );
  } else if (activeLinkUrl) {
    paragraphs.push(`${strings.bookingLink}\n${activeLinkUrl}`);
  }
  const content = buildIcsFile(booking, ownerName, publicUrl);
  return {
    subject: `${subject}: ${title}`,
    text: paragraphs.join('\n\n'),
    attachments: [{ filename: ICS_FILE_NAME, contentType: ICS_CONTENT_TYPE, content }],
  };
}

function getChangeKind(booking: StoredBooking): 'confirmed' | 'moved' | 'cancelled' {
  if (booking.cancelledAt !== null) {
    return 'cancelled';
  }
  return booking.notifiedStart === null ? 'confirmed' : 'moved';
}

function describeMeeting(title: string, { date, timeRange, zoneName }: MeetingTime): string {
  return `${title}\n${date}\n${timeRange}, ${zoneName}`;
}
