import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createShare, pullRecords, sendInvitation } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const IMAGE = Buffer.from('R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==', 'base64');
const INVITEE_EMAIL = 'invitee@example.test';

const getOutcome = response => (response.ok ? 'allowed' : response.body.code);

const REST_TRANSPORT = {
  listRecords: (user, entityType) => user.listRecords(`/${entityType}s`),
  writeRecord: async (user, entityType, id, fields) =>
    getOutcome(await user.http.patch(`/${entityType}s/${id}`).send(fields)),
  deleteRecord: async (user, entityType, id) =>
    getOutcome(await user.http.delete(`/${entityType}s/${id}`)),
};

async function pushFields(user, entityType, id, fields) {
  const [result] = await user.pushMutations(buildMutation(entityType, id, fields));
  return result.status === 'applied' ? 'allowed' : result.code;
}

const SYNC_TRANSPORT = {
  listRecords: pullRecords,
  writeRecord: pushFields,
  deleteRecord: (user, entityType, id) =>
    pushFields(user, entityType, id, { deletedAt: new Date().toISOString() }),
};

const server = useTestServer();

// Deleting, moving and sharing have the outcome in the last column.
describe.each`
  actorName                 | role        | read           | edit           | manage
  ${'owner'}                | ${null}     | ${'allowed'}   | ${'allowed'}   | ${'allowed'}
  ${'editor'}               | ${'editor'} | ${'allowed'}   | ${'allowed'}   | ${'forbidden'}
  ${'viewer'}               | ${'viewer'} | ${'allowed'}   | ${'forbidden'} | ${'forbidden'}
  ${'removed collaborator'} | ${'editor'} | ${'not_found'} | ${'not_found'} | ${'not_found'}
  ${'non-member'}           | ${null}     | ${'not_found'} | ${'not_found'} | ${'not_found'}
`('$actorName', ({ actorName, role, read, edit, manage }) => {
  let owner, actor, records;
  beforeAll(async () => {
    owner = await server.createUser();
    actor = actorName === 'owner' ? owner : await server.createUser();
  });

  async function createNoteWithImage(projectId) {
    const upload = await owner.http.post('/media').attach('file', IMAGE, 'pixel.gif').expect(201);
    const blocks = [{ type: 'image', imageId: upload.body.id }];
    return owner.createRecord('/notes', { projectId, blocks });
  }

  beforeEach(async () => {
    const project = await owner.createRecord('/projects');
    records = {
      project,
      task: await owner.createRecord('/tasks', { projectId: project.id }),
      projectNote: await createNoteWithImage(project.id),
      note: await createNoteWithImage(null),
    };
    for (const itemType of role ? ['project', 'note'] : []) {
      const share = await createShare(owner, itemType, records[itemType], actor, role);
      if (actorName === 'removed collaborator') {
        await owner.deleteRecord('/shares', share.id);
      }
    }
  });

  describe.each([
    ['REST', REST_TRANSPORT],
    ['sync', SYNC_TRANSPORT],
  ])('through %s', (_transportName, { listRecords, writeRecord, deleteRecord }) => {
    describe.each([
      ['project', 'project'],
      ['task', 'task'],
      ['projectNote', 'note'],
      ['note', 'note'],
    ])('on the %s', (recordName, entityType) => {
      it(`read is ${read}`, async () => {
        const ids = (await listRecords(actor, entityType)).map(record => record.id);

        expect(ids.includes(records[recordName].id)).toBe(read === 'allowed');
      });

      it(`edit is ${edit}`, async () => {
        const { id } = records[recordName];

        expect(await writeRecord(actor, entityType, id, { title: 'Edited' })).toBe(edit);
      });

      it(`delete is ${manage}`, async () => {
        expect(await deleteRecord(actor, entityType, records[recordName].id)).toBe(manage);
      });
    });

    it.each([
      ['task', 'task'],
      ['projectNote', 'note'],
      ['note', 'note'],
    ])(`moving the %s is ${manage}`, async (recordName, entityType) => {
      const { id: projectId } = await actor.createRecord('/projects');

      const outcome = await writeRecord(actor, entityType, records[recordName].id, { projectId });

      expect(outcome).toBe(manage);
    });

    it(`archiving the project is ${manage}`, async () => {
      const { id } = records.project;

      expect(await writeRecord(actor, 'project', id, { status: 'archived' })).toBe(manage);
    });

    it.each(['task', 'note'])(`creating a %s in the project is ${edit}`, async entityType => {
      const fields = { projectId: records.project.id };

      expect(await writeRecord(actor, entityType, randomUUID(), fields)).toBe(edit);
    });

    it("copying an image into the actor's own note is allowed only for the owner", async () => {
      const { blocks } = records.note;

      const outcome = await writeRecord(actor, 'note', randomUUID(), { blocks });

      expect(outcome).toBe(actorName === 'owner' ? 'allowed' : 'not_found');
    });
  });

  it.each(['projectNote', 'note'])(`downloading the %s's image is ${read}`, async recordName => {
    let response = await actor.http.get(`/media/${records[recordName].blocks[0].imageId}/url`);
    if (response.ok) {
      const { pathname, search } = new URL(response.body.url);
      response = await server.http.get(pathname + search).expect(IMAGE);
    }

    expect(getOutcome(response)).toBe(read);
  });

  describe.each(['project', 'note'])('on the shares of the %s', itemType => {
    const createOtherShare = () =>
      createShare(owner, itemType, records[itemType], { email: INVITEE_EMAIL }, 'viewer');

    it(`re-sharing is ${manage}`, async () => {
      const response = await sendInvitation(actor, itemType, records[itemType], INVITEE_EMAIL);

      expect(getOutcome(response)).toBe(manage);
    });

    it('re-sharing through sync is validation_failed', async () => {
      const itemId = records[itemType].id;
      const fields = { itemType, itemId, email: INVITEE_EMAIL, role: 'editor' };

      expect(await pushFields(actor, 'share', randomUUID(), fields)).toBe('validation_failed');
    });

    it(`changing a role is ${manage}`, async () => {
      const { id } = await createOtherShare();

      const response = await actor.http.patch(`/shares/${id}`).send({ role: 'editor' });

      expect(getOutcome(response)).toBe(manage);
    });

    it(`removing another member is ${manage}`, async () => {
      const { id } = await createOtherShare();

      expect(getOutcome(await actor.http.delete(`/shares/${id}`))).toBe(manage);
    });
  });
});

describe('a viewer of a project', () => {
  let owner, viewer, project, share;
  beforeEach(async () => {
    owner = await server.createUser();
    viewer = await server.createUser();
    project = await owner.createRecord('/projects');
    share = await createShare(owner, 'project', project, viewer, 'viewer');
  });

  it('receives 403 for changing their own role', async () => {
    const response = await viewer.http.patch(`/shares/${share.id}`).send({ role: 'editor' });

    expect(response.status).toBe(403);
  });

  it('can edit a note of the project that is shared with them as editor', async () => {
    const note = await owner.createRecord('/notes', { projectId: project.id });
    await createShare(owner, 'note', note, viewer, 'editor');

    expect(await pushFields(viewer, 'note', note.id, { title: 'Edited' })).toBe('allowed');
  });
});
