import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DEFAULT_SETTINGS } from '../../dev/default-settings.js';
import { findFreePort } from '../../dev/loopback.js';
import { uploadMedia } from '../support/media.js';
import { useTestServer } from '../support/test-server.js';
import { TestUser } from '../support/test-user.js';

const server = useTestServer();

/** Runs a production entry point against the database and the fakes of `server`. */
function spawnEntryPoint(entryPoint, settings = {}) {
  const { DATABASE_URL, MEDIA_DIRECTORY } = server.config;
  const child = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', entryPoint],
    {
      env: {
        ...DEFAULT_SETTINGS,
        ...server.fakes.settings,
        DATABASE_URL,
        MEDIA_DIRECTORY,
        LOG_LEVEL: 'debug',
        ...settings,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  onTestFinished(() => child.kill('SIGKILL'));
  const logLines = [];
  createInterface(child.stdout).on('line', line => logLines.push(line));
  const closing = once(child, 'close');
  const stopProcess = async () => {
    child.kill('SIGTERM');
    const [exitCode] = await closing;
    return exitCode;
  };
  return { logLines, stopProcess };
}

async function spawnApi() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const api = {
    ...spawnEntryPoint('src/main.ts', { PORT: port, PUBLIC_URL: url }),
    url,
    http: supertest(url),
  };
  await expect.poll(async () => (await api.http.get('/health')).status).toBe(200);
  return api;
}

async function signInUser(api) {
  const email = `${randomUUID()}@example.test`;
  await api.http.post('/auth/code').send({ email });
  const code = server.fakes.smtp.findLatestCode(email);
  const { body } = await api.http.post('/auth/verify').send({ email, code });
  return { user: new TestUser(api.url, body), code };
}

/** Sends SIGTERM while the work that `startWork` starts waits for a lock on `tableName`. */
async function stopDuringWork(tableName, startWork) {
  const [work, stopping] = await server.database.runTransaction(async transaction => {
    await transaction.query(`LOCK TABLE ${tableName}`);
    const { stopProcess, response } = startWork();
    await expect
      .poll(() =>
        transaction.query(
          'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
        ),
      )
      .not.toEqual([]);
    return [response, stopProcess()];
  });
  return { response: await work, exitCode: await stopping };
}

describe('SIGTERM', () => {
  it('answers an open long poll before the API exits', async () => {
    const api = await spawnApi();
    const { user } = await signInUser(api);
    const { cursor } = await user.pullChanges();

    const result = await stopDuringWork('sync_counters', () => ({
      stopProcess: api.stopProcess,
      response: user.pullChanges({ since: cursor, timeoutSec: 60 }),
    }));

    expect(result).toMatchObject({ response: { changes: [], cursor }, exitCode: 0 });
  });

  it('does not wait for the keep-alive connection of an answered request', async () => {
    const api = await spawnApi();

    const { exitCode } = await stopDuringWork('sessions', () => ({
      stopProcess: api.stopProcess,
      response: fetch(`${api.url}/account`).then(response => response.text()),
    }));

    expect(exitCode).toBe(0);
  });

  it('finishes a running job before the worker exits', async () => {
    const user = await server.createUser();
    await user.http.delete('/account');

    const { exitCode } = await stopDuringWork('media', () => spawnEntryPoint('src/worker.ts'));

    expect(exitCode).toBe(0);
    expect(
      await server.database.query(
        `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'purge_account'`,
      ),
    ).toEqual([]);
  });
});

describe('logs', () => {
  async function sendFailingRequest(user, title) {
    await server.database.query(
      'ALTER TABLE tasks ADD CONSTRAINT fault CHECK (title::integer > 0)',
    );
    onTestFinished(() => server.database.query('ALTER TABLE tasks DROP CONSTRAINT fault'));
    return user.http.patch(`/tasks/${randomUUID()}`).send({ title }).expect(500);
  }

  it("carry the response's request id on an error", async () => {
    const api = await spawnApi();
    const response = await sendFailingRequest((await signInUser(api)).user, 'Title');

    await api.stopProcess();

    expect(api.logLines.map(line => JSON.parse(line)).filter(entry => entry.stack)).toMatchObject([
      { requestId: response.headers['x-request-id'], code: '22P02' },
    ]);
  });

  it('hold no code, token, signature, address or content', async () => {
    const api = await spawnApi();
    const { user, code } = await signInUser(api);
    const { url } = await uploadMedia(user, { fileName: 'Confidential.png' });
    await fetch(url);
    const { slug } = await user.createRecord('/booking-links', { title: 'Confidential' });
    await api.http.get(`/booking/${slug}`);
    await user.http.post('/account/subscription').send({ code: 'Confidential' });
    await user.http.post('/search').type('json').send('{"query": Confidential');
    await sendFailingRequest(user, 'Confidential');

    await api.stopProcess();

    const signature = new URL(url).searchParams.get('signature');
    const patterns = [
      String.raw`(?<!"pid":)\b${code}\b`,
      user.token,
      user.email,
      signature,
      slug,
      'Confidential',
    ];
    expect(api.logLines.join('\n')).toContain('/booking/:slug');
    expect(api.logLines.filter(line => new RegExp(patterns.join('|')).test(line))).toEqual([]);
  });
});
