import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

export function buildMutation(entityType, entityId, fields, overrides = {}) {
  return {
    id: randomUUID(),
    entityType,
    entityId,
    fields,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

async function getSuccessBody(request) {
  const response = await request;
  if (!response.ok) {
    throw new Error(
      `${request.method} ${request.url} failed with status ${response.status}: ${response.text}`,
    );
  }
  return response.body;
}

/** A signed-in API client. The named methods throw on an error status; `http` returns any response. */
export class TestUser {
  constructor(serverUrl, session) {
    this.id = session.user.id;
    this.email = session.user.email;
    this.token = session.token;
    this.http = supertest.agent(serverUrl).auth(session.token, { type: 'bearer' });
  }

  createRecord(collectionPath, fields = {}) {
    return this.updateRecord(collectionPath, randomUUID(), fields);
  }

  updateRecord(collectionPath, id, fields) {
    return getSuccessBody(this.http.patch(`${collectionPath}/${id}`).send(fields));
  }

  deleteRecord(collectionPath, id) {
    return getSuccessBody(this.http.delete(`${collectionPath}/${id}`));
  }

  async listRecords(collectionPath, query = {}) {
    return (await getSuccessBody(this.http.get(collectionPath).query(query))).items;
  }

  getUsage() {
    return getSuccessBody(this.http.get('/account/usage'));
  }

  async pushMutations(...mutations) {
    return (await getSuccessBody(this.http.post('/sync').send({ mutations }))).results;
  }

  pullChanges(query = {}) {
    return getSuccessBody(this.http.get('/sync').query(query));
  }

  /** The record as a full sync delivers it: null if it was removed, undefined if it was never delivered. */
  async pullRecord(entityType, entityId) {
    const { changes } = await this.pullChanges();
    return changes.find(change => change.entityType === entityType && change.entityId === entityId)
      ?.record;
  }
}
