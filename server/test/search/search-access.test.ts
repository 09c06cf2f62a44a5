import { beforeEach, describe, expect, it } from 'vitest';
import { getKnowledgeAttachmentId } from '../../src/domain/knowledge.js';
import { MAX_POSTING_COUNT } from '../../src/search/plan-candidates.js';
import { scriptInvalidReplyAfter } from '../support/model-replies.js';
import { createSearchFixtures, createTextNote } from '../support/search-fixtures.js';
import { createShare } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const { createIndexedItem, findResults, findTitles } = createSearchFixtures(server);
let owner;
let collaborator;
let project;
beforeEach(async () => {
  owner = await server.createUser();
  collaborator = await server.createUser();
  project = await owner.createRecord('/projects', { title: 'Workshop' });
});

async function createNoteItem(user, note) {
  const base = await user.createRecord('/knowledge-bases');
  return user.createRecord('/knowledge-items', {
    baseId: base.id,
    type: 'note',
    title: note.title,
    noteId: note.id,
  });
}

describe('deletion', () => {
  describe('a deleted project with a task and a note', () => {
    beforeEach(async () => {
      await owner.createRecord('/tasks', { title: 'Workshop poster', projectId: project.id });
      await createTextNote(owner, 'Outline', 'workshop', { projectId: project.id });
      await owner.deleteRecord('/projects', project.id);
    });

    it('is hidden with both', async () => {
      expect(await findResults(owner, 'workshop')).toEqual([]);
    });

    it('is found with both after it is restored', async () => {
      await owner.updateRecord('/projects', project.id, { deletedAt: null });

      expect(await findResults(owner, 'workshop')).toHaveLength(3);
    });
  });

  it('hides the subtasks of a deleted task', async () => {
    const parent = await owner.createRecord('/tasks', { title: 'Venue' });
    await owner.createRecord('/tasks', { title: 'Venue deposit', parentTaskId: parent.id });

    await owner.deleteRecord('/tasks', parent.id);

    expect(await findResults(owner, 'venue')).toEqual([]);
  });

  it('hides the successor that reopening a repeating task removes', async () => {
    const task = await owner.createRecord('/tasks', {
      title: 'Water plants',
      dueDate: '2027-01-12',
      repeatRule: 'daily',
    });
    await owner.updateRecord('/tasks', task.id, { status: 'done' });
    expect(await findResults(owner, 'plants')).toHaveLength(2);

    await owner.updateRecord('/tasks', task.id, { status: 'todo' });

    expect(await findResults(owner, 'plants')).toMatchObject([{ entityId: task.id }]);
  });

  it.each([
    ['item', '/knowledge-items', 'id'],
    ['base', '/knowledge-bases', 'baseId'],
  ])('hides the text of a deleted %s', async (_name, collectionPath, idField) => {
    const item = await createIndexedItem(owner, { passages: [{ text: 'deposit' }] });

    await owner.deleteRecord(collectionPath, item[idField]);

    expect(await findResults(owner, 'deposit')).toEqual([]);
  });
});

describe('sharing', () => {
  it("finds the shared records of another user, and none of that user's others", async () => {
    await createShare(owner, 'project', project, collaborator, 'viewer');
    await createShare(
      owner,
      'note',
      await createTextNote(owner, 'Shared note', 'deposit'),
      collaborator,
    );
    await owner.createRecord('/tasks', { title: 'Shared deposit', projectId: project.id });
    await owner.createRecord('/tasks', { title: 'Private deposit' });
    await createTextNote(owner, 'Private note', 'deposit');
    await createIndexedItem(owner, { title: 'Private deposit.pdf' });
    await owner.createRecord('/events', {
      title: 'Private deposit call',
      projectId: project.id,
      start: '2027-01-12',
      end: '2027-01-13',
      isAllDay: true,
    });

    expect((await findTitles(collaborator, 'deposit')).sort()).toEqual([
      'Shared deposit',
      'Shared note',
    ]);
  });

  it('hides a project whose share was revoked', async () => {
    const share = await createShare(owner, 'project', project, collaborator);
    expect(await findTitles(collaborator, 'workshop')).toEqual(['Workshop']);

    await owner.deleteRecord('/shares', share.id);

    expect(await findTitles(collaborator, 'workshop')).toEqual([]);
  });

  it('hides a task that was moved out of the shared project', async () => {
    await createShare(owner, 'project', project, collaborator);
    const task = await owner.createRecord('/tasks', { title: 'Deposit', projectId: project.id });
    await server.runDueJobs();

    await owner.updateRecord('/tasks', task.id, { projectId: null });

    expect(await findTitles(collaborator, 'deposit')).toEqual([]);
  });

  it("finds a task for the project's owner after an editor moves it there", async () => {
    await createShare(owner, 'project', project, collaborator);
    const task = await collaborator.createRecord('/tasks', { title: 'Deposit' });
    await server.runDueJobs();

    await collaborator.updateRecord('/tasks', task.id, { projectId: project.id });

    expect(await findTitles(owner, 'deposit')).toEqual(['Deposit']);
  });
});

