import { act, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { getDailyPlanId } from '../../server/src/domain/planning';
import { buildEvent, buildTimes } from '../../test-support/eventFactories';
import { buildRecord, buildTask, USER_ID } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

const DATE = '2027-01-12';
const TASK = buildTask({ dueDate: DATE });
const PLAN_FIELDS = {
  date: DATE,
  blocks: [{ start: '10:00', end: '10:30', taskId: TASK.id }],
  constraints: { dayStart: null, dayEnd: '16:00', breaks: [], tasks: [] },
};
const PLAN = buildRecord({ id: getDailyPlanId(USER_ID, DATE), ...PLAN_FIELDS });
const BLOCK_NAME = /^Buy milk, /;

async function renderToday({ user, proposal, ...records } = {}) {
  const app = await renderApp({
    user: { aiConsentCategories: ['tasks'], ...user },
    records: { task: [TASK], ...records },
  });
  app.api.scriptReply('POST /ai/daily-plan', () =>
    Response.json({ ...PLAN_FIELDS, unscheduledTaskIds: [], emptyReason: null, ...proposal }),
  );
  return app;
}

describe('a proposal', () => {
  it('is not saved on Discard', async () => {
    const { api } = await renderToday();
    await pressButton('Build plan');

    await pressButton('Discard');

    expect(api.listRecords('dailyPlan')).toEqual([]);
  });

  it('asks before an edited one is closed', async () => {
    await renderToday();
    await pressButton('Build plan');
    await pressButton(BLOCK_NAME);
    await pressButton('Save');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('lists the tasks that do not fit', async () => {
    await renderToday({ proposal: { blocks: [], unscheduledTaskIds: [TASK.id] } });

    await pressButton('Build plan');

    expect(screen.getByText('Nothing fits today')).toBeOnTheScreen();
    expect(screen.getByText('Didn’t fit · 1')).toBeOnTheScreen();
  });

  it('explains that the working day is over', async () => {
    await renderToday({ proposal: { blocks: [], emptyReason: 'day_over' } });

    await pressButton('Build plan');

    expect(screen.getByText('Your working day is over')).toBeOnTheScreen();
  });
});

describe('an adjustment', () => {
  it('sends the saved blocks and constraints', async () => {
    const { api } = await renderToday({ dailyPlan: [PLAN] });

    await submitText('Adjust plan', 'keep lunch free');

    expect(api.listRequests('POST /ai/daily-plan')).toMatchObject([
      { body: { ...PLAN_FIELDS, instruction: 'keep lunch free' } },
    ]);
  });

  it('keeps the instruction after a failure', async () => {
    const { api } = await renderToday({ dailyPlan: [PLAN] });
    api.scriptReply('POST /ai/daily-plan', () => buildProblemResponse(503, 'ai_unavailable'));
    await submitText('Adjust plan', 'keep lunch free');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Adjust plan')).toHaveDisplayValue('keep lunch free');
  });

  it('is hidden when AI is off', async () => {
    await renderToday({ user: { aiEnabled: false }, dailyPlan: [PLAN] });

    expect(screen.queryByLabelText('Adjust plan')).toBeNull();
    expect(screen.queryByText('Rebuild')).toBeNull();
  });
});

describe('a rebuild', () => {
  it('sends the saved blocks and constraints', async () => {
    const { api } = await renderToday({ dailyPlan: [PLAN] });

    await pressButton('Rebuild');

    expect(api.listRequests('POST /ai/daily-plan')[0].body).toEqual(PLAN_FIELDS);
  });

  it('keeps the past block of a completed task', async () => {
    const doneTask = buildTask({ title: 'Stretch', status: 'done' });
    const pastBlock = { start: '09:00', end: '09:30', taskId: doneTask.id };
    const { api } = await renderToday({
      task: [TASK, doneTask],
      dailyPlan: [{ ...PLAN, blocks: [pastBlock] }],
    });
    await pressButton('Rebuild');

    await pressButton('Accept');

    expect(api.listRecords('dailyPlan')).toMatchObject([{ blocks: [pastBlock, ...PLAN.blocks] }]);
  });

  it('keeps the saved blocks when one is added after the working day', async () => {
    const { api } = await renderToday({
      task: [TASK, buildTask({ title: 'Stretch' })],
      dailyPlan: [PLAN],
      proposal: { blocks: [], emptyReason: 'day_over' },
    });
    await pressButton('Rebuild');
    await pressButton('Add a time block');
    await pressButton('Stretch');
    await pressButton('Add to plan');

    await pressButton('Accept');

    expect(api.listRecords('dailyPlan')[0].blocks).toContainEqual(PLAN.blocks[0]);
  });

  it('sends no constraints once the plan has no blocks', async () => {
    const { api } = await renderToday({ dailyPlan: [{ ...PLAN, blocks: [] }] });

    await pressButton('Build plan');

    expect(api.listRequests('POST /ai/daily-plan')[0].body).toEqual({ date: DATE });
  });
});

describe('the task picker with 200 tasks', () => {
  beforeEach(async () => {
    const urgentTasks = Array.from({ length: 199 }, () => buildTask({ priority: 3 }));
    await renderToday({ task: [...urgentTasks, buildTask({ title: 'Renew the café lease' })] });
    await pressButton('Add a time block');
  });

  it('mounts only the first rows', () => {
    expect(screen.getAllByRole('button', { name: 'Buy milk' })).toHaveLength(18);
  });

  it('finds the last task by its title', async () => {
    await enterText('Find by name', 'cafe');

    expect(screen.getByRole('button', { name: 'Renew the café lease' })).toBeOnTheScreen();
  });
});

describe('a manual edit', () => {
  it('adds a block at the first free time', async () => {
    const { api } = await renderToday({ user: { aiEnabled: false }, event: [buildEvent()] });

    await pressButton('Add a time block');
    await pressButton('Buy milk');
    await pressButton('Add to plan');

    expect(api.listRecords('dailyPlan')).toMatchObject([
      { id: PLAN.id, blocks: [{ start: '11:00', end: '11:30' }] },
    ]);
  });

  it('moves a block and records its time as a constraint', async () => {
    const { api } = await renderToday({ dailyPlan: [PLAN] });
    await pressButton(BLOCK_NAME);

    await enterText('Starts', '14:15');
    await pressButton('Save');

    expect(api.listRecords('dailyPlan')).toMatchObject([
      {
        blocks: [{ start: '14:15', end: '14:45' }],
        constraints: { tasks: [{ notBefore: '14:15' }] },
      },
    ]);
  });

  it('moves an overlapping block to the next free time', async () => {
    const { api } = await renderToday({ dailyPlan: [PLAN], event: [buildEvent()] });
    await pressButton(BLOCK_NAME);

    await pressButton(/^Move to 11:00/);

    expect(api.listRecords('dailyPlan')).toMatchObject([{ blocks: [{ start: '11:00' }] }]);
  });

  it('offers no time in the past for an overlapping block', async () => {
    jest.setSystemTime(new Date('2027-01-12T14:02'));
    await renderToday({ dailyPlan: [PLAN], event: [buildEvent()] });

    await pressButton(BLOCK_NAME);

    expect(screen.getByRole('button', { name: /^Move to 14:05/ })).toBeOnTheScreen();
  });

  it('completes the task of a block', async () => {
    const { api } = await renderToday({ dailyPlan: [PLAN] });
    await pressButton(BLOCK_NAME);

    await pressControl('checkbox', 'Buy milk');

    expect(api.listRecords('task')).toMatchObject([{ status: 'done' }]);
  });

  it('removes a block', async () => {
    const { api } = await renderToday({ dailyPlan: [PLAN] });
    await pressButton(BLOCK_NAME);

    await pressButton('Remove from plan');

    expect(api.listRecords('dailyPlan')).toMatchObject([{ blocks: [] }]);
  });

  it('restores a cleared plan on Undo', async () => {
    const { api } = await renderToday({ dailyPlan: [PLAN] });
    await pressButton('Clear plan');

    await pressButton('Undo');

    expect(api.listRecords('dailyPlan')).toMatchObject([PLAN_FIELDS]);
  });
});

describe('the timeline', () => {
  it('marks a block that a new event overlaps', async () => {
    const { api } = await renderToday({ dailyPlan: [PLAN] });

    await act(() => api.setRecord('event', buildEvent()));
    await advanceTime();

    expect(screen.getByRole('button', { name: BLOCK_NAME })).toHaveAccessibleName(
      /Overlaps “Review”/,
    );
  });

  it.each([
    ['2027-01-12', '2027-01-13'],
    ['2027-01-12T21:00', '2027-01-12T22:00'],
  ])('still lists an event from %s to %s', async (start, end) => {
    await renderToday({ dailyPlan: [PLAN], event: [buildEvent(buildTimes(start, end))] });

    expect(screen.getByText('Review')).toBeOnTheScreen();
  });

  it('omits the block of a deleted task', async () => {
    await renderToday({
      dailyPlan: [PLAN],
      task: [{ ...TASK, deletedAt: '2027-01-12T10:00:00.000Z' }],
    });

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
  });
});
