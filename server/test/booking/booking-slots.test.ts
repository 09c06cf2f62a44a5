import { expect, it } from 'vitest';
import { computeSlots } from '../../src/booking/compute-slots.js';

const RULES = {
  durationMin: 60,
  fromDate: '2027-03-01',
  toDate: '2027-03-01',
  dayStart: '09:00',
  dayEnd: '12:00',
  tz: 'UTC',
  weekdays: ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'],
  minNoticeMin: 0,
  bufferMin: 0,
};

const parseTime = time => Date.parse(`2027-03-01T${time}Z`);

function listSlots({ busyTimes = [], nowTime = '00:00', ...rules }) {
  const busyIntervals = busyTimes.map(([start, end]) => ({
    startMs: parseTime(start),
    endMs: parseTime(end),
  }));
  const range = { from: '2027-01-01', to: '2027-12-31' };
  return computeSlots(
    { ...RULES, ...rules },
    range,
    busyIntervals,
    new Date(parseTime(nowTime)),
  ).map(slot => slot.toISOString());
}

it.each([
  ['fills the daily hours', {}, ['09:00', '10:00', '11:00']],
  ['omits a slot that would end after dayEnd', { dayEnd: '11:59' }, ['09:00', '10:00']],
  ['omits past slots', { nowTime: '10:01' }, ['11:00']],
  [
    'omits slots inside the notice period',
    { nowTime: '08:30', minNoticeMin: 60 },
    ['10:00', '11:00'],
  ],
  ['keeps slots adjacent to an event', { busyTimes: [['10:00', '11:00']] }, ['09:00', '11:00']],
  [
    'omits every slot that an event overlaps in part',
    { busyTimes: [['09:55', '10:05']] },
    ['11:00'],
  ],
  [
    'applies the buffer after an event',
    { busyTimes: [['08:00', '09:00']], bufferMin: 15 },
    ['10:00', '11:00'],
  ],
  [
    'applies the buffer before an event',
    { busyTimes: [['12:00', '13:00']], bufferMin: 15 },
    ['09:00', '10:00'],
  ],
])('%s', (_name, input, expectedTimes) => {
  expect(listSlots(input).map(slot => slot.slice(11, 16))).toEqual(expectedTimes);
});

it('keeps the wall-clock hours in Chicago across the start of DST', () => {
  const slots = listSlots({
    tz: 'America/Chicago',
    dayStart: '15:00',
    dayEnd: '16:30',
    durationMin: 90,
    fromDate: '2027-03-07',
    toDate: '2027-03-14',
    weekdays: ['SU'],
  });

  expect(slots).toEqual(['2027-03-07T21:00:00.000Z', '2027-03-14T20:00:00.000Z']);
});

it.each([
  ['2027-03-14', 3],
  ['2027-11-07', 5],
])('counts elapsed hours from 00:00 to 04:00 on the DST change of %s', (date, expectedCount) => {
  const rules = { tz: 'America/Chicago', dayStart: '00:00', dayEnd: '04:00' };

  expect(listSlots({ ...rules, fromDate: date, toDate: date })).toHaveLength(expectedCount);
});

it("applies weekdays in the link's zone", () => {
  const slots = listSlots({
    tz: 'Pacific/Auckland',
    toDate: '2027-03-07',
    dayEnd: '10:00',
    weekdays: ['WE'],
  });

  expect(slots).toEqual(['2027-03-02T20:00:00.000Z']);
});
