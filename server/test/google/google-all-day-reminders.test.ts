import { beforeEach, expect, it } from 'vitest';
import {
  buildLocalTimes,
  GoogleTestUser,
  useGoogleTestServer,
} from '../support/google-test-user.js';

const [date, nextDate] = [2, 3].map(dayOffset => buildLocalTimes(dayOffset).start.slice(0, 10));

const server = useGoogleTestServer();
let user;
beforeEach(async () => {
  user = await GoogleTestUser.createConnected(server);
});

const getRemoteReminderMin = event =>
  user.calendar.getEvent(event.externalId).reminders.overrides[0].minutes;

/** Imports an all-day event whose reminder at Google is at 17:00 on the day before. */
function importAllDayEvent() {
  return user.importEvent({
    start: { date },
    end: { date: nextDate },
    reminders: { overrides: [{ method: 'popup', minutes: 420 }] },
  });
}

it('imports a reminder on the evening before as one day before', async () => {
  expect((await importAllDayEvent()).reminderMin).toBe(1440);
});

it("keeps Google's time of day when the event is renamed", async () => {
  const event = await importAllDayEvent();

  await user.updateLocalEvent(event, { title: 'Renamed' });
  await server.runDueJobs();

  expect(getRemoteReminderMin(event)).toBe(420);
});

it.each([
  [1440, 900],
  [0, 0],
])('sends reminderMin %i as %i minutes before midnight', async (reminderMin, expectedMinutes) => {
  const event = await user.createPushedEvent({ start: date, end: nextDate, reminderMin });

  expect(getRemoteReminderMin(event)).toBe(expectedMinutes);
});

it('sends the reminder again when the event stops being all-day', async () => {
  const event = await importAllDayEvent();

  await user.updateLocalEvent(event, buildLocalTimes(2));
  await server.runDueJobs();

  expect(getRemoteReminderMin(event)).toBe(1440);
});
