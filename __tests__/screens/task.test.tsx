import { fireEvent, screen } from '@testing-library/react-native';
import { buildProject, buildTask } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

const project = buildProject();
const task = buildTask({ dueDate: '2027-01-12' });
const subtask = buildTask({ title: 'Find a shop', parentTaskId: task.id });

async function openTask(subtasks = []) {
  const app = await renderApp({ records: { project: [project], task: [task, ...subtasks] } });
  await pressButton('Buy milk');
  return app;
}

describe('editing', () => {
  it('saves a title when the screen is left 100 ms after the edit', async () => {
    const { api } = await openTask();
    await enterText('Title', 'Buy oat milk');
    await advanceTime(100);

    await pressButton('Back');
    await advanceTime();

    expect(api.listRecords('task')).toMatchObject([{ title: 'Buy oat milk' }]);
  });

  it("shows another device's edit", async () => {
    const { api } = await openTask();

    api.setRecord('task', { ...task, notes: 'Two litres' });
    await advanceTime();

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Two litres');
  });

  it('sets a due time', async () => {
    const { api } = await openTask();
    await pressButton('Due: Today');

    await pressButton('Add time');
    await enterText('Time', '17:30');
    await advanceTime();

    expect(api.listRecords('task')).toMatchObject([{ dueDate: '2027-01-12', dueTime: '17:30' }]);
  });

  it('repeats on the chosen weekdays', async () => {
    const { api } = await openTask();
    await pressButton('Repeat: Never');

    await pressControl('radio', 'Weekly');
    await pressControl('checkbox', 'Mon');

    expect(api.listRecords('task')).toMatchObject([{ repeatRule: 'weekly:MO,TU' }]);
  });

  it('offers the text of a rejected edit to copy', async () => {
    const { api, services } = await openTask();
    api.getRejectionCode = () => 'forbidden';
    await enterText('Notes', 'Two litres');
    await pressButton('Back');

    await pressButton('Couldn’t sync · 1');
    await pressButton('Copy');

    expect(services.clipboard.text).toBe('Two litres');
  });

  it('says so when the task is deleted on another device', async () => {
    const { api } = await openTask();

    api.setRecord('task', { ...task, deletedAt: '2027-01-12T14:00:00.000Z' });
    await advanceTime();

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('subtasks', () => {
  it('adds one on Return', async () => {
    const { api } = await openTask();

    await submitText('Add subtask', 'Find a shop');

    expect(api.listRecords('task')[1]).toMatchObject({
      title: 'Find a shop',
      parentTaskId: task.id,
    });
  });

  it('adds typed text once when the screen is left', async () => {
    const { api } = await openTask();
    await fireEvent(await enterText('Add subtask', 'Find a shop'), 'blur');

    await pressButton('Back');

    expect(api.listRecords('task')).toMatchObject([
      { title: 'Buy milk' },
      { title: 'Find a shop' },
    ]);
  });

  it('completes open subtasks with the parent after confirmation', async () => {
    const { api } = await openTask([subtask]);

    await pressControl('checkbox', 'Buy milk');
    await pressButton('Complete all');

    expect(api.listRecords('task')).toMatchObject([{ status: 'done' }, { status: 'done' }]);
  });

  it('leaves the parent open when the confirmation is cancelled', async () => {
    const { api } = await openTask([subtask]);

    await pressControl('checkbox', 'Buy milk');
    await pressButton('Cancel');

    expect(api.listRecords('task')).toMatchObject([{ status: 'todo' }, { status: 'todo' }]);
  });
});
