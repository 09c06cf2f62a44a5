import { randomUUID } from 'node:crypto';
import type { BookingLink } from '../../src/booking/booking-links.dto.js';
import { BookingSubmissionService } from '../../src/booking/booking-submission.service.js';
import type { SlotList } from '../../src/booking/bookings.dto.js';
import { DEMO_GUESTS, INTRO_CALL_TITLE, REVIEW_TITLE, STUDIO_VISIT_TITLE } from './demo-booking.js';
import type { DemoWorkspace } from './demo-workspace.js';
import type { SeedClient, SeedText } from './seed-client.js';

export async function seedBooking({ owner }: DemoWorkspace): Promise<void> {
  await createLink(owner, STUDIO_VISIT_TITLE, {
    durationMin: 45,
    fromDate: owner.getDate(-8),
    toDate: owner.getDate(-2),
  });
  await createLink(owner, REVIEW_TITLE, {
    durationMin: 60,
    weekdays: ['TU', 'TH'],
    bufferMin: 15,
    active: false,
  });
  const link = await createLink(owner, INTRO_CALL_TITLE, {
    dayStart: '10:00',
    dayEnd: '16:00',
    weekdays: ['MO', 'TU', 'WE', 'TH', 'FR'],
    minNoticeMin: 120,
  });
  await seedBookings(owner, link);
}

function createLink(owner: SeedClient, title: SeedText, fields: object): Promise<BookingLink> {
  return owner.sendRequest('PATCH', `/booking-links/${randomUUID()}`, {
    ...fields,
    title: owner.translateText(title),
  });
}

/** Calls the service, because all seeded accounts would share the route's limit per IP address. */
async function seedBookings(owner: SeedClient, { slug }: BookingLink): Promise<void> {
  const submissionService = owner.target.app.get(BookingSubmissionService);
  for (const { name, contact, minDayOffset } of DEMO_GUESTS) {
    const { slots } = await owner.sendRequest<SlotList>('GET', `/booking/${slug}/slots`);
    const earliestStart = owner.getInstant(minDayOffset, '14:00');
    const start = slots.find(slot => slot >= earliestStart);
    if (!start) {
      throw new Error(`The demo link has no free slot after ${earliestStart}`);
    }
    await submissionService.submitBooking(
      slug,
      { start, guestName: owner.translateText(name), guestContact: contact },
      { ipAddress: randomUUID(), languageTag: owner.session.user.locale },
    );
  }
}
