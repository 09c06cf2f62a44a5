import type { CalendarEvent } from '../../api/types';
import { compareStrings } from '../../domain/collections';
import { filterEventsByDates } from '../../domain/events/eventDays';
import { memoizeLatest } from '../memoizeLatest';
import type { Tables } from '../records';
import type { WorkspaceState } from '../workspaceStore';

const listLiveEvents = memoizeLatest((events: Tables['event']) =>
  [...events.values()].filter(event => event.deletedAt === null),
);

const listDayEvents = memoizeLatest((events: CalendarEvent[], date: string) =>
  filterEventsByDates(events, date, date).sort(
    (left, right) =>
      Number(right.isAllDay) - Number(left.isAllDay) ||
      compareStrings(left.start, right.start) ||
      compareStrings(left.id, right.id),
  ),
);

const collectBookedEventIds = memoizeLatest(
  (bookings: Tables['booking']) =>
    new Set([...bookings.values()].flatMap(booking => booking.eventId ?? [])),
);

/** Unsorted. */
export function selectEvents(state: WorkspaceState): CalendarEvent[] {
  return listLiveEvents(state.records.event);
}

export function selectEvent(state: WorkspaceState, eventId: string): CalendarEvent | undefined {
  const event = state.records.event.get(eventId);
  return event?.deletedAt === null ? event : undefined;
}

/** All-day events first, then by start. */
export function selectDayEvents(state: WorkspaceState, date: string): CalendarEvent[] {
  return listDayEvents(selectEvents(state), date);
}

/** The events that guests created through a booking link. */
export function selectBookedEventIds(state: WorkspaceState): ReadonlySet<string> {
  return collectBookedEventIds(state.records.booking);
}
