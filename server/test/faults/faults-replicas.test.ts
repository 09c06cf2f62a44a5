import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { UsageService } from '../../src/usage/usage.service.js';
import { createLink, submitBooking } from '../support/booking-fixtures.js';
import { useServerProcesses } from '../support/server-processes.js';
import { createTestRecording } from '../support/test-recording.js';
import { useTestServer } from '../support/test-server.js';

// The test server is the first API process.
const server = useTestServer();
const { startApi, startWorker } = useServerProcesses(server);
let secondApi;
beforeAll(async () => {
  [secondApi] = await Promise.all([startApi(), startWorker(), startWorker()]);
});

/** Sends `requestCount` concurrent requests, alternating between the two `clients`. */
function sendConcurrently(clients, requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(clients[index % 2])),
  );
}

const countStatus = (responses, status) =>
  responses.filter(response => response.status === status).length;

async function requestCode() {
  const email = `${randomUUID()}@example.test`;
  await server.http.post('/auth/code').send({ email }).expect(204);
  const code = server.fakes.smtp.findLatestCode(email);
  const submitCodes = (requestCount, submittedCode) =>
    sendConcurrently([server, secondApi], requestCount, api =>
      api.http.post('/auth/verify').send({ email, code: submittedCode }),
    );
  return { code, wrongCode: code === '000000' ? '000001' : '000000', submitCodes };
}

it('ends a long poll on a write through the other process', async () => {
  const user = await server.createUser();
  const pollingClient = secondApi.createClient(user);
  const { cursor } = await pollingClient.pullChanges();
  const poll = pollingClient.pullChanges({ since: cursor, timeoutSec: 50 });
  await pollingClient.pullChanges();

  const task = await user.createRecord('/tasks', { title: 'Buy milk' });

  expect((await poll).changes).toMatchObject([{ entityId: task.id }]);
});

it('grants exactly the three AI requests that remain', async () => {
  const user = await server.createUser({ aiConsentCategories: ['tasks'] });
  await server.database.runTransaction(transaction =>
    server.app.get(UsageService).reserveQuota(transaction, user.id, 'aiRequests', 47),
  );

  const responses = await sendConcurrently([user, secondApi.createClient(user)], 10, client =>
    client.http.post('/ai/project-plan').send({ goal: 'Run a workshop' }),
  );

  expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([3, 7]);
});

it('mails one code for ten concurrent requests', async () => {
  const email = `${randomUUID()}@example.test`;

  await sendConcurrently([server, secondApi], 10, api =>
    api.http.post('/auth/code').send({ email }),
  );

  expect(server.fakes.smtp.findMessages(email)).toHaveLength(1);
});

it('redeems a code once', async () => {
  const { code, submitCodes } = await requestCode();

  expect(countStatus(await submitCodes(4, code), 200)).toBe(1);
});

it.each([
  [4, 200],
  [5, 400],
])('answers the right code after %i concurrent wrong ones with %i', async (wrongCount, status) => {
  const { code, wrongCode, submitCodes } = await requestCode();
  await submitCodes(wrongCount, wrongCode);

  expect(await submitCodes(1, code)).toMatchObject([{ status }]);
});

it('counts exactly 20 failed sign-ins per address', async () => {
  const { wrongCode, submitCodes } = await requestCode();

  const responses = await submitCodes(24, wrongCode);

  expect([countStatus(responses, 400), countStatus(responses, 429)]).toEqual([20, 4]);
});

it('accepts one of ten concurrent bookings of a slot', async () => {
  const link = await createLink(await server.createUser());

  const responses = await sendConcurrently([server, secondApi], 10, api =>
    submitBooking(api, link),
  );

  expect([countStatus(responses, 201), countStatus(responses, 409)]).toEqual([1, 9]);
});

it('runs each job on one of the two workers', async () => {
  const recordings = await Promise.all(
    Array.from({ length: 8 }, () => createTestRecording(server)),
  );

  for (const { user, id } of recordings) {
    await expect.poll(() => user.pullRecord('recording', id)).toMatchObject({ state: 'ready' });
  }

  expect(server.fakes.ai.transcriptionRequests).toHaveLength(8);
});
