import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createShare, pullRecords } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';

const PROJECT_CONTENT = ['note', 'noteVersion', 'project', 'share', 'task', 'task'];
const NOTE_CONTENT = ['note', 'noteVersion', 'share'];

const server = useTestServer();
let owner, member, project, task, note;
beforeEach(async () => {
  owner = await server.createUser({ name: 'Ada' });
  member = await server.createUser();
  project = await owner.createRecord('/projects');
  task = await owner.createRecord('/tasks', { projectId: project.id });
  await owner.createRecord('/tasks', { parentTaskId: task.id });
  note = await owner.createRecord('/notes', {
    projectId: project.id,
    blocks: [{ type: 'paragraph', text: 'Overridden' }],
  });
  await owner.updateRecord('/notes', note.id, {
    blocks: [{ type: 'paragraph', text: 'Current' }],
    baseVersionId: randomUUID(),
  });
});

/** The sorted entity types of the records on the user's device, without those of the account. */
async function pullEntityTypes(user) {
  const { changes } = await user.pullChanges();
  return changes
    .filter(change => change.record && change.entityId !== user.id)
    .map(change => change.entityType)
    .sort();
}

describe.each([
  ['project', () => project, PROJECT_CONTENT],
  ['note', () => note, NOTE_CONTENT],
])('a shared %s', (itemType, getItem, expectedTypes) => {
  let share;
  beforeEach(async () => {
    await owner.createRecord('/tasks');
    await owner.createRecord('/notes');
    share = await createShare(owner, itemType, getItem(), member, 'viewer');
  });

  it('arrives with its older content and nothing else', async () => {
    expect(await pullEntityTypes(member)).toEqual(expectedTypes);
  });

  it("ends the member's long poll when it is edited", async () => {
    const { cursor } = await member.pullChanges();
    const longPoll = member.pullChanges({ since: cursor, timeoutSec: 20 });

    await owner.updateRecord(`/${itemType}s`, getItem().id, { title: 'Renamed' });

    expect((await longPoll).changes).toMatchObject([{ record: { title: 'Renamed' } }]);
  });

  it('leaves the device when the owner removes the member', async () => {
    await owner.deleteRecord('/shares', share.id);

    expect(await pullEntityTypes(member)).toEqual([]);
  });

  it('leaves the device when the member leaves', async () => {
    await member.deleteRecord('/shares', share.id);

    expect(await pullEntityTypes(member)).toEqual([]);
  });

  it('has its shares purged with it', async () => {
    await server.deleteAndExpireRecord(owner, `/${itemType}s`, getItem().id);

    await server.runScheduledJob('purge_deleted_records');

    expect(await pullRecords(owner, 'share')).toEqual([]);
  });
});

describe.each([
  ['project', 'note'],
  ['note', 'project'],
])('a note with two shares, of which the %s share ends first', (firstType, lastType) => {
  let shares;
  beforeEach(async () => {
    shares = {
      project: await createShare(owner, 'project', project, member),
      note: await createShare(owner, 'note', note, member),
    };
    await owner.deleteRecord('/shares', shares[firstType].id);
  });

  it('stays on the device', async () => {
    expect(await pullEntityTypes(member)).toEqual(
      { project: PROJECT_CONTENT, note: NOTE_CONTENT }[lastType],
    );
  });

  it('leaves the device with the last share', async () => {
    await owner.deleteRecord('/shares', shares[lastType].id);

    expect(await pullEntityTypes(member)).toEqual([]);
  });
});

describe('share records', () => {
  it("reach the item's other members", async () => {
    await createShare(owner, 'project', project, { email: 'earlier@example.test' });
    await createShare(owner, 'project', project, member);
    await createShare(owner, 'project', project, { email: 'later@example.test' });

    expect(await pullRecords(member, 'share')).toHaveLength(3);
  });

  it('of a project do not reach the members of its notes', async () => {
    await createShare(owner, 'note', note, member);
    await createShare(owner, 'project', project, { email: 'other@example.test' });

    expect(await pullRecords(member, 'share')).toMatchObject([{ itemType: 'note' }]);
  });

  it("leave the owner's device when the member leaves", async () => {
    const share = await createShare(owner, 'project', project, member);

    await member.deleteRecord('/shares', share.id);

    expect(await pullRecords(owner, 'share')).toEqual([]);
  });

  it("deliver the owner's new name", async () => {
    await createShare(owner, 'project', project, member);
    const { cursor } = await member.pullChanges();

    await owner.http.patch('/account').send({ name: 'Ada King' });

    expect((await member.pullChanges({ since: cursor })).changes).toMatchObject([
      { record: { ownerName: 'Ada King', ownerEmail: owner.email } },
    ]);
  });
});

describe('content that was deleted before sharing', () => {
  beforeEach(async () => {
    await owner.deleteRecord('/tasks', task.id);
    await owner.deleteRecord('/notes', note.id);
    await createShare(owner, 'project', project, member);
  });

  it('is not delivered', async () => {
    expect(await pullEntityTypes(member)).toEqual(['project', 'share']);
  });

  it('is delivered with its descendants when it is restored', async () => {
    await owner.updateRecord('/tasks', task.id, { deletedAt: null });
    await owner.updateRecord('/notes', note.id, { deletedAt: null });

    expect(await pullEntityTypes(member)).toEqual(PROJECT_CONTENT);
  });
});

describe('a directly shared note in a deleted project', () => {
  beforeEach(async () => {
    await createShare(owner, 'note', note, member);
    await server.deleteAndExpireRecord(owner, '/projects', project.id);
  });

  it('leaves the device', async () => {
    expect(await pullEntityTypes(member)).toEqual(['share']);
  });

  it('does not return after a late edit', async () => {
    await member.updateRecord('/notes', note.id, { title: 'Edited offline' });

    expect(await pullEntityTypes(member)).toEqual(['share']);
  });

  it('returns when the project is restored', async () => {
    await owner.updateRecord('/projects', project.id, { deletedAt: null });

    expect(await pullEntityTypes(member)).toEqual(NOTE_CONTENT);
  });

  it('has its share purged with the project', async () => {
    await server.runScheduledJob('purge_deleted_records');

    expect(await pullEntityTypes(member)).toEqual([]);
  });
});

it('removes records that the owner moves out of a shared project', async () => {
  await createShare(owner, 'project', project, member);

  await owner.updateRecord('/tasks', task.id, { projectId: null });
  await owner.updateRecord('/notes', note.id, { projectId: null });

  expect(await pullEntityTypes(member)).toEqual(['project', 'share']);
});

describe("a shared note that moves into another user's project", () => {
  let newOwner;
  beforeEach(async () => {
    newOwner = await server.createUser();
    const destination = await newOwner.createRecord('/projects');
    await createShare(newOwner, 'project', destination, owner);
    await createShare(owner, 'note', note, member);
    await createShare(owner, 'note', note, newOwner);
    await owner.updateRecord('/notes', note.id, { projectId: destination.id });
  });

  it("leaves the devices of the previous owner's invitees", async () => {
    expect(await pullEntityTypes(member)).toEqual([]);
  });

  it("stays on the new owner's device", async () => {
    expect(await pullRecords(newOwner, 'note')).toMatchObject([{ ownerId: newOwner.id }]);
  });
});
