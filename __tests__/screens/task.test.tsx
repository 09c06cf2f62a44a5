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
import { runAccessibilityAction } from '../../test-support/runAccessibilityAction';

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

  it('sets an estimate', async () => {
    const { api } = await openTask();
    await pressButton('Estimate: None');

    await pressControl('radio', '1 h 30 min');

    expect(api.listRecords('task')).toMatchObject([{ estimateMin: 90 }]);
  });

  it('repeats on the chosen weekdays', async () => {
    const { api } = await openTask();
    await pressButton('Repeat: Never');

    await pressControl('radio', 'Weekly');
    await pressControl('checkbox', 'Mon');

    expect(api.listRecords('task')).toMatchObject([{ repeatRule: 'weekly:MO,TU' }]);
  });

  it('repeats on the chosen day of the month', async () => {
    const { api } = await openTask();
    await pressButton('Repeat: Never');

    await pressControl('radio', 'Monthly');
    await pressControl('radio', 'Monthly on day 31');

    expect(api.listRecords('task')).toMatchObject([{ repeatRule: 'monthly:31' }]);
  });

  it('dates an undated task at the first occurrence of its repeat rule', async () => {
    const { api } = await openTask();
    await pressButton('Due: Today');
    await pressButton('No date');
    await pressButton('Repeat: Never');

    await pressControl('radio', 'Weekly');
    await pressControl('checkbox', 'Fri');
    await pressControl('checkbox', 'Tue');

    expect(api.listRecords('task')).toMatchObject([
      { repeatRule: 'weekly:FR', dueDate: '2027-01-15' },
    ]);
  });

  it('deletes the task from the menu', async () => {
    const { api } = await openTask();

    await pressButton('More');
    await pressButton('Delete task');

    expect(api.listRecords('task')).toMatchObject([{ deletedAt: expect.any(String) }]);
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

  it('deletes one from its context menu', async () => {
    const { api } = await openTask([subtask]);

    await fireEvent(screen.getByRole('button', { name: 'Find a shop' }), 'longPress');
    await pressButton('Delete');

    expect(api.listRecords('task')).toMatchObject([
      { deletedAt: null },
      { deletedAt: expect.any(String) },
    ]);
  });

  it('reorders them', async () => {
    await openTask([
      subtask,
      buildTask({ title: 'Take a bag', parentTaskId: task.id, sortOrder: 1 }),
    ]);
    await pressButton('More');
    await pressButton('Reorder subtasks');

    await runAccessibilityAction('Reorder Take a bag', 'Move up');
    await pressButton('Done');

    expect(screen.getAllByRole('checkbox').map(ring => ring.props.accessibilityLabel)).toEqual([
      'Buy milk',
      'Take a bag',
      'Find a shop',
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
