import { screen } from '@testing-library/react-native';
import { buildAgent } from '../../test-support/agentFactories';
import { buildTask, buildUsage } from '../../test-support/factories';
import { buildAttachment, buildBase, buildItem } from '../../test-support/knowledgeFactories';
import { enterText, pressButton, pressControl, renderApp } from '../../test-support/renderApp';

const agent = buildAgent();
const base = buildBase();
const RECORDS = {
  agent: [agent],
  task: [buildTask()],
  knowledgeBase: [base],
  knowledgeItem: [buildItem(base, { type: 'audio' })],
  knowledgeAttachment: [buildAttachment(base, 'agent', agent)],
};

async function openList(listName, options) {
  const app = await renderApp(options);
  await pressControl('tab', 'Projects');
  await pressButton(listName);
  return app;
}

describe('the editor', () => {
  async function openEditor() {
    const app = await openList('Agents', { records: RECORDS });
    await pressButton('Researcher');
    await pressButton('Edit agent');
    return app;
  }

  it('creates an agent with its bases', async () => {
    const { api } = await openList('Agents', { records: RECORDS });
    await pressButton('New agent');

    await enterText('Name', 'Planner');
    await pressControl('switch', 'Venues');
    await pressButton('Create agent');

    const newAgent = api.listRecords('agent').find(({ name }) => name === 'Planner');
    expect(api.listRecords('knowledgeAttachment').at(-1)).toMatchObject({
      baseId: base.id,
      targetId: newAgent.id,
    });
  });

  it('opens the agent after creating it', async () => {
    await openList('Agents', { records: RECORDS });
    await pressButton('New agent');

    await enterText('Name', 'Planner');
    await pressButton('Create agent');

    expect(screen.getByRole('button', { name: 'Assign a task' })).toBeVisible();
  });

  it('assigns the task from which the agent was created', async () => {
    const { api } = await openList('Inbox', { records: { task: [buildTask()] } });
    await pressButton('Buy milk');
    await pressButton('Assignee: Me');
    await pressButton('New agent');

    await enterText('Name', 'Planner');
    await pressButton('Create agent');
    await pressButton('Allow tasks and projects');

    expect(api.listRecords('task')[0].assigneeAgentId).toBe(api.listRecords('agent')[0].id);
  });

  it('opens from the summary of an agent without instructions', async () => {
    await openList('Agents', { records: { agent: [buildAgent({ instructions: '' })] } });
    await pressButton('Researcher');

    await pressButton(/Add instructions/);

    expect(screen.getByLabelText('Instructions')).toBeVisible();
  });

  it('requires a name', async () => {
    await openEditor();

    await enterText('Name', ' ');
    await pressButton('Save');

    expect(screen.getByText('Give the agent a name.')).toBeVisible();
  });

  it("keeps another device's edit of an untouched field", async () => {
    const { api } = await openEditor();
    api.setRecord('agent', { ...agent, name: 'Analyst' });

    await enterText('Instructions', 'Be brief.');
    await pressButton('Save');

    expect(api.listRecords('agent')).toMatchObject([
      { name: 'Analyst', instructions: 'Be brief.' },
    ]);
  });

  it('detaches a base', async () => {
    const { api } = await openEditor();

    await pressControl('switch', 'Venues');
    await pressButton('Save');

    expect(api.listRecords('knowledgeAttachment')).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);
  });

  it('returns to the list after deleting the agent', async () => {
    await openEditor();

    await pressButton('Delete agent');

    expect(screen.getByText('No agents yet')).toBeVisible();
  });
});

it("attaches a base to an agent from the base's screen", async () => {
  const { api } = await renderApp({ records: { agent: [agent], knowledgeBase: [base] } });
  await pressControl('tab', 'Library');
  await pressButton('Venues');

  await pressButton('Attach to…');
  await pressControl('checkbox', 'Researcher');

  expect(api.listRecords('knowledgeAttachment')).toMatchObject([
    { targetType: 'agent', targetId: agent.id },
  ]);
});

describe('assigning a task', () => {
  const CONSENTING_USER = { aiConsentCategories: ['tasks', 'knowledge'] };

  async function chooseAgent(options) {
    const app = await openList('Inbox', { records: RECORDS, ...options });
    await pressButton('Buy milk');
    await pressButton('Assignee: Me');
    await pressControl('radio', 'Researcher');
    return app;
  }

  it('asks for consent to what the attached bases hold', async () => {
    const { api } = await chooseAgent();

    await pressButton('Allow');

    expect(api.listRecords('user')[0].aiConsentCategories).toEqual(['tasks', 'knowledge', 'audio']);
    expect(api.listRecords('task')[0].assigneeAgentId).toBe(agent.id);
  });

  it('sends nothing when consent is declined', async () => {
    const { api } = await chooseAgent();

    await pressButton('Not now');

    expect(api.listRecords('task')[0].assigneeAgentId).toBeNull();
  });

  it('does not require consent to audio', async () => {
    const { api } = await chooseAgent({ user: CONSENTING_USER });

    expect(api.listRecords('task')[0].assigneeAgentId).toBe(agent.id);
  });

  it('is blocked at the quota', async () => {
    const records = { ...RECORDS, usage: [buildUsage({ aiRequests: 50 })] };

    const { api } = await chooseAgent({ user: CONSENTING_USER, records });

    expect(api.listRecords('task')[0].assigneeAgentId).toBeNull();
  });

  it("works from the agent's screen", async () => {
    const { api } = await openList('Agents', { user: CONSENTING_USER, records: RECORDS });
    await pressButton('Researcher');

    await pressButton('Assign a task');
    await pressButton('Buy milk');

    expect(api.listRecords('task')[0].assigneeAgentId).toBe(agent.id);
  });

  it("creates the task that is typed on the agent's screen", async () => {
    const { api } = await openList('Agents', {
      user: CONSENTING_USER,
      records: { agent: [agent] },
    });
    await pressButton('Researcher');
    await pressButton('Assign a task');

    await enterText('New task', 'List hotels');
    await pressButton('Assign the new task');

    expect(api.listRecords('task')).toMatchObject([
      { title: 'List hotels', assigneeAgentId: agent.id },
    ]);
  });

  it('is not offered while AI is off', async () => {
    await openList('Inbox', { user: { aiEnabled: false }, records: RECORDS });

    await pressButton('Buy milk');

    expect(screen.queryByText('Assignee')).toBeNull();
  });
});
