import fc from 'fast-check';
import { listDates } from '../../src/domain/dates';
import { assignLanes } from '../../src/domain/events/assignLanes';
import { filterEventsByDates, getDayInterval } from '../../src/domain/events/eventDays';
import {
  getEndForDate,
  getEndForTime,
  moveStart,
  toggleAllDay,
} from '../../src/domain/events/eventTimes';
import { getTriggerAtMs } from '../../src/domain/reminders';
import { buildTimes, toInstant } from '../../test-support/eventFactories';

it.each([
  ['2027-01-12', '2027-01-13', ['2027-01-12']],
  ['2027-01-12', '2027-01-14', ['2027-01-12', '2027-01-13']],
  ['2027-01-12T22:00', '2027-01-13T00:00', ['2027-01-12']],
  ['2027-01-12T22:00', '2027-01-13T02:00', ['2027-01-12', '2027-01-13']],
  ['2027-01-12T00:00', '2027-01-12T00:00', ['2027-01-12']],
])('puts an event from %s to %s on %j', (start, end, expectedDates) => {
  const dates = listDates('2027-01-10', 7).filter(
    date => filterEventsByDates([buildTimes(start, end)], date, date).length > 0,
  );

  expect(dates).toEqual(expectedDates);
});

it.each([
  ['2027-01-12T22:00', '2027-01-14T02:00', '2027-01-12', { start: 1320, end: 1440 }],
  ['2027-01-12T22:00', '2027-01-14T02:00', '2027-01-13', null],
  ['2027-01-12T22:00', '2027-01-14T02:00', '2027-01-14', { start: 0, end: 120 }],
  ['2027-03-14T09:00', '2027-03-14T10:00', '2027-03-14', { start: 540, end: 600 }],
  ['2027-11-07T09:00', '2027-11-07T10:00', '2027-11-07', { start: 540, end: 600 }],
  ['2027-11-07T01:30-04:00', '2027-11-07T01:15-05:00', '2027-11-07', { start: 90, end: 135 }],
])('gives an event from %s to %s on %s the minutes %j', (start, end, date, expectedInterval) => {
  expect(getDayInterval(buildTimes(start, end), date)).toEqual(expectedInterval);
});

describe('assignLanes', () => {
  const listPositions = (...intervals) =>
    assignLanes(intervals.map(([start, end]) => ({ start, end }))).map(
      ({ laneIndex, laneSpan, laneCount }) => `${laneIndex}+${laneSpan}/${laneCount}`,
    );

  it('gives consecutive items the full width', () => {
    expect(listPositions([9, 10], [10, 11])).toEqual(['0+1/1', '0+1/1']);
  });

  it('reuses a lane within a chain of overlaps', () => {
    expect(listPositions([9, 11], [10, 12], [11, 13])).toEqual(['0+1/2', '1+1/2', '0+1/2']);
  });

  it('widens an item into free lanes', () => {
    expect(listPositions([9, 14], [9, 10], [9, 10], [12, 13]).at(-1)).toBe('1+2/3');
  });

  it('never covers one item with another', () => {
    const interval = fc
      .tuple(fc.nat(20), fc.integer({ min: 1, max: 6 }))
      .map(([start, duration]) => ({ start, end: start + duration }));
    const listRange = (first, count) => Array.from({ length: count }, (_, index) => first + index);

    fc.assert(
      fc.property(fc.array(interval), intervals => {
        const cells = assignLanes(intervals).flatMap(({ start, end, laneIndex, laneSpan }) =>
          listRange(start, end - start).flatMap(row =>
            listRange(laneIndex, laneSpan).map(lane => `${row}:${lane}`),
          ),
        );

        expect(new Set(cells).size).toBe(cells.length);
      }),
    );
  });
});

describe('editing times', () => {
  const EVENING = buildTimes('2027-01-12T22:00', '2027-01-12T23:30');
  const TWO_DAYS = buildTimes('2027-01-12', '2027-01-14');

  it.each([
    [EVENING, buildTimes('2027-01-20T08:00', '2027-01-20T09:30')],
    [TWO_DAYS, buildTimes('2027-01-20', '2027-01-22')],
  ])('keeps the duration of %j when the start moves', (times, expectedTimes) => {
    expect(moveStart(times, '2027-01-20', '08:00')).toEqual(expectedTimes);
  });

  it.each([
    ['2027-01-12T23:30', '02:00', '2027-01-13T02:00'],
    ['2027-01-13T02:00', '23:00', '2027-01-12T23:00'],
    ['2027-01-15T02:00', '23:00', '2027-01-15T23:00'],
  ])('changes the end %s with the time %s to %s', (end, time, expectedEnd) => {
    expect(getEndForTime(buildTimes('2027-01-12T22:00', end), time)).toBe(toInstant(expectedEnd));
  });

  it('stores the day after the last one as the end of an all-day event', () => {
    expect(getEndForDate(TWO_DAYS, '2027-01-12')).toBe('2027-01-13');
  });

  it.each([
    [buildTimes('2027-01-12T22:00', '2027-01-13T00:00'), buildTimes('2027-01-12', '2027-01-13')],
    [TWO_DAYS, buildTimes('2027-01-12T09:00', '2027-01-13T10:00')],
  ])('keeps the days of %j when all-day is toggled', (times, expectedTimes) => {
    expect(toggleAllDay(times, '09:00')).toEqual(expectedTimes);
  });
});

it.each([
  ['2027-01-12T17:00', 15, '2027-01-12T16:45'],
  ['2027-01-12', 0, '2027-01-12T08:30'],
  ['2027-03-14', 1440, '2027-03-13T08:30'],
])('triggers the reminder for %s with reminderMin %i at %s', (start, reminderMin, expectedTime) => {
  expect(new Date(getTriggerAtMs(start, reminderMin, '08:30'))).toEqual(new Date(expectedTime));
});
