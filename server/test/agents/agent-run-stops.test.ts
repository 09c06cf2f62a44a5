import { beforeEach, describe, expect, it } from 'vitest';
import { createShare, pullRecords } from '../support/shares.js';
import { createTestAgent, listModelInputs } from '../support/test-agent.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let agent;
let user;
let project;
beforeEach(async () => {
  agent = await createTestAgent(server);
  user = agent.user;
});

const updateAccount = (account, settings) =>
  account.http.patch('/account').send(settings).expect(200);

describe('a paused run', () => {
  let parent;
  let run;
  beforeEach(async () => {
    project = await user.createRecord('/projects');
    parent = await user.createRecord('/tasks', { projectId: project.id });
    run = await agent.runTask({ parentTaskId: parent.id });
  });

  const setAssignee = assigneeAgentId =>
    user.updateRecord('/tasks', run.taskId, { assigneeAgentId });

  it.each([
    ['AI is turned off', 'ai_disabled', () => updateAccount(user, { aiEnabled: false })],
    [
      'consent is withdrawn',
      'ai_consent_required',
      () => updateAccount(user, { aiConsentCategories: ['knowledge'] }),
    ],
    ['the task is reassigned', 'reassigned', () => setAssignee(null)],
    ['the task is deleted', 'deleted', () => user.deleteRecord('/tasks', run.taskId)],
    ['the parent task is deleted', 'deleted', () => user.deleteRecord('/tasks', parent.id)],
    ['the project is deleted', 'deleted', () => user.deleteRecord('/projects', project.id)],
    ['the agent is deleted', 'deleted', () => user.deleteRecord('/agents', agent.id)],
  ])('stops when %s', async (_description, failureReason, applyChange) => {
    await applyChange();

    expect(await user.pullRecord('agentRun', run.id)).toMatchObject({
      state: 'failed',
      failureReason,
    });
  });

  it('continues when a category that it has not used is withdrawn', async () => {
    await updateAccount(user, { aiConsentCategories: ['tasks'] });

    expect(await agent.getLatestRun()).toMatchObject({ state: 'needs_input' });
  });

  it('is replaced when the task goes to another agent', async () => {
    const otherAgent = await user.createRecord('/agents');

    await setAssignee(otherAgent.id);
    await server.runDueJobs();

    expect(await user.listRecords('/agent-runs')).toMatchObject([
      { agentId: agent.id, failureReason: 'reassigned' },
      { agentId: otherAgent.id, state: 'needs_input' },
    ]);
  });

  it('cannot be retried once the task has a later run', async () => {
    await setAssignee(null);
    await setAssignee(agent.id);
    await server.runDueJobs();

    const response = await user.http.post(`/agent-runs/${run.id}/retry`);

    expect(response.status).toBe(409);
  });
});

describe("an editor's run on a shared task", () => {
  let owner;
  let share;
  beforeEach(async () => {
    owner = await server.createUser({ aiConsentCategories: ['tasks'] });
    project = await owner.createRecord('/projects');
    share = await createShare(owner, 'project', project, user);
  });

  it("shows the project's owner only that an agent has the task", async () => {
    await agent.runTask({ projectId: project.id });

    expect(await pullRecords(owner, 'task')).toMatchObject([{ assigneeAgentId: agent.id }]);
    expect(await pullRecords(owner, 'agent')).toEqual([]);
    expect(await pullRecords(owner, 'agentRun')).toEqual([]);
  });

  it("sends nothing without the owner's consent", async () => {
    await updateAccount(owner, { aiConsentCategories: [] });

    const run = await agent.runTask({ projectId: project.id });

    expect(run.failureReason).toBe('ai_owner_consent_required');
    expect(listModelInputs(server)).toEqual([]);
  });

  it("reads the editor's knowledge although the owner has consented only to tasks", async () => {
    await agent.base.indexFile('Terms.txt', 'The deposit is 600.');

    const run = await agent.runTask({ projectId: project.id });

    expect(run.log.map(entry => entry.type)).toEqual(['search', 'read', 'ask']);
  });

  it('continues when the owner renames the task', async () => {
    const { taskId } = await agent.runTask({ projectId: project.id });

    await owner.updateRecord('/tasks', taskId, { title: 'Refund' });

    expect(await agent.getLatestRun()).toMatchObject({ state: 'needs_input' });
  });

  it.each([
    ['viewer', false],
    ['editor', true],
  ])('with the new role %s keeps its task: %s', async (role, isAssigned) => {
    const { id } = await agent.assignTask({ projectId: project.id });

    await owner.updateRecord('/shares', share.id, { role });

    expect((await owner.pullRecord('task', id)).assigneeAgentId !== null).toBe(isAssigned);
  });

  it('loses its task when the share ends', async () => {
    const { id } = await agent.assignTask({ projectId: project.id });

    await owner.deleteRecord('/shares', share.id);

    expect((await owner.pullRecord('task', id)).assigneeAgentId).toBeNull();
  });

  it.each([
    ['turns AI off', 'ai_owner_consent_required', () => updateAccount(owner, { aiEnabled: false })],
    ['revokes the share', 'access_lost', () => owner.deleteRecord('/shares', share.id)],
    [
      'changes the role to viewer',
      'access_lost',
      () => owner.updateRecord('/shares', share.id, { role: 'viewer' }),
    ],
  ])('stops when the owner %s', async (_description, failureReason, applyChange) => {
    await agent.runTask({ projectId: project.id });

    await applyChange();

    expect(await agent.getLatestRun()).toMatchObject({ state: 'failed', failureReason });
  });
});
