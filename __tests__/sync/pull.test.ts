import { getSuccessorId } from '../../server/src/domain/repeats';
import { completeTask, createTask, updateTask } from '../../src/store/tasks/taskActions';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildTask } from '../../test-support/factories';
import { openTestWorkspace, runSync } from '../../test-support/openTestWorkspace';

const task = buildTask({ dueDate: '2027-02-01', repeatRule: 'weekly:MO' });
let api, device;
beforeEach(async () => {
  api = createFakeApi({ records: { task: [task] } });
  device = await openTestWorkspace(api);
});

describe('pull', () => {
  it('delivers an edit to a second device', async () => {
    const secondDevice = await openTestWorkspace(api);

    updateTask(device.store, task.id, { title: 'Renamed' });
    await runSync();

    expect(secondDevice.listRecords('task')).toMatchObject([{ title: 'Renamed' }]);
  });

  it('reapplies a pending mutation over a pulled record', async () => {
    api.scriptReply('POST /sync', () => new Promise(() => undefined));
    updateTask(device.store, task.id, { title: 'Local title' });

    api.setRecord('task', { ...task, priority: 3 });
    await runSync();

    expect(device.listRecords('task')).toMatchObject([{ title: 'Local title', priority: 3 }]);
  });

  it('ignores a push response that is older than a pulled change', async () => {
    api.scriptReply('POST /sync', async ({ body }) => {
      api.setRecord('task', { ...task, title: 'Pushed' });
      api.setRecord('task', { ...task, title: 'Newer' });
      await new Promise(resolve => setTimeout(resolve, 500));
      return Response.json({
        sideEffects: [],
        results: [
          {
            id: body.mutations[0].id,
            status: 'applied',
            record: { ...task, title: 'Pushed' },
            sequence: 4,
          },
        ],
      });
    });

    updateTask(device.store, task.id, { title: 'Pushed' });
    await runSync();

    expect(device.listRecords('task')).toMatchObject([{ title: 'Newer' }]);
  });

  it('discards the pages that precede a reset', async () => {
    const orphanedTask = buildTask({ title: 'Orphaned' });
    const stopScript = api.scriptReply('GET /sync', () => {
      stopScript();
      api.restoreEmptyBackup();
      const change = { entityType: 'task', entityId: orphanedTask.id, record: orphanedTask };
      return Response.json({ changes: [{ ...change, sequence: 4 }], cursor: '1.4', hasMore: true });
    });

    device.syncEngine.syncNow();
    await runSync();

    expect(device.listRecords('task')).toEqual([]);
  });

  it('removes a record that the server removed, also from storage', async () => {
    api.removeRecord('task', task.id);
    await runSync();

    expect([...device.services.storage.values.values()].join()).not.toContain('Buy milk');
  });
});

describe('a server restored from a backup', () => {
  beforeEach(async () => {
    device.services.connectivity.setOnline(false);
    createTask(device.store, { title: 'Queued' });
    api.restoreEmptyBackup();
    device.services.connectivity.setOnline(true);
    await runSync();
  });

  it('receives the queued mutations', () => {
    expect([api.listRecords('task'), device.listRecords('task')]).toMatchObject([
      [{ title: 'Queued' }],
      [{ title: 'Queued' }],
    ]);
  });

  it('moves the records that it lacks to the rejected changes', () => {
    expect(device.store.getState().rejectedChanges).toMatchObject([
      { text: 'Buy milk', reason: 'server_restored' },
    ]);
  });
});

it('keeps text that a restore lost from a record with a queued edit', async () => {
  updateTask(device.store, task.id, { title: 'Renamed after the backup' });
  await runSync();
  device.services.connectivity.setOnline(false);
  updateTask(device.store, task.id, { priority: 3 });
  api.restoreEmptyBackup();
  api.setRecord('task', task);

  device.services.connectivity.setOnline(true);
  await runSync();

  expect(device.store.getState().rejectedChanges).toMatchObject([
    { text: 'Renamed after the backup', reason: 'server_restored' },
  ]);
});

describe('completing a repeating task offline', () => {
  const subtask = buildTask({ title: 'Read notes', parentTaskId: task.id, status: 'done' });
  beforeEach(async () => {
    api.setRecord('task', subtask);
    await runSync();
    device.services.connectivity.setOnline(false);
  });

  const listOpenDueDates = () =>
    device
      .listRecords('task')
      .filter(({ status, dueDate }) => status === 'todo' && dueDate)
      .map(({ dueDate }) => dueDate);

  it('shows the successor at once', () => {
    completeTask(device.store, task);

    expect(listOpenDueDates()).toEqual(['2027-02-08']);
  });

  it('queues only the completion', () => {
    completeTask(device.store, task);

    expect(device.store.getState().pendingMutations).toMatchObject([
      { mutation: { entityId: task.id, fields: { status: 'done' } } },
    ]);
  });

  it('removes the successor on undo', () => {
    const undoCompletion = completeTask(device.store, task);

    undoCompletion();

    expect(listOpenDueDates()).toEqual(['2027-02-01']);
  });

  it("syncs a check of the successor's subtask", async () => {
    completeTask(device.store, task);
    updateTask(device.store, getSuccessorId(subtask.id), { status: 'done' });

    device.services.connectivity.setOnline(true);
    await runSync();

    expect(api.listRecords('task').filter(({ title }) => title === 'Read notes')).toMatchObject([
      { status: 'done' },
      { status: 'done' },
    ]);
  });
});
