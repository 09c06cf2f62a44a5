import { beforeEach, expect, it } from 'vitest';
import {
  createBooking,
  createLink,
  getInstant,
  listSlotTimes,
  submitBooking,
} from '../support/booking-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let owner, link;
beforeEach(async () => {
  owner = await server.createUser();
  link = await createLink(owner);
});

it('creates an event', async () => {
  await createBooking(server, link);

  expect(await owner.listRecords('/events')).toMatchObject([
    {
      title: 'Intro call · Ada',
      start: getInstant('10:00'),
      end: getInstant('11:00'),
      notes: 'Ada\n555 0100',
    },
  ]);
});

it("syncs the booking to the owner's devices", async () => {
  const { id } = await createBooking(server, link);

  const [event] = await owner.listRecords('/events');
  expect(await owner.pullRecord('booking', id)).toMatchObject({
    linkId: link.id,
    eventId: event.id,
    guestName: 'Ada',
  });
});

it('stops offering the booked slot', async () => {
  await createBooking(server, link);

  expect(await listSlotTimes(server, link)).toEqual(['09:00', '11:00']);
});

it('accepts one of ten concurrent submissions across two links of one owner', async () => {
  const links = [link, await createLink(owner, { durationMin: 30 })];

  const responses = await Promise.all(
    Array.from({ length: 10 }, (_, index) => submitBooking(server, links[index % 2])),
  );

  expect(responses.filter(response => response.body.code === 'slot_unavailable')).toHaveLength(9);
  expect(await owner.listRecords('/bookings')).toHaveLength(1);
});

it.each([
  ['between two slots', {}, getInstant('09:30')],
  ['outside the daily hours', {}, getInstant('12:00')],
  ['outside the date window', {}, '2099-03-03T10:00:00Z'],
  ['in the past', { fromDate: '2026-01-01' }, '2026-01-05T10:00:00Z'],
  ['on a paused link', { active: false }, getInstant('10:00')],
])('returns 409 for a start %s', async (_name, linkFields, start) => {
  await owner.updateRecord('/booking-links', link.id, linkFields);

  const response = await submitBooking(server, link, { start });

  expect(response.body).toMatchObject({ status: 409, code: 'slot_unavailable' });
});

it('returns 404 for a deleted link', async () => {
  await owner.deleteRecord('/booking-links', link.id);

  expect((await submitBooking(server, link)).status).toBe(404);
});

it.each([{ guestName: ' \n' }, { guestContact: '' }, { start: '10:00' }])(
  'returns 400 for %j',
  async fields => {
    expect((await submitBooking(server, link, fields)).status).toBe(400);
  },
);

it('returns 429 for the 31st submission of a minute from one IP address', async () => {
  const responses = await Promise.all(
    Array.from({ length: 31 }, () => submitBooking(server, link)),
  );

  expect(responses.filter(response => response.status === 429)).toHaveLength(1);
});
