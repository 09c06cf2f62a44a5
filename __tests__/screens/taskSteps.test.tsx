import { screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { buildAgent } from '../../test-support/agentFactories';
import { buildProject, buildTask, OTHER_USER_ID } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

const TASK = buildTask({ dueDate: '2027-01-12' });
const buildStepsResponse = () => Response.json({ steps: ['Find a bag', 'Walk', 'Pay'] });

async function openTask(records = { task: [TASK] }) {
  const app = await renderApp({ user: { aiConsentCategories: ['tasks'] }, records });
  app.api.scriptReply('POST /ai/task-steps', buildStepsResponse);
  await pressButton('Buy milk');
  return app;
}

it('saves the selected steps, as edited, as subtasks', async () => {
  const { api } = await openTask();
  await pressButton('Help me start');

  await pressControl('checkbox', 'Keep: Find a bag');
  await enterText('Step 2', 'Cycle');
  await pressButton('Add 2 subtasks');

  expect(api.listRecords('task').slice(1)).toMatchObject([
    { title: 'Cycle', parentTaskId: TASK.id },
    { title: 'Pay', parentTaskId: TASK.id },
  ]);
});

it('saves nothing on Discard', async () => {
  const { api } = await openTask();
  await pressButton('Help me start');

  await pressButton('Discard');

  expect(api.listRecords('task')).toHaveLength(1);
});

it('keeps edited steps across a restart', async () => {
  const app = await openTask();
  await pressButton('Help me start');
  await enterText('Step 2', 'Cycle');
  await advanceTime();
  await screen.unmount();

  await renderApp(app);
  await pressButton('Buy milk');
  await pressButton('Review suggested steps');

  expect(screen.getByLabelText('Step 2')).toHaveDisplayValue('Cycle');
});

it('offers Retry after a failure', async () => {
  const { api } = await openTask();
  api.scriptReply('POST /ai/task-steps', () => buildProblemResponse(503, 'ai_unavailable'));
  await pressButton('Help me start');
  api.scriptReply('POST /ai/task-steps', buildStepsResponse);

  await pressButton('Retry');

  expect(screen.getByText('Add 3 subtasks')).toBeOnTheScreen();
});

it('is hidden on a subtask', async () => {
  const parent = buildTask({ title: 'Shop' });

  await openTask({ task: [parent, { ...TASK, parentTaskId: parent.id }] });

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  expect(screen.queryByText('Help me start')).toBeNull();
});

it('is hidden on a task that is assigned to an agent', async () => {
  const agent = buildAgent();

  await openTask({ agent: [agent], task: [{ ...TASK, assigneeAgentId: agent.id }] });

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  expect(screen.queryByText('Help me start')).toBeNull();
});

it('is hidden for a viewer', async () => {
  const project = buildProject({ ownerId: OTHER_USER_ID });
  const task = { ...TASK, ownerId: OTHER_USER_ID, projectId: project.id };
  await renderApp({ records: { project: [project], task: [task] } });
  await pressControl('tab', 'Projects');
  await pressButton('Website');

  await pressButton('Buy milk');

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  expect(screen.queryByText('Help me start')).toBeNull();
});
