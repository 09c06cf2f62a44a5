import { beforeAll, describe, expect, it } from 'vitest';
import { buildWav } from '../../dev/sample-files/build-wav.js';
import { ProcessingScheduler } from '../../src/recordings/processing-scheduler.js';
import {
  acquireLock,
  PENDING_PROMISE,
  useServerProcesses,
  waitUntil,
} from '../support/server-processes.js';
import { createTestAgent, scriptActions } from '../support/test-agent.js';
import { createTestBase } from '../support/test-base.js';
import { AUDIO_CONSENT, createTestRecording } from '../support/test-recording.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const { startWorker } = useServerProcesses(server);
let worker;

const getState = async ({ user, id }) => (await user.pullRecord('recording', id)).state;
const getIndexStatus = async ({ user }, { id }) =>
  (await user.pullRecord('knowledgeItem', id)).indexStatus;

/** Runs `startWork`, and returns its result once a worker has taken every reply of `scriptedReplies`. */
async function startHeldJob(scriptedReplies, startWork, replyPromise = PENDING_PROMISE) {
  scriptedReplies.push({ waitUntil: replyPromise });
  const result = await startWork();
  await waitUntil(() => scriptedReplies.length === 0);
  return result;
}

function startHeldRecording(replyPromise) {
  const { scriptedTranscriptionReplies } = server.fakes.ai;
  return startHeldJob(
    scriptedTranscriptionReplies,
    () => createTestRecording(server),
    replyPromise,
  );
}

function setAttemptCount(recording, attemptCount) {
  return server.database.query(
    `UPDATE graphile_worker._private_jobs SET attempts = $2, max_attempts = $2
     WHERE payload ->> 'recordingId' = $1`,
    [recording.id, attemptCount],
  );
}

async function getLiveWorkerId() {
  const { id } = await server.database.queryOne(
    'SELECT worker_id AS id FROM worker_heartbeats ORDER BY received_at DESC LIMIT 1',
  );
  return id;
}

/** Leaves the job of `recording` and its queue as they are 60 s after a fetch whose response was lost. */
function enqueueLockedJob({ user, id }, workerId) {
  return server.database.runTransaction(async transaction => {
    await server.app
      .get(ProcessingScheduler)
      .requestProcessing(transaction, user.id, id, { scope: 'all' });
    await transaction.query(
      `WITH job AS (
         UPDATE graphile_worker._private_jobs
         SET locked_by = $2, locked_at = now() - interval '60 seconds', attempts = 1
         WHERE payload ->> 'recordingId' = $1 RETURNING job_queue_id, locked_at)
       UPDATE graphile_worker._private_job_queues SET locked_by = $2, locked_at = job.locked_at
       FROM job WHERE id = job.job_queue_id`,
      [id, workerId],
    );
  });
}

/** Resolves when a live worker has sent two heartbeats, and so has checked for dead workers in between. */
async function waitForRecoveryCheck() {
  for (let heartbeatCount = 0; heartbeatCount < 2; heartbeatCount++) {
    const { now } = await server.database.queryOne('SELECT now()::text');
    await waitUntil(() =>
      server.database.queryOptional('SELECT FROM worker_heartbeats WHERE received_at > $1', [now]),
    );
  }
}

