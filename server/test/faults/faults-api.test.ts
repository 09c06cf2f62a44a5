import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildWav } from '../../dev/sample-files/build-wav.js';
import {
  acquireLock,
  PENDING_PROMISE,
  useServerProcesses,
  waitUntil,
} from '../support/server-processes.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const server = useTestServer();
const { startApi } = useServerProcesses(server);

const buildTaskCreate = title => buildMutation('task', randomUUID(), { title });

/** Gives every reservation the `age` of an SQL interval, runs the refund jobs and returns the usage. */
async function refundAtAge(user, age) {
  for (const tableName of ['pending_ai_requests', 'transcription_charges']) {
    await server.database.query(`UPDATE ${tableName} SET created_at = now() - $1::interval`, [age]);
  }
  await server.runScheduledJob('refund_abandoned_ai_requests');
  await server.runScheduledJob('refund_abandoned_transcriptions');
  return user.getUsage();
}

async function listSyncedTitles(user, query) {
  const { changes } = await user.pullChanges(query);
  return changes.flatMap(change => change.record.title ?? []).sort();
}

/** Pushes task A through `api`, then runs `injectFault` while B and C are written but not committed. */
async function interruptPush(api, injectFault) {
  const user = await server.createUser();
  const mutations = [buildTaskCreate('B'), buildTaskCreate('C')];
  await api.createClient(user).pushMutations(buildTaskCreate('A'));
  const releaseLock = await acquireLock(server, 'LOCK TABLE sync_counters IN EXCLUSIVE MODE');
  const pushOutcome = api
    .createClient(user)
    .pushMutations(...mutations)
    .catch(error => error);
  await api.waitUntilBlocked(/sync_counters/);
  await injectFault();
  await releaseLock();
  return { user, mutations, error: await pushOutcome };
}

describe('an API process that is killed', () => {
  let push, titlesAfterKill, usageAfterKill, usageAfterTimeout;
  beforeAll(async () => {
    const api = await startApi();
    const aiUser = await server.createUser({ aiConsentCategories: ['tasks', 'audio'] });
    const requestPlan = () =>
      api.createClient(aiUser).http.post('/ai/project-plan').send({ goal: 'Run a workshop' });
    await requestPlan().expect(200);
    server.fakes.ai.scriptedChatReplies.push({ waitUntil: PENDING_PROMISE });
    const interruptedRequest = requestPlan().catch(error => error);
    await waitUntil(() => server.fakes.ai.chatRequests.length === 2);

    const sendDictation = () =>
      api
        .createClient(aiUser)
        .http.post('/ai/transcription')
        .attach('file', buildWav(3), 'audio.wav');
    await sendDictation().expect(200);
    server.fakes.ai.scriptedTranscriptionReplies.push({ waitUntil: PENDING_PROMISE });
    const interruptedDictation = sendDictation().catch(error => error);
    await waitUntil(() => server.fakes.ai.transcriptionRequests.length === 2);

    push = await interruptPush(api, () => api.kill());
    await Promise.all([interruptedRequest, interruptedDictation]);
    titlesAfterKill = await listSyncedTitles(push.user);
    usageAfterKill = await refundAtAge(aiUser, '0 minutes');
    usageAfterTimeout = await refundAtAge(aiUser, '3 minutes');
  });

  it('keeps the acknowledged push and no part of the interrupted one', () => {
    expect(titlesAfterKill).toEqual(['A']);
  });

  it('applies the interrupted push once when it is replayed twice', async () => {
    await Promise.all([1, 2].map(() => push.user.pushMutations(...push.mutations)));

    expect(await listSyncedTitles(push.user)).toEqual(['A', 'B', 'C']);
  });

  it('keeps an AI request reserved for as long as it could be running', () => {
    expect(usageAfterKill.aiRequests).toBe(2);
  });

  it('refunds only the interrupted AI request after three minutes', () => {
    expect(usageAfterTimeout.aiRequests).toBe(1);
  });

  it('keeps a dictation charged for as long as it could be running', () => {
    expect(usageAfterKill.transcriptionMinutes).toBe(2);
  });

  it('refunds only the interrupted dictation after three minutes', () => {
    expect(usageAfterTimeout.transcriptionMinutes).toBe(1);
  });
});

describe('an API process that loses its database connections', () => {
  let api;
  beforeAll(async () => {
    api = await startApi();
  });

  it('fails the whole push, so that the device retries it', async () => {
    const { error } = await interruptPush(api, () => api.terminateConnections());

    expect(error.message).toContain('status 500');
  });

  it('applies the retried push once', async () => {
    const { user, mutations } = await interruptPush(api, () => api.terminateConnections());

    await api.createClient(user).pushMutations(...mutations);

    expect(await listSyncedTitles(user)).toEqual(['A', 'B', 'C']);
  });

  it('ends a long poll with a change that was made before LISTEN resumed', async () => {
    const user = await server.createUser();
    const { cursor } = await user.pullChanges();
    await api.terminateConnections();
    await waitUntil(async () => (await api.http.get('/health')).ok);
    const polledTitles = listSyncedTitles(api.createClient(user), {
      since: cursor,
      timeoutSec: 50,
    });
    await api.createClient(user).pullChanges();

    await user.pushMutations(buildTaskCreate('A'));

    expect(await polledTitles).toEqual(['A']);
  });
});

it('rejects only the mutation whose value the database refuses', async () => {
  const user = await server.createUser();
  await server.database.query(`ALTER TABLE tasks ADD CHECK (title <> 'Refused')`);

  const results = await user.pushMutations(...['A', 'Refused', 'C'].map(buildTaskCreate));

  expect(results.map(result => result.status)).toEqual(['applied', 'rejected', 'applied']);
});
