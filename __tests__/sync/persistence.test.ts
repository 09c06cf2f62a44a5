import { setLocalValue } from '../../src/store/localValues';
import { createTask, updateTask } from '../../src/store/tasks/taskActions';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildTask, OTHER_USER_ID } from '../../test-support/factories';
import { openTestWorkspace, runSync } from '../../test-support/openTestWorkspace';

const task = buildTask();

async function openOfflineDevice(tasks = [task]) {
  const device = await openTestWorkspace(createFakeApi({ records: { task: tasks } }));
  device.services.connectivity.setOnline(false);
  return device;
}

function corruptEntry({ services: { storage } }, keyPart) {
  const key = [...storage.values.keys()].find(storageKey => storageKey.includes(keyPart));
  storage.values.set(key, storage.values.get(key).slice(0, -10));
}

it('restores 3,000 tasks of 1 kB and the queue after a restart', async () => {
  const device = await openOfflineDevice(
    Array.from({ length: 3000 }, () => buildTask({ notes: 'x'.repeat(1000) })),
  );
  createTask(device.store, { title: 'Queued' });

  const restartedDevice = await device.restartApp();

  expect(restartedDevice.listRecords('task')).toHaveLength(3001);
  expect(restartedDevice.store.getState().pendingMutations).toHaveLength(1);
});

it('restores the order of the queue', async () => {
  const device = await openOfflineDevice();
  Array.from({ length: 12 }, (_, index) =>
    updateTask(device.store, task.id, { title: `Edit ${index}` }),
  );

  expect((await device.restartApp()).listRecords('task')).toMatchObject([{ title: 'Edit 11' }]);
});

it('writes one entry for an edit', async () => {
  const device = await openOfflineDevice(
    Array.from({ length: 100 }, () => buildTask()).concat(task),
  );
  const setMany = jest.spyOn(device.services.storage, 'setMany');

  updateTask(device.store, task.id, { status: 'done' });
  await runSync();

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toHaveLength(1);
});

it('stores 3,000 tasks under at most 256 keys', async () => {
  const device = await openOfflineDevice(Array.from({ length: 3000 }, () => buildTask()));

  const keys = await device.services.storage.getAllKeys();

  expect(keys.filter(key => key.includes('task:')).length).toBeLessThanOrEqual(256);
});

describe('two tasks under one key', () => {
  const firstTask = buildTask({ id: '00000000-0000-4000-8000-000000000010', title: 'First' });
  const secondTask = buildTask({ id: '00000000-0000-4000-8000-000000000020', title: 'Second' });

  async function listStoredTitles(device) {
    await runSync();
    device.services.connectivity.setOnline(false);
    return (await device.restartApp())
      .listRecords('task')
      .map(({ title }) => title)
      .sort();
  }

  it('keeps one when the other is edited', async () => {
    const device = await openTestWorkspace(
      createFakeApi({ records: { task: [firstTask, secondTask] } }),
    );

    updateTask(device.store, firstTask.id, { title: 'Edited' });

    expect(await listStoredTitles(device)).toEqual(['Edited', 'Second']);
  });

  it('keeps one when the other is removed', async () => {
    const api = createFakeApi({ records: { task: [firstTask, secondTask] } });
    const device = await openTestWorkspace(api);

    api.removeRecord('task', firstTask.id);

    expect(await listStoredTitles(device)).toEqual(['Second']);
  });
});

it("does not show one user's cache to another", async () => {
  const device = await openOfflineDevice();
  await device.close();

  const otherDevice = await openTestWorkspace(
    createFakeApi({ user: { id: OTHER_USER_ID } }),
    device.services,
  );

  expect(otherDevice.listRecords('task')).toEqual([]);
});

it('refetches a corrupt record without losing the queue', async () => {
  const device = await openOfflineDevice();
  createTask(device.store, { title: 'Queued' });
  corruptEntry(device, 'task:');

  const restartedDevice = await device.restartApp();
  restartedDevice.services.connectivity.setOnline(true);
  await runSync();

  expect(
    restartedDevice
      .listRecords('task')
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Buy milk', 'Queued']);
});

it('keeps the text of a corrupt mutation', async () => {
  const device = await openOfflineDevice();
  createTask(device.store, { title: 'Queued' });
  await runSync();
  corruptEntry(device, 'mutation:');

  const { store } = await device.restartApp();

  expect(store.getState().rejectedChanges).toMatchObject([
    { reason: 'unreadable', text: expect.stringContaining('Queued') },
  ]);
});

it('keeps the text of a corrupt draft', async () => {
  const device = await openOfflineDevice();
  setLocalValue(
    device.store,
    { key: 'planGoal', defaultValue: '' },
    'Run a workshop in the spring',
  );
  await runSync();
  corruptEntry(device, 'local:planGoal');

  const { store } = await device.restartApp();

  expect(store.getState().rejectedChanges).toMatchObject([
    { reason: 'unreadable', text: expect.stringContaining('Run a workshop') },
  ]);
});

it('opens with a corrupt mutation on full storage', async () => {
  const device = await openOfflineDevice();
  createTask(device.store, { title: 'Queued' });
  await runSync();
  corruptEntry(device, 'mutation:');
  device.services.storage.isFull = true;

  const { store } = await device.restartApp();

  expect(store.getState().rejectedChanges).toMatchObject([{ reason: 'unreadable' }]);
});

it('writes an edit that failed on full storage with the next save', async () => {
  const device = await openOfflineDevice([]);
  device.services.storage.isFull = true;
  createTask(device.store, { title: 'Queued' });
  await runSync();

  device.services.storage.isFull = false;
  await device.persister.saveChanges();

  expect((await device.restartApp()).listRecords('task')).toMatchObject([{ title: 'Queued' }]);
});

describe('storage without space for a pulled record', () => {
  const largeTask = buildTask({ notes: 'x'.repeat(5000) });
  let api, device;
  beforeEach(async () => {
    api = createFakeApi();
    device = await openTestWorkspace(api);
    device.services.storage.maxValueLength = 2000;
    api.setRecord('task', largeTask);
    await runSync();
    device.services.connectivity.setOnline(false);
  });

  it('still stores an edit', async () => {
    createTask(device.store, { title: 'Queued' });

    expect((await device.restartApp()).listRecords('task')).toMatchObject([{ title: 'Queued' }]);
  });

  it('still removes an autosave that a later one replaced', async () => {
    updateTask(device.store, largeTask.id, { title: 'Br' }, { isAutosave: true });
    await runSync();
    updateTask(device.store, largeTask.id, { title: 'Bread' }, { isAutosave: true });

    const { store } = await device.restartApp();

    expect(store.getState().pendingMutations).toMatchObject([
      { mutation: { fields: { title: 'Bread' } } },
    ]);
  });

  it('pulls the record again after a restart', async () => {
    device.services.connectivity.setOnline(true);

    expect((await device.restartApp()).listRecords('task')).toMatchObject([{ id: largeTask.id }]);
  });
});

it('removes a revoked record that a partly failed save had written', async () => {
  const api = createFakeApi();
  const device = await openTestWorkspace(api);
  const { storage } = device.services;
  const setMany = storage.setMany.bind(storage);
  jest.spyOn(storage, 'setMany').mockImplementationOnce(async entries => {
    await setMany(entries);
    storage.isFull = true;
  });
  api.setRecord('task', task);
  await runSync();
  storage.isFull = false;

  api.removeRecord('task', task.id);
  await runSync();

  expect((await device.restartApp()).listRecords('task')).toEqual([]);
});
