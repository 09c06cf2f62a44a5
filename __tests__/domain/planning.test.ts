import { getGapMin } from '../../src/domain/planning/busyTime';
import { filterByFreeTime, rankTasks } from '../../src/domain/planning/nextSteps';
import { buildBlock } from '../../src/domain/planning/planEdits';
import { buildTask } from '../../test-support/factories';

const rankFields = (...tasks) =>
  rankTasks(tasks.map(buildTask), new Map([['stalled', 9]]), new Date(2027, 0, 12, 9));

it('ranks by priority, overdue, stalled project, then due date', () => {
  const suggestions = rankFields(
    { title: 'undated' },
    { title: 'due', dueDate: '2027-01-12' },
    { title: 'stalled', projectId: 'stalled' },
    { title: 'overdue', dueDate: '2027-01-11' },
    { title: 'priority', priority: 1 },
  );

  expect(suggestions.map(({ task }) => task.title)).toEqual([
    'priority',
    'overdue',
    'stalled',
    'due',
    'undated',
  ]);
});

it.each([
  ["an agent's task", { assigneeAgentId: 'agent' }],
  ["tomorrow's occurrence of a repeat", { dueDate: '2027-01-13', repeatRule: 'daily' }],
])('does not suggest %s', (_name, fields) => {
  expect(rankFields(fields)).toEqual([]);
});

it.each([
  [29, 0],
  [30, 1],
  [null, 1],
])('with freeMin %s suggests %i task without an estimate', (freeMin, expectedCount) => {
  expect(filterByFreeTime(rankFields({}), freeMin)).toHaveLength(expectedCount);
});

it.each([
  [581, 19],
  [630, 60],
  [800, null],
])('at minute %i has a gap of %s minutes', (currentMinute, expectedGapMin) => {
  const busyIntervals = [
    { start: 720, end: 780 },
    { start: 600, end: 660 },
  ];

  expect(getGapMin(busyIntervals, currentMinute)).toBe(expectedGapMin);
});

it.each([
  [1410, '23:30'],
  [1439, '23:58'],
])('ends a block from minute %i before midnight', (startMinute, start) => {
  expect(buildBlock('task', startMinute, 60)).toEqual({ taskId: 'task', start, end: '23:59' });
});
