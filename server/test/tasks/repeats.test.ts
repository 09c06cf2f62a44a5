import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { getNextDueDate } from '../../src/domain/repeats.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

describe('getNextDueDate', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    ['daily', '2027-12-31', '2028-01-01'],
    ['weekly:MO', '2027-02-01', '2027-02-08'],
    ['weekly:MO,WE', '2027-02-01', '2027-02-03'],
    ['weekly:WE,MO', '2027-02-03', '2027-02-08'],
    ['weekly:SU', '2027-02-06', '2027-02-07'],
    ['monthly:31', '2027-01-31', '2027-02-28'],
    ['monthly:31', '2027-02-28', '2027-03-31'],
    ['monthly:31', '2027-03-31', '2027-04-30'],
    ['monthly:30', '2028-01-30', '2028-02-29'],
    ['monthly:15', '2027-01-10', '2027-01-15'],
  ])('advances %s from %s to %s', (repeatRule, dueDate, expectedDate) => {
    expect(getNextDueDate(repeatRule, dueDate)).toBe(expectedDate);
  });

  it('advances over a day without a midnight', () => {
    vi.stubEnv('TZ', 'America/Santiago');

    expect(getNextDueDate('daily', '2027-09-04')).toBe('2027-09-05');
  });
});

describe('completing a repeating task', () => {
  const server = useTestServer();
  let user, task;
  beforeEach(async () => {
    user = await server.createUser({ tz: 'Pacific/Auckland' });
    task = await user.createRecord('/tasks', {
      title: 'Review',
      dueDate: '2027-02-01',
      repeatRule: 'weekly:MO',
    });
  });

  const setStatus = (id, status) => user.pushMutations(buildMutation('task', id, { status }));
  const listOpenTasks = () => user.listRecords('/tasks', { status: 'open' });

  it('creates the next instance', async () => {
    await setStatus(task.id, 'done');

    expect(await listOpenTasks()).toMatchObject([
      { title: 'Review', dueDate: '2027-02-08', repeatRule: 'weekly:MO' },
    ]);
  });

  it('keeps the wall-clock time across a DST change', async () => {
    await user.updateRecord('/tasks', task.id, {
      dueDate: '2027-09-25',
      dueTime: '09:00',
      repeatRule: 'daily',
    });

    await setStatus(task.id, 'done');

    expect(await listOpenTasks()).toMatchObject([{ dueDate: '2027-09-26', dueTime: '09:00' }]);
  });

  it('returns to the 31st after a short month', async () => {
    let openTask = await user.updateRecord('/tasks', task.id, {
      dueDate: '2027-01-31',
      repeatRule: 'monthly:31',
    });
    const dueDates = [];

    for (let completionCount = 0; completionCount < 3; completionCount++) {
      await setStatus(openTask.id, 'done');
      [openTask] = await listOpenTasks();
      dueDates.push(openTask.dueDate);
    }

    expect(dueDates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('copies the subtasks as open', async () => {
    await user.createRecord('/tasks', {
      title: 'Read notes',
      parentTaskId: task.id,
      status: 'done',
    });

    await setStatus(task.id, 'done');

    expect((await listOpenTasks()).map(openTask => openTask.title).sort()).toEqual([
      'Read notes',
      'Review',
    ]);
  });

  it("keeps a subtask's offset from the due date", async () => {
    await user.createRecord('/tasks', { parentTaskId: task.id, dueDate: '2027-01-29' });

    await setStatus(task.id, 'done');

    expect((await listOpenTasks()).map(openTask => openTask.dueDate).sort()).toEqual([
      '2027-02-05',
      '2027-02-08',
    ]);
  });

  it("keeps device A's renamed successor when device B completes the same task", async () => {
    await setStatus(task.id, 'done');
    const [successor] = await listOpenTasks();
    await user.updateRecord('/tasks', successor.id, { title: 'Renamed on A' });

    await setStatus(task.id, 'done');

    expect(await listOpenTasks()).toMatchObject([{ title: 'Renamed on A', dueDate: '2027-02-08' }]);
  });

  it('removes an unedited successor on reopening', async () => {
    await setStatus(task.id, 'done');
    const [successor] = await listOpenTasks();

    await setStatus(task.id, 'todo');

    expect(await user.pullRecord('task', successor.id)).toBeNull();
  });

  it('keeps an edited successor on reopening', async () => {
    await setStatus(task.id, 'done');
    const [successor] = await listOpenTasks();
    await user.updateRecord('/tasks', successor.id, { notes: 'Bring slides' });

    await setStatus(task.id, 'todo');

    expect(await user.pullRecord('task', successor.id)).toMatchObject({ notes: 'Bring slides' });
  });

  it('leaves one successor after complete, undo and complete', async () => {
    await setStatus(task.id, 'done');
    await setStatus(task.id, 'todo');

    await setStatus(task.id, 'done');

    expect(await listOpenTasks()).toMatchObject([{ dueDate: '2027-02-08' }]);
  });
});
