import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import type { FakeCalendar } from './fake-calendar.js';

function buildHourRange(dayOffset: number, startHour: number): object {
  const day = addDays(startOfToday(), dayOffset);
  return {
    start: { dateTime: setHours(day, startHour).toISOString() },
    end: { dateTime: setHours(day, startHour + 1).toISOString() },
  };
}

/** A weekly series and a read-only invitation, which appear when the demo account connects. */
export function addDemoEvents(calendar: FakeCalendar): void {
  const { id } = calendar.insertEvent({ summary: 'Choir rehearsal', ...buildHourRange(0, 19) });
  calendar.repeatWeekly(id, 8);
  calendar.insertEvent({
    summary: 'Quarterly review',
    location: 'Room 4',
    organizer: { self: false },
    attendees: [{ self: true, responseStatus: 'accepted' }],
    ...buildHourRange(1, 16),
  });
}
