import { FAKE_SERVER_URL, FakeApi } from '../dev/fakes/FakeApi';
import { buildUsage, buildUser } from './factories';

/** Installs a FakeApi as `fetch`. `records` maps entity types to arrays: `{ task: [buildTask()] }`. */
export function createFakeApi({ user = {}, records = {} } = {}) {
  const api = new FakeApi(buildUser(user));
  for (const [entityType, entityRecords] of Object.entries({ usage: [buildUsage()], ...records })) {
    entityRecords.forEach(record => api.setRecord(entityType, record));
  }
  globalThis.fetch = api.fetch;
  return api;
}

export function buildSession(api) {
  return { serverUrl: FAKE_SERVER_URL, token: 'token', user: api.user };
}
