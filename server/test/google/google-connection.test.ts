import { describe, expect, it } from 'vitest';
import {
  buildLocalTimes,
  createGoogleAccount,
  GoogleTestUser,
  runDelayedJobs,
  useGoogleTestServer,
} from '../support/google-test-user.js';

const server = useGoogleTestServer();

describe('connecting', () => {
  it('delivers the account and the last sync time, and no token', async () => {
    const user = await GoogleTestUser.createConnected(server);

    expect(await user.getConnection()).toEqual({
      id: user.api.id,
      email: user.google.email,
      status: 'connected',
      lastSyncedAt: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  it('does not store the refresh token in plain text', async () => {
    const user = await GoogleTestUser.createConnected(server);
    const [refreshToken] = user.google.refreshTokens;

    const row = await server.database.queryOne(
      'SELECT * FROM google_connections WHERE user_id = $1',
      [user.api.id],
    );

    expect(JSON.stringify(row)).not.toContain(refreshToken);
  });

  it('sends existing upcoming events and not past ones', async () => {
    const user = await GoogleTestUser.create(server);
    await user.createLocalEvent({ title: 'Upcoming' });
    await user.createLocalEvent({ title: 'Past', ...buildLocalTimes(-5) });

    await user.connectCalendar();

    expect((await user.listTitles()).remote).toEqual(['Upcoming']);
  });

  it('returns 403 for an unknown code', async () => {
    const user = await GoogleTestUser.create(server);

    const response = await user.requestConnection('unknown');

    expect(response.body).toMatchObject({ status: 403, code: 'google_access_denied' });
  });

  it.each([
    ['the calendar scope', { grantedScopes: ['openid', 'email'] }],
    ['a refresh token', { showsConsentScreen: false }],
  ])('returns 403 for a grant without %s', async (_name, accountSettings) => {
    const user = await GoogleTestUser.create(server);
    Object.assign(user.google, accountSettings);

    const response = await user.requestConnection();

    expect(response.body.code).toBe('google_access_denied');
  });

  it('keeps the stored refresh token when Google returns none', async () => {
    const user = await GoogleTestUser.createConnected(server);
    user.google.showsConsentScreen = false;

    await user.connectCalendar();

    user.google.accessTokens.clear();
    expect(await user.importEvent({ summary: 'Review' })).toMatchObject({ title: 'Review' });
  });
});

describe('an unusable grant', () => {
  it('requires reconnection after a revocation', async () => {
    const user = await GoogleTestUser.createConnected(server);
    user.google.revokeGrant();

    await user.pullCalendar();

    expect((await user.getConnection()).status).toBe('reconnect_required');
  });

  it('requires reconnection after the scope is withdrawn', async () => {
    const user = await GoogleTestUser.createConnected(server);
    user.google.grantedScopes = ['openid'];

    await user.pullCalendar();

    expect((await user.getConnection()).status).toBe('reconnect_required');
  });

  it('sends the edits made meanwhile after reconnection', async () => {
    const user = await GoogleTestUser.createConnected(server);
    const event = await user.importEvent({ summary: 'Review' });
    user.google.revokeGrant();
    await user.updateLocalEvent(event, { title: 'Renamed' });
    await server.runDueJobs();

    await user.connectCalendar();

    expect(await user.listTitles()).toEqual({ local: ['Renamed'], remote: ['Renamed'] });
  });
});

async function createDisconnectedUser() {
  const user = await GoogleTestUser.createConnected(server);
  await user.importEvent({ summary: 'Imported' });
  const ownEvent = await user.createPushedEvent({ title: 'Own' });
  await user.disconnectCalendar();
  return { user, ownEvent };
}

describe('disconnecting', () => {
  it('removes only imported events, and deletes nothing at Google', async () => {
    const { user } = await createDisconnectedUser();

    await server.runDueJobs();

    expect(await user.listTitles()).toEqual({ local: ['Own'], remote: ['Imported', 'Own'] });
  });

  it('removes the connection from devices', async () => {
    const { user } = await createDisconnectedUser();

    expect(await user.getConnection()).toBeFalsy();
  });

  it('keeps an imported event that has an unpushed edit', async () => {
    const user = await GoogleTestUser.createConnected(server);
    await user.updateLocalEvent(await user.importEvent({ summary: 'Review' }), { notes: 'Agenda' });

    await user.disconnectCalendar();

    expect(await user.listLocalEvents()).toMatchObject([
      { notes: 'Agenda', source: 'local', externalId: null },
    ]);
  });

  it('retries the revocation until Google answers', async () => {
    const { user } = await createDisconnectedUser();
    server.fakes.google.isOAuthUnavailable = true;
    await server.runDueJobs();
    server.fakes.google.isOAuthUnavailable = false;

    await runDelayedJobs(server);

    expect(user.google.refreshTokens.size).toBe(0);
  });

  it('revokes the grant after the account is deleted', async () => {
    const { user } = await createDisconnectedUser();
    await server.database.query('DELETE FROM users WHERE id = $1', [user.api.id]);

    await server.runDueJobs();

    expect(user.google.refreshTokens.size).toBe(0);
  });

  it('discards a pull that was in flight', async () => {
    const user = await GoogleTestUser.createConnected(server);
    user.insertRemoteEvent({ summary: 'Review' });
    user.google.scriptedReplies.push({
      method: 'GET',
      beforeResponding: () => user.disconnectCalendar(),
    });

    await user.pullCalendar();

    expect(await user.listLocalEvents()).toEqual([]);
  });
});

describe('connecting again', () => {
  it('creates no duplicate in the same account', async () => {
    const { user } = await createDisconnectedUser();

    await user.connectCalendar();

    expect(await user.listTitles()).toEqual({
      local: ['Imported', 'Own'],
      remote: ['Imported', 'Own'],
    });
  });

  it('merges the edits that each side made while disconnected', async () => {
    const { user, ownEvent } = await createDisconnectedUser();
    await user.updateLocalEvent(ownEvent, { title: 'Renamed' });
    user.calendar.patchEvent(ownEvent.externalId, { location: 'Room 4' });

    await user.connectCalendar();

    expect(await user.api.pullRecord('event', ownEvent.id)).toMatchObject({
      title: 'Renamed',
      location: 'Room 4',
    });
    expect(user.calendar.getEvent(ownEvent.externalId)).toMatchObject({
      summary: 'Renamed',
      location: 'Room 4',
    });
  });

  it('is not undone by the pending revocation', async () => {
    const { user } = await createDisconnectedUser();

    await user.connectCalendar();

    await user.pullCalendar();
    expect((await user.getConnection()).status).toBe('connected');
  });

  it('replaces the imported events with those of another account', async () => {
    const user = await GoogleTestUser.createConnected(server);
    await user.importEvent({ summary: 'First account' });
    await user.createPushedEvent({ title: 'Own' });
    user.google = createGoogleAccount(server);
    user.insertRemoteEvent({ summary: 'Second account' });

    await user.connectCalendar();

    expect(await user.listTitles()).toEqual({
      local: ['Own', 'Second account'],
      remote: ['Own', 'Second account'],
    });
  });
});
