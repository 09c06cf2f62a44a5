import { beforeEach, describe, expect, it } from 'vitest';
import { GoogleConnectionsRepository } from '../../src/google/google-connections.repository.js';
import {
  GoogleTestUser,
  runDelayedJobs,
  useGoogleTestServer,
} from '../support/google-test-user.js';

const server = useGoogleTestServer();

let user;
let event;
beforeEach(async () => {
  user = await GoogleTestUser.createConnected(server);
  event = await user.importEvent({ summary: 'Review' });
});

const renameRemoteEvent = summary => user.calendar.patchEvent(event.externalId, { summary });

describe('edits on both sides', () => {
  it('keeps the later edit when it is the local one', async () => {
    renameRemoteEvent('Remote');
    await user.updateLocalEvent(event, { title: 'Local' });

    await user.pullCalendar();
    await server.runDueJobs();

    expect(await user.listTitles()).toEqual({ local: ['Local'], remote: ['Local'] });
  });

  it('keeps the later edit when it is the remote one', async () => {
    await user.updateLocalEvent(event, { title: 'Local', updatedAt: event.updatedAt });
    renameRemoteEvent('Remote');

    await server.runDueJobs();

    expect(await user.listTitles()).toEqual({ local: ['Remote'], remote: ['Remote'] });
  });

  it('keeps an earlier local edit of a field that Google did not change', async () => {
    await user.updateLocalEvent(event, { location: 'Room 4' });
    renameRemoteEvent('Remote');

    await user.pullCalendar();
    await server.runDueJobs();

    expect(await user.listLocalEvents()).toMatchObject([{ title: 'Remote', location: 'Room 4' }]);
    expect(user.calendar.listActiveEvents()).toMatchObject([
      { summary: 'Remote', location: 'Room 4' },
    ]);
  });

  it('keeps an unpushed edit in Recently deleted when Google deletes the event', async () => {
    await user.updateLocalEvent(event, { notes: 'Agenda' });
    user.calendar.deleteEvent(event.externalId);

    await server.runDueJobs();

    expect(await user.api.pullRecord('event', event.id)).toMatchObject({
      notes: 'Agenda',
      deletedAt: expect.any(String),
    });
  });
});

describe('while a push is in flight', () => {
  it('does not overwrite a remote edit, because Google answers 412', async () => {
    await user.updateLocalEvent(event, { title: 'Local' });
    user.google.scriptedReplies.push({
      method: 'PATCH',
      beforeHandling: () => renameRemoteEvent('Remote'),
    });

    await server.runDueJobs();
    await runDelayedJobs(server);

    expect(await user.listTitles()).toEqual({ local: ['Remote'], remote: ['Remote'] });
  });

  it.each([false, true])('pushes a second edit (isResponseLost: %s)', async isResponseLost => {
    await user.updateLocalEvent(event, { title: 'First' });
    user.google.scriptedReplies.push({
      method: 'PATCH',
      isResponseLost,
      beforeHandling: () => user.updateLocalEvent(event, { title: 'Second' }),
      beforeResponding: () => user.pullCalendar(),
    });

    await server.runDueJobs();
    await runDelayedJobs(server);

    expect(await user.listTitles()).toEqual({ local: ['Second'], remote: ['Second'] });
  });

  it('pushes the undo of a deletion whose echo was pulled', async () => {
    await user.deleteLocalEvent(event);
    user.google.scriptedReplies.push({
      method: 'DELETE',
      beforeHandling: () => user.updateLocalEvent(event, { deletedAt: null }),
      beforeResponding: () => user.pullCalendar(),
    });

    await server.runDueJobs();

    expect(await user.listTitles()).toEqual({ local: ['Review'], remote: ['Review'] });
  });

  it('deletes an event whose insert was in flight', async () => {
    const ownEvent = await user.createLocalEvent({ title: 'Own' });
    user.google.scriptedReplies.push({
      method: 'POST',
      beforeHandling: () => user.deleteLocalEvent(ownEvent),
    });

    await server.runDueJobs();

    expect(await user.listTitles()).toEqual({ local: ['Review'], remote: ['Review'] });
  });
});

describe('while a pull is in flight', () => {
  it('does not revert an edit that was pushed', async () => {
    renameRemoteEvent('Remote');
    user.google.scriptedReplies.push({
      method: 'GET',
      beforeResponding: async () => {
        await user.updateLocalEvent(event, { title: 'Local' });
        await server.runDueJobs();
      },
    });

    await user.pullCalendar();

    expect(await user.listTitles()).toEqual({ local: ['Local'], remote: ['Local'] });
  });

  it('does not recreate an event that a later pull removed', async () => {
    renameRemoteEvent('Remote');
    user.google.scriptedReplies.push({
      method: 'GET',
      beforeResponding: async () => {
        user.calendar.deleteEvent(event.externalId);
        await user.pullCalendar();
      },
    });

    await user.pullCalendar();

    expect(await user.listLocalEvents()).toEqual([]);
  });

  it('returns 503 instead of waiting for a long import', async () => {
    const response = await server.database.runTransaction(async transaction => {
      await server.app.get(GoogleConnectionsRepository).lockGrant(transaction, user.api.id);
      return user.api.http.post('/google/pull');
    });

    expect(response.body.code).toBe('google_unavailable');
  });

  it('imports an event once under ten concurrent pulls', async () => {
    user.insertRemoteEvent({ summary: 'Workshop' });

    await Promise.all(Array.from({ length: 10 }, () => user.pullCalendar()));

    expect((await user.listTitles()).local).toEqual(['Review', 'Workshop']);
  });
});
