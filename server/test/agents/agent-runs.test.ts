import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { startWorker } from '../../src/bootstrap.js';
import { UsageService } from '../../src/usage/usage.service.js';
import { holdReply } from '../support/model-replies.js';
import { createTestAgent, listModelInputs, scriptActions } from '../support/test-agent.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const server = useTestServer();
let agent;
let user;
beforeEach(async () => {
  agent = await createTestAgent(server);
  user = agent.user;
});

const listLogTexts = run => run.log.map(entry => entry.text);
const holdModelReply = () => holdReply(server.fakes.ai.scriptedChatReplies);
const scriptSearches = count => scriptActions(server, ...Array(count).fill(['search', 'deposit']));
const addUsedRequests = count =>
  server.database.runTransaction(transaction =>
    server.app.get(UsageService).reserveQuota(transaction, user.id, 'aiRequests', count),
  );

describe('an assignment', () => {
  const buildAssignment = () =>
    buildMutation('task', randomUUID(), { title: 'Deposit', assigneeAgentId: agent.id });

  it('starts and charges one run when it is replayed or repeated', async () => {
    const mutation = buildAssignment();

    await user.pushMutations(mutation);
    await user.pushMutations(mutation, { ...mutation, id: randomUUID() });
    await server.runDueJobs();

    expect(await user.listRecords('/agent-runs')).toHaveLength(1);
    expect(await agent.getUsedRequestCount()).toBe(1);
  });

  it.each([
    ['ai_disabled', () => user.http.patch('/account').send({ aiEnabled: false })],
    ['ai_consent_required', () => user.http.patch('/account').send({ aiConsentCategories: [] })],
    ['tier_limit_reached', () => addUsedRequests(50)],
  ])('is applied although its run fails with %s', async (failureReason, arrangeRefusal) => {
    await arrangeRefusal();

    const [result] = await user.pushMutations(buildAssignment());

    expect(result.status).toBe('applied');
    expect(await agent.runUntilIdle()).toMatchObject({ state: 'failed', failureReason });
    expect(listModelInputs(server)).toEqual([]);
  });
});

describe('the loop', () => {
  it("logs each step in the user's language and pauses at a question", async () => {
    await user.http.patch('/account').send({ locale: 'ru' });
    await agent.base.indexFile('Договор.txt', 'Залог составляет 600.');

    const run = await agent.runTask({ title: 'Залог' });

    expect(run.state).toBe('needs_input');
    expect(listLogTexts(run)).toEqual([
      'Поиск: «Залог»',
      'Прочитано: Договор.txt',
      'Что здесь важнее всего: цена, сроки или что-то ещё?',
    ]);
  });

  it('suggests subtasks and changes no task', async () => {
    scriptActions(server, ['finish', 'It is 600.', { subtasks: ['Pay it'] }]);

    const run = await agent.runTask();

    expect(run.result).toEqual({ text: 'It is 600.', citations: [], subtasks: ['Pay it'] });
    expect(await user.listRecords('/tasks')).toMatchObject([{ title: 'Deposit', status: 'todo' }]);
  });

  it('fails after 12 steps without a question or a result', async () => {
    scriptSearches(13);

    const run = await agent.runTask();

    expect(run).toMatchObject({ state: 'failed', failureReason: 'step_limit' });
    expect(listModelInputs(server)).toHaveLength(12);
  });

  it('allows 12 more steps after a reply', async () => {
    scriptSearches(11);
    scriptActions(server, ['ask', 'Which venue?']);
    scriptSearches(11);
    scriptActions(server, ['finish', 'Done']);
    await agent.runTask();

    await agent.sendCommand('reply', { reply: 'The Old Mill' });

    expect(await agent.runUntilIdle()).toMatchObject({ state: 'done' });
  });

  it('refunds the request when the model fails', async () => {
    server.fakes.ai.scriptedChatReplies.push({ status: 400 });

    expect(await agent.runTask()).toMatchObject({ failureReason: 'ai_unavailable' });
    expect(await agent.getUsedRequestCount()).toBe(0);
  });

  it('fails when the instructions leave no room for history', async () => {
    await user.updateRecord('/agents', agent.id, { instructions: 'x'.repeat(20_000) });

    expect(await agent.runTask()).toMatchObject({ failureReason: 'ai_input_too_large' });
  });
});

