import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createBooking,
  createLink,
  getIcsLines,
  getInstant,
  listSlotTimes,
  receiveMail,
} from '../support/booking-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const CONFIRMED = 'Confirmed: Intro call · Sam';
const CANCELLED = 'Cancelled: Intro call · Sam';

const server = useTestServer({ LOG_LEVEL: 'silent' });
let owner, link, booking, event, guestEmail;
beforeEach(async () => {
  guestEmail = `${randomUUID()}@example.test`;
  owner = await server.createUser({ name: 'Sam' });
  link = await createLink(owner);
  booking = await createBooking(server, link, { guestContact: guestEmail });
  [event] = await owner.listRecords('/events');
  await server.runDueJobs();
});

const pullBooking = () => owner.pullRecord('booking', booking.id);
const listSubjects = async email =>
  (await receiveMail(server, email)).map(message => message.subject);
const restoreEvent = () => owner.updateRecord('/events', event.id, { deletedAt: null });
const moveEvent = (startTime, endTime) =>
  owner.updateRecord('/events', event.id, {
    start: getInstant(startTime),
    end: getInstant(endTime),
  });
const cancelAsOwner = () => owner.http.post(`/bookings/${booking.id}/cancel`);
const cancelAsGuest = () => server.http.post(`${booking.pagePath}/cancel`);
const deleteEvent = () => owner.deleteRecord('/events', event.id);

describe.each([
  ["the owner's cancellation", cancelAsOwner],
  ["the guest's cancellation", cancelAsGuest],
  ['deleting the event', deleteEvent],
])('%s', (_name, cancelBooking) => {
  it('marks the booking as cancelled', async () => {
    await cancelBooking();

    expect(await pullBooking()).toMatchObject({ cancelledAt: expect.any(String) });
  });

  it('frees the slot', async () => {
    await cancelBooking();

    expect(await listSlotTimes(server, link)).toEqual(['09:00', '10:00', '11:00']);
  });

  it('mails the guest once, even if it is repeated', async () => {
    await cancelBooking();
    await cancelBooking();

    expect(await listSubjects(guestEmail)).toEqual([CONFIRMED, CANCELLED]);
  });
});

it('mails the owner when the guest cancels', async () => {
  await cancelAsGuest();

  expect(await listSubjects(owner.email)).toContain('Booking cancelled: Intro call · Ada');
});

it("offers the booking link in the guest's cancellation mail", async () => {
  await cancelAsOwner();

  const [, message] = await receiveMail(server, guestEmail);
  expect(message.text).toContain(link.url);
});

it("leaves a paused link out of the guest's cancellation mail", async () => {
  await owner.updateRecord('/booking-links', link.id, { active: false });

  await cancelAsOwner();

  const [, message] = await receiveMail(server, guestEmail);
  expect(message.text).not.toContain(link.url);
});

it.each(['', '/cancel'])(
  'does not cancel on GET of the cancellation link with suffix "%s"',
  async suffix => {
    await server.http.get(booking.pagePath + suffix);

    expect(await pullBooking()).toMatchObject({ cancelledAt: null });
  },
);

it('returns 404 when another user cancels', async () => {
  const otherUser = await server.createUser();

  expect((await otherUser.http.post(`/bookings/${booking.id}/cancel`)).status).toBe(404);
});

it('resumes the booking when the deleted event is restored', async () => {
  await deleteEvent();

  await restoreEvent();

  expect(await pullBooking()).toMatchObject({ cancelledAt: null });
});

it('sends no mail when the deletion of the event is undone', async () => {
  await deleteEvent();

  await restoreEvent();

  expect(await listSubjects(guestEmail)).toEqual([CONFIRMED]);
});

it("keeps the guest's cancellation when the event is restored", async () => {
  await cancelAsGuest();

  await restoreEvent();

  expect(await pullBooking()).toMatchObject({ cancelledAt: expect.any(String) });
});

it('moves the booking with its event', async () => {
  await moveEvent('14:00', '15:30');

  expect(await pullBooking()).toMatchObject({
    start: getInstant('14:00'),
    end: getInstant('15:30'),
  });
});

it('sends one mail for consecutive moves', async () => {
  await moveEvent('13:00', '14:00');
  await moveEvent('14:00', '15:00');

  expect(await listSubjects(guestEmail)).toEqual([CONFIRMED, 'New time: Intro call · Sam']);
});

it("attaches a calendar file that replaces the guest's copy after a move", async () => {
  await moveEvent('14:00', '15:00');

  const [, message] = await receiveMail(server, guestEmail);
  expect(getIcsLines(message)).toEqual(
    expect.arrayContaining([`UID:${booking.id}`, 'SEQUENCE:1', 'DTSTART:20990302T140000Z']),
  );
});

it('keeps SEQUENCE at 0 on the booking page after the confirmation mail', async () => {
  expect((await server.http.get(`${booking.pagePath}/ics`)).text).toContain('SEQUENCE:0');
});

it('drops a mail that became outdated while the SMTP server refused it', async () => {
  server.fakes.smtp.isRefusing = true;
  await moveEvent('14:00', '15:00');
  await receiveMail(server, guestEmail);
  server.fakes.smtp.isRefusing = false;

  await cancelAsOwner();

  expect(await listSubjects(guestEmail)).toEqual([CONFIRMED, CANCELLED]);
});

it('sends no mail when the event is renamed', async () => {
  await owner.updateRecord('/events', event.id, { title: 'Call with Ada' });

  expect(await listSubjects(guestEmail)).toEqual([CONFIRMED]);
});

it('syncs the cleared eventId when the event is purged', async () => {
  await deleteEvent();
  const { cursor } = await owner.pullChanges();

  await owner.http.delete('/account/deleted-records');

  const { changes } = await owner.pullChanges({ since: cursor });
  expect(changes.find(change => change.entityId === booking.id)).toMatchObject({
    record: { eventId: null },
  });
});

describe('a booking that has ended', () => {
  beforeEach(async () => {
    await owner.updateRecord('/events', event.id, {
      start: '2026-01-05T10:00:00Z',
      end: '2026-01-05T11:00:00Z',
    });
  });

  it('returns 409 when the owner cancels it', async () => {
    expect((await cancelAsOwner()).body).toMatchObject({ status: 409, code: 'invalid_state' });
  });

  it('tells a guest who cancels that it has ended', async () => {
    expect((await cancelAsGuest().redirects(1)).text).toContain('This meeting has ended');
  });

  it('is not cancelled by deleting its event', async () => {
    await deleteEvent();

    expect(await pullBooking()).toMatchObject({ cancelledAt: null });
  });
});
