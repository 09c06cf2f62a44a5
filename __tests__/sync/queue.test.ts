import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { createItem } from '../../src/store/knowledge/knowledgeActions';
import { createTask, createTasks, updateTask } from '../../src/store/tasks/taskActions';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildTask } from '../../test-support/factories';
import { openTestWorkspace, runSync } from '../../test-support/openTestWorkspace';

const task = buildTask({ dueDate: '2027-02-01' });
let api, device;
beforeEach(async () => {
  api = createFakeApi({ records: { task: [task] } });
  device = await openTestWorkspace(api);
});

const listPushedBatches = () =>
  api.listRequests('POST /sync').map(request => request.body.mutations);
const listTitles = source => source.listRecords('task').map(record => record.title);

describe('push', () => {
  it('shows an edit before the server has it', () => {
    updateTask(device.store, task.id, { title: 'Renamed' });

    expect([listTitles(device), listTitles(api)]).toEqual([['Renamed'], ['Buy milk']]);
  });

  it('keeps the shown tables when the server confirms an edit as it was shown', async () => {
    updateTask(device.store, task.id, { title: 'Renamed' });
    const { records } = device.store.getState();

    await runSync();

    expect(device.store.getState().records).toBe(records);
  });

  it('keeps the next instance of a repeat when the push succeeds and the pull fails', async () => {
    api.scriptReply('GET /sync', () => buildProblemResponse(500, 'internal_error'));
    device.syncEngine.syncNow();

    updateTask(device.store, task.id, { repeatRule: 'daily', status: 'done' });
    await runSync();

    expect(device.listRecords('task').map(record => record.dueDate)).toEqual([
      '2027-02-01',
      '2027-02-02',
    ]);
  });

  it('replays offline edits in order on reconnect', async () => {
    device.services.connectivity.setOnline(false);
    updateTask(device.store, createTask(device.store, { title: 'Draft' }), { title: 'Final' });

    device.services.connectivity.setOnline(true);
    await runSync();

    expect(listTitles(api)).toEqual(['Buy milk', 'Final']);
  });

  it('sends at most 200 mutations per request', async () => {
    createTasks(device.store, Array(450).fill({ title: 'Task' }));
    await runSync();

    expect(listPushedBatches().map(batch => batch.length)).toEqual([200, 200, 50]);
  });

  it('sends at most 1 MB per request', async () => {
    createTasks(device.store, Array(40).fill({ notes: '語'.repeat(20_000) }));
    await runSync();

    const byteCounts = listPushedBatches().map(batch => Buffer.byteLength(JSON.stringify(batch)));
    expect(byteCounts.map(byteCount => byteCount <= 1_000_000)).toEqual([true, true, true]);
  });

  it('collapses consecutive autosaves of one field', async () => {
    ['B', 'Br', 'Bread'].forEach(title =>
      updateTask(device.store, task.id, { title }, { isAutosave: true }),
    );
    await runSync();

    expect(listPushedBatches()).toMatchObject([[{ fields: { title: 'Bread' } }]]);
  });

  it('keeps autosaves of different fields', async () => {
    updateTask(device.store, task.id, { title: 'Bread' }, { isAutosave: true });
    updateTask(device.store, task.id, { notes: 'Rye' }, { isAutosave: true });
    await runSync();

    expect(api.listRecords('task')).toMatchObject([{ title: 'Bread', notes: 'Rye' }]);
  });

  it('sends dependent fields together', async () => {
    updateTask(device.store, task.id, { dueTime: '15:00' });
    await runSync();

    expect(listPushedBatches()[0][0].fields).toEqual({
      dueDate: '2027-02-01',
      dueTime: '15:00',
      repeatRule: null,
    });
  });

  it("stamps an edit later than the record when the device's clock is behind", async () => {
    jest.setSystemTime(new Date('2020-01-01T00:00:00Z'));

    updateTask(device.store, task.id, { title: 'Renamed' });
    await runSync();

    expect(listPushedBatches()[0][0].updatedAt).toBe('2027-01-10T12:00:00.001Z');
  });

  it('stamps an edit later than a change that was pulled while an older edit was queued', async () => {
    api.scriptReply('POST /sync', () => buildProblemResponse(500, 'internal_error'));
    updateTask(device.store, task.id, { priority: 3 });
    api.setRecord('task', { ...task, title: 'Pulled', updatedAt: '2027-01-20T12:00:00.000Z' });
    await runSync();

    updateTask(device.store, task.id, { title: 'Renamed' });
    await runSync(30_000);

    expect(listPushedBatches().at(-1)[1].updatedAt).toBe('2027-01-20T12:00:00.001Z');
  });
});

describe.each([
  ['a lost response', () => Promise.reject(new TypeError('Network request failed'))],
  ['status 500', () => buildProblemResponse(500, 'internal_error')],
  ['status 400', () => buildProblemResponse(400, 'validation_failed')],
  ['status 409', () => buildProblemResponse(409, 'invalid_state')],
  ['status 429', () => buildProblemResponse(429, 'rate_limited')],
  ["a captive portal's page", () => new Response('<html>Sign in to Wi-Fi</html>')],
])('a push that fails with %s', (_description, buildReply) => {
  beforeEach(async () => {
    const stopFailing = api.scriptReply('POST /sync', buildReply);
    createTask(device.store, { title: 'Once' });
    await runSync(120_000);
    stopFailing();
    await runSync(30_000);
  });

  it('is retried until it succeeds', () => {
    expect(listTitles(api)).toEqual(['Buy milk', 'Once']);
  });

  it('keeps its mutation id in every retry', () => {
    const mutationIds = listPushedBatches().flatMap(batch => batch.map(({ id }) => id));

    expect(new Set(mutationIds).size).toBe(1);
  });
});

describe('a push that fails with status 401', () => {
  beforeEach(async () => {
    const stopFailing = api.scriptReply('POST /sync', () =>
      buildProblemResponse(401, 'unauthorized'),
    );
    createTask(device.store, { title: 'Queued' });
    await runSync(0);
    stopFailing();
  });

  it('ends the session', () => {
    expect(device.onUnauthorized).toHaveBeenCalledWith('sessionExpired');
  });

  it('keeps the queue for the next sign-in', async () => {
    await device.restartApp();

    expect(listTitles(api)).toEqual(['Buy milk', 'Queued']);
  });
});

describe('rejection', () => {
  beforeEach(async () => {
    api.getRejectionCode = mutation => (mutation.entityId === task.id ? 'forbidden' : undefined);
    createTask(device.store, { title: 'First' });
    updateTask(device.store, task.id, { title: 'Second' });
    createTask(device.store, { title: 'Third' });
    await runSync();
  });

  it("returns the record to the server's state and applies the other mutations", () => {
    expect(listTitles(device)).toEqual(['Buy milk', 'First', 'Third']);
  });

  it("keeps the user's text across a restart", async () => {
    const { store } = await device.restartApp();

    expect(store.getState().rejectedChanges).toMatchObject([
      { recordTitle: 'Buy milk', text: 'Second', reason: 'forbidden' },
    ]);
  });
});

it('keeps the address of a rejected link', async () => {
  api.getRejectionCode = () => 'not_found';

  createItem(device.store, 'deleted-base', { type: 'link', url: 'https://example.test/venues' });
  await runSync();

  expect(device.store.getState().rejectedChanges).toMatchObject([
    { text: 'https://example.test/venues' },
  ]);
});
