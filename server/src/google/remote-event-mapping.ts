import { z } from 'zod';
import { dateSchema, instantSchema } from '../common/schemas.js';
import { truncateText } from '../common/text.js';
import { addDaysToDate } from '../common/zoned-time.js';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../domain/limits.js';
import { convertDescriptionToText, convertTextToDescription } from './event-description.js';
import type { RemoteEvent, RemoteEventBody } from './google-calendar.adapter.js';
import { type SyncedFieldName, type SyncedFields, toSyncedFields } from './synced-fields.js';

const FREE_EVENT_TYPES = ['workingLocation', 'birthday'];
/** Google counts the reminder of an all-day event back from midnight. This moves it to 09:00. */
const ALL_DAY_REMINDER_DELAY_MIN = 9 * 60;

const remoteTimeSchema = z.union([
  z.object({ date: dateSchema }).transform(time => time.date),
  z.object({ dateTime: instantSchema }).transform(time => time.dateTime),
]);
const remoteRangeSchema = z
  .object({ start: remoteTimeSchema, end: remoteTimeSchema })
  .refine(({ start, end }) => start <= end);

/** Null for an event that has no local copy: cancelled, the master of a series, or outside the supported years. */
export function parseRemoteEvent(event: RemoteEvent): SyncedFields | null {
  const range = remoteRangeSchema.safeParse(event).data;
  if (event.status === 'cancelled' || event.recurrence || !range) {
    return null;
  }
  const isAllDay = Boolean(event.start?.date);
  return toSyncedFields({
    title: truncateText(event.summary ?? '', MAX_TITLE_LENGTH),
    start: range.start,
    end: isAllDay && range.end === range.start ? addDaysToDate(range.start, 1) : range.end,
    isAllDay,
    isBusy: isRemoteEventBusy(event),
    reminderMin:
      event.reminders?.overrides?.find(({ method }) => method === 'popup')?.minutes ?? null,
    location: truncateText(event.location ?? '', MAX_TITLE_LENGTH),
    notes: truncateText(convertDescriptionToText(event.description ?? ''), MAX_TEXT_LENGTH),
  });
}

function isRemoteEventBusy({ transparency, eventType, attendees }: RemoteEvent): boolean {
  const isDeclined = attendees?.some(
    ({ self, responseStatus }) => self && responseStatus === 'declined',
  );
  return (
    transparency !== 'transparent' && !isDeclined && !FREE_EVENT_TYPES.includes(eventType ?? '')
  );
}

export function isRemoteEventReadOnly(event: RemoteEvent): boolean {
  const canModify = event.organizer?.self || event.guestsCanModify;
  return !canModify || Boolean(event.locked) || (event.eventType ?? 'default') !== 'default';
}

/** The body that writes only `fieldNames`, so that a patch leaves the rest of `currentEvent` as it is. */
export function buildRemoteBody(
  fields: SyncedFields,
  fieldNames: SyncedFieldName[],
  currentEvent?: RemoteEvent,
): RemoteEventBody {
  // A patch merges nested objects, so the unused member needs an explicit null.
  const buildTime = (value: string): RemoteEventBody['start'] =>
    fields.isAllDay ? { date: value, dateTime: null } : { date: null, dateTime: value };
  const reminders = buildRemoteReminders(fields, currentEvent);
  const togglesAllDay = fields.isAllDay !== Boolean(currentEvent?.start?.date);
  const bodyByFieldName: Record<SyncedFieldName, RemoteEventBody> = {
    title: { summary: fields.title },
    start: { start: buildTime(fields.start) },
    end: { end: buildTime(fields.end) },
    isAllDay: togglesAllDay && fields.reminderMin !== null ? { reminders } : {},
    isBusy: { transparency: fields.isBusy ? 'opaque' : 'transparent' },
    reminderMin: { reminders },
    location: { location: fields.location ?? '' },
    notes: { description: convertTextToDescription(fields.notes ?? '') },
  };
  return Object.assign({}, ...fieldNames.map(name => bodyByFieldName[name]));
}

/** Replaces the pop-up reminder of `currentEvent` and keeps its other reminders. */
function buildRemoteReminders(
  { isAllDay, reminderMin }: SyncedFields,
  currentEvent?: RemoteEvent,
): RemoteEventBody['reminders'] {
  const delayMin = isAllDay ? ALL_DAY_REMINDER_DELAY_MIN : 0;
  const popupReminders =
    reminderMin === null ? [] : [{ method: 'popup', minutes: Math.max(reminderMin - delayMin, 0) }];
  const otherReminders =
    currentEvent?.reminders?.overrides?.filter(({ method }) => method !== 'popup') ?? [];
  return { useDefault: false, overrides: [...popupReminders, ...otherReminders] };
}
