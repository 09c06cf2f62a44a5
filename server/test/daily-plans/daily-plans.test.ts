import { beforeEach, expect, it } from 'vitest';
import { getDailyPlanId } from '../../src/domain/planning.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const DATE = '2099-03-02';

const server = useTestServer();
let user, planId, block;
beforeEach(async () => {
  user = await server.createUser();
  planId = getDailyPlanId(user.id, DATE);
  block = { start: '09:00', end: '09:30', taskId: (await user.createRecord('/tasks')).id };
});

const savePlan = (blocks, date = DATE) =>
  user.updateRecord('/daily-plans', getDailyPlanId(user.id, date), { date, blocks });

it('keeps the later of two plans that devices create for one day', async () => {
  const laterBlocks = [{ ...block, end: '11:00' }];

  await user.pushMutations(
    buildMutation('dailyPlan', planId, { date: DATE, blocks: laterBlocks }),
    buildMutation(
      'dailyPlan',
      planId,
      { date: DATE, blocks: [block] },
      { updatedAt: '2020-01-01T00:00:00Z' },
    ),
  );

  expect(await user.pullRecord('dailyPlan', planId)).toMatchObject({
    date: DATE,
    blocks: laterBlocks,
  });
});

it.each([
  ['no date', () => ({})],
  ['the id of another date', () => ({ date: '2099-03-03' })],
  [
    'a block that ends before it starts',
    () => ({ date: DATE, blocks: [{ ...block, end: '08:00' }] }),
  ],
  ['two blocks for one task', () => ({ date: DATE, blocks: [block, block] })],
])('rejects a plan with %s', async (_name, buildFields) => {
  const results = await user.pushMutations(buildMutation('dailyPlan', planId, buildFields()));

  expect(results).toMatchObject([{ status: 'rejected', code: 'validation_failed' }]);
});

it("drops the block of another user's task", async () => {
  const otherTask = await (await server.createUser()).createRecord('/tasks');

  const plan = await savePlan([block, { ...block, taskId: otherTask.id }]);

  expect(plan.blocks).toEqual([block]);
});

it("returns 404 for another user's plan", async () => {
  await savePlan([block]);
  const otherUser = await server.createUser();

  const response = await otherUser.http.patch(`/daily-plans/${planId}`).send({ blocks: [] });

  expect(response.status).toBe(404);
});

it('omits a cleared plan from the list', async () => {
  await savePlan([block]);

  await user.deleteRecord('/daily-plans', planId);

  expect(await user.listRecords('/daily-plans')).toEqual([]);
});

it('purges only old plans', async () => {
  await savePlan([block]);
  await savePlan([block], '2020-01-01');

  await server.runScheduledJob('purge_daily_plans');

  expect(await user.listRecords('/daily-plans')).toMatchObject([{ date: DATE }]);
});
