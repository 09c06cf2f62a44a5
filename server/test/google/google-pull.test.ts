import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  buildRemoteTimes,
  GoogleTestUser,
  runDelayedJobs,
  useGoogleTestServer,
} from '../support/google-test-user.js';

const server = useGoogleTestServer();

let user;
beforeEach(async () => {
  user = await GoogleTestUser.createConnected(server);
});

describe('field mapping', () => {
  it.each([
    [
      'an own event',
      { summary: 'Review', location: 'Room 4' },
      { title: 'Review', location: 'Room 4', source: 'google', isBusy: true, isReadOnly: false },
    ],
    ['no summary', {}, { title: '' }],
    ['an oversized summary', { summary: 'a'.repeat(600) }, { title: 'a'.repeat(500) }],
    ['NUL', { summary: 'a\0b' }, { title: 'ab' }],
    ['transparency', { transparency: 'transparent' }, { isBusy: false }],
    [
      'a declined invitation',
      { attendees: [{ self: true, responseStatus: 'declined' }] },
      { isBusy: false },
    ],
    ["another guest's refusal", { attendees: [{ responseStatus: 'declined' }] }, { isBusy: true }],
    ['a birthday', { eventType: 'birthday' }, { isBusy: false, isReadOnly: true }],
    ['another organizer', { organizer: {} }, { isReadOnly: true }],
    ['guestsCanModify', { organizer: {}, guestsCanModify: true }, { isReadOnly: false }],
    ['a locked event', { locked: true }, { isReadOnly: true }],
    [
      'a popup reminder',
      { reminders: { overrides: [{ method: 'popup', minutes: 15 }] } },
      { reminderMin: 15 },
    ],
    [
      'an HTML description',
      { description: '<b>Q&amp;A</b><br><a href="https://example.test/1">Join</a>' },
      { notes: 'Q&A\nJoin (https://example.test/1)' },
    ],
    [
      'a plain description',
      { description: 'Ann <a@example.test>' },
      { notes: 'Ann <a@example.test>' },
    ],
  ])('maps %s', async (_name, remoteEvent, expectedFields) => {
    expect(await user.importEvent(remoteEvent)).toMatchObject(expectedFields);
  });
});

describe('on 2027-01-11', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-11T10:00:00Z') });
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'lists an all-day event on its date only in %s',
    async tz => {
      await user.api.http.patch('/account').send({ tz }).expect(200);

      await user.importEvent({ start: { date: '2027-09-05' }, end: { date: '2027-09-06' } });

      const eventsPerDay = await Promise.all(
        ['2027-09-04', '2027-09-05', '2027-09-06'].map(date =>
          user.listLocalEvents({ from: date, to: date }),
        ),
      );
      expect(eventsPerDay.map(events => events.length)).toEqual([0, 1, 0]);
    },
  );

  it('follows a moved and a cancelled instance of a series', async () => {
    const buildTimes = date => ({
      start: { dateTime: `${date}T10:00:00+01:00` },
      end: { dateTime: `${date}T11:00:00+01:00` },
    });
    const instances = user.calendar.repeatWeekly(
      user.insertRemoteEvent(buildTimes('2027-02-01')).id,
      4,
    );
    await user.pullCalendar();
    user.calendar.patchEvent(instances[1].id, buildTimes('2027-02-09'));
    user.calendar.deleteEvent(instances[2].id);

    await user.pullCalendar();

    expect((await user.listLocalEvents()).map(event => event.start).toSorted()).toEqual([
      '2027-02-01T09:00:00.000Z',
      '2027-02-09T09:00:00.000Z',
      '2027-02-22T09:00:00.000Z',
    ]);
  });
});

