import { beforeEach, describe, expect, it } from 'vitest';
import {
  callTool,
  connectClient,
  createMcpToken,
  getToolError,
  listTitles,
} from '../support/mcp-client.js';
import { createShare } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user;
let client;
beforeEach(async () => {
  user = await server.createUser();
  client = await connectClient(await createMcpToken(user));
});

const createRecords = (collectionPath, records) =>
  Promise.all(records.map(fields => user.createRecord(collectionPath, fields)));

async function createSharedProject() {
  const owner = await server.createUser();
  const project = await owner.createRecord('/projects', { title: 'Shared' });
  await createShare(owner, 'project', project, user);
  return { owner, projectId: project.id };
}

describe('list_tasks', () => {
  it.each([1, 50])('orders open tasks by due time, then priority, with limit %i', async limit => {
    await createRecords('/tasks', [
      { title: 'Undated' },
      { title: 'Undated, high', priority: 3 },
      { title: '2 March', dueDate: '2027-03-02', priority: 3 },
      { title: '1 March', dueDate: '2027-03-01' },
      { title: '1 March, low', dueDate: '2027-03-01', priority: 1 },
      { title: '1 March, 23:59', dueDate: '2027-03-01', dueTime: '23:59' },
    ]);

    expect(await listTitles(client, 'list_tasks', { limit })).toEqual([
      '1 March, 23:59',
      '1 March, low',
      '1 March',
      '2 March',
      'Undated, high',
      'Undated',
    ]);
  });

  it('lists the most recently completed task first', async () => {
    await createRecords('/tasks', [
      { title: 'May', status: 'done', updatedAt: '2020-05-01T00:00:00Z' },
      { title: 'July', status: 'done', updatedAt: '2020-07-01T00:00:00Z' },
      { title: 'June', status: 'done', updatedAt: '2020-06-01T00:00:00Z' },
    ]);

    expect(await listTitles(client, 'list_tasks', { status: 'done', limit: 1 })).toEqual([
      'July',
      'June',
      'May',
    ]);
  });

  it('sorts shared tasks among own ones', async () => {
    const { owner, projectId } = await createSharedProject();
    await owner.createRecord('/tasks', { title: 'Shared', dueDate: '2027-03-02', projectId });
    await createRecords('/tasks', [{ title: 'First', dueDate: '2027-03-01' }, { title: 'Last' }]);

    expect(await listTitles(client, 'list_tasks', { limit: 2 })).toEqual([
      'First',
      'Shared',
      'Last',
    ]);
  });

  it('omits undated tasks with dueFrom', async () => {
    await createRecords('/tasks', [
      { title: 'Dated', dueDate: '2027-03-01' },
      { title: 'Undated' },
    ]);

    expect(await listTitles(client, 'list_tasks', { dueFrom: '2027-03-01' })).toEqual(['Dated']);
  });

  it.each([{ status: 'done' }, { deletedAt: '2020-01-01T00:00:00Z' }, { dueDate: '2027-01-01' }])(
    'continues after the task at the cursor gets %j',
    async fields => {
      const [, secondTask] = await createRecords('/tasks', [
        { dueDate: '2027-03-01' },
        { dueDate: '2027-03-02' },
        { dueDate: '2027-03-03' },
      ]);
      const { nextCursor } = await callTool(client, 'list_tasks', { limit: 2 });
      await user.updateRecord('/tasks', secondTask.id, fields);

      const { items } = await callTool(client, 'list_tasks', { cursor: nextCursor });

      expect(items).toMatchObject([{ dueDate: '2027-03-03' }]);
    },
  );

  it.each(['', 'next', '2027-02-31_09:00_0_6f1d2c9e-3b7a-4c58-9e21-0a4b5c6d7e8f'])(
    'refuses the cursor "%s"',
    async cursor => {
      expect(await getToolError(client, 'list_tasks', { cursor })).toMatch(
        /^validation_failed: cursor must be the nextCursor/,
      );
    },
  );
});

describe('list_notes', () => {
  it('lists the most recently edited note first', async () => {
    const { owner, projectId } = await createSharedProject();
    await owner.createRecord('/notes', {
      title: 'Shared',
      projectId,
      updatedAt: '2020-07-01T00:00:00Z',
    });
    const [oldestNote] = await createRecords('/notes', [
      { title: 'May', updatedAt: '2020-05-01T00:00:00Z' },
      { title: 'June', updatedAt: '2020-06-01T00:00:00Z' },
    ]);

    await user.updateRecord('/notes', oldestNote.id, { title: 'Edited' });

    expect(await listTitles(client, 'list_notes', { limit: 1 })).toEqual([
      'Edited',
      'Shared',
      'June',
    ]);
  });

  it('lists a note once that is shared both directly and through its project', async () => {
    const { owner, projectId } = await createSharedProject();
    const note = await owner.createRecord('/notes', { title: 'Prices', projectId });
    await createShare(owner, 'note', note, user);

    expect(await listTitles(client, 'list_notes')).toEqual(['Prices']);
  });
});

describe('list_projects', () => {
  it('lists only own and shared projects', async () => {
    const { owner } = await createSharedProject();
    await owner.createRecord('/projects', { title: 'Private' });
    await user.createRecord('/projects', { title: 'Own' });

    expect((await listTitles(client, 'list_projects')).toSorted()).toEqual(['Own', 'Shared']);
  });

  it.each([
    [{ limit: 1 }, ['Новый сайт', '100% recycled', 'Old site']],
    [{ status: 'active' }, ['Новый сайт', '100% recycled']],
    [{ status: 'archived' }, ['Old site']],
    [{ titleContains: 'САЙТ' }, ['Новый сайт']],
    [{ titleContains: '%' }, ['100% recycled']],
  ])('with %j lists %j', async (input, expectedTitles) => {
    await createRecords('/projects', [
      { title: 'Old site', status: 'archived', updatedAt: '2020-05-01T00:00:00Z' },
      { title: 'Новый сайт', updatedAt: '2020-07-01T00:00:00Z' },
      { title: '100% recycled', updatedAt: '2020-06-01T00:00:00Z' },
    ]);

    expect(await listTitles(client, 'list_projects', input)).toEqual(expectedTitles);
  });
});
