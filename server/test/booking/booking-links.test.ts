import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  BOOKING_DATE,
  createBooking,
  createLink,
  getInstant,
  listSlotTimes,
} from '../support/booking-fixtures.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const server = useTestServer();
let owner, link;
beforeEach(async () => {
  owner = await server.createUser();
  link = await createLink(owner);
});

describe('a link', () => {
  it('gets defaults for omitted fields', async () => {
    const user = await server.createUser({ tz: 'Europe/Madrid' });

    expect(await createLink(user)).toMatchObject({
      tz: 'Europe/Madrid',
      weekdays: ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'],
      minNoticeMin: 0,
      bufferMin: 0,
      active: true,
    });
  });

  it('gets a random slug that the client cannot choose', async () => {
    expect((await createLink(owner, { slug: 'intro' })).slug).toMatch(/^[0-9a-f]{32}$/);
  });

  it('keeps its URL when a mutation edits it', async () => {
    const [result] = await owner.pushMutations(
      buildMutation('bookingLink', link.id, { title: 'Demo' }),
    );

    expect(result.record).toMatchObject({
      title: 'Demo',
      url: `${server.url}/booking/${link.slug}`,
    });
  });

  it.each([
    ['toDate', { toDate: '2099-03-01' }],
    ['dayEnd', { dayEnd: '09:59' }],
    ['durationMin', { durationMin: 0 }],
    ['weekdays', { weekdays: [] }],
    ['tz', { tz: 'Mars/Olympus' }],
    ['bufferMin', { bufferMin: -5 }],
  ])('returns 400 that names an invalid %s', async (fieldName, fields) => {
    const response = await owner.http.patch(`/booking-links/${link.id}`).send(fields);

    expect(response.body).toMatchObject({
      status: 400,
      detail: expect.stringContaining(fieldName),
    });
  });

  it('returns 404 when another user edits it', async () => {
    const otherUser = await server.createUser();

    const response = await otherUser.http
      .patch(`/booking-links/${link.id}`)
      .send({ active: false });

    expect(response.status).toBe(404);
  });

  it('is listed only for its owner', async () => {
    await createLink(await server.createUser());

    expect(await owner.listRecords('/booking-links')).toEqual([link]);
  });
});

describe('slots', () => {
  const ALL_DAY = { start: BOOKING_DATE, end: '2099-03-03' };

  it("are blocked by a busy all-day event for the whole day in the link's zone", async () => {
    await owner.updateRecord('/booking-links', link.id, { tz: 'Pacific/Auckland' });
    await owner.createRecord('/events', ALL_DAY);

    expect(await listSlotTimes(server, link)).toEqual([]);
  });

  it('are blocked by the buffer of an event outside the daily hours', async () => {
    await owner.updateRecord('/booking-links', link.id, { bufferMin: 30 });
    await owner.createRecord('/events', { start: getInstant('08:00'), end: getInstant('08:45') });

    expect(await listSlotTimes(server, link)).toEqual(['10:00', '11:00']);
  });

  it('are not blocked by a deleted event', async () => {
    const event = await owner.createRecord('/events', ALL_DAY);
    await owner.deleteRecord('/events', event.id);

    expect(await listSlotTimes(server, link)).toEqual(['09:00', '10:00', '11:00']);
  });

  it('are not offered by a paused link', async () => {
    await owner.updateRecord('/booking-links', link.id, { active: false });

    expect(await listSlotTimes(server, link)).toEqual([]);
  });

  it('are limited to the requested dates', async () => {
    await owner.updateRecord('/booking-links', link.id, { toDate: '2099-12-31', dayEnd: '10:00' });

    const response = await server.http.get(
      `/booking/${link.slug}/slots?from=2099-04-01&to=2099-04-02`,
    );

    expect(response.body).toEqual({
      slots: ['2099-04-01T09:00:00.000Z', '2099-04-02T09:00:00.000Z'],
    });
  });

  it.each(['from=2099-01-01&to=2100-01-02', 'from=2099-03-02&to=2099-03-01', 'from=soon'])(
    'return 400 for %s',
    async query => {
      expect((await server.http.get(`/booking/${link.slug}/slots?${query}`)).status).toBe(400);
    },
  );

  it('return 404 for an unknown slug', async () => {
    expect((await server.http.get(`/booking/${randomUUID()}/slots`)).status).toBe(404);
  });
});

describe('purging a link', () => {
  let booking;
  beforeEach(async () => {
    booking = await createBooking(server, link);
    await server.deleteAndExpireRecord(owner, '/booking-links', link.id);
  });

  it('removes it from devices', async () => {
    await server.runScheduledJob('purge_deleted_records');

    expect(await owner.pullRecord('bookingLink', link.id)).toBeNull();
  });

  it('keeps the page of an upcoming booking', async () => {
    await server.runScheduledJob('purge_deleted_records');

    expect((await server.http.get(booking.pagePath)).text).toContain('Cancel booking');
  });

  it('removes a booking that has ended', async () => {
    const [event] = await owner.listRecords('/events');
    await owner.updateRecord('/events', event.id, {
      start: '2026-01-01T10:00:00Z',
      end: '2026-01-01T11:00:00Z',
    });

    await server.runScheduledJob('purge_deleted_records');

    expect(await owner.pullRecord('booking', booking.id)).toBeNull();
  });
});
