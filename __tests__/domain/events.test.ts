import { listDates } from '../../src/domain/dates';
import { filterEventsByDates, getDayInterval } from '../../src/domain/events/eventDays';
import {
  getEndForDate,
  getEndForTime,
  moveStart,
  toggleAllDay,
} from '../../src/domain/events/eventTimes';
import { listEventLinks } from '../../src/domain/events/listEventLinks';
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

it.each([
  [
    'Join (https://meet.example.test/a?b=1).',
    [['meet.example.test', 'https://meet.example.test/a?b=1']],
  ],
  ['https://a.test/call https://a.test/help', [['a.test', 'https://a.test/call']]],
  ['https://bank.test@other.test/x', [['other.test', 'https://bank.test@other.test/x']]],
  ['tel:5550100 or file:///notes.txt', []],
])('finds in the notes "%s" the links %j', (notes, expectedLinks) => {
  const links = listEventLinks({ location: null, notes });

  expect(links.map(({ host, url }) => [host, url])).toEqual(expectedLinks);
});
