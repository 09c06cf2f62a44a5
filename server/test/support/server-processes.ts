import { spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, expect, vi } from 'vitest';
import { findFreePort } from '../../dev/loopback.js';
import { connectClient } from '../../src/database/connect-client.js';
import { TestUser } from './test-user.js';

/** For a scripted reply that never arrives. */
export const PENDING_PROMISE = new Promise(() => undefined);

/** Like `expect.poll`, but also usable in a hook. */
export function waitUntil(predicate) {
  return vi.waitFor(async () => expect(await predicate()).toBeTruthy(), {
    timeout: 100_000,
    interval: 100,
  });
}

/** A production entry point in a child process, on the database and the fakes of `server`. */
class ServerProcess {
  constructor(server, entryPath, port) {
    this.server = server;
    this.url = `http://127.0.0.1:${port}`;
    this.applicationName = `${entryPath}:${port}`;
    this.child = spawn(
      process.execPath,
      ['--import', '@swc-node/register/esm-register', entryPath],
      {
        cwd: new URL('../..', import.meta.url),
        env: { ...server.config, PORT: port, LOG_LEVEL: 'silent', PGAPPNAME: this.applicationName },
        stdio: 'inherit',
      },
    );
    this.exitPromise = once(this.child, 'exit');
  }

  get http() {
    return supertest(this.url);
  }

  /** A client that sends the requests of `user` to this process. */
  createClient(user) {
    return new TestUser(this.url, { token: user.token, user });
  }

  async kill() {
    this.child.kill('SIGKILL');
    await this.exitPromise;
  }

  listConnections() {
    return this.server.database.query(
      `SELECT pid, query, wait_event_type = 'Lock' AS "isBlocked" FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [this.applicationName],
    );
  }

  async terminateConnections() {
    await this.server.database.query(
      'SELECT pg_terminate_backend(pid, 30000) FROM unnest($1::int[]) AS pid',
      [(await this.listConnections()).map(connection => connection.pid)],
    );
  }

  /** Resolves when a statement of this process that matches `pattern` waits for a lock. */
  waitUntilBlocked(pattern) {
    return waitUntil(async () =>
      (await this.listConnections()).some(
        ({ isBlocked, query }) => isBlocked && pattern.test(query),
      ),
    );
  }
}

/** Starts child processes on request, and kills them after the enclosing test file. */
export function useServerProcesses(server) {
  const processes = [];
  afterAll(() => Promise.all(processes.map(serverProcess => serverProcess.kill())));
  const startProcess = async entryPath => {
    const serverProcess = new ServerProcess(server, entryPath, await findFreePort());
    processes.push(serverProcess);
    return serverProcess;
  };
  return {
    async startApi() {
      const api = await startProcess('src/main.ts');
      await waitUntil(() => api.http.get('/health'));
      return api;
    },
    async startWorker() {
      const worker = await startProcess('src/worker.ts');
      await waitUntil(async () =>
        (await worker.listConnections()).some(({ query }) => query.includes('jobs:insert')),
      );
      return worker;
    },
  };
}

/** Runs `statement` in a transaction that keeps its locks until the returned function is called. */
export async function acquireLock(server, statement, values) {
  const client = await connectClient(server.config.DATABASE_URL);
  await client.query('BEGIN');
  await client.query(statement, values);
  return () => client.end();
}
