import { beforeEach, expect, it } from 'vitest';
import {
  createBooking,
  createLink,
  listSlotTimes,
  submitBooking,
} from '../support/booking-fixtures.js';
import {
  buildLocalTimes,
  GoogleTestUser,
  useGoogleTestServer,
} from '../support/google-test-user.js';

const { start } = buildLocalTimes(2);
const [date, nextDate] = [2, 3].map(dayOffset => buildLocalTimes(dayOffset).start.slice(0, 10));

const server = useGoogleTestServer();
let owner, link;
beforeEach(async () => {
  owner = await GoogleTestUser.createConnected(server);
  link = await createLink(owner.api, { fromDate: date, toDate: date });
});

it('blocks the slot of a busy event, but not those of a free all-day event or a declined one', async () => {
  owner.insertRemoteEvent({
    start: { date },
    end: { date: nextDate },
    transparency: 'transparent',
  });
  owner.insertRemoteEvent({
    start: { dateTime: `${date}T09:00:00Z` },
    end: { dateTime: `${date}T10:00:00Z` },
    attendees: [{ self: true, responseStatus: 'declined' }],
  });
  owner.insertRemoteEvent({ summary: 'Busy from 10:00 to 11:00' });

  await owner.pullCalendar();

  expect(await listSlotTimes(server, link)).toEqual(['09:00', '11:00']);
});

it('returns 409 for a slot that was taken at Google since the last pull', async () => {
  owner.insertRemoteEvent({ summary: 'Busy from 10:00 to 11:00' });

  expect((await submitBooking(server, link, { start })).status).toBe(409);
});

it('books against the cached events when Google fails', async () => {
  owner.insertRemoteEvent({ summary: 'Busy from 10:00 to 11:00' });
  owner.google.scriptedReplies.push({
    method: 'GET',
    error: { status: 500, reason: 'backendError' },
  });

  expect((await submitBooking(server, link, { start })).status).toBe(201);
});

it('cancels a booking whose event was deleted at Google', async () => {
  const { id } = await createBooking(server, link, { start });
  await server.runDueJobs();
  owner.calendar.deleteEvent(owner.calendar.listActiveEvents()[0].id);

  await owner.pullCalendar();

  expect(await owner.api.pullRecord('booking', id)).toMatchObject({
    cancelledAt: expect.any(String),
  });
});
