import { type Alarm, createEvent, type DateTime } from 'ics';
import type { Event } from '../events/events.dto.js';

/** Yields an iCalendar file of the events that are not deleted, one event at a time. */
export async function* formatCalendar(events: AsyncIterable<Event>): AsyncGenerator<string> {
  yield 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Daykeel//Export//EN\r\n';
  for await (const event of events) {
    if (event.deletedAt === null) {
      yield formatEvent(event);
    }
  }
  yield 'END:VCALENDAR\r\n';
}

function formatEvent(event: Event): string {
  const { error, value } = createEvent({
    uid: event.id,
    start: convertDateTime(event.start, event.isAllDay),
    end: convertDateTime(event.end, event.isAllDay),
    title: normalizeText(event.title),
    location: normalizeText(event.location),
    description: normalizeText(event.notes),
    transp: event.isBusy ? 'OPAQUE' : 'TRANSPARENT',
    alarms: buildAlarms(event),
  });
  if (value === null) {
    throw new Error(`Cannot format event ${event.id} as iCalendar`, { cause: error });
  }
  // The library builds only whole calendars.
  return value.slice(value.indexOf('BEGIN:VEVENT'), value.lastIndexOf('END:VCALENDAR'));
}

function buildAlarms({ reminderMin, isAllDay, start }: Event): Alarm[] {
  if (reminderMin === null || isAllDay) {
    return [];
  }
  // The library writes an invalid duration for zero minutes.
  const trigger =
    reminderMin > 0 ? { minutes: reminderMin, before: true } : convertDateTime(start, false);
  return [{ action: 'display', description: 'Daykeel', trigger }];
}

/** An instant is passed as iCalendar text, because the library refuses a timestamp before 1970. */
function convertDateTime(instantOrDate: string, isAllDay: boolean): DateTime {
  const date = new Date(instantOrDate);
  return isAllDay
    ? [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()]
    : date.toISOString().replaceAll(/[-:]|\.\d+/g, '');
}

/** The library does not escape a lone CR, which some readers take for the end of a property. */
function normalizeText(text: string | null): string | undefined {
  return text?.replaceAll(/\r\n?/g, '\n');
}
