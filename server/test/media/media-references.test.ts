import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { MEDIA_STORAGE } from '../../src/media/media-storage.js';
import { getStorageMb, listStoredFiles, uploadMedia } from '../support/media.js';
import { createShare } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let owner, image, project, note;
beforeEach(async () => {
  owner = await server.createUser();
  image = await uploadMedia(owner);
  project = await owner.createRecord('/projects');
  note = await owner.createRecord('/notes', { projectId: project.id, ...buildImageFields(image) });
});

const buildImageFields = media => ({ blocks: [{ type: 'image', imageId: media.id }] });
const requestUrl = (user, media) => user.http.get(`/media/${media.id}/url`);

async function runPurgeAfterDays(dayCount) {
  await server.database.query(
    'UPDATE media SET last_used_at = last_used_at - make_interval(days => $1)',
    [dayCount],
  );
  await server.runScheduledJob('purge_media');
}

describe('a collaborator', () => {
  let editor, share;
  beforeEach(async () => {
    editor = await server.createUser();
    share = await createShare(owner, 'project', project, editor);
  });

  it("reads the note's image", async () => {
    expect((await requestUrl(editor, image)).status).toBe(200);
  });

  it('cannot use an issued URL after the share ends', async () => {
    const { url } = (await requestUrl(editor, image)).body;

    await owner.deleteRecord('/shares', share.id);

    expect((await fetch(url)).status).toBe(404);
  });

  it('loses the image when the note is deleted', async () => {
    await owner.deleteRecord('/notes', note.id);

    expect((await requestUrl(editor, image)).status).toBe(404);
  });

  it('loses the image when the project is deleted', async () => {
    await owner.deleteRecord('/projects', project.id);

    expect((await requestUrl(editor, image)).status).toBe(404);
  });

  it('cannot reference the image from a note of their own', async () => {
    const response = await editor.http
      .patch(`/notes/${randomUUID()}`)
      .send(buildImageFields(image));

    expect(response.status).toBe(404);
  });

  it('cannot delete the image', async () => {
    expect((await editor.http.delete(`/media/${image.id}`)).status).toBe(404);
  });

  it('adds an image that the owner can read after the share ends', async () => {
    const editorImage = await uploadMedia(editor);
    await editor.updateRecord('/notes', note.id, buildImageFields(editorImage));

    await owner.deleteRecord('/shares', share.id);

    expect((await requestUrl(owner, editorImage)).status).toBe(200);
  });

  it.each([
    ['is removed', () => owner.deleteRecord('/shares', share.id)],
    ['becomes a viewer', () => owner.updateRecord('/shares', share.id, { role: 'viewer' })],
  ])('who %s cannot delete the image that they added', async (_description, changeShare) => {
    const editorImage = await uploadMedia(editor);
    await editor.updateRecord('/notes', note.id, buildImageFields(editorImage));
    await changeShare();

    await editor.http.delete(`/media/${editorImage.id}`);

    expect((await requestUrl(owner, editorImage)).status).toBe(200);
  });

  it('leaves the note editable when their account and its image are deleted', async () => {
    const fields = buildImageFields(await uploadMedia(editor));
    await editor.updateRecord('/notes', note.id, fields);

    await server.database.query('DELETE FROM users WHERE id = $1', [editor.id]);

    expect((await owner.http.patch(`/notes/${note.id}`).send(fields)).status).toBe(200);
  });
});

describe('the purge', () => {
  it('keeps referenced media', async () => {
    await runPurgeAfterDays(400);

    expect((await fetch(image.url)).status).toBe(200);
  });

  it('keeps the image of a note that can still be restored', async () => {
    await owner.deleteRecord('/notes', note.id);

    await runPurgeAfterDays(8);

    expect((await fetch(image.url)).status).toBe(200);
  });

  it('starts the grace period when the reference is dropped', async () => {
    await runPurgeAfterDays(400);
    await owner.updateRecord('/notes', note.id, { blocks: [] });

    await runPurgeAfterDays(6);

    expect((await fetch(image.url)).status).toBe(200);
  });

  it('removes the record, file and quota of unreferenced media', async () => {
    await owner.updateRecord('/notes', note.id, { blocks: [] });

    await runPurgeAfterDays(8);

    expect(await owner.pullRecord('media', image.id)).toBeNull();
    expect([listStoredFiles(server, owner), await getStorageMb(owner)]).toEqual([[], 0]);
  });

  it('removes the image of a purged note', async () => {
    await server.deleteAndExpireRecord(owner, '/notes', note.id);
    await server.runScheduledJob('purge_deleted_records');

    await runPurgeAfterDays(8);

    expect(listStoredFiles(server, owner)).toEqual([]);
  });

  it('does not make a stale edit with the purged image fail', async () => {
    const unusedImage = await uploadMedia(owner);
    await runPurgeAfterDays(8);

    const response = await owner.http
      .patch(`/notes/${note.id}`)
      .send(buildImageFields(unusedImage));

    expect(response.status).toBe(200);
  });
});

it('releases the file and quota of referenced media that its owner deletes', async () => {
  await owner.deleteRecord('/media', image.id);
  await server.runDueJobs();

  expect([listStoredFiles(server, owner), await getStorageMb(owner)]).toEqual([[], 0]);
});

it('does not restore deleted media', async () => {
  await owner.deleteRecord('/media', image.id);

  const media = await owner.updateRecord('/media', image.id, { deletedAt: null });

  expect(media.deletedAt).not.toBeNull();
});

it('keeps an uploaded file when its orphan check runs', async () => {
  await server.database.query(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     FROM graphile_worker.jobs WHERE task_identifier = 'delete_orphan_media_file'`,
  );

  await server.runDueJobs();

  expect(listStoredFiles(server, owner)).toHaveLength(1);
});

it("deletes all of one user's files and no others", async () => {
  const otherUser = await server.createUser();
  await uploadMedia(otherUser);

  await server.app.get(MEDIA_STORAGE).deleteUserFiles(owner.id);

  expect([owner, otherUser].map(user => listStoredFiles(server, user).length)).toEqual([0, 1]);
});
