import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { startTemporaryServer } from '../../dev/start-temporary-server.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { Database } from '../../src/database/database.js';
import { JobRunner } from '../../src/jobs/job-runner.js';
import { Job } from '../../src/jobs/job.js';
import { TestUser } from './test-user.js';

class TestServer {
  app;
  config;
  fakes;
  url;
  stop;

  get database() {
    return this.app.get(Database);
  }

  /** An HTTP client without a session. */
  get http() {
    return supertest(this.url);
  }

  /** Signs in a new user and applies `settings` through PATCH /account. */
  async createUser({ email = `${randomUUID()}@example.test`, ...settings } = {}) {
    const session = await this.app
      .get(SessionsService)
      .createSession({ email, locale: 'en', tz: 'UTC' });
    const user = new TestUser(this.url, session);
    if (Object.keys(settings).length > 0) {
      await user.http.patch('/account').send(settings).expect(200);
    }
    return user;
  }

  /** Deletes a record and backdates the deletion, so that the next scheduled purge removes it. */
  async deleteAndExpireRecord(user, collectionPath, id) {
    const tableName = collectionPath.slice(1).replaceAll('-', '_');
    await user.deleteRecord(collectionPath, id);
    await this.database.query(
      `UPDATE ${tableName} SET deleted_at = now() - interval '31 days' WHERE id = $1`,
      [id],
    );
  }

  /** No worker runs in tests, so jobs run only here. */
  runDueJobs() {
    return this.app.get(JobRunner).runDueJobs();
  }

  async runScheduledJob(name) {
    await new Job(name).enqueue(this.database, {});
    await this.runDueJobs();
  }
}

/** Starts the API for the enclosing test file or `describe` block, on a database of its own. */
export function useTestServer(settings = {}) {
  const server = new TestServer();
  beforeAll(async () => {
    Object.assign(
      server,
      await startTemporaryServer(
        { LOG_LEVEL: 'error', ...settings },
        inject('templateDatabaseUrl'),
      ),
    );
  });
  beforeEach(async () => {
    server.fakes.ai.resetState();
    server.fakes.smtp.resetFaults();
    await server.database.query('DELETE FROM rate_limits');
  });
  afterAll(() => server.stop?.());
  return server;
}
