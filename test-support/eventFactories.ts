import { EVENT_DEFAULTS } from '../server/src/domain/event-defaults';
import { buildRecord } from './factories';

/** Converts a wall-clock time such as `2027-01-12T10:00` in the tests' zone, New York. */
export function toInstant(wallClockTime) {
  return new Date(wallClockTime).toISOString();
}

/** Takes two dates for an all-day event, or two wall-clock times. */
export function buildTimes(start, end) {
  return start.includes('T')
    ? { start: toInstant(start), end: toInstant(end), isAllDay: false }
    : { start, end, isAllDay: true };
}

export function buildEvent(overrides = {}) {
  return buildRecord({
    ...EVENT_DEFAULTS,
    ...buildTimes('2027-01-12T10:00', '2027-01-12T11:00'),
    title: 'Review',
    ...overrides,
  });
}
