import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getItemLinkId, getKnowledgeAttachmentId } from '../../src/domain/knowledge.js';
import { KnowledgeAttachmentsRepository } from '../../src/knowledge/knowledge-attachments.repository.js';
import { createTestBase } from '../support/test-base.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let base, user;
beforeEach(async () => {
  base = await createTestBase(server);
  user = base.user;
});

const sendLink = (fromItemId, toItemId) =>
  user.http
    .patch(`/item-links/${getItemLinkId(fromItemId, toItemId)}`)
    .send({ fromItemId, toItemId });
const sendAttachment = (baseId, targetId, targetType = 'project') =>
  user.http
    .patch(`/knowledge-attachments/${getKnowledgeAttachmentId(baseId, targetType, targetId)}`)
    .send({ baseId, targetType, targetId });

async function createLink() {
  const [fromItem, toItem] = [await base.addNote(), await base.addNote()];
  return (await sendLink(fromItem.id, toItem.id).expect(200)).body;
}

async function createAttachment() {
  const project = await user.createRecord('/projects');
  return (await sendAttachment(base.id, project.id).expect(200)).body;
}

describe.each([
  {
    entityType: 'itemLink',
    path: '/item-links',
    createRecord: createLink,
    addAgain: link => sendLink(link.fromItemId, link.toItemId),
  },
  {
    entityType: 'knowledgeAttachment',
    path: '/knowledge-attachments',
    createRecord: createAttachment,
    addAgain: attachment => sendAttachment(attachment.baseId, attachment.targetId),
  },
])('$entityType', ({ entityType, path, createRecord, addAgain }) => {
  let record;
  beforeEach(async () => {
    record = await createRecord();
  });

  it('leaves the list when it is removed', async () => {
    await user.deleteRecord(path, record.id);

    expect(await user.listRecords(path)).toEqual([]);
  });

  it('can be added again after it is removed', async () => {
    await user.deleteRecord(path, record.id);

    await addAgain(record);

    expect(await user.listRecords(path)).toMatchObject([{ id: record.id }]);
  });

  it('can be added again after it is purged', async () => {
    await server.deleteAndExpireRecord(user, path, record.id);
    await server.runScheduledJob('purge_deleted_records');
    expect(await user.pullRecord(entityType, record.id)).toBeNull();

    await addAgain(record);

    expect(await user.pullRecord(entityType, record.id)).toMatchObject({ deletedAt: null });
  });

  it('is removed from devices when the base is purged', async () => {
    await server.deleteAndExpireRecord(user, '/knowledge-bases', base.id);

    await server.runScheduledJob('purge_deleted_records');

    expect(await user.pullRecord(entityType, record.id)).toBeNull();
  });

  it('names the expected id when it receives another', async () => {
    const response = await user.http.patch(`${path}/${randomUUID()}`).send(record);

    expect(response.body).toMatchObject({ code: 'validation_failed', expectedId: record.id });
  });

  it('returns 400 without its natural key', async () => {
    expect((await user.http.patch(`${path}/${randomUUID()}`).send({})).status).toBe(400);
  });

  it('returns 404 when another user deletes it', async () => {
    const otherUser = await server.createUser();

    expect((await otherUser.http.delete(`${path}/${record.id}`)).status).toBe(404);
  });
});

describe('links', () => {
  it('stores one link for both directions', async () => {
    const link = await createLink();

    await sendLink(link.toItemId, link.fromItemId).expect(200);

    expect(await user.listRecords('/item-links')).toHaveLength(1);
  });

  it('returns 400 for a link from an item to itself', async () => {
    const item = await base.addNote();

    expect((await sendLink(item.id, item.id)).status).toBe(400);
  });

  it("returns 404 for a link to another user's item", async () => {
    const item = await base.addNote();
    const otherItem = await (await createTestBase(server)).addNote();

    expect((await sendLink(item.id, otherItem.id)).status).toBe(404);
  });
});

describe('attachments', () => {
  const findAttachedBaseIds = (userId, projectId) =>
    server.app
      .get(KnowledgeAttachmentsRepository)
      .findAttachedBaseIds(server.database, userId, 'project', projectId);

  it('finds the bases attached to a project', async () => {
    const { targetId } = await createAttachment();

    expect(await findAttachedBaseIds(user.id, targetId)).toEqual([base.id]);
  });

  it('omits a deleted base', async () => {
    const { targetId } = await createAttachment();
    await user.deleteRecord('/knowledge-bases', base.id);

    expect(await findAttachedBaseIds(user.id, targetId)).toEqual([]);
  });

  it("omits another user's base", async () => {
    const { targetId } = await createAttachment();
    const otherUser = await server.createUser();

    expect(await findAttachedBaseIds(otherUser.id, targetId)).toEqual([]);
  });

  it("returns 404 for another user's project", async () => {
    const project = await (await server.createUser()).createRecord('/projects');

    expect((await sendAttachment(base.id, project.id)).status).toBe(404);
  });

  it("returns 404 for another user's base", async () => {
    const otherBase = await createTestBase(server);
    const project = await user.createRecord('/projects');

    expect((await sendAttachment(otherBase.id, project.id)).status).toBe(404);
  });

  it('removes the attachment when its project is purged', async () => {
    const attachment = await createAttachment();
    await server.deleteAndExpireRecord(user, '/projects', attachment.targetId);

    await server.runScheduledJob('purge_deleted_records');

    expect(await user.pullRecord('knowledgeAttachment', attachment.id)).toBeNull();
  });
});

describe.each([
  ['project', '/projects'],
  ['agent', '/agents'],
])('the attachment of a deleted %s', (targetType, path) => {
  let target;
  beforeEach(async () => {
    target = await user.createRecord(path);
    await sendAttachment(base.id, target.id, targetType).expect(200);
    await user.deleteRecord(path, target.id);
  });

  it('is not listed', async () => {
    expect(await user.listRecords('/knowledge-attachments')).toEqual([]);
  });

  it('is listed again after the target is restored', async () => {
    await user.updateRecord(path, target.id, { deletedAt: null });

    expect(await user.listRecords('/knowledge-attachments')).toMatchObject([
      { targetId: target.id },
    ]);
  });
});
