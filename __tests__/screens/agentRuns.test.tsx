import { screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { buildAgent, buildRun } from '../../test-support/agentFactories';
import { buildTask } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

const agent = buildAgent();
const task = buildTask({ title: 'Find the terms', assigneeAgentId: agent.id });

function renderRun(run, records = {}) {
  return renderApp({
    user: { aiConsentCategories: ['tasks'] },
    records: { agent: [agent], task: [task], agentRun: [run], ...records },
  });
}

async function openTask(run, records) {
  const app = await renderRun(run, records);
  await pressControl('tab', 'Projects');
  await pressButton('Inbox');
  await pressButton('Find the terms');
  return app;
}

/** Returns a function that lists the requests of `command`. */
function scriptCommand(api, run, command, buildReply = () => Response.json(run)) {
  const route = `POST /agent-runs/${run.id}/${command}`;
  api.scriptReply(route, buildReply);
  return () => api.listRequests(route);
}

it('shows a step as it arrives', async () => {
  const run = buildRun(task);
  const { api } = await openTask(run);

  api.setRecord(
    'agentRun',
    buildRun(task, { id: run.id, logEntries: [['read', 'Read Contract']] }),
  );
  await advanceTime();

  expect(screen.getByText('Read Contract')).toBeVisible();
});

it.each([
  ['Cancel', 'cancel', { state: 'running' }],
  ['Cancel run', 'cancel', { state: 'needs_input' }],
  ['Run again', 'retry', { state: 'failed', failureReason: 'cancelled' }],
])('%s sends the %s command', async (label, command, fields) => {
  const run = buildRun(task, fields);
  const { api } = await openTask(run);
  const listRequests = scriptCommand(api, run, command);

  await pressButton(label);

  expect(listRequests()).toHaveLength(1);
});

it("says only that another member's agent has the task", async () => {
  await openTask(undefined, { agent: [], agentRun: [] });

  expect(screen.getByRole('button', { name: 'Assignee: Agent' })).toBeVisible();
  expect(screen.queryByText('Queued')).toBeNull();
});

describe('a question', () => {
  const run = buildRun(task, {
    state: 'needs_input',
    question: 'Which venue?',
    logEntries: [['ask', 'Which venue?']],
  });

  it('is answered through its prompt on Today', async () => {
    const { api } = await renderRun(run);
    const listRequests = scriptCommand(api, run, 'reply');

    await pressButton('Which venue?');
    await submitText('Reply', 'The Old Mill');

    expect(listRequests()).toMatchObject([{ body: { reply: 'The Old Mill' } }]);
  });

  it('keeps the reply when sending fails', async () => {
    const { api } = await openTask(run);
    scriptCommand(api, run, 'reply', () => buildProblemResponse(500, 'internal_error'));

    await submitText('Reply', 'The Old Mill');

    expect(screen.getByText('Something went wrong. Try again in a moment.')).toBeVisible();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('The Old Mill');
  });

  it('keeps an unsent reply when the screen is left', async () => {
    await openTask(run);
    await enterText('Reply', 'The Old');

    await pressButton('Back');
    await pressButton('Find the terms');

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('The Old');
  });
});

describe('a result', () => {
  const citation = {
    entityType: 'knowledgeItem',
    entityId: 'item',
    title: 'Contract',
    titleHighlights: [],
    excerpt: 'A deposit of 600.',
    highlights: [],
    page: 4,
    startSec: null,
  };
  const run = buildRun(task, {
    state: 'done',
    result: { text: 'It is 600.', citations: [citation], subtasks: ['Pay', 'Sign', 'File'] },
  });

  it('is saved as a note with its sources', async () => {
    const { api } = await openTask(run);

    await pressButton('Save as note');

    expect(api.listRecords('note')).toMatchObject([
      {
        title: 'Find the terms',
        blocks: [{ text: 'It is 600.' }, { text: 'Sources' }, { text: 'Contract · Page 4' }],
      },
    ]);
  });

  it('adds each suggested subtask once', async () => {
    const { api } = await openTask(run);

    await pressButton('Add subtask: Sign');
    await pressButton('Add all');

    const subtasks = api.listRecords('task').filter(({ parentTaskId }) => parentTaskId === task.id);
    expect(subtasks.map(subtask => subtask.title)).toEqual(['Sign', 'Pay', 'File']);
  });

  it('completes the task', async () => {
    const { api } = await openTask(run);

    await pressButton('Complete task');

    expect(api.listRecords('task')).toMatchObject([{ status: 'done' }]);
  });

  it('stays on a task that the user took back', async () => {
    await openTask(run, { task: [{ ...task, assigneeAgentId: null }] });

    expect(screen.getByText('It is 600.')).toBeVisible();
  });
});