describe('60 s after a worker is killed', () => {
  let base, audioItem, queuedItem, recording, lastAttemptRecording, crashingRecording, agent;
  beforeAll(async () => {
    const { scriptedChatReplies, scriptedTranscriptionReplies } = server.fakes.ai;
    const killedWorker = await startWorker();
    base = await createTestBase(server, AUDIO_CONSENT);
    const addAudio = () => base.addFile('memo.wav', buildWav(9));
    audioItem = await startHeldJob(scriptedTranscriptionReplies, addAudio);
    queuedItem = await addAudio();
    agent = await createTestAgent(server);
    scriptActions(server, ['search', 'deposit']);
    await startHeldJob(scriptedChatReplies, () => agent.assignTask());
    recording = await startHeldRecording();
    lastAttemptRecording = await startHeldRecording();
    await setAttemptCount(lastAttemptRecording, 5);
    crashingRecording = await startHeldRecording();
    await setAttemptCount(crashingRecording, 6);

    await killedWorker.kill();
    await killedWorker.terminateConnections();
    await server.database.query(
      `UPDATE worker_heartbeats SET received_at = received_at - interval '60 seconds'`,
    );
  });
  beforeAll(async () => {
    worker = await startWorker();
  });

  it('finishes the interrupted indexing', async () => {
    await expect.poll(() => getIndexStatus(base, audioItem)).toBe('ready');
  });

  it('runs the job that was queued behind it', async () => {
    await expect.poll(() => getIndexStatus(base, queuedItem)).toBe('ready');
  });

  it('charges each indexed file once', async () => {
    await waitUntil(async () => (await getIndexStatus(base, queuedItem)) === 'ready');

    expect(await base.user.getUsage()).toMatchObject({ transcriptionMinutes: 2 });
  });

  it('finishes the interrupted transcription for one charge', async () => {
    await expect.poll(() => getState(recording)).toBe('ready');

    expect(await recording.user.getUsage()).toMatchObject({
      transcriptionMinutes: 1,
      aiRequests: 1,
    });
  });

  it('finishes the interrupted agent run for one charge', async () => {
    await expect.poll(async () => (await agent.getLatestRun()).state).toMatch(/done|needs_input/);

    expect(await agent.user.getUsage()).toMatchObject({ aiRequests: 1 });
  });

  it('repeats a job that was on its last attempt', async () => {
    await expect.poll(() => getState(lastAttemptRecording)).toBe('ready');
  });

  it('fails a job whose repeated last attempt was interrupted too', async () => {
    await expect.poll(() => getState(crashingRecording)).toBe('failed');
  });

  it('refunds a job whose repeated last attempt was interrupted too', async () => {
    await waitUntil(async () => (await getState(crashingRecording)) === 'failed');

    expect(await crashingRecording.user.getUsage()).toMatchObject({ transcriptionMinutes: 0 });
  });
});

describe('a live worker', () => {
  let releaseReply;
  const holdReply = () => new Promise(resolve => (releaseReply = resolve));
  beforeAll(async () => {
    worker ??= await startWorker();
  });

  it('keeps a job that has been running for an hour', async () => {
    const recording = await startHeldRecording(holdReply());
    await server.database.query(
      `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 hour'`,
    );
    await waitForRecoveryCheck();

    releaseReply();

    await expect.poll(() => getState(recording)).toBe('ready');
    expect(server.fakes.ai.transcriptionRequests).toHaveLength(1);
  });

  it('resumes a job that was locked for it but never reached it', async () => {
    const recording = await createTestRecording(server, { userSettings: {} });
    await recording.user.http.patch('/account').send(AUDIO_CONSENT);
    await waitForRecoveryCheck();
    const workerId = await getLiveWorkerId();

    await enqueueLockedJob(recording, workerId);
    await waitUntil(async () => (await getLiveWorkerId()) !== workerId);
    await server.database.query(
      `UPDATE worker_heartbeats SET received_at = received_at - interval '60 seconds' WHERE worker_id = $1`,
      [workerId],
    );

    await expect.poll(() => getState(recording)).toBe('ready');
  });

  it('runs new jobs after losing its connections while it completed one', async () => {
    const interrupted = await startHeldRecording(holdReply());
    const releaseLock = await acquireLock(
      server,
      `SELECT FROM graphile_worker._private_jobs WHERE payload ->> 'recordingId' = $1 FOR UPDATE`,
      [interrupted.id],
    );
    releaseReply();
    await worker.waitUntilBlocked(/delete from/);
    await worker.terminateConnections();
    await releaseLock();

    const base = await createTestBase(server);
    const item = await base.addFile('terms.txt', 'The deposit is 20%');

    await expect.poll(() => getIndexStatus(base, item)).toBe('ready');
  });
});
