import { beforeEach, describe, expect, it } from 'vitest';
import { createTestBase } from '../support/test-base.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let base, user, item;
beforeEach(async () => {
  base = await createTestBase(server);
  user = base.user;
  item = await base.addNote('Six tables');
});

describe('bases', () => {
  it('renames a base', async () => {
    await user.updateRecord('/knowledge-bases', base.id, { name: 'Studios' });

    expect(await user.listRecords('/knowledge-bases')).toMatchObject([
      { name: 'Studios', description: null },
    ]);
  });

  it('hides the items of a deleted base', async () => {
    await user.deleteRecord('/knowledge-bases', base.id);

    expect(await user.listRecords('/knowledge-items')).toEqual([]);
  });

  it('returns 404 for a new item in a deleted base', async () => {
    await user.deleteRecord('/knowledge-bases', base.id);

    expect((await base.sendItem({ type: 'note', noteId: item.noteId })).status).toBe(404);
  });

  it('indexes pending items when their base is restored', async () => {
    await user.deleteRecord('/knowledge-bases', base.id);
    await server.runDueJobs();

    await user.updateRecord('/knowledge-bases', base.id, { deletedAt: null });

    expect((await base.getIndexedItem(item)).text).toBe('Six tables');
  });
});

describe('items', () => {
  it('moves an item to another base', async () => {
    await base.addNote();
    const { id: baseId } = await user.createRecord('/knowledge-bases');

    await user.updateRecord('/knowledge-items', item.id, { baseId });

    expect(await user.listRecords('/knowledge-items', { baseId })).toMatchObject([{ id: item.id }]);
  });

  it.each([
    ['no base', () => ({ baseId: undefined, type: 'note', noteId: item.noteId })],
    ['no source', () => ({ type: 'document' })],
    ['the source of another type', () => ({ type: 'link', noteId: item.noteId })],
    ['two sources', () => ({ type: 'note', noteId: item.noteId, mediaId: item.id })],
    ['a URL that is not HTTP', () => ({ type: 'link', url: 'data:text/plain,menu' })],
    ['a malformed URL', () => ({ type: 'link', url: 'http://' })],
  ])('returns 400 for an item with %s', async (_description, buildFields) => {
    expect((await base.sendItem(buildFields())).status).toBe(400);
  });

  it.each([
    ['note', () => ({ noteId: item.noteId })],
    ['link', () => ({ url: server.url })],
  ])('derives an omitted type %s from the source', async (type, buildFields) => {
    expect((await base.addItem(buildFields())).type).toBe(type);
  });

  it('returns 400 for a change of the source', async () => {
    const note = await user.createRecord('/notes');

    expect(
      (await user.http.patch(`/knowledge-items/${item.id}`).send({ noteId: note.id })).status,
    ).toBe(400);
  });

  it("ignores a client's indexStatus", async () => {
    const updatedItem = await user.updateRecord('/knowledge-items', item.id, {
      indexStatus: 'ready',
    });

    expect(updatedItem.indexStatus).toBe('pending');
  });
});

describe('another user', () => {
  let otherBase;
  beforeEach(async () => {
    otherBase = await createTestBase(server);
  });

  it.each([
    ['patch', '/knowledge-bases/:baseId'],
    ['delete', '/knowledge-bases/:baseId'],
    ['patch', '/knowledge-items/:itemId'],
    ['delete', '/knowledge-items/:itemId'],
    ['get', '/knowledge-items/:itemId/text'],
    ['post', '/knowledge-items/:itemId/retry'],
  ])('gets 404 for %s %s', async (method, route) => {
    const path = route.replace(':baseId', base.id).replace(':itemId', item.id);

    expect((await otherBase.user.http[method](path).send({})).status).toBe(404);
  });

  it("cannot list the base's items", async () => {
    expect(await otherBase.user.listRecords('/knowledge-items', { baseId: base.id })).toEqual([]);
  });

  it('cannot add an item to the base', async () => {
    const note = await otherBase.user.createRecord('/notes');

    expect(
      (await otherBase.sendItem({ baseId: base.id, type: 'note', noteId: note.id })).status,
    ).toBe(404);
  });

  it('cannot add a note that is shared with them', async () => {
    await user.http
      .post('/shares')
      .send({ itemType: 'note', itemId: item.noteId, email: otherBase.user.email, role: 'editor' });

    expect((await otherBase.sendItem({ type: 'note', noteId: item.noteId })).status).toBe(404);
  });

  it("cannot add the owner's file", async () => {
    const { mediaId } = await base.addFile('menu.txt', 'Soup');

    expect((await otherBase.sendItem({ mediaId })).status).toBe(404);
  });
});

describe('purging', () => {
  it.each([
    ['/knowledge-items', 'id'],
    ['/knowledge-bases', 'baseId'],
    ['/notes', 'noteId'],
  ])('removes the item with its expired record in %s', async (collectionPath, idField) => {
    await server.deleteAndExpireRecord(user, collectionPath, item[idField]);

    await server.runScheduledJob('purge_deleted_records');

    expect(await user.pullRecord('knowledgeItem', item.id)).toBeNull();
  });

  it('keeps a recently deleted item', async () => {
    await user.deleteRecord('/knowledge-items', item.id);

    await server.runScheduledJob('purge_deleted_records');

    expect(await user.pullRecord('knowledgeItem', item.id)).toMatchObject({ id: item.id });
  });

  it.each(['media_references', 'search_chunks'])(
    "deletes a purged item's rows in %s",
    async tableName => {
      const { id } = await base.indexFile('menu.txt', 'Soup');
      await server.deleteAndExpireRecord(user, '/knowledge-items', id);

      await server.runScheduledJob('purge_deleted_records');

      expect(
        await server.database.query(`SELECT 1 FROM ${tableName} WHERE entity_id = $1`, [id]),
      ).toEqual([]);
    },
  );
});
