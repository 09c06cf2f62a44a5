import { randomUUID } from 'node:crypto';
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

describe('list_tasks', () => {
  it('lists open tasks by default', async () => {
    await user.createRecord('/tasks', { title: 'Open' });
    await user.createRecord('/tasks', { title: 'Done', status: 'done' });

    expect(await listTitles(client, 'list_tasks')).toEqual(['Open']);
  });

  it('filters by due date', async () => {
    for (const dueDate of ['2027-03-01', '2027-03-02', '2027-03-03']) {
      await user.createRecord('/tasks', { title: dueDate, dueDate });
    }

    expect(
      await listTitles(client, 'list_tasks', { dueFrom: '2027-03-02', dueTo: '2027-03-02' }),
    ).toEqual(['2027-03-02']);
  });

  it('filters by project', async () => {
    const { id: projectId } = await user.createRecord('/projects');
    await user.createRecord('/tasks', { title: 'In the project', projectId });
    await user.createRecord('/tasks', { title: 'In the Inbox' });

    expect(await listTitles(client, 'list_tasks', { projectId })).toEqual(['In the project']);
  });

  it('returns each task once across pages', async () => {
    await Promise.all(['A', 'B', 'C'].map(title => user.createRecord('/tasks', { title })));

    expect((await listTitles(client, 'list_tasks', { limit: 2 })).toSorted()).toEqual([
      'A',
      'B',
      'C',
    ]);
  });

  it('continues truncated notes at nextTextOffset', async () => {
    const { id } = await user.createRecord('/tasks', { notes: `${'x'.repeat(300)}The end` });

    const preview = await callTool(client, 'list_tasks');
    const remainder = await callTool(client, 'list_tasks', {
      id,
      textOffset: preview.items[0].nextTextOffset,
    });

    expect(remainder.items).toMatchObject([{ notes: 'The end', nextTextOffset: null }]);
  });
});

describe('create_task', () => {
  it('delivers the task through sync', async () => {
    const fields = {
      title: 'Call the venue',
      dueDate: '2027-03-01',
      dueTime: '09:30',
      priority: 2,
    };

    const { task } = await callTool(client, 'create_task', fields);

    expect(await user.pullRecord('task', task.id)).toMatchObject(fields);
  });

  it.each([
    [{ title: ' ' }, 'title'],
    [{ dueDate: 'tomorrow' }, 'dueDate'],
    [{ due_date: '2027-03-01' }, 'due_date'],
    [{ assigneeAgentId: null }, 'assigneeAgentId'],
    [{ dueTime: '09:30' }, 'dueTime and repeatRule must be null when dueDate is null'],
    [{ dueDate: '2027-03-01', repeatRule: 'weekly' }, 'must be like daily, weekly:MO,WE'],
  ])('names the invalid argument of %j', async (fields, expectedText) => {
    expect(await getToolError(client, 'create_task', { title: 'Task', ...fields })).toContain(
      expectedText,
    );
  });
});

describe('update_task', () => {
  it('changes only the given fields', async () => {
    const { id } = await user.createRecord('/tasks', {
      title: 'Invoice',
      notes: 'Draft',
      priority: 2,
    });

    await callTool(client, 'update_task', { id, notes: null });

    expect(await user.pullRecord('task', id)).toMatchObject({
      title: 'Invoice',
      notes: null,
      priority: 2,
    });
  });

  it('creates nothing for an unknown id', async () => {
    const message = await getToolError(client, 'update_task', { id: randomUUID(), title: 'New' });

    expect(message).toMatch(/^not_found: .* list_tasks/);
    expect(await user.listRecords('/tasks')).toEqual([]);
  });

  it('refuses a deleted task', async () => {
    const { id } = await user.createRecord('/tasks');
    await user.deleteRecord('/tasks', id);

    expect(await getToolError(client, 'update_task', { id, title: 'New' })).toMatch(/^not_found/);
  });

  it.each([
    [{}, 'At least one field'],
    [{ deletedAt: '2027-01-01T00:00:00Z' }, 'deletedAt'],
  ])('refuses the fields %j', async (fields, expectedText) => {
    const { id } = await user.createRecord('/tasks');

    expect(await getToolError(client, 'update_task', { id, ...fields })).toContain(expectedText);
  });

  it('creates one successor when a repeating task is completed twice', async () => {
    const { id } = await user.createRecord('/tasks', {
      dueDate: '2027-03-01',
      repeatRule: 'daily',
    });

    await callTool(client, 'update_task', { id, status: 'done' });
    await callTool(client, 'update_task', { id, status: 'done' });

    expect(await user.listRecords('/tasks', { status: 'open' })).toMatchObject([
      { dueDate: '2027-03-02' },
    ]);
  });
});

describe('a parent with an open subtask', () => {
  let parent;
  let subtask;
  beforeEach(async () => {
    parent = await user.createRecord('/tasks');
    subtask = await user.createRecord('/tasks', { parentTaskId: parent.id });
  });

  it('stays open without completeSubtasks', async () => {
    const message = await getToolError(client, 'update_task', { id: parent.id, status: 'done' });

    expect(message).toContain('completeSubtasks: true');
    expect(await user.listRecords('/tasks', { status: 'done' })).toEqual([]);
  });

  it('is completed with its subtask when completeSubtasks is true', async () => {
    await callTool(client, 'update_task', {
      id: parent.id,
      status: 'done',
      completeSubtasks: true,
    });

    expect(await user.listRecords('/tasks', { status: 'done' })).toHaveLength(2);
  });

  it('refuses to move the subtask alone', async () => {
    const { id: projectId } = await user.createRecord('/projects');

    expect(await getToolError(client, 'update_task', { id: subtask.id, projectId })).toContain(
      'set parentTaskId to null',
    );
  });
});

describe("another user's project", () => {
  let owner;
  let project;
  let task;
  beforeEach(async () => {
    owner = await server.createUser();
    project = await owner.createRecord('/projects');
    task = await owner.createRecord('/tasks', { title: 'Poster', projectId: project.id });
  });

  it('is not listed for a non-member', async () => {
    expect(await listTitles(client, 'list_tasks', { projectId: project.id })).toEqual([]);
  });

  it('is not readable by id for a non-member', async () => {
    expect(await getToolError(client, 'list_tasks', { id: task.id })).toMatch(/^not_found/);
  });

  it('is listed for a viewer', async () => {
    await createShare(owner, 'project', project, user, 'viewer');

    expect(await listTitles(client, 'list_tasks')).toEqual(['Poster']);
  });

  it("refuses a viewer's update with a tool error", async () => {
    await createShare(owner, 'project', project, user, 'viewer');

    expect(await getToolError(client, 'update_task', { id: task.id, status: 'done' })).toMatch(
      /^forbidden: .* ask the project's owner/,
    );
  });

  it("delivers an editor's update to the owner", async () => {
    await createShare(owner, 'project', project, user, 'editor');

    await callTool(client, 'update_task', { id: task.id, title: 'Flyer' });

    expect(await owner.pullRecord('task', task.id)).toMatchObject({ title: 'Flyer' });
  });
});
