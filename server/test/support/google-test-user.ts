import { randomUUID } from 'node:crypto';
import { beforeEach } from 'vitest';
import { useTestServer } from './test-server.js';

const DAY_MS = 86_400_000;

/** 10:00 to 11:00 UTC, `dayOffset` days from today. */
export function buildLocalTimes(dayOffset = 2) {
  const date = new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
  return { start: `${date}T10:00:00.000Z`, end: `${date}T11:00:00.000Z` };
}

export function buildRemoteTimes(dayOffset = 2) {
  const { start, end } = buildLocalTimes(dayOffset);
  return { start: { dateTime: start }, end: { dateTime: end } };
}

export function createGoogleAccount(server, domain = 'daykeel.test') {
  return server.fakes.google.getAccount(`${randomUUID()}@${domain}`);
}

/** These tests make jobs fail on purpose, so errors are not logged and leftover retries are dropped. */
export function useGoogleTestServer() {
  const server = useTestServer({ LOG_LEVEL: 'silent' });
  beforeEach(async () => {
    await server.database.query(
      'SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
    );
  });
  return server;
}

/** Runs the jobs that wait for a retry or a scheduled time. */
export async function runDelayedJobs(server) {
  await server.database.query(
    'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await server.runDueJobs();
}

/** A Daykeel user together with an account on the fake Google server. */
export class GoogleTestUser {
  static async create(server) {
    return new GoogleTestUser(server, await server.createUser());
  }

  static async createConnected(server) {
    const user = await GoogleTestUser.create(server);
    await user.connectCalendar();
    return user;
  }

  constructor(server, api) {
    this.server = server;
    this.api = api;
    this.google = createGoogleAccount(server);
  }

  get calendar() {
    return this.google.calendar;
  }

  requestConnection(serverAuthCode = this.google.issueToken('authorizationCodes')) {
    return this.api.http.post('/google/connection').send({ serverAuthCode });
  }

  async connectCalendar() {
    await this.requestConnection().expect(200);
    await this.server.runDueJobs();
  }

  disconnectCalendar() {
    return this.api.http.delete('/google/connection').expect(204);
  }

  getConnection() {
    return this.api.pullRecord('googleConnection', this.api.id);
  }

  pullCalendar() {
    return this.api.http.post('/google/pull').expect(204);
  }

  insertRemoteEvent(body) {
    return this.calendar.insertEvent({ ...buildRemoteTimes(), ...body });
  }

  /** Creates an event at Google, pulls, and returns the local copy. */
  async importEvent(body) {
    const { id } = this.insertRemoteEvent(body);
    await this.pullCalendar();
    return (await this.listLocalEvents()).find(event => event.externalId === id);
  }

  createLocalEvent(fields) {
    return this.api.createRecord('/events', { ...buildLocalTimes(), ...fields });
  }

  /** Creates an event in the app, pushes it, and returns it with its `externalId`. */
  async createPushedEvent(fields) {
    const { id } = await this.createLocalEvent(fields);
    await this.server.runDueJobs();
    return this.api.pullRecord('event', id);
  }

  updateLocalEvent(event, fields) {
    return this.api.updateRecord('/events', event.id, fields);
  }

  deleteLocalEvent(event) {
    return this.api.deleteRecord('/events', event.id);
  }

  listLocalEvents(query) {
    return this.api.listRecords('/events', query);
  }

  /** The sorted titles of the live events on each side. */
  async listTitles() {
    return {
      local: (await this.listLocalEvents()).map(event => event.title).toSorted(),
      remote: this.calendar
        .listActiveEvents()
        .map(event => event.summary)
        .toSorted(),
    };
  }
}
