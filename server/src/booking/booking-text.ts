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

/** True for "ada@example" and for two addresses. A phone number and a handle such as "@ada" are not addresses. */
export function isMalformedEmail(guestContact: string): boolean {
  return /\S@/.test(guestContact) && parseGuestEmail(guestContact) === undefined;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
