import { emailSchema } from '../common/schemas.js';
import { toSingleLine } from '../common/text.js';

/** "Intro call · Ada". Either part can be empty. */
export function buildMeetingTitle(linkTitle: string, personName: string): string {
  return [linkTitle, personName].map(toSingleLine).filter(Boolean).join(' · ');
}

/** Returns undefined if `guestContact` is not exactly one e-mail address. */
export function parseGuestEmail(guestContact: string): string | undefined {
  return emailSchema.safeParse(guestContact).data;
}
