import { beforeEach, expect, it } from 'vitest';
import { createShare } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let owner, editor, note, imageBlock;
beforeEach(async () => {
  owner = await server.createUser();
  editor = await server.createUser();
  imageBlock = await createImageBlock(owner);
  note = await owner.createRecord('/notes', { blocks: [imageBlock] });
  await createShare(owner, 'note', note, editor);
});

async function createImageBlock(user) {
  return { type: 'image', imageId: (await user.createRecord('/media', { kind: 'image' })).id };
}

async function listMediaAfterPurge() {
  await server.database.query("UPDATE media SET last_used_at = now() - interval '1 year'");
  await server.runScheduledJob('purge_media');
  return owner.listRecords('/media');
}

it('returns 404 for an image that the writer cannot read', async () => {
  const blocks = [await createImageBlock(owner)];

  const response = await editor.http.patch(`/notes/${note.id}`).send({ blocks });

  expect(response.status).toBe(404);
});

it('returns 404 for such an image in blocks that lose the merge', async () => {
  const blocks = [await createImageBlock(owner)];

  const response = await editor.http
    .patch(`/notes/${note.id}`)
    .send({ blocks, baseVersionId: note.versionId, updatedAt: '2026-01-01T00:00:00Z' });

  expect(response.status).toBe(404);
});

it("lets an editor undo the removal of the owner's image", async () => {
  await editor.updateRecord('/notes', note.id, { blocks: [] });

  const restoredNote = await editor.updateRecord('/notes', note.id, { blocks: [imageBlock] });

  expect(restoredNote.blocks).toMatchObject([imageBlock]);
});

it('keeps an image that only an overridden version contains', async () => {
  await owner.updateRecord('/notes', note.id, { blocks: [imageBlock, { type: 'paragraph' }] });
  await editor.updateRecord('/notes', note.id, { blocks: [], baseVersionId: note.versionId });

  expect(await listMediaAfterPurge()).toMatchObject([{ id: imageBlock.imageId }]);
});

it('releases the images of a purged note', async () => {
  await server.deleteAndExpireRecord(owner, '/notes', note.id);

  await server.runScheduledJob('purge_deleted_records');

  expect(await listMediaAfterPurge()).toEqual([]);
});
