import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { PURGEABLE_COLLECTIONS } from '../support/collections.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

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

it.each(PURGEABLE_COLLECTIONS)(
  'keeps the %s whose deletion was queued for over 30 days',
  async (entityType, collectionPath) => {
    const { id } = await user.createRecord(collectionPath);
    const deletedAt = '2020-01-01T00:00:00.000Z';
    await user.pushMutations(
      buildMutation(entityType, id, { deletedAt }, { updatedAt: deletedAt }),
    );

    await server.runScheduledJob('purge_deleted_records');

    expect(await user.pullRecord(entityType, id)).toMatchObject({ deletedAt: expect.any(String) });
  },
);

it('replaces a future deletedAt with server time', async () => {
  const { deletedAt, updatedAt } = await user.updateRecord('/tasks', task.id, {
    deletedAt: '2099-01-01T00:00:00.000Z',
  });

  expect(deletedAt).toBe(updatedAt);
});

it('keeps the first deletedAt when a deletion is repeated', async () => {
  await user.deleteRecord('/tasks', task.id);
  const { deletedAt } = await user.pullRecord('task', task.id);

  await user.deleteRecord('/tasks', task.id);

  expect(await user.pullRecord('task', task.id)).toMatchObject({ deletedAt });
});

it('purges the tasks of an expired project from devices', async () => {
  await server.deleteAndExpireRecord(user, '/projects', project.id);

  await server.runScheduledJob('purge_deleted_records');

  expect(await user.pullRecord('task', task.id)).toBeNull();
});

it('purges the subtasks of an expired task from devices', async () => {
  const subtask = await user.createRecord('/tasks', { parentTaskId: task.id });
  await server.deleteAndExpireRecord(user, '/tasks', task.id);

  await server.runScheduledJob('purge_deleted_records');

  expect(await user.pullRecord('task', subtask.id)).toBeNull();
});

it('does not recreate a purged task', async () => {
  await server.deleteAndExpireRecord(user, '/tasks', task.id);
  await server.runScheduledJob('purge_deleted_records');

  const response = await user.http.patch(`/tasks/${task.id}`).send({ title: 'Stale edit' });

  expect(response.status).toBe(404);
});
