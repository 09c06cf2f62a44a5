import { screen } from '@testing-library/react-native';
import { buildShare } from '../../test-support/buildShare';
import { buildProject, buildTask, OTHER_USER_ID } from '../../test-support/factories';
import { advanceTime, pressButton, pressControl, renderApp } from '../../test-support/renderApp';

const project = buildProject({ ownerId: OTHER_USER_ID });
const task = buildTask({ ownerId: OTHER_USER_ID, projectId: project.id });
const share = buildShare({
  itemId: project.id,
  ownerId: OTHER_USER_ID,
  ownerName: 'Grace',
  ownerEmail: 'grace@example.test',
  email: 'ada@example.test',
  role: 'viewer',
});
const ACCEPT_ROUTE = `POST /shares/${share.id}/accept`;

let api;
let services;
beforeEach(async () => {
  ({ api, services } = await renderApp({
    records: { project: [project], task: [task], share: [share] },
  }));
  await pressControl('tab', 'Projects');
});

/** The labels of the enabled buttons and checkboxes and of the editable inputs. */
function listEnabledControls() {
  const inputs = screen
    .queryAllByDisplayValue(/.*/)
    .filter(input => !input.props.readOnly && input.props.editable !== false);
  return [...screen.queryAllByRole(/button|checkbox/, { disabled: false }), ...inputs].map(
    control => control.props.accessibilityLabel ?? control.props['aria-label'],
  );
}

it('lists the project under "Shared with me" without accepting the share', () => {
  expect(screen.getByText(/^Shared with me/)).toBeOnTheScreen();
  expect(api.listRequests(ACCEPT_ROUTE)).toEqual([]);
});

it('shows no empty state below a shared project', () => {
  expect(screen.queryByText('No projects yet')).toBeNull();
});

it.each([
  ['viewer', 0],
  ['editor', 1],
])('schedules for the role %s %i reminders of a shared task', async (role, reminderCount) => {
  api.setRecord('share', { ...share, role });
  api.setRecord('task', { ...task, dueDate: '2027-01-13', reminderMin: 0 });
  await advanceTime();

  expect(await services.pushService.listScheduled()).toHaveLength(reminderCount);
});

it.each([
  ['viewer', 0],
  ['editor', 1],
])('lists on Today for the role %s %i overdue shared tasks', async (role, taskCount) => {
  api.setRecord('share', { ...share, role });
  api.setRecord('task', { ...task, dueDate: '2027-01-11' });
  await advanceTime();

  await pressControl('tab', 'Today');

  expect(screen.queryAllByRole('checkbox', { name: 'Buy milk' })).toHaveLength(taskCount);
});

describe('the open project', () => {
  beforeEach(() => pressButton('Website'));

  it('accepts the share once', () => {
    expect(api.listRequests(ACCEPT_ROUTE)).toHaveLength(1);
  });

  it('has no editing control for a viewer', () => {
    expect(screen.getByText('View only')).toBeOnTheScreen();
    expect(listEnabledControls()).toEqual(['Back', 'People with access', 'Buy milk']);
  });

  it('opens a task without editing controls for a viewer', async () => {
    await pressButton('Buy milk');

    expect(screen.getByText('View only')).toBeOnTheScreen();
    expect(listEnabledControls()).toEqual(['Back']);
  });

  it('becomes editable when the viewer is made an editor', async () => {
    api.setRecord('share', { ...share, role: 'editor' });
    await advanceTime();

    expect(listEnabledControls()).toContain('Add task');
  });

  it('names the owner and offers only leaving', async () => {
    await pressButton('People with access');

    expect(screen.getByText('grace@example.test')).toBeOnTheScreen();
    expect(listEnabledControls()).toEqual(['Dismiss', 'Done', 'Leave project']);
  });

  it('says so when access ends', async () => {
    api.removeRecord('project', project.id);
    await advanceTime();

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });
});