describe('an incremental pull', () => {
  it('reads every page', async () => {
    user.calendar.maxPageSize = 2;
    ['a', 'b', 'c', 'd', 'e'].forEach(summary => user.insertRemoteEvent({ summary }));

    await user.pullCalendar();

    expect((await user.listTitles()).local).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  it('ignores instances beyond the 400-day window', async () => {
    user.calendar.repeatWeekly(user.insertRemoteEvent(buildRemoteTimes(390)).id, 10);

    await user.pullCalendar();

    expect(await user.listLocalEvents()).toHaveLength(2);
  });

  it('keeps the project of an event that changed at Google', async () => {
    const project = await user.api.createRecord('/projects', { title: 'Launch' });
    const event = await user.importEvent({ summary: 'Review' });
    await user.updateLocalEvent(event, { projectId: project.id });
    user.calendar.patchEvent(event.externalId, { summary: 'Renamed' });

    await user.pullCalendar();

    expect(await user.listLocalEvents()).toMatchObject([
      { title: 'Renamed', projectId: project.id },
    ]);
  });

  it('removes an imported event that was deleted at Google', async () => {
    const event = await user.importEvent({ summary: 'Review' });
    user.calendar.deleteEvent(event.externalId);

    await user.pullCalendar();

    expect(await user.api.pullRecord('event', event.id)).toBeFalsy();
  });

  it('moves an own event that was deleted at Google to Recently deleted', async () => {
    const event = await user.createPushedEvent({ title: 'Own' });
    user.calendar.deleteEvent(event.externalId);

    await user.pullCalendar();

    expect((await user.api.pullRecord('event', event.id)).deletedAt).toEqual(expect.any(String));
  });

  it('restores an own event that was restored at Google', async () => {
    const { externalId } = await user.createPushedEvent({ title: 'Own' });
    user.calendar.deleteEvent(externalId);
    await user.pullCalendar();
    user.calendar.patchEvent(externalId, { status: 'confirmed' });

    await user.pullCalendar();

    expect(await user.listTitles()).toEqual({ local: ['Own'], remote: ['Own'] });
  });

  it('replaces an event that became a series with its instances', async () => {
    const event = await user.createPushedEvent({ title: 'Choir' });
    user.calendar.repeatWeekly(event.externalId, 2);

    await user.pullCalendar();
    await server.runDueJobs();

    expect((await user.listTitles()).local).toEqual(['Choir', 'Choir']);
    expect(user.calendar.getEvent(event.externalId).status).toBe('confirmed');
  });

  it.each([
    [429, 'rateLimitExceeded'],
    [500, 'backendError'],
  ])('returns 503 when Google answers %i', async (status, reason) => {
    user.google.scriptedReplies.push({ method: 'GET', error: { status, reason } });

    const response = await user.api.http.post('/google/pull');

    expect(response.body).toMatchObject({ status: 503, code: 'google_unavailable' });
  });

  it('returns 503 when Google does not answer', async () => {
    user.google.scriptedReplies.push({
      method: 'GET',
      beforeResponding: () => new Promise(() => {}),
    });

    const response = await user.api.http.post('/google/pull');

    expect(response.body.code).toBe('google_unavailable');
  });

  it('runs on the schedule', async () => {
    user.insertRemoteEvent({ summary: 'Review' });

    await server.runScheduledJob('schedule_google_pulls');
    await runDelayedJobs(server);

    expect((await user.listTitles()).local).toEqual(['Review']);
  });
});

describe('a full pull', () => {
  it('keeps listed and unpushed events after a 410, and removes the rest', async () => {
    await user.importEvent({ summary: 'a' });
    user.calendar.purgeEvent((await user.importEvent({ summary: 'b' })).externalId);
    await user.createLocalEvent({ title: 'c' });
    user.calendar.expireSyncTokens();

    await user.pullCalendar();
    await server.runDueJobs();

    expect(await user.listTitles()).toEqual({ local: ['a', 'c'], remote: ['a', 'c'] });
  });

  it('stores a new sync token after a 410', async () => {
    user.calendar.expireSyncTokens();
    await user.pullCalendar();
    user.google.requests.length = 0;

    await user.pullCalendar();

    expect(user.google.requests).toMatchObject([{ query: { syncToken: expect.any(String) } }]);
  });

  it('keeps an own event that lies beyond the window', async () => {
    const event = await user.createPushedEvent({ title: 'Own' });
    user.calendar.patchEvent(event.externalId, buildRemoteTimes(500));
    user.calendar.expireSyncTokens();

    await user.pullCalendar();
    await server.runDueJobs();

    expect(await user.listLocalEvents()).toMatchObject([
      { start: buildRemoteTimes(500).start.dateTime },
    ]);
  });

  it('repeats after seven days', async () => {
    await server.database.query(
      `UPDATE google_connections SET last_full_sync_at = now() - interval '8 days' WHERE user_id = $1`,
      [user.api.id],
    );
    user.google.requests.length = 0;

    await server.runScheduledJob('schedule_google_pulls');
    await runDelayedJobs(server);

    expect(user.google.requests).toMatchObject([{ query: { timeMax: expect.any(String) } }]);
  });
});
