import { screen } from '@testing-library/react-native';
import { buildAgent } from '../../test-support/agentFactories';
import { buildEvent } from '../../test-support/eventFactories';
import { buildProject, buildTask, buildUsage } from '../../test-support/factories';
import { pressButton, pressControl, renderApp } from '../../test-support/renderApp';

const LONG_TASK = buildTask({ title: 'Write report', priority: 3, estimateMin: 60 });
const SHORT_TASK = buildTask({ title: 'Pay rent', dueDate: '2027-01-11', estimateMin: 15 });

const renderTasks = (records, user = { aiConsentCategories: ['tasks'] }) =>
  renderApp({ user, records: { task: [LONG_TASK, SHORT_TASK], ...records } });
const listSuggestions = () => screen.getAllByRole('button', { name: /^Suggested: / });

describe('the card', () => {
  it('suggests a task that fits before the next event, with its reason', async () => {
    await renderTasks({ event: [buildEvent()] });

    expect(screen.getByText('19 min free')).toBeOnTheScreen();
    expect(listSuggestions()[0]).toHaveTextContent('Pay rentOverdue · 15 min');
  });

  it('suggests a task whose agent was deleted', async () => {
    const agent = buildAgent({ deletedAt: '2027-01-11T12:00:00.000Z' });

    await renderTasks({ agent: [agent], task: [{ ...SHORT_TASK, assigneeAgentId: agent.id }] });

    expect(listSuggestions()[0]).toHaveTextContent(/Pay rent/);
  });

  it('follows the chosen free time', async () => {
    await renderTasks({ event: [buildEvent()] });

    await pressButton(/^Free time/);
    await pressControl('radio', '1 h');

    expect(listSuggestions()[0]).toHaveTextContent(/Write report/);
  });

  it('names the shortest estimate when nothing fits', async () => {
    await renderTasks({ event: [buildEvent()], task: [LONG_TASK] });

    expect(screen.getByText(/Your shortest task takes 1 h/)).toBeOnTheScreen();
  });

  it('names a stalled project with a task that restarts it', async () => {
    const project = buildProject();
    const stalledTask = buildTask({ projectId: project.id, updatedAt: '2027-01-03T12:00:00.000Z' });

    await renderTasks({ project: [project], task: [LONG_TASK, SHORT_TASK, stalledTask] });

    expect(listSuggestions()[1]).toHaveTextContent(/Buy milkWebsite stalled 9 days/);
  });

  it('marks the task as in progress on Start', async () => {
    const { api } = await renderTasks();

    await pressButton('Start: Write report');

    expect(api.listRecords('task')[0].status).toBe('in_progress');
  });
});

describe('the sheet', () => {
  it("lists only a project's tasks", async () => {
    const project = buildProject();
    await renderTasks({
      project: [project],
      task: [LONG_TASK, buildTask({ projectId: project.id })],
    });
    await pressControl('tab', 'Projects');
    await pressButton('Website');

    await pressButton('Next step');

    expect(screen.getByRole('button', { name: /^Suggested: / })).toHaveTextContent(/Buy milk/);
  });

  it("puts the model's choice first, with its reason", async () => {
    const { api } = await renderTasks();
    api.scriptReply('POST /ai/next-step', () =>
      Response.json({ taskId: SHORT_TASK.id, reason: 'It is late.' }),
    );
    await pressButton('Next steps');

    await pressButton('Ask AI to choose');

    expect(listSuggestions()[0]).toHaveTextContent(/Pay rent/);
    expect(screen.getByText('It is late.')).toBeOnTheScreen();
  });

  it('closes to show the limit', async () => {
    await renderTasks({ usage: [buildUsage({ aiRequests: 50 })] });
    await pressButton('Next steps');

    await pressButton('Ask AI to choose');

    expect(await screen.findByText('You’ve used this month’s 50 AI requests')).toBeOnTheScreen();
  });

  it('ranks without the AI control when AI is off', async () => {
    await renderTasks({}, { aiEnabled: false });

    await pressButton('Next steps');

    expect(listSuggestions()).toHaveLength(2);
    expect(screen.queryByText('Ask AI to choose')).toBeNull();
  });
});
