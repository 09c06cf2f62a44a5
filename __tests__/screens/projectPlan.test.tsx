import { act, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { buildProject, buildTask, buildUsage } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

const PLAN = {
  title: 'Workshop',
  tasks: [
    {
      title: 'Book a venue',
      dueDate: '2027-01-15',
      priority: 3,
      estimateMin: 60,
      subtasks: ['Ask for quotes'],
    },
    { title: 'Invite guests', dueDate: null, priority: 0, estimateMin: null, subtasks: [] },
  ],
};

async function renderWithConsent(records = {}, buildReply = () => Response.json(PLAN)) {
  const app = await renderApp({ user: { aiConsentCategories: ['tasks'] }, records });
  app.api.scriptReply('POST /ai/project-plan', buildReply);
  return app;
}

async function draftPlan() {
  await pressButton('Plan with AI');
  await enterText('Goal', 'Run a workshop');
  await pressButton('Draft a plan');
}

describe('the review', () => {
  it('creates the project with its tasks and subtasks on Accept', async () => {
    const { api } = await renderWithConsent();
    await draftPlan();

    await pressButton('Accept');

    const [project] = api.listRecords('project');
    const tasks = api.listRecords('task');
    expect(project).toMatchObject({ title: 'Workshop', goal: 'Run a workshop' });
    expect(tasks).toMatchObject([
      {
        title: 'Book a venue',
        projectId: project.id,
        dueDate: '2027-01-15',
        priority: 3,
        estimateMin: 60,
      },
      { title: 'Ask for quotes', projectId: project.id, parentTaskId: tasks[0].id },
      { title: 'Invite guests', projectId: project.id },
    ]);
  });

  it('points at the first task after Accept', async () => {
    await renderWithConsent();
    await draftPlan();

    await pressButton('Accept');

    expect(screen.getByRole('button', { name: 'Book a venue' })).toHaveTextContent(/Start here/);
  });

  it('restores a removed task at its index on Undo', async () => {
    await renderWithConsent();
    await draftPlan();
    await pressButton('Remove Book a venue');

    await pressButton('Undo');

    expect(
      screen.getAllByLabelText(/^Reorder /).map(handle => handle.props.accessibilityLabel),
    ).toEqual(['Reorder Book a venue', 'Reorder Invite guests']);
  });

  it('offers no Undo for a removed task after Accept', async () => {
    await renderWithConsent();
    await draftPlan();
    await pressButton('Remove Book a venue');

    await pressButton('Accept');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('saves nothing on Cancel', async () => {
    const { api } = await renderWithConsent();
    await draftPlan();

    await pressButton('Cancel');

    expect(api.listRequests('POST /sync')).toEqual([]);
  });

  it('adds to the project from which it was opened', async () => {
    const project = buildProject();
    const { api } = await renderWithConsent({ project: [project] });
    await pressControl('tab', 'Projects');
    await pressButton('Website');
    await draftPlan();

    await pressButton('Accept');

    expect(api.listRecords('task').map(task => task.projectId)).toEqual([
      project.id,
      project.id,
      project.id,
    ]);
  });

  it('is not shown for another project while it is still in the stack', async () => {
    const project = buildProject();
    const task = buildTask({ projectId: project.id });
    const { services } = await renderWithConsent({ project: [project], task: [task] });
    await draftPlan();
    await act(() => services.pushService.pressReminder({ entityType: 'task', id: task.id }));
    await advanceTime();
    await pressButton('More');
    await pressButton('Open project');

    await pressButton('Plan with AI');

    expect(screen.getByRole('button', { name: 'Draft a plan' })).toBeOnTheScreen();
  });
});

describe('a refusal', () => {
  it('keeps the goal and offers Retry when the model fails', async () => {
    await renderWithConsent({}, () => buildProblemResponse(503, 'ai_unavailable'));

    await draftPlan();

    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Run a workshop');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it("shows the limit when the server's count is ahead of the device's", async () => {
    await renderWithConsent({}, () =>
      buildProblemResponse(429, 'tier_limit_reached', { limit: 'aiRequests' }),
    );

    await draftPlan();

    expect(screen.getByText('You’ve used this month’s 50 AI requests')).toBeOnTheScreen();
  });

  it("does not apply last month's usage", async () => {
    await renderWithConsent({
      usage: [buildUsage({ aiRequests: 50, resetsAt: '2027-01-01T00:00:00.000Z' })],
    });

    await pressButton('Plan with AI');

    expect(screen.getByLabelText('Goal')).toBeOnTheScreen();
  });

  it('says that it needs a connection while offline', async () => {
    const { services } = await renderWithConsent();
    await act(() => services.connectivity.setOnline(false));

    await pressButton('Plan with AI');

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  });
});
