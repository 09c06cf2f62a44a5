import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser();
});

const buildParagraphs = count =>
  Array.from({ length: count }, () => ({ type: 'paragraph', text: 'a' }));

it('creates a note with defaults for omitted fields', async () => {
  const note = await user.createRecord('/notes');

  expect(note).toMatchObject({ ownerId: user.id, projectId: null, title: '', blocks: [] });
});

it('lists only the notes of the requested project', async () => {
  const project = await user.createRecord('/projects');
  await user.createRecord('/notes', { title: 'Inside', projectId: project.id });
  await user.createRecord('/notes', { title: 'Outside' });

  expect(await user.listRecords('/notes', { projectId: project.id })).toMatchObject([
    { title: 'Inside' },
  ]);
});

it("returns 404 for a create in another user's project", async () => {
  const project = await (await server.createUser()).createRecord('/projects');

  const response = await user.http.patch(`/notes/${randomUUID()}`).send({ projectId: project.id });

  expect(response.status).toBe(404);
});

describe('blocks', () => {
  it('replaces missing and duplicate ids', async () => {
    const blocks = [
      { id: 'a', type: 'heading' },
      { id: 'a', type: 'paragraph' },
      { type: 'paragraph' },
    ];

    const note = await user.createRecord('/notes', { blocks });

    expect(note.blocks.map(block => block.id.length)).toEqual([1, 36, 36]);
  });

  it('removes characters that PostgreSQL cannot store', async () => {
    const note = await user.createRecord('/notes', {
      blocks: [{ type: 'paragraph', text: 'a\0b\ud800' }],
    });

    expect(note.blocks[0].text).toBe('ab\ufffd');
  });

  it('accepts 2,000 blocks', async () => {
    const note = await user.createRecord('/notes', { blocks: buildParagraphs(2000) });

    expect(note.blocks).toHaveLength(2000);
  });

  it.each([
    ['2,001 blocks', buildParagraphs(2001), '2000'],
    ['over 500 kB of UTF-8', [{ type: 'paragraph', text: 'я'.repeat(260_000) }], '500 kB'],
    ['an unknown type', [{ type: 'table' }], 'blocks.0.type'],
    ['an image without imageId', [{ type: 'image' }], 'imageId'],
  ])('returns 400 for %s', async (_name, blocks, expectedDetail) => {
    const response = await user.http.patch(`/notes/${randomUUID()}`).send({ blocks });

    expect(response.body).toMatchObject({
      status: 400,
      detail: expect.stringContaining(expectedDetail),
    });
  });
});

describe('deletion', () => {
  let project, note;
  beforeEach(async () => {
    project = await user.createRecord('/projects');
    note = await user.createRecord('/notes', { projectId: project.id });
  });

  it('hides a deleted note', async () => {
    await user.deleteRecord('/notes', note.id);

    expect(await user.listRecords('/notes')).toEqual([]);
  });

  it('hides the notes of a deleted project', async () => {
    await user.deleteRecord('/projects', project.id);

    expect(await user.listRecords('/notes')).toEqual([]);
  });

  it('purges an expired note from devices', async () => {
    await server.deleteAndExpireRecord(user, '/notes', note.id);

    await server.runScheduledJob('purge_deleted_records');

    expect(await user.pullRecord('note', note.id)).toBeNull();
  });

  it('purges the notes of an expired project from devices', async () => {
    await server.deleteAndExpireRecord(user, '/projects', project.id);

    await server.runScheduledJob('purge_deleted_records');

    expect(await user.pullRecord('note', note.id)).toBeNull();
  });
});
