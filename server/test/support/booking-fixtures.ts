import { runDelayedJobs } from './google-test-user.js';

/** A Monday that stays in the future. */
export const BOOKING_DATE = '2099-03-02';

export const getInstant = time => `${BOOKING_DATE}T${time}:00.000Z`;

/** By default the link offers 09:00, 10:00 and 11:00 on BOOKING_DATE. */
export function createLink(owner, fields = {}) {
  return owner.createRecord('/booking-links', {
    title: 'Intro call',
    durationMin: 60,
    fromDate: BOOKING_DATE,
    toDate: BOOKING_DATE,
    dayStart: '09:00',
    dayEnd: '12:00',
    ...fields,
  });
}

export function submitBooking(server, link, fields = {}) {
  return server.http
    .post(`/booking/${link.slug}`)
    .send({ start: getInstant('10:00'), guestName: 'Ada', guestContact: '555 0100', ...fields });
}

/** Returns the booking's id and the path of its page for the guest. */
export async function createBooking(server, link, fields = {}) {
  const { body } = await submitBooking(server, link, fields).expect(201);
  return { id: body.id, pagePath: new URL(body.cancellationUrl).pathname };
}

/** The free slots as HH:mm in UTC. */
export async function listSlotTimes(server, link) {
  const { body } = await server.http.get(`/booking/${link.slug}/slots`).expect(200);
  return body.slots.map(slot => slot.slice(11, 16));
}

/** Runs all jobs without waiting for their debounce, and returns the mail that `email` has received. */
export async function receiveMail(server, email) {
  await runDelayedJobs(server);
  return server.fakes.smtp.findMessages(email);
}

/** The unfolded content lines of the iCalendar file attached to `message`. */
export function getIcsLines(message) {
  const content = Buffer.from(message.attachments[0].content).toString();
  return content.replace(/\r?\n[\t ]/g, '').split(/[\r\n]+/);
}