describe('a reply', () => {
  beforeEach(async () => {
    scriptActions(server, ['ask', 'Which venue?']);
    await agent.runTask();
  });

  it('reaches the model and resumes the run', async () => {
    await agent.sendCommand('reply', { reply: 'The Old Mill' });

    expect(await agent.runUntilIdle()).toMatchObject({
      state: 'done',
      question: 'Which venue?',
      reply: 'The Old Mill',
    });
    expect(listModelInputs(server).at(-1)).toContain('The Old Mill');
  });

  it('is charged once when it is sent twice', async () => {
    const responses = await Promise.all([
      agent.sendCommand('reply', { reply: 'The Old Mill' }),
      agent.sendCommand('reply', { reply: 'The Old Mill' }),
    ]);
    await server.runDueJobs();

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    expect(await agent.getUsedRequestCount()).toBe(2);
  });

  it('is refused when blank', async () => {
    expect((await agent.sendCommand('reply', { reply: ' ' })).status).toBe(400);
  });

  it('leaves the question open when the quota is used up', async () => {
    await addUsedRequests(49);

    const response = await agent.sendCommand('reply', { reply: 'The Old Mill' });

    expect(response.body.code).toBe('tier_limit_reached');
    expect(await agent.getLatestRun()).toMatchObject({ state: 'needs_input', reply: null });
  });

  it('is kept when the run fails and is retried', async () => {
    server.fakes.ai.scriptedChatReplies.push({ status: 400 });
    await agent.sendCommand('reply', { reply: 'The Old Mill' });
    await server.runDueJobs();
    scriptActions(server, ['finish', 'Done']);

    await agent.sendCommand('retry');

    expect(listLogTexts(await agent.runUntilIdle())).toEqual([
      'Which venue?',
      'The Old Mill',
      'Wrote up the result',
    ]);
  });
});

describe('cancelling during a model call', () => {
  async function runWithInterruption(interruptRun) {
    scriptActions(server, ['search', 'deposit']);
    const { waitForRequest, releaseReply } = holdModelReply();
    const pendingRun = agent.runTask();
    await waitForRequest();
    await interruptRun();
    releaseReply();
    return pendingRun;
  }

  it('fails the run and writes no later step', async () => {
    const run = await runWithInterruption(() => agent.sendCommand('cancel'));

    expect(run).toMatchObject({ state: 'failed', failureReason: 'cancelled', question: null });
    expect(listLogTexts(run)).toEqual(['Searched for “deposit”']);
  });

  it('aborts the request, so the job ends although the model never answers', async () => {
    const { waitForRequest } = holdModelReply();
    const pendingRun = agent.runTask();
    await waitForRequest();

    await agent.sendCommand('cancel');

    expect(await pendingRun).toMatchObject({ failureReason: 'cancelled' });
  });

  it('refunds the request', async () => {
    await runWithInterruption(() => agent.sendCommand('cancel'));

    expect(await agent.getUsedRequestCount()).toBe(0);
  });

  it('keeps the late reply out of an immediate retry', async () => {
    const run = await runWithInterruption(async () => {
      await agent.sendCommand('cancel');
      scriptActions(server, ['finish', 'Done']);
      await agent.sendCommand('retry');
    });

    expect(listLogTexts(run)).toEqual(['Wrote up the result']);
  });
});

describe('a worker restart', () => {
  it('resumes after the last saved step without another charge', { timeout: 60_000 }, async () => {
    scriptActions(server, ['search', 'deposit']);
    const { waitForRequest } = holdModelReply();
    await agent.assignTask();
    const firstWorker = await startWorker(server.config);
    await waitForRequest();
    await firstWorker.close();
    scriptActions(server, ['finish', 'Done']);

    const secondWorker = await startWorker(server.config);
    await expect
      .poll(() => agent.getLatestRun(), { timeout: 30_000 })
      .toMatchObject({ state: 'done' });
    await secondWorker.close();

    expect(listLogTexts(await agent.getLatestRun())).toEqual([
      'Searched for “deposit”',
      'Wrote up the result',
    ]);
    expect(await agent.getUsedRequestCount()).toBe(1);
  });

  it('resumes a run whose job a killed worker left locked', async () => {
    await agent.assignTask();
    await server.database.query(
      "UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() - interval '3 minutes'",
    );
    await server.database.query("UPDATE agent_runs SET updated_at = now() - interval '3 minutes'");

    await server.runScheduledJob('resume_stalled_agent_runs');

    expect(await agent.getLatestRun()).toMatchObject({ state: 'needs_input' });
  });
});
