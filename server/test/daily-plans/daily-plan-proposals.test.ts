import { beforeEach, describe, expect, it, vi } from 'vitest';
import { scriptInvalidReplyAfter } from '../support/model-replies.js';
import { createShare } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';

const DATE = '2099-03-02';
const EMPTY_REPLY = {
  dayStart: null,
  dayEnd: null,
  addedBreaks: [],
  removedBreakRefs: [],
  tasks: [],
};

const server = useTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser({ aiConsentCategories: ['tasks'] });
});

const createTask = fields =>
  user.createRecord('/tasks', { title: 'Pay rent', dueDate: DATE, ...fields });
const createEvent = (start, end, fields) =>
  user.createRecord('/events', {
    title: 'Dentist',
    start: `${DATE}T${start}:00Z`,
    end: `${DATE}T${end}:00Z`,
    ...fields,
  });
const proposePlan = async body =>
  (
    await user.http
      .post('/ai/daily-plan')
      .send({ date: DATE, ...body })
      .expect(200)
  ).body;
const getPrompt = () => server.fakes.ai.chatRequests.at(-1).messages[1].content;

describe('building', () => {
  it('schedules tasks around a busy event', async () => {
    const task = await createTask({ estimateMin: 90 });
    await createEvent('10:00', '11:00');

    expect((await proposePlan()).blocks).toEqual([
      { start: '11:00', end: '12:30', taskId: task.id },
    ]);
  });

  it('plans over an event that is marked free', async () => {
    await createTask();
    await createEvent('09:00', '11:00', { isBusy: false });

    expect((await proposePlan()).blocks).toMatchObject([{ start: '09:00', end: '09:30' }]);
  });

  it('avoids an event that is created while the model answers', async () => {
    await createTask();
    const waitUntil = vi
      .waitUntil(() => server.fakes.ai.chatRequests.length > 0, { timeout: 20_000 })
      .then(() => createEvent('09:00', '10:00'));
    server.fakes.ai.scriptedChatReplies.push({ waitUntil });

    expect((await proposePlan()).blocks).toMatchObject([{ start: '10:00' }]);
  });

  it('lists a task that does not fit', async () => {
    const task = await createTask({ estimateMin: 600 });

    expect(await proposePlan()).toMatchObject({ blocks: [], unscheduledTaskIds: [task.id] });
  });

  it('saves nothing', async () => {
    await createTask();

    await proposePlan();

    expect(await user.listRecords('/daily-plans')).toEqual([]);
  });

  it.each([
    ['day_over', '2020-01-01', () => createTask()],
    ['no_free_time', DATE, () => createEvent('08:00', '19:00')],
    ['no_tasks', DATE, () => createTask({ dueDate: '2099-03-03', repeatRule: 'daily' })],
  ])('answers %s without asking the model', async (emptyReason, date, createRecord) => {
    await createRecord();

    expect(await proposePlan({ date })).toMatchObject({ emptyReason, blocks: [] });
    expect(server.fakes.ai.chatRequests).toEqual([]);
  });
});

describe('adjusting', () => {
  it.each([
    ['en', 'Write the report', 'keep lunch free', 'writing first, I leave at four'],
    ['ru', 'Написать отчёт', 'освободи обед', 'сначала тексты, ухожу в четыре'],
    ['es', 'Redactar el informe', 'deja libre la comida', 'primero escribir, me voy a las cuatro'],
  ])(
    'follows two instructions in %s',
    async (locale, title, firstInstruction, secondInstruction) => {
      await user.http.patch('/account').send({ locale });
      const otherTask = await createTask({ priority: 3, estimateMin: 120 });
      const writingTask = await createTask({ title, priority: 2, estimateMin: 180 });
      const lateTask = await createTask({ estimateMin: 90 });
      const firstPlan = await proposePlan({ instruction: firstInstruction });

      const plan = await proposePlan({ ...firstPlan, instruction: secondInstruction });

      expect(plan.blocks).toEqual([
        { start: '09:00', end: '12:00', taskId: writingTask.id },
        { start: '14:00', end: '16:00', taskId: otherTask.id },
      ]);
      expect(plan.unscheduledTaskIds).toEqual([lateTask.id]);
    },
  );

  it('keeps the constraints that the model omits', async () => {
    const task = await createTask();
    const constraints = {
      dayStart: '10:00',
      dayEnd: '16:00',
      breaks: [{ start: '13:00', end: '14:00' }],
      tasks: [{ taskId: task.id, notBefore: '12:45', durationMin: 45, isSkipped: false }],
    };
    server.fakes.ai.scriptedChatReplies.push({ content: EMPTY_REPLY });

    const plan = await proposePlan({ constraints, instruction: 'tidy up' });

    expect(plan).toMatchObject({ constraints, blocks: [{ start: '14:00', end: '14:45' }] });
  });
});

