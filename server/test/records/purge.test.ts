import { beforeEach, describe, expect, it } from 'vitest';
import { createBooking, createLink } from '../support/booking-fixtures.js';
import { PURGEABLE_COLLECTIONS } from '../support/collections.js';
import { GoogleTestUser } from '../support/google-test-user.js';
import { getStorageMb, listStoredFiles } from '../support/media.js';
import { createShare } from '../support/shares.js';
import { createTestBase } from '../support/test-base.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let base;
let user;

beforeEach(async () => {
  base = await createTestBase(server);
  user = base.user;
});

const purgeDeletedRecords = (owner = user) =>
  owner.http.delete('/account/deleted-records').expect(204);

it.each(PURGEABLE_COLLECTIONS)(
  'purges a deleted %s at once',
  async (entityType, collectionPath) => {
    const { id } = await user.createRecord(collectionPath);
    await user.deleteRecord(collectionPath, id);

    await purgeDeletedRecords();

    expect(await user.pullRecord(entityType, id)).toBeNull();
  },
);

it('releases the quota of a deleted item', async () => {
  await user.deleteRecord('/knowledge-items', (await base.addFile('menu.txt', 'Soup')).id);

  await purgeDeletedRecords();

  expect(await getStorageMb(user)).toBe(0);
});

it('deletes the file of a deleted item', async () => {
  await user.deleteRecord('/knowledge-items', (await base.addFile('menu.txt', 'Soup')).id);

  await purgeDeletedRecords();
  await server.runDueJobs();

  expect(listStoredFiles(server, user)).toEqual([]);
});

it("removes a deleted note's text from the search index", async () => {
  const { id } = await user.createRecord('/notes', { title: 'Diagnosis' });
  await server.runDueJobs();
  await user.deleteRecord('/notes', id);

  await purgeDeletedRecords();
  await server.runDueJobs();

  expect(
    await server.database.query('SELECT text FROM search_chunks WHERE entity_id = $1', [id]),
  ).toEqual([]);
});

it("keeps another user's ended booking", async () => {
  const owner = await server.createUser();
  const { id } = await createBooking(server, await createLink(owner));
  await server.database.query(
    `UPDATE bookings SET link_id = NULL, end_at = '2026-01-01' WHERE id = $1`,
    [id],
  );

  await purgeDeletedRecords();

  expect(await owner.pullRecord('booking', id)).toMatchObject({ id });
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

describe('a deleted event that Google still has', () => {
  let googleUser, event;
  beforeEach(async () => {
    googleUser = await GoogleTestUser.createConnected(server);
    event = await googleUser.createPushedEvent({ title: 'Dentist' });
    await googleUser.deleteLocalEvent(event);
    await purgeDeletedRecords(googleUser.api);
    await server.runDueJobs();
  });

  it('is deleted at Google despite an earlier purge', async () => {
    expect(await googleUser.listTitles()).toEqual({ local: [], remote: [] });
  });

  it('is purged once Google has received its deletion', async () => {
    await purgeDeletedRecords(googleUser.api);

    expect(await googleUser.api.pullRecord('event', event.id)).toBeNull();
  });
});
