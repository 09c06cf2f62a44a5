import { minutesInDay } from 'date-fns/constants';
import { EVENT_FIELD_GROUPS, getFieldGroup } from '../domain/field-groups.js';
import type { Event } from '../events/events.dto.js';

const SYNCED_FIELD_NAMES = [
  'title',
  'start',
  'end',
  'isAllDay',
  'isBusy',
  'reminderMin',
  'location',
  'notes',
] as const;

export type SyncedFieldName = (typeof SYNCED_FIELD_NAMES)[number];

/** The fields of an event that Google also holds. */
export type SyncedFields = Pick<Event, SyncedFieldName>;

const truncateToSecond = (instantOrDate: string): string =>
  instantOrDate.replace(/\.\d+Z$/, '.000Z');

/** The reminder of an all-day event syncs as a number of days, because each side has its own time of day. */
function normalizeReminder({ isAllDay, reminderMin }: SyncedFields): number | null {
  return isAllDay && reminderMin
    ? Math.ceil(reminderMin / minutesInDay) * minutesInDay
    : reminderMin;
}

/** Normalizes the values as Google does, so that an event equals its own copy. */
export function toSyncedFields(event: SyncedFields): SyncedFields {
  return {
    title: event.title,
    start: truncateToSecond(event.start),
    end: truncateToSecond(event.end),
    isAllDay: event.isAllDay,
    isBusy: event.isBusy,
    reminderMin: normalizeReminder(event),
    location: event.location || null,
    notes: event.notes || null,
  };
}

/** A field counts as changed if any field of its group differs. Without a `base`, all have changed. */
export function listChangedFields(
  fields: SyncedFields,
  base: SyncedFields | null | undefined,
): SyncedFieldName[] {
  const differingNames: string[] = SYNCED_FIELD_NAMES.filter(name => fields[name] !== base?.[name]);
  return SYNCED_FIELD_NAMES.filter(name =>
    getFieldGroup(name, EVENT_FIELD_GROUPS).some(groupedName =>
      differingNames.includes(groupedName),
    ),
  );
}

export function hasUnpushedChanges(event: Event, remoteFields: SyncedFields | null): boolean {
  return event.deletedAt
    ? remoteFields !== null
    : listChangedFields(toSyncedFields(event), remoteFields).length > 0;
}
