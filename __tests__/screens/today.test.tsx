import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildProject, buildTask, OTHER_USER_ID } from '../../test-support/factories';
import { advanceTime, pressButton, pressControl, renderApp } from '../../test-support/renderApp';
import { runAccessibilityAction } from '../../test-support/runAccessibilityAction';

const renderTasks = (...tasks) => renderApp({ records: { task: tasks.map(buildTask) } });
const DUE_TODAY = { dueDate: '2027-01-12' };

describe('the list', () => {
  it('shows the new day after midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 12, 23, 59, 50));
    await renderTasks({ dueDate: '2027-01-13' });

    await advanceTime(11_000);

    expect(screen.getByText('Wednesday, 13 January')).toBeOnTheScreen();
    expect(screen.getByText('Due today · 1')).toBeOnTheScreen();
  });

  it('omits the tasks of an archived project', async () => {
    const project = buildProject({ status: 'archived' });

    await renderApp({
      records: { project: [project], task: [buildTask({ ...DUE_TODAY, projectId: project.id })] },
    });

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
  });

  it('reschedules all overdue tasks', async () => {
    const { api } = await renderTasks({ dueDate: '2027-01-10' }, { dueDate: '2027-01-11' });

    await pressButton('Reschedule');
    await pressButton('Tomorrow');

    expect(api.listRecords('task')).toMatchObject([
      { dueDate: '2027-01-13' },
      { dueDate: '2027-01-13' },
    ]);
  });

  it('names the new day after a reschedule', async () => {
    await renderTasks({ dueDate: '2027-01-10' });

    await pressButton('Reschedule');
    await pressButton('Next week');

    expect(screen.getByText('Task rescheduled · Tue 19 Jan')).toBeOnTheScreen();
  });

  it('scrolls to the top when its tab is pressed again', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await renderTasks(DUE_TODAY);

    await pressControl('tab', 'Today');

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true });
  });

  it('restores a deleted task on Undo', async () => {
    await renderTasks(DUE_TODAY);
    await runAccessibilityAction('Buy milk', 'Delete');

    await pressButton('Undo');

    expect(screen.getByText('Due today · 1')).toBeOnTheScreen();
  });
});

describe('an overdue task of a view-only project', () => {
  const project = buildProject({ ownerId: OTHER_USER_ID });
  const viewedTask = buildTask({
    ownerId: OTHER_USER_ID,
    projectId: project.id,
    dueDate: '2027-01-10',
  });

  it('is skipped by Reschedule', async () => {
    const { api } = await renderApp({
      records: { project: [project], task: [viewedTask, buildTask({ dueDate: '2027-01-11' })] },
    });

    await pressButton('Reschedule');
    await pressButton('Tomorrow');

    expect(api.listRecords('task')).toMatchObject([
      { dueDate: '2027-01-10' },
      { dueDate: '2027-01-13' },
    ]);
  });

  it('has no Reschedule button if it is the only one', async () => {
    await renderApp({ records: { project: [project], task: [viewedTask] } });

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reschedule' })).toBeNull();
  });
});

describe('completing a task', () => {
  it('shows the check with a haptic pulse before the row moves', async () => {
    const { services } = await renderTasks(DUE_TODAY);

    await fireEvent.press(screen.getByRole('checkbox', { name: 'Buy milk' }));

    expect(screen.getByRole('checkbox', { name: 'Buy milk' })).toBeChecked();
    expect(services.haptics.playedKinds).toEqual(['success']);
    expect(screen.getByText('Due today · 1')).toBeOnTheScreen();
  });

  it('moves it to Done today', async () => {
    await renderTasks(DUE_TODAY);

    await pressControl('checkbox', 'Buy milk');

    expect(screen.getByText('Done today · 1')).toBeOnTheScreen();
  });

  it('moves a subtask that is due today to Done today', async () => {
    const parent = buildTask({ title: 'Shopping' });
    await renderTasks(parent, { ...DUE_TODAY, parentTaskId: parent.id });

    await pressControl('checkbox', 'Buy milk');

    expect(screen.getByText('Done today · 1')).toBeOnTheScreen();
  });

  it('restores the previous status on Undo', async () => {
    const { api } = await renderTasks({ ...DUE_TODAY, status: 'in_progress' });
    await pressControl('checkbox', 'Buy milk');

    await pressButton('Undo');

    expect(api.listRecords('task')).toMatchObject([{ status: 'in_progress' }]);
  });

  it('offers to skip the missed occurrences of a repeat', async () => {
    const { api } = await renderTasks({ dueDate: '2027-01-05', repeatRule: 'daily' });
    await pressControl('checkbox', 'Buy milk');

    await pressButton('Skip missed');

    expect(api.listRecords('task')).toMatchObject([
      { status: 'done' },
      { status: 'todo', dueDate: '2027-01-12' },
    ]);
  });
});

describe('sync states', () => {
  it('shows a skeleton during the first sync', async () => {
    const api = createFakeApi();
    api.scriptReply('GET /sync', () => new Promise(() => undefined));

    await renderApp({ api });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows an error when the first sync has no connection', async () => {
    const services = new FakeServices();
    services.connectivity.setOnline(false);

    await renderApp({ services });

    expect(screen.getByText('Couldn’t load your workspace')).toBeOnTheScreen();
  });

  it('counts the queued changes while offline', async () => {
    const { services } = await renderTasks(DUE_TODAY);
    await act(() => services.connectivity.setOnline(false));

    await pressControl('checkbox', 'Buy milk');

    expect(screen.getByText('Offline · 1 change queued')).toBeOnTheScreen();
  });

  it('explains the offline status when it is pressed', async () => {
    const { services } = await renderTasks(DUE_TODAY);
    await act(() => services.connectivity.setOnline(false));

    await pressButton('Offline');

    expect(screen.getByText(/Your changes will sync when you’re back online/)).toBeOnTheScreen();
  });

  it('warns when storage is full', async () => {
    const { services } = await renderTasks(DUE_TODAY);
    services.storage.isFull = true;

    await pressControl('checkbox', 'Buy milk');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save your latest changes/);
  });
});
