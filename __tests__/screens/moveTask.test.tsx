import { screen } from '@testing-library/react-native';
import { buildShare } from '../../test-support/buildShare';
import { buildProject, buildTask, OTHER_USER_ID, USER_ID } from '../../test-support/factories';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

const ownProject = buildProject();
const sharedProject = buildProject({ title: 'Studio', ownerId: OTHER_USER_ID });
const share = buildShare({
  itemId: sharedProject.id,
  ownerId: OTHER_USER_ID,
  userId: USER_ID,
  email: 'ada@example.test',
});

let api;
beforeEach(async () => {
  ({ api } = await renderApp({
    records: {
      project: [ownProject, sharedProject],
      share: [share],
      task: [buildTask({ dueDate: '2027-01-12' })],
    },
  }));
  await pressButton('Buy milk');
  await pressButton('Project: Inbox');
});

it('moves the task to the selected project', async () => {
  await pressControl('radio', 'Website');

  expect(api.listRecords('task')).toMatchObject([{ projectId: ownProject.id }]);
});

it('moves the task back on Undo', async () => {
  await pressControl('radio', 'Website');

  await pressButton('Undo');

  expect(api.listRecords('task')).toMatchObject([{ projectId: null }]);
});

it("opens the task's project from the menu", async () => {
  await pressControl('radio', 'Website');

  await pressButton('More');
  await pressButton('Open project');

  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Website');
});

it('moves the task to a project created in the picker', async () => {
  await submitText('New project', 'Garden');

  expect(screen.getByRole('button', { name: 'Project: Garden' })).toBeOnTheScreen();
});

it('keeps the selected project when a name is left in the field', async () => {
  await enterText('New project', 'Garden');

  await pressControl('radio', 'Website');

  expect(screen.getByRole('button', { name: 'Project: Website' })).toBeOnTheScreen();
});

it.each([
  ['Move task', sharedProject.id],
  ['Cancel', null],
])("applies the answer %s for another user's project", async (answer, expectedProjectId) => {
  await pressControl('radio', 'Studio');

  await pressButton(answer);

  expect(api.listRecords('task')).toMatchObject([{ projectId: expectedProjectId }]);
});