describe('consent', () => {
  async function createSharedTask(role) {
    const owner = await server.createUser();
    const project = await owner.createRecord('/projects');
    await createShare(owner, 'project', project, user, role);
    return owner.createRecord('/tasks', { title: 'Secret', projectId: project.id, dueDate: DATE });
  }

  it('returns 403 without it', async () => {
    await user.http.patch('/account').send({ aiConsentCategories: [] });

    const response = await user.http.post('/ai/daily-plan').send({});

    expect(response.body).toMatchObject({ status: 403, code: 'ai_consent_required' });
  });

  it.each([
    [['tasks'], false],
    [['tasks', 'calendar'], true],
  ])('with %j sends event titles: %s', async (aiConsentCategories, isSent) => {
    await user.http.patch('/account').send({ aiConsentCategories });
    await createTask();
    await createEvent('10:00', '11:00');

    await proposePlan();

    expect(getPrompt().includes('Dentist')).toBe(isSent);
  });

  it('sends references instead of ids', async () => {
    const task = await createTask();

    await proposePlan();

    expect(getPrompt()).toContain('"ref":"t1"');
    expect(getPrompt()).not.toContain(task.id);
  });

  it('schedules a shared task without sending it if its owner has not consented', async () => {
    const task = await createSharedTask('editor');

    expect((await proposePlan()).blocks).toMatchObject([{ taskId: task.id }]);
    expect(getPrompt()).not.toContain('Secret');
  });

  it('does not resend a shared task after its owner withdraws consent', async () => {
    const owner = await server.createUser({ aiConsentCategories: ['tasks'] });
    const project = await owner.createRecord('/projects');
    await createShare(owner, 'project', project, user);
    await createTask({ projectId: project.id });
    scriptInvalidReplyAfter(server, () =>
      owner.http.patch('/account').send({ aiConsentCategories: [] }),
    );

    await user.http.post('/ai/daily-plan').send({ date: DATE });

    expect(server.fakes.ai.chatRequests).toHaveLength(1);
  });

  it('ignores a view-only task, even if a block names it', async () => {
    const task = await createSharedTask('viewer');

    const plan = await proposePlan({ blocks: [{ start: '09:00', end: '10:00', taskId: task.id }] });

    expect(plan.emptyReason).toBe('no_tasks');
  });
});

describe("an agent's task", () => {
  let agent, task;
  beforeEach(async () => {
    agent = await user.createRecord('/agents');
    task = await createTask({ assigneeAgentId: agent.id });
  });

  it('is left out', async () => {
    expect((await proposePlan()).emptyReason).toBe('no_tasks');
  });

  it('is scheduled once the agent is deleted', async () => {
    await user.deleteRecord('/agents', agent.id);

    expect((await proposePlan()).blocks).toMatchObject([{ taskId: task.id }]);
  });

  it('keeps the block that the user added', async () => {
    const plan = await proposePlan({ blocks: [{ start: '09:00', end: '10:00', taskId: task.id }] });

    expect(plan.blocks).toMatchObject([{ taskId: task.id }]);
  });
});
