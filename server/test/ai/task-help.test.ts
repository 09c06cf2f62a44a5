import { beforeEach, describe, expect, it } from 'vitest';
import { createShare } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user, task;
beforeEach(async () => {
  user = await server.createUser({ aiConsentCategories: ['tasks'] });
  task = await user.createRecord('/tasks', { title: 'Write the report' });
});

const requestSteps = async taskId => (await user.http.post('/ai/task-steps').send({ taskId })).body;
const requestChoice = async (...taskIds) =>
  (await user.http.post('/ai/next-step').send({ taskIds, freeMin: 30 })).body;
const scriptBothAttempts = content =>
  server.fakes.ai.scriptedChatReplies.push({ content }, { content });

/** The owner has given no AI consent. Without `role`, the task is not shared. */
async function createOtherUsersTask(role) {
  const owner = await server.createUser();
  const project = await owner.createRecord('/projects');
  if (role) {
    await createShare(owner, 'project', project, user, role);
  }
  return owner.createRecord('/tasks', { title: 'Secret', projectId: project.id });
}

describe('POST /ai/task-steps', () => {
  it('returns steps for the task', async () => {
    expect((await requestSteps(task.id)).steps).toContain(
      'Open a blank page for “Write the report”',
    );
  });

  it('creates no subtask', async () => {
    await requestSteps(task.id);

    expect(await user.listRecords('/tasks')).toHaveLength(1);
  });

  it.each([2, 8])('returns 503 if the model gives %i steps', async stepCount => {
    scriptBothAttempts({ steps: Array(stepCount).fill('Step') });

    expect((await requestSteps(task.id)).code).toBe('ai_unavailable');
  });

  it('returns 400 for a subtask', async () => {
    const subtask = await user.createRecord('/tasks', { parentTaskId: task.id });

    expect((await requestSteps(subtask.id)).code).toBe('validation_failed');
  });

  it.each([
    [null, 'not_found'],
    ['viewer', 'forbidden'],
    ['editor', 'ai_owner_consent_required'],
  ])('refuses role %s with %s', async (role, expectedCode) => {
    const otherTask = await createOtherUsersTask(role);

    expect((await requestSteps(otherTask.id)).code).toBe(expectedCode);
    expect(server.fakes.ai.chatRequests).toEqual([]);
  });
});

describe('POST /ai/next-step', () => {
  it("maps the model's reference to the task", async () => {
    const secondTask = await user.createRecord('/tasks');
    scriptBothAttempts({ ref: 't2', reason: 'It is quick.' });

    expect(await requestChoice(task.id, secondTask.id)).toEqual({
      taskId: secondTask.id,
      reason: 'It is quick.',
    });
  });

  it('refunds a choice that is not a candidate', async () => {
    scriptBothAttempts({ ref: 't2', reason: 'It is quick.' });

    expect((await requestChoice(task.id)).code).toBe('ai_unavailable');
    expect((await user.http.get('/account/usage')).body.aiRequests).toBe(0);
  });

  it('omits a shared task whose owner has not consented', async () => {
    const sharedTask = await createOtherUsersTask('editor');

    expect((await requestChoice(sharedTask.id, task.id)).taskId).toBe(task.id);
    expect(JSON.stringify(server.fakes.ai.chatRequests)).not.toContain('Secret');
  });

  it.each([
    [null, 'not_found'],
    ['editor', 'ai_owner_consent_required'],
  ])('refuses role %s on the only candidate with %s', async (role, expectedCode) => {
    const otherTask = await createOtherUsersTask(role);

    expect((await requestChoice(otherTask.id)).code).toBe(expectedCode);
  });
});
