import { beforeEach, describe, expect, it } from 'vitest';
import {
  GoogleTestUser,
  runDelayedJobs,
  useGoogleTestServer,
} from '../support/google-test-user.js';

const server = useGoogleTestServer();

let user;
beforeEach(async () => {
  user = await GoogleTestUser.createConnected(server);
});

describe('a local change', () => {
  it('creates the event at Google', async () => {
    const event = await user.createPushedEvent({
      title: 'Dentist',
      start: '2027-03-01T09:00:00Z',
      end: '2027-03-01T09:30:00Z',
      isBusy: false,
      reminderMin: 10,
      location: 'High Street',
      notes: 'Bring the X-ray',
    });

    expect(user.calendar.getEvent(event.externalId)).toMatchObject({
      summary: 'Dentist',
      start: { dateTime: '2027-03-01T09:00:00.000Z' },
      end: { dateTime: '2027-03-01T09:30:00.000Z' },
      transparency: 'transparent',
      reminders: { useDefault: false, overrides: [{ method: 'popup', minutes: 10 }] },
      location: 'High Street',
      description: 'Bring the X-ray',
    });
  });

  it('keeps the attendees and the description of a renamed event', async () => {
    const details = { attendees: [{ email: 'maya@example.test' }], description: '<b>Agenda</b>' };
    const event = await user.importEvent({ summary: 'Review', ...details });

    await user.updateLocalEvent(event, { title: 'Renamed' });
    await server.runDueJobs();

    expect(user.calendar.getEvent(event.externalId)).toMatchObject({
      summary: 'Renamed',
      ...details,
    });
  });

  it('turns a timed event into an all-day event', async () => {
    const event = await user.importEvent({ summary: 'Review' });

    await user.updateLocalEvent(event, { start: '2027-09-05', end: '2027-09-06', isAllDay: true });
    await server.runDueJobs();

    expect(user.calendar.getEvent(event.externalId).start).toEqual({
      date: '2027-09-05',
      dateTime: null,
    });
  });

  it('keeps markup in notes as text on both sides', async () => {
    const event = await user.createPushedEvent({ notes: '<b>Q&A</b>\nLine 2' });

    expect(event.notes).toBe('<b>Q&A</b>\nLine 2');
    expect(user.calendar.getEvent(event.externalId).description).toBe(
      '&lt;b>Q&amp;A&lt;/b>\nLine 2',
    );
  });

  it('keeps the full notes when Google shortens the description', async () => {
    user.calendar.maxDescriptionLength = 5;
    await user.createPushedEvent({ notes: 'Bring the X-ray' });

    await user.pullCalendar();

    expect(await user.listLocalEvents()).toMatchObject([{ notes: 'Bring the X-ray' }]);
  });

  it('is not delivered to devices again by its echo', async () => {
    await user.createPushedEvent({ title: 'Own', notes: '' });
    const { cursor } = await user.api.pullChanges();

    await user.pullCalendar();
    await server.runDueJobs();

    const { changes } = await user.api.pullChanges({ since: cursor });
    expect(changes.map(change => change.entityType)).toEqual(['googleConnection']);
  });
});

describe('a local deletion', () => {
  async function createDeletedEvent() {
    const event = await user.importEvent({
      summary: 'Review',
      attendees: [{ email: 'maya@example.test' }],
    });
    await user.deleteLocalEvent(event);
    await server.runDueJobs();
    await user.pullCalendar();
    return event;
  }

  it('deletes the event at Google', async () => {
    await createDeletedEvent();

    expect(await user.listTitles()).toEqual({ local: [], remote: [] });
  });

  it('is undone at Google with the attendees', async () => {
    const event = await createDeletedEvent();

    await user.updateLocalEvent(event, { deletedAt: null });
    await server.runDueJobs();

    expect(user.calendar.listActiveEvents()).toMatchObject([
      { id: event.externalId, attendees: [{ email: 'maya@example.test' }] },
    ]);
  });

  it('is undone after Google dropped the tombstone', async () => {
    const event = await createDeletedEvent();
    user.calendar.purgeEvent(event.externalId);

    await user.updateLocalEvent(event, { deletedAt: null });
    await server.runDueJobs();
    await user.pullCalendar();

    expect(await user.listTitles()).toEqual({ local: ['Review'], remote: ['Review'] });
  });
});

describe('a failed insert', () => {
  it.each([
    ['a lost response', { isResponseLost: true }],
    ['a 429', { error: { status: 429, reason: 'rateLimitExceeded' } }],
    ['a 500', { error: { status: 500, reason: 'backendError' } }],
  ])('leaves one event on each side after %s, a retry and a pull', async (_name, reply) => {
    user.google.scriptedReplies.push({ method: 'POST', ...reply });
    await user.createPushedEvent({ title: 'Own' });

    await runDelayedJobs(server);
    await user.pullCalendar();

    expect(await user.listTitles()).toEqual({ local: ['Own'], remote: ['Own'] });
  });

  it('is retried after a 403 rate limit', async () => {
    const reply = { method: 'POST', error: { status: 403, reason: 'userRateLimitExceeded' } };
    // Google's SDK repeats a request once after a 403, with a new access token.
    user.google.scriptedReplies.push(reply, reply);
    await user.createPushedEvent({ title: 'Own' });

    await runDelayedJobs(server);

    expect((await user.listTitles()).remote).toEqual(['Own']);
  });

  it('is recognized by a pull that precedes the retry', async () => {
    user.google.scriptedReplies.push({ method: 'POST', isResponseLost: true });
    await user.createPushedEvent({ title: 'Own' });

    await user.pullCalendar();

    expect(await user.listTitles()).toEqual({ local: ['Own'], remote: ['Own'] });
  });

  it('is linked after a 409 when the first attempt becomes visible late', async () => {
    user.google.scriptedReplies.push(
      { method: 'POST', isResponseLost: true },
      { method: 'GET', error: { status: 404, reason: 'notFound' } },
    );
    await user.createPushedEvent({ title: 'Own' });

    await runDelayedJobs(server);
    await runDelayedJobs(server);

    const [event] = await user.listLocalEvents();
    expect(user.calendar.listActiveEvents()).toMatchObject([{ id: event.externalId }]);
  });

  it('is not retried after a 400, and keeps the local event', async () => {
    user.google.scriptedReplies.push({ method: 'POST', error: { status: 400, reason: 'invalid' } });
    await user.createPushedEvent({ title: 'Own' });

    await runDelayedJobs(server);

    expect(await user.listTitles()).toEqual({ local: ['Own'], remote: [] });
  });
});
