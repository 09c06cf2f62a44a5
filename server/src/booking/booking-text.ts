import { emailSchema } from '../common/schemas.js';

/** Removes line breaks, so that `text` cannot add a line to a mail or an iCalendar file. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** "Intro call · Ada". Either part can be empty. */
export function buildMeetingTitle(linkTitle: string, personName: string): string {
  return [linkTitle, personName].map(toSingleLine).filter(Boolean).join(' · ');
}

/** Returns undefined if `guestContact` is not exactly one e-mail address. */
export function parseGuestEmail(guestContact: string): string | undefined {
  return emailSchema.safeParse(guestContact).data;
}
