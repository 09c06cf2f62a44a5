import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dailyPlanFieldsSchema } from '../../src/daily-plans/daily-plans.dto.js';
import { getDayAvailability } from '../../src/daily-plans/day-availability.js';
import { resolveModelResult } from '../../src/daily-plans/model-mapping.js';
import { scheduleDay } from '../../src/daily-plans/schedule-day.js';

const toTime = minute => new Date(minute * 60_000).toISOString().slice(11, 16);
const toRange = ({ start, end }) => ({ start: toTime(start), end: toTime(end) });
const listOverlaps = (blocks, ranges) =>
  blocks.filter(block =>
    ranges.some(range => range !== block && range.start < block.end && block.start < range.end),
  );

describe('for any model output', () => {
  const minute = fc.integer({ min: 0, max: 1439 });
  const optionalTime = fc.option(minute.map(toTime), { freq: 2 });
  const interval = fc
    .tuple(fc.integer({ min: 0, max: 1438 }), fc.integer({ min: 1, max: 180 }))
    .map(([start, durationMin]) => ({ start, end: Math.min(start + durationMin, 1439) }));
  const durationMin = fc.option(
    fc.oneof(fc.integer({ min: 1, max: 90 }), fc.integer({ min: 1, max: 1440 })),
  );
  const modelResult = fc.record({
    dayStart: optionalTime,
    dayEnd: optionalTime,
    addedBreaks: fc.array(interval.map(toRange), { maxLength: 3 }),
    removedBreakRefs: fc.array(fc.constantFrom('b1', 'b2', 'b99')),
    tasks: fc.array(
      fc.record({
        ref: fc.oneof(
          fc.nat(14).map(number => `t${number}`),
          fc.string(),
        ),
        notBefore: optionalTime,
        durationMin,
        isSkipped: fc.option(fc.boolean()),
      }),
    ),
  });
  const scenario = fc.record({
    result: modelResult,
    candidates: fc.uniqueArray(
      fc.record({
        id: fc.uuid({ version: 4 }),
        estimateMin: durationMin,
        isRequired: fc.boolean(),
      }),
      {
        selector: task => task.id,
      },
    ),
    breaks: fc.array(interval.map(toRange), { maxLength: 2 }),
    bounds: fc.record({ start: fc.nat(900), end: fc.integer({ min: 600, max: 1439 }) }),
    busyIntervals: fc.array(interval, { maxLength: 6 }),
  });

  function assertProperty(checkPlan) {
    let blockCount = 0;
    const property = fc.property(scenario, ({ result, candidates, breaks, ...availability }) => {
      const { tasks, constraints } = resolveModelResult(result, {
        candidates,
        refsByTaskId: new Map(candidates.map((task, index) => [task.id, `t${index + 1}`])),
        blocks: [],
        constraints: { dayStart: null, dayEnd: null, breaks, tasks: [] },
      });
      const plan = scheduleDay(tasks, constraints, availability);
      blockCount += plan.blocks.length;
      checkPlan({ ...plan, ...availability, constraints, candidates });
    });
    fc.assert(property, { seed: 20270112, numRuns: 2000 });
    // Every property holds trivially for an empty plan.
    expect(blockCount).toBeGreaterThan(1000);
  }

  it('keeps blocks inside what is left of the working hours', () => {
    assertProperty(({ blocks, bounds }) => {
      const { start, end } = toRange(bounds);
      expect(blocks.filter(block => block.start < start || block.end > end)).toEqual([]);
    });
  });

  it('keeps blocks between dayStart and dayEnd', () => {
    assertProperty(({ blocks, constraints: { dayStart, dayEnd } }) => {
      expect(
        blocks.filter(({ start, end }) => start < (dayStart ?? start) || end > (dayEnd ?? end)),
      ).toEqual([]);
    });
  });

  it('puts no block over an event or a break', () => {
    assertProperty(({ blocks, busyIntervals, constraints }) => {
      expect(listOverlaps(blocks, [...busyIntervals.map(toRange), ...constraints.breaks])).toEqual(
        [],
      );
    });
  });

  it('puts no block over another', () => {
    assertProperty(({ blocks }) => expect(listOverlaps(blocks, blocks)).toEqual([]));
  });

  it('schedules, lists or skips each required task exactly once', () => {
    assertProperty(({ blocks, unscheduledTaskIds, constraints, candidates }) => {
      const requiredIds = candidates.filter(task => task.isRequired).map(task => task.id);
      const skippedTasks = constraints.tasks.filter(task => task.isSkipped);
      const reportedIds = [
        ...[...blocks, ...skippedTasks].map(({ taskId }) => taskId),
        ...unscheduledTaskIds,
      ];
      expect(reportedIds.filter(id => requiredIds.includes(id)).toSorted()).toEqual(
        requiredIds.toSorted(),
      );
    });
  });

  it('proposes a plan that can be saved', () => {
    assertProperty(({ blocks, constraints }) => {
      expect(
        dailyPlanFieldsSchema.safeParse({ date: '2027-01-12', blocks, constraints }).error,
      ).toBeUndefined();
    });
  });
});

describe('from 09:00 to 13:00 with an event from 10:00 to 11:00', () => {
  const availability = {
    bounds: { start: 540, end: 780 },
    busyIntervals: [{ start: 600, end: 660 }],
  };
  const constraints = { dayStart: null, dayEnd: null, breaks: [], tasks: [] };

  it.each([
    ['keeps the order', [[90], [30]], ['0 11:00', '1 12:30']],
    ['uses an earlier gap if nothing later fits', [[120], [30]], ['1 09:00', '0 11:00']],
    ['reserves a requested time', [[60], [30, '09:30']], ['1 09:30', '0 11:00']],
    ['leaves slack after a short task', [[5], [30]], ['0 09:00', '1 09:20']],
  ])('%s', (_name, taskRows, expectedStarts) => {
    const tasks = taskRows.map(([durationMin, notBefore = null], taskId) => ({
      taskId,
      durationMin,
      notBefore,
    }));

    const { blocks } = scheduleDay(tasks, constraints, availability);

    expect(blocks.map(block => `${block.taskId} ${block.start}`)).toEqual(expectedStarts);
  });
});

describe('availability in Madrid on the day that DST starts', () => {
  const user = { workdayStart: '09:00', workdayEnd: '18:00', tz: 'Europe/Madrid' };

  it.each([
    ['2027-03-27T20:00:00Z', 540],
    ['2027-03-28T09:30:01Z', 691],
    ['2027-03-28T22:00:00Z', 1440],
  ])('at %s starts at minute %i', (now, expectedStart) => {
    expect(getDayAvailability(user, [], '2027-03-28', new Date(now)).bounds.start).toBe(
      expectedStart,
    );
  });

  it.each([
    ['2027-03-27T21:00:00Z', '2027-03-28T08:00:00Z', { start: 0, end: 600 }],
    ['2027-03-28', '2027-03-29', { start: 0, end: 1440 }],
  ])('converts an event from %s to %s to wall-clock minutes', (start, end, expectedInterval) => {
    const { busyIntervals } = getDayAvailability(
      user,
      [{ start, end, isBusy: true }],
      '2027-03-28',
      new Date(0),
    );

    expect(busyIntervals).toEqual([expectedInterval]);
  });
});
