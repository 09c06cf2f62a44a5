import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser();
});

const patchTask = (fields, id = randomUUID()) => user.http.patch(`/tasks/${id}`).send(fields);

describe('PATCH /tasks/:id', () => {
  it('creates a task with defaults for omitted fields', async () => {
    const task = await user.createRecord('/tasks', { title: 'Buy milk' });

    expect(task).toMatchObject({
      title: 'Buy milk',
      ownerId: user.id,
      status: 'todo',
      priority: 0,
      dueDate: null,
    });
  });

  it('ignores server-only fields', async () => {
    const task = await user.createRecord('/tasks', {
      ownerId: randomUUID(),
      completedAt: '2026-01-01T00:00:00Z',
    });

    expect(task).toMatchObject({ ownerId: user.id, completedAt: null });
  });

  it('strips NUL and repairs a lone surrogate', async () => {
    await user.createRecord('/tasks', { title: 'a\0b\ud800' });

    expect(await user.listRecords('/tasks')).toMatchObject([{ title: 'ab\ufffd' }]);
  });

  it('sets completedAt to the time of the edit', async () => {
    const task = await user.createRecord('/tasks', {
      status: 'done',
      updatedAt: '2026-03-01T12:00:00+03:00',
    });

    expect(task.completedAt).toBe('2026-03-01T09:00:00.000Z');
  });

  it.each([
    ['title', { title: 'x'.repeat(501) }],
    ['priority', { priority: 4 }],
    ['dueDate', { dueDate: '2027-02-30' }],
    ['dueDate', { dueDate: '0000-01-01' }],
    ['dueTime', { dueTime: '09:00' }],
    ['repeatRule', { dueDate: '2027-02-01', repeatRule: 'monthly:32' }],
    ['updatedAt', { updatedAt: 'yesterday' }],
  ])('returns 400 that names an invalid %s', async (fieldName, fields) => {
    expect((await patchTask(fields)).body).toMatchObject({
      status: 400,
      detail: expect.stringContaining(fieldName),
    });
  });

  it('returns 413 for a body over 2 MB', async () => {
    expect((await patchTask({ notes: 'x'.repeat(2_100_000) })).body).toMatchObject({
      status: 413,
      code: 'body_too_large',
    });
  });

  it('returns 400 for malformed JSON', async () => {
    const response = await user.http.patch(`/tasks/${randomUUID()}`).type('json').send('{"title":');

    expect(response.body.code).toBe('validation_failed');
  });
});

describe('GET /tasks', () => {
  it('continues after nextCursor', async () => {
    const ids = [randomUUID(), randomUUID(), randomUUID()].sort();
    await Promise.all(ids.map(id => patchTask({}, id)));
    const firstPage = await user.http.get('/tasks').query({ limit: 2 });

    const secondPage = await user.http
      .get('/tasks')
      .query({ limit: 2, cursor: firstPage.body.nextCursor });

    expect(secondPage.body).toMatchObject({ items: [{ id: ids[2] }], nextCursor: null });
  });
});

describe('subtasks', () => {
  it("takes the parent's project", async () => {
    const project = await user.createRecord('/projects');
    const parent = await user.createRecord('/tasks', { projectId: project.id });

    const subtask = await user.createRecord('/tasks', { parentTaskId: parent.id });

    expect(subtask.projectId).toBe(project.id);
  });

  it('moves with the parent', async () => {
    const project = await user.createRecord('/projects');
    const parent = await user.createRecord('/tasks');
    const subtask = await user.createRecord('/tasks', { parentTaskId: parent.id });

    await patchTask({ projectId: project.id }, parent.id);

    expect((await user.pullRecord('task', subtask.id)).projectId).toBe(project.id);
  });

  it('is completed with the parent', async () => {
    const parent = await user.createRecord('/tasks');
    const subtask = await user.createRecord('/tasks', { parentTaskId: parent.id });

    await patchTask({ status: 'done' }, parent.id);

    expect((await user.pullRecord('task', subtask.id)).status).toBe('done');
  });

  it('stays open if it was added after an offline completion of the parent', async () => {
    const parent = await user.createRecord('/tasks', { updatedAt: '2026-01-01T09:00:00Z' });
    const subtask = await user.createRecord('/tasks', {
      parentTaskId: parent.id,
      updatedAt: '2026-01-01T11:00:00Z',
    });

    await patchTask({ status: 'done', updatedAt: '2026-01-01T10:00:00Z' }, parent.id);

    expect((await user.pullRecord('task', subtask.id)).status).toBe('todo');
  });

  it('returns 400 for a subtask of a subtask', async () => {
    const parent = await user.createRecord('/tasks');
    const subtask = await user.createRecord('/tasks', { parentTaskId: parent.id });

    expect((await patchTask({ parentTaskId: subtask.id })).status).toBe(400);
  });

  it('returns 400 when a task with subtasks becomes a subtask', async () => {
    const parent = await user.createRecord('/tasks');
    await user.createRecord('/tasks', { parentTaskId: parent.id });
    const otherTask = await user.createRecord('/tasks');

    expect((await patchTask({ parentTaskId: otherTask.id }, parent.id)).status).toBe(400);
  });

  it('returns 400 when a task becomes its own parent', async () => {
    const task = await user.createRecord('/tasks');

    expect((await patchTask({ parentTaskId: task.id }, task.id)).status).toBe(400);
  });
});
