import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const EXPIRED_DELETION = { deletedAt: '2026-01-01T00:00:00Z' };

const server = useTestServer();
let user, project, task;
beforeEach(async () => {
  user = await server.createUser();
  project = await user.createRecord('/projects');
  task = await user.createRecord('/tasks', { projectId: project.id });
});

it('hides the tasks of a deleted project', async () => {
  await user.deleteRecord('/projects', project.id);

  expect(await user.listRecords('/tasks')).toEqual([]);
});

it('restores the tasks with their project', async () => {
  await user.deleteRecord('/projects', project.id);

  await user.updateRecord('/projects', project.id, { deletedAt: null });

  expect(await user.listRecords('/tasks')).toMatchObject([{ id: task.id }]);
});

it('returns 404 for a create in a deleted project', async () => {
  await user.deleteRecord('/projects', project.id);

  const response = await user.http.patch(`/tasks/${randomUUID()}`).send({ projectId: project.id });

  expect(response.status).toBe(404);
});

it('returns 404 for a create under a deleted task', async () => {
  await user.deleteRecord('/tasks', task.id);

  const response = await user.http.patch(`/tasks/${randomUUID()}`).send({ parentTaskId: task.id });

  expect(response.status).toBe(404);
});

it('keeps a task that was deleted less than 30 days ago', async () => {
  await user.deleteRecord('/tasks', task.id);

  await server.runScheduledJob('purge_deleted_records');

  expect(await user.pullRecord('task', task.id)).toMatchObject({ id: task.id });
});

it('purges the tasks of an expired project from devices', async () => {
  await user.updateRecord('/projects', project.id, EXPIRED_DELETION);

  await server.runScheduledJob('purge_deleted_records');

  expect(await user.pullRecord('task', task.id)).toBeNull();
});

it('purges the subtasks of an expired task from devices', async () => {
  const subtask = await user.createRecord('/tasks', { parentTaskId: task.id });
  await user.updateRecord('/tasks', task.id, EXPIRED_DELETION);

  await server.runScheduledJob('purge_deleted_records');

  expect(await user.pullRecord('task', subtask.id)).toBeNull();
});

it('does not recreate a purged task', async () => {
  await user.updateRecord('/tasks', task.id, EXPIRED_DELETION);
  await server.runScheduledJob('purge_deleted_records');

  const response = await user.http.patch(`/tasks/${task.id}`).send({ title: 'Stale edit' });

  expect(response.status).toBe(404);
});
