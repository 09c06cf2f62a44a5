import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { CHANGE_CHANNEL } from '../../src/database/write-change-log.js';
import { buildWrite } from '../../src/records/record-write.js';
import { ChangeListener } from '../../src/sync/change-listener.js';
import { TasksService } from '../../src/tasks/tasks.service.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const server = useTestServer();
let user, cursor;
beforeEach(async () => {
  user = await server.createUser();
  ({ cursor } = await user.pullChanges());
});

/** Resolves once `startAction` has made a poll subscribe, without waiting for the action to end. */
async function waitForSubscription(startAction) {
  const subscribe = vi.spyOn(server.app.get(ChangeListener), 'subscribe');
  const response = Promise.resolve(startAction());
  await vi.waitUntil(() => subscribe.mock.calls.length > 0, 30_000);
  subscribe.mockRestore();
  return { response };
}

const startLongPoll = () =>
  waitForSubscription(() => user.http.get('/sync').query({ since: cursor, timeoutSec: 60 }));

it('delivers only the account and its usage to a new user', async () => {
  const { changes } = await user.pullChanges();

  expect(changes.map(change => change.entityType)).toEqual(['user', 'usage']);
});

it('delivers the latest state of a record once', async () => {
  const task = await user.createRecord('/tasks', { title: 'First' });
  await user.updateRecord('/tasks', task.id, { title: 'Second' });

  const { changes } = await user.pullChanges({ since: cursor });

  expect(changes).toMatchObject([
    { entityType: 'task', entityId: task.id, record: { title: 'Second' } },
  ]);
});

it('delivers a write that commits after a later one', async () => {
  await server.database.runTransaction(async transaction => {
    await server.app
      .get(TasksService)
      .upsertTask(transaction, user.id, buildWrite(randomUUID(), { title: 'Slow' }));
    await user.createRecord('/tasks', { title: 'Fast' });
    ({ cursor } = await user.pullChanges({ since: cursor }));
  });

  expect((await user.pullChanges({ since: cursor })).changes).toMatchObject([
    { record: { title: 'Slow' } },
  ]);
});

it('pages through more than 2,000 changes', async () => {
  for (let batchIndex = 0; batchIndex < 11; batchIndex++) {
    await user.pushMutations(
      ...Array.from({ length: 200 }, () => buildMutation('project', randomUUID(), {})),
    );
  }

  const firstPage = await user.pullChanges({ since: cursor });
  const secondPage = await user.pullChanges({ since: firstPage.cursor });

  expect([firstPage, secondPage].map(page => [page.changes.length, page.hasMore])).toEqual([
    [2000, true],
    [200, false],
  ]);
});

it('ends a long poll with the next change', async () => {
  const poll = await startLongPoll();

  await user.createRecord('/tasks', { title: 'From another device' });

  expect((await poll.response).body.changes).toMatchObject([
    { record: { title: 'From another device' } },
  ]);
});

it('keeps a long poll open after a notification without a change', async () => {
  const poll = await startLongPoll();
  await waitForSubscription(() =>
    server.database.query('SELECT pg_notify($1, $2)', [CHANGE_CHANNEL, user.id]),
  );

  await user.createRecord('/tasks');

  expect((await poll.response).body.changes).toHaveLength(1);
});

it('ends a long poll after the LISTEN connection was lost', async () => {
  const poll = await startLongPoll();
  await server.database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );

  await user.createRecord('/tasks');

  expect((await poll.response).body.changes).toHaveLength(1);
});

it('delivers nothing to a long poll whose session was revoked', async () => {
  const otherDevice = await server.createUser({ email: user.email });
  ({ cursor } = await user.pullChanges());
  const poll = await startLongPoll();
  await server.app.get(SessionsService).revokeSession(user.token);

  await otherDevice.createRecord('/tasks');

  expect((await poll.response).status).toBe(401);
});

it('returns the same cursor when a long poll times out', async () => {
  expect(await user.pullChanges({ since: cursor, timeoutSec: 1 })).toMatchObject({
    changes: [],
    cursor,
  });
});

it('starts a full sync when the epoch has changed', async () => {
  await server.database.query('UPDATE sync_epoch SET seed = gen_random_uuid()');

  const page = await user.pullChanges({ since: cursor });

  expect(page).toMatchObject({
    isReset: true,
    changes: [{ entityType: 'user' }, { entityType: 'usage' }],
  });
});

it('returns 400 for a malformed cursor', async () => {
  expect((await user.http.get('/sync').query({ since: 'yesterday' })).status).toBe(400);
});
