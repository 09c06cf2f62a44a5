import { screen } from '@testing-library/react-native';
import { buildProject } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

const INPUT_LABEL = 'What’s on your mind?';

it('adds a task for today with one tap, typing and Return', async () => {
  const { api } = await renderApp();

  await pressButton('Capture');
  await submitText(INPUT_LABEL, ' Call the bank ');

  expect(api.listRecords('task')).toMatchObject([
    { title: 'Call the bank', dueDate: '2027-01-12', projectId: null },
  ]);
});

it('saves the project and priority chosen with the chips', async () => {
  const project = buildProject();
  const { api } = await renderApp({ records: { project: [project] } });
  await pressButton('Capture');

  await pressButton('Project: Inbox');
  await pressControl('radio', 'Website');
  await pressButton('Priority');
  await pressControl('radio', 'High');
  await submitText(INPUT_LABEL, 'Fix the footer');

  expect(api.listRecords('task')).toMatchObject([{ projectId: project.id, priority: 3 }]);
});

it('keeps unsaved text across a restart', async () => {
  const app = await renderApp();
  await pressButton('Capture');
  await enterText(INPUT_LABEL, 'Half a thought');
  await advanceTime();
  await screen.unmount();

  await renderApp(app);
  await pressButton('Capture');

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Half a thought');
});
