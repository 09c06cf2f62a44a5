import { screen } from '@testing-library/react-native';
import { buildProject, buildTask } from '../../test-support/factories';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';
import { runAccessibilityAction } from '../../test-support/runAccessibilityAction';

const project = buildProject();
const tasks = [
  buildTask({ title: 'First', projectId: project.id, sortOrder: 1, dueDate: '2027-01-13' }),
  buildTask({ title: 'Second', projectId: project.id, sortOrder: 2, dueDate: '2027-01-22' }),
  buildTask({
    title: 'Finished',
    projectId: project.id,
    status: 'done',
    completedAt: '2027-01-11T15:00:00.000Z',
  }),
];

let api;
beforeEach(async () => {
  ({ api } = await renderApp({ records: { project: [project], task: tasks } }));
  await pressControl('tab', 'Projects');
});

async function chooseMenuAction(label) {
  await pressButton('Website');
  await pressButton('More');
  await pressButton(label);
}

it("shows a project's progress", () => {
  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
});

it('groups upcoming tasks by day', async () => {
  await pressButton('Upcoming');

  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Upcoming',
    'Tomorrow · 1',
    'Fri 22 Jan · 1',
  ]);
});

it('creates a project', async () => {
  await pressButton('New project');
  await enterText('Project name', 'Garden');
  await pressControl('radio', 'Green');

  await pressButton('Create project');

  expect(api.listRecords('project')[1]).toMatchObject({ title: 'Garden', color: 'green' });
});

it('asks before discarding a typed project name', async () => {
  await pressButton('New project');
  await enterText('Project name', 'Garden');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('adds a task inline', async () => {
  await pressButton('Website');

  await submitText('Add task', 'Third');

  expect(api.listRecords('task')[3]).toMatchObject({ title: 'Third', projectId: project.id });
});

it.each([
  ['Website', { projectId: project.id, dueDate: null }],
  ['Inbox', { projectId: null, dueDate: null }],
  ['Upcoming', { projectId: null, dueDate: '2027-01-13' }],
])('captures a task into the open list %s', async (listName, expectedFields) => {
  await pressButton(listName);

  await pressButton('Capture');
  await submitText('What’s on your mind?', 'Call Maya');

  expect(api.listRecords('task')[3]).toMatchObject({ title: 'Call Maya', ...expectedFields });
});

it('reorders tasks with an accessibility action', async () => {
  await chooseMenuAction('Reorder tasks');

  await runAccessibilityAction('Reorder Second', 'Move up');
  await pressButton('Done');

  expect(screen.getAllByRole('checkbox').map(ring => ring.props.accessibilityLabel)).toEqual([
    'Second',
    'First',
  ]);
});

it('moves an archived project to the Archived section', async () => {
  await chooseMenuAction('Archive project');

  expect(screen.getByText('Archived · 1')).toBeOnTheScreen();
});

it("archives a project with its row's action", async () => {
  await runAccessibilityAction('Website', 'Archive');

  expect(api.listRecords('project')).toMatchObject([{ status: 'archived' }]);
});

it("shows a deleted record's type and remaining days", async () => {
  await runAccessibilityAction('Website', 'Delete');

  await pressButton('Recently deleted');

  expect(screen.getByText('Project · 30 days left')).toBeOnTheScreen();
});

it('restores a deleted project with its tasks', async () => {
  await chooseMenuAction('Delete project');
  await pressButton('Recently deleted');

  await pressButton('Restore');
  await pressButton('Back');

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
});