describe('bases', () => {
  it("returns 404 for another user's base", async () => {
    const { baseId } = await createIndexedItem(owner, { title: 'Deposit' });

    expect(
      (await collaborator.http.post('/search').send({ query: 'deposit', baseId })).status,
    ).toBe(404);
  });

  it('returns a note that is also a knowledge item once', async () => {
    const item = await createNoteItem(owner, await createTextNote(owner, 'Budget', 'deposit'));

    expect(await findResults(owner, 'deposit')).toMatchObject([{ entityType: 'note' }]);
    expect(await findResults(owner, 'deposit', item.baseId)).toMatchObject([{ entityId: item.id }]);
  });

  it('hides the item of a note in a deleted project', async () => {
    const item = await createNoteItem(
      owner,
      await createTextNote(owner, 'Budget', 'deposit', { projectId: project.id }),
    );
    await server.runDueJobs();

    await owner.deleteRecord('/projects', project.id);

    expect(await findResults(owner, 'deposit', item.baseId)).toEqual([]);
  });
});

describe('a word in more chunks than one search reads', () => {
  beforeEach(async () => {
    const passages = Array.from({ length: MAX_POSTING_COUNT + 1 }, (_, page) => ({
      text: 'deposit',
      page,
    }));
    await createIndexedItem(owner, { title: 'Invoice', passages });
  });

  it.each(['deposit', 'deposit invoice'])('is found in another base with "%s"', async query => {
    const { baseId } = await createIndexedItem(owner, {
      title: 'Terms',
      passages: [{ text: 'deposit' }],
    });

    expect(await findTitles(owner, query, baseId)).toEqual(['Terms']);
  });

  it('is found in a shared note', async () => {
    await createShare(owner, 'note', await createTextNote(owner, 'Terms', 'deposit'), collaborator);

    expect(await findTitles(collaborator, 'deposit')).toEqual(['Terms']);
  });

  it('is found in a title', async () => {
    await owner.createRecord('/tasks', { title: 'Send the deposit' });

    expect(await findTitles(owner, 'deposit')).toContain('Send the deposit');
  });
});

describe('Plan with AI', () => {
  async function attachItem(user, fields) {
    const { baseId } = await createIndexedItem(user, fields);
    const attachmentId = getKnowledgeAttachmentId(baseId, 'project', project.id);
    await user.updateRecord('/knowledge-attachments', attachmentId, {
      baseId,
      targetType: 'project',
      targetId: project.id,
    });
  }

  async function getSentExcerpts(aiConsentCategories) {
    await owner.http.patch('/account').send({ aiConsentCategories }).expect(200);
    await owner.http
      .post('/ai/project-plan')
      .send({ goal: 'Book a venue', projectId: project.id })
      .expect(200);
    return JSON.parse(server.fakes.ai.chatRequests[0].messages[1].content).knowledgeExcerpts;
  }

  const passages = [{ text: 'The venue needs a deposit.' }];

  it("sends excerpts only from the requester's own attached bases", async () => {
    await createShare(owner, 'project', project, collaborator);
    await attachItem(owner, { title: 'Contract', passages });
    await attachItem(collaborator, { title: 'Attached by an editor', passages });
    await createIndexedItem(owner, { title: 'Not attached', passages });

    expect(await getSentExcerpts(['tasks', 'knowledge'])).toEqual([
      { title: 'Contract', ...passages[0] },
    ]);
  });

  it('does not resend an excerpt after its category is withdrawn', async () => {
    const setConsent = aiConsentCategories =>
      owner.http.patch('/account').send({ aiConsentCategories });
    await attachItem(owner, { type: 'audio', passages });
    await setConsent(['tasks', 'knowledge', 'audio']);
    scriptInvalidReplyAfter(server, () => setConsent(['tasks', 'knowledge']));

    await owner.http.post('/ai/project-plan').send({ goal: 'Book a venue', projectId: project.id });

    expect(server.fakes.ai.chatRequests).toHaveLength(1);
  });

  it.each([
    ['document', 'knowledge', ['tasks']],
    ['audio', 'audio', ['tasks', 'knowledge']],
  ])('leaves out an item of type %s without consent to %s', async (type, _category, categories) => {
    await attachItem(owner, { type, passages });

    expect(await getSentExcerpts(categories)).toBeUndefined();
  });
});
