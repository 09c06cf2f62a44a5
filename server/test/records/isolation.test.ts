import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { PURGEABLE_COLLECTIONS } from '../support/collections.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const server = useTestServer();
let owner, otherUser;
beforeEach(async () => {
  owner = await server.createUser();
  otherUser = await server.createUser();
});

describe.each([...PURGEABLE_COLLECTIONS, ['media', '/media']])(
  "another user's %s",
  (entityType, collectionPath) => {
    let record;
    beforeEach(async () => {
      record = await owner.createRecord(collectionPath, { title: 'Private' });
    });

    it('is not listed', async () => {
      expect(await otherUser.listRecords(collectionPath)).toEqual([]);
    });

    it('is not pulled', async () => {
      expect(await otherUser.pullRecord(entityType, record.id)).toBeUndefined();
    });

    it('returns 404 for PATCH', async () => {
      expect(
        (await otherUser.http.patch(`${collectionPath}/${record.id}`).send({ title: 'Changed' }))
          .status,
      ).toBe(404);
    });

    it('returns 404 for DELETE', async () => {
      expect((await otherUser.http.delete(`${collectionPath}/${record.id}`)).status).toBe(404);
    });

    it('rejects a mutation without returning the record', async () => {
      const results = await otherUser.pushMutations(
        buildMutation(entityType, record.id, { title: 'Changed' }),
      );

      expect(results).toMatchObject([{ status: 'rejected', code: 'not_found', record: null }]);
    });

    it('is created for one of two users who race for its id', async () => {
      const path = `${collectionPath}/${randomUUID()}`;

      const responses = await Promise.all([
        owner.http.patch(path).send({}),
        otherUser.http.patch(path).send({}),
      ]);

      expect(responses.map(response => response.status).sort()).toEqual([200, 404]);
    });
  },
);

it.each([
  ['projectId', '/projects'],
  ['parentTaskId', '/tasks'],
])("returns 404 for another user's record as %s", async (fieldName, collectionPath) => {
  const record = await owner.createRecord(collectionPath);

  const response = await otherUser.http
    .patch(`/tasks/${randomUUID()}`)
    .send({ [fieldName]: record.id });

  expect(response.status).toBe(404);
});

it("rejects a mutation of another user's account", async () => {
  const results = await otherUser.pushMutations(
    buildMutation('user', owner.id, { name: 'Changed' }),
  );

  expect(results).toMatchObject([{ status: 'rejected', code: 'not_found', record: null }]);
});
