import { setLocalValue } from '../../src/store/localValues';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildRecord, buildTask } from '../../test-support/factories';
import { openTestWorkspace } from '../../test-support/openTestWorkspace';

let device;
beforeEach(async () => {
  const records = { invoice: [buildRecord()], task: [buildTask()] };
  device = await openTestWorkspace(createFakeApi({ records }));
  device.services.connectivity.setOnline(false);
});

it('applies the other changes of a page with an unknown entity type', () => {
  expect(device.listRecords('task')).toMatchObject([{ title: 'Buy milk' }]);
});

it('stores the skipped entity type', async () => {
  const { store } = await device.restartApp();

  expect(store.getState().localValues.get('skippedEntityTypes')).toEqual(['invoice']);
});

it('keeps the cursor while the skipped entity type is unknown', async () => {
  const { store } = await device.restartApp();

  expect(store.getState().cursor).toBe('1.4');
});

it('drops the cursor once a skipped entity type is known', async () => {
  setLocalValue(device.store, { key: 'skippedEntityTypes', defaultValue: [] }, ['task']);

  const { store } = await device.restartApp();

  expect(store.getState().cursor).toBeNull();
});
