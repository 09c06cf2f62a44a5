import { beforeEach, expect, it } from 'vitest';
import { GoogleTestUser } from './support/google-test-user.js';
import { getStorageMb, listStoredFiles } from './support/media.js';
import { createShare } from './support/shares.js';
import { createTestBase } from './support/test-base.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let base;
let user;

beforeEach(async () => {
  base = await createTestBase(server);
  user = base.user;
});

const purgeDeletedRecords = (owner = user) =>
  owner.http.delete('/account/deleted-records').expect(204);

it.each([
  ['project', '/projects'],
  ['task', '/tasks'],
  ['note', '/notes'],
  ['event', '/events'],
  ['knowledgeBase', '/knowledge-bases'],
  ['bookingLink', '/booking-links'],
  ['recording', '/recordings'],
  ['agent', '/agents'],
])('purges a deleted %s at once', async (entityType, collectionPath) => {
  const { id } = await user.createRecord(collectionPath);
  await user.deleteRecord(collectionPath, id);

  await purgeDeletedRecords();

  expect(await user.pullRecord(entityType, id)).toBeNull();
});

it('releases the quota and the file of a deleted item', async () => {
  await user.deleteRecord('/knowledge-items', (await base.addFile('menu.txt', 'Soup')).id);

  await purgeDeletedRecords();

  expect(await getStorageMb(user)).toBe(0);
  await server.runDueJobs();
  expect(listStoredFiles(server, user)).toEqual([]);
});

it('keeps the media of an item that is not deleted', async () => {
  const { mediaId } = await base.addFile('menu.txt', 'Soup');

  await purgeDeletedRecords();

  expect(await user.pullRecord('media', mediaId)).toMatchObject({ id: mediaId });
});

it('keeps a media id that waits for its upload', async () => {
  const { id } = await user.createRecord('/media');

  await purgeDeletedRecords();

  expect(await user.pullRecord('media', id)).toMatchObject({ id });
});

it("keeps the deleted task of another user's shared project", async () => {
  const owner = await server.createUser();
  const project = await owner.createRecord('/projects');
  await createShare(owner, 'project', project, user);
  const { id } = await user.createRecord('/tasks', { projectId: project.id });
  await owner.deleteRecord('/tasks', id);

  await purgeDeletedRecords();

  expect(await owner.pullRecord('task', id)).toMatchObject({ id });
});

it('purges an event only after Google has received its deletion', async () => {
  const googleUser = await GoogleTestUser.createConnected(server);
  const event = await googleUser.createPushedEvent({ title: 'Dentist' });
  await googleUser.deleteLocalEvent(event);

  await purgeDeletedRecords(googleUser.api);
  await server.runDueJobs();
  await purgeDeletedRecords(googleUser.api);

  expect(await googleUser.listTitles()).toEqual({ local: [], remote: [] });
  expect(await googleUser.api.pullRecord('event', event.id)).toBeNull();
});
