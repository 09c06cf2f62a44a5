import { getProjectProgress } from '../../src/domain/projects/progress';
import { getReorderChanges } from '../../src/domain/tasks/order';
import { getFirstUpcomingDueDate, isOverdue, moveSchedule } from '../../src/domain/tasks/schedule';
import { getTodaySections } from '../../src/domain/tasks/todaySections';
import { buildTask } from '../../test-support/factories';

describe('isOverdue', () => {
  it.each([
    [null, '2027-07-20T23:59:00-04:00', false],
    [null, '2027-07-21T00:00:00-04:00', true],
    ['09:00', '2027-07-20T09:00:00-04:00', false],
    ['09:00', '2027-07-20T09:01:00-04:00', true],
  ])('for 2027-07-20 with time %s at %s in New York is %s', (dueTime, now, expected) => {
    expect(isOverdue({ status: 'todo', dueDate: '2027-07-20', dueTime }, new Date(now))).toBe(
      expected,
    );
  });

  it('is false for a done task', () => {
    expect(isOverdue({ status: 'done', dueDate: '2020-01-01', dueTime: null }, new Date())).toBe(
      false,
    );
  });
});

describe('getTodaySections', () => {
  it("omits tomorrow's task when it is already tomorrow in UTC", () => {
    const sections = getTodaySections(
      [buildTask({ dueDate: '2027-07-20' })],
      [],
      new Date('2027-07-19T20:00:00-04:00'),
    );

    expect(sections).toEqual({ overdueTasks: [], dueTasks: [], doneTasks: [] });
  });

  it('orders timed tasks first and the others by priority', () => {
    const tasks = [
      { title: 'Low', priority: 1 },
      { title: 'High', priority: 3 },
      { title: 'Timed', dueTime: '17:00' },
    ];

    const { dueTasks } = getTodaySections(
      tasks.map(task => buildTask({ ...task, dueDate: '2027-01-12' })),
      [],
      new Date(),
    );

    expect(dueTasks.map(task => task.title)).toEqual(['Timed', 'High', 'Low']);
  });
});

describe('getFirstUpcomingDueDate', () => {
  it.each([
    ['daily', null, '2027-01-12'],
    ['daily', '08:00', '2027-01-13'],
    ['weekly:MO', null, '2027-01-18'],
  ])('skips missed occurrences of %s at %s to %s', (repeatRule, dueTime, expectedDate) => {
    expect(
      getFirstUpcomingDueDate({ dueDate: '2026-12-28', dueTime, repeatRule }, new Date()),
    ).toBe(expectedDate);
  });
});

describe('moveSchedule', () => {
  it.each([
    ['2027-01-13', '08:00'],
    ['2027-01-12', null],
  ])('moves an 08:00 task to %s with time %s at 09:41', (dueDate, expectedTime) => {
    expect(
      moveSchedule(
        { dueDate: '2027-01-11', dueTime: '08:00', repeatRule: null },
        dueDate,
        new Date(),
      ).dueTime,
    ).toBe(expectedTime);
  });
});

describe('getReorderChanges', () => {
  const buildItems = sortOrders =>
    sortOrders.map((sortOrder, index) => ({ id: 'abc'[index], sortOrder }));

  it.each([
    [2, 0, { id: 'c', sortOrder: 9 }],
    [0, 1, { id: 'a', sortOrder: 25 }],
    [0, 2, { id: 'a', sortOrder: 31 }],
  ])('moves index %i to %i with one change', (fromIndex, toIndex, expectedChange) => {
    expect(getReorderChanges(buildItems([10, 20, 30]), fromIndex, toIndex)).toEqual([
      expectedChange,
    ]);
  });

  it('renumbers the list when the neighbours leave no gap', () => {
    expect(getReorderChanges(buildItems([5, 5, 5]), 2, 1)).toEqual([
      { id: 'a', sortOrder: 0 },
      { id: 'c', sortOrder: 1 },
      { id: 'b', sortOrder: 2 },
    ]);
  });
});

describe('getProjectProgress', () => {
  it.each([
    ['2027-01-05T14:42:00.000Z', null],
    ['2027-01-05T14:41:00.000Z', 7],
  ])('reports a last change at %s as stalledDayCount %s', (updatedAt, expectedDayCount) => {
    expect(getProjectProgress([buildTask({ updatedAt })], new Date()).stalledDayCount).toBe(
      expectedDayCount,
    );
  });
});
