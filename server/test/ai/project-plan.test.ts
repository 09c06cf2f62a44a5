import { beforeEach, describe, expect, it } from 'vitest';
import { schedulePlan } from '../../src/project-plans/schedule-plan.js';
import { UsageService } from '../../src/usage/usage.service.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser({ aiConsentCategories: ['tasks'] });
});

const buildModelTask = overrides => ({
  title: 'Book a venue',
  dayOffset: 0,
  priority: 2,
  estimateMin: 60,
  subtasks: [],
  ...overrides,
});
const VALID_REPLY = { title: 'Workshop', deadline: null, tasks: [buildModelTask()] };

const requestPlan = (body = {}) =>
  user.http.post('/ai/project-plan').send({ goal: 'Run a workshop', ...body });
const scriptReplies = (...replies) => server.fakes.ai.scriptedChatReplies.push(...replies);
const getUsedRequestCount = async () => (await user.http.get('/account/usage')).body.aiRequests;
const getMessages = requestIndex =>
  server.fakes.ai.chatRequests[requestIndex].messages.map(message => message.content);
const useRequests = count =>
  server.database.runTransaction(transaction =>
    server.app.get(UsageService).reserveQuota(transaction, user.id, 'aiRequests', count),
  );

describe('the proposal', () => {
  it("is in the user's language", async () => {
    await user.http.patch('/account').send({ locale: 'ru' });

    const response = await requestPlan({ goal: 'Провести семинар к 20 марта' });

    expect(response.body.tasks[0].title).toBe('Определить бюджет и число гостей');
  });

  it('creates no record', async () => {
    await requestPlan().expect(200);

    expect([await user.listRecords('/projects'), await user.listRecords('/tasks')]).toEqual([
      [],
      [],
    ]);
  });

  it('is compressed to end on the deadline', () => {
    const tasks = [0, 10, 20].map(dayOffset => buildModelTask({ dayOffset }));

    const plan = schedulePlan({ title: 'Workshop', deadline: '2027-03-11', tasks }, '2027-03-01');

    expect(plan.tasks.map(task => task.dueDate)).toEqual([
      '2027-03-01',
      '2027-03-06',
      '2027-03-11',
    ]);
  });
});

describe('the prompt', () => {
  it("holds the project's existing tasks", async () => {
    const project = await user.createRecord('/projects');
    await user.createRecord('/tasks', { title: 'Call the printer', projectId: project.id });
    await user.createRecord('/tasks', { title: 'Outside the project' });

    await requestPlan({ projectId: project.id });

    expect(JSON.parse(getMessages(0)[1])).toEqual({
      goal: 'Run a workshop',
      existingTasks: ['Call the printer'],
    });
  });

  it('cuts existing tasks to fit AI_CONTEXT_TOKENS', async () => {
    const project = await user.createRecord('/projects');
    await Promise.all(
      Array.from({ length: 40 }, () =>
        user.createRecord('/tasks', { title: 'x'.repeat(500), projectId: project.id }),
      ),
    );

    await requestPlan({ projectId: project.id }).expect(200);

    expect(getMessages(0).join('').length).toBeLessThan(7400);
  });

  it('returns 413 for a goal that does not fit AI_CONTEXT_TOKENS', async () => {
    expect((await requestPlan({ goal: 'x'.repeat(20_000) })).body.code).toBe('ai_input_too_large');
  });

  it("returns 404 for another user's project", async () => {
    const project = await (await server.createUser()).createRecord('/projects');

    expect((await requestPlan({ projectId: project.id })).status).toBe(404);
  });
});

describe('consent', () => {
  it.each([
    ['ai_disabled', { aiEnabled: false }],
    ['ai_consent_required', { aiConsentCategories: [] }],
    ['ai_consent_required', { aiConsentCategories: ['calendar'] }],
  ])('returns %s and calls no model with %o', async (code, settings) => {
    await user.http.patch('/account').send(settings);

    const response = await requestPlan();

    expect(response.body).toMatchObject({ status: 403, code });
    expect(server.fakes.ai.chatRequests).toEqual([]);
  });
});

describe('quota', () => {
  it('charges one request for an action that needed a retry', async () => {
    scriptReplies({ content: 'Sure!' });

    await requestPlan().expect(200);

    expect(await getUsedRequestCount()).toBe(1);
  });

  it('returns 429 and calls no model at the limit', async () => {
    await useRequests(50);

    const response = await requestPlan();

    expect(response.body).toMatchObject({
      status: 429,
      code: 'tier_limit_reached',
      limit: 'aiRequests',
    });
    expect(server.fakes.ai.chatRequests).toEqual([]);
  });

  it('calls the model once for 20 parallel requests with one request left', async () => {
    await useRequests(49);

    await Promise.all(Array.from({ length: 20 }, () => requestPlan()));

    expect(server.fakes.ai.chatRequests).toHaveLength(1);
  });

  it('refunds a request that the client cancels', async () => {
    scriptReplies({ waitUntil: new Promise(() => undefined) });
    const request = requestPlan();
    const outcome = request.catch(error => error);
    await expect.poll(() => server.fakes.ai.chatRequests.length).toBe(1);

    request.abort();
    await outcome;

    await expect.poll(getUsedRequestCount).toBe(0);
  });
});

describe('model output', () => {
  it.each([
    `<think>Maybe {"a": 1}?</think>\n\`\`\`json\n${JSON.stringify(VALID_REPLY)}\n\`\`\``,
    `Only a closing tag {</think>${JSON.stringify(VALID_REPLY)}`,
  ])('is parsed from %j', async content => {
    scriptReplies({ content });

    expect((await requestPlan()).body.title).toBe('Workshop');
  });

  it('is retried with the validation error', async () => {
    scriptReplies({ content: { ...VALID_REPLY, tasks: [buildModelTask({ priority: 9 })] } });

    await requestPlan().expect(200);

    expect(getMessages(1)[0]).toContain('tasks[0].priority');
  });

  it.each([
    ['empty content', { content: '' }],
    ['truncated output', { content: VALID_REPLY, finishReason: 'length' }],
    ['an upstream 401', { status: 401 }],
    ['an upstream 429', { status: 429 }],
  ])('returns 503 and leaves the quota unchanged after %s', async (_description, reply) => {
    scriptReplies(reply, reply);

    const response = await requestPlan();

    expect(response.body).toMatchObject({ status: 503, code: 'ai_unavailable' });
    expect(await getUsedRequestCount()).toBe(0);
  });
});
