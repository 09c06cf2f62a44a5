import { randomBytes } from 'node:crypto';
import type { calendar_v3 } from '@googleapis/calendar';
import { FakeGoogleError } from './fake-google-error.js';

type EventBody = calendar_v3.Schema$Event;
type StoredEvent = EventBody & { id: string; etag: string };
export type ListQuery = Partial<Record<string, string>>;

const DEFAULT_PAGE_SIZE = 250;
const WEEK_MS = 7 * 86_400_000;
const CLIENT_ID_PATTERN = /^[a-v0-9]{5,1024}$/;
const FORBIDDEN_WITH_SYNC_TOKEN = ['iCalUID', 'orderBy', 'q', 'timeMin', 'timeMax', 'updatedMin'];

const getVersion = (event: StoredEvent): number => Number(JSON.parse(event.etag));
const getTimeMs = (time: EventBody['start']): number =>
  Date.parse(time?.dateTime ?? time?.date ?? '');

/** One account's primary calendar, with the documented behaviour of Calendar API v3. */
export class FakeCalendar {
  /** Google may return fewer events than `maxResults` on any page. */
  maxPageSize = 2500;
  maxDescriptionLength = Infinity;

  private readonly eventsById = new Map<string, StoredEvent>();
  /** Incremented by every write. Entity tags and sync tokens are values of it. */
  private version = 1;
  private oldestSyncVersion = 1;

  listActiveEvents(): StoredEvent[] {
    return [...this.eventsById.values()].filter(event => event.status !== 'cancelled');
  }

  listPage(query: ListQuery): calendar_v3.Schema$Events {
    const [afterVersion = 0, snapshotVersion = this.version] =
      query.pageToken?.split(':').map(Number) ?? [];
    const remainingEvents = (query.syncToken ? this.listChanges(query) : this.listRange(query))
      .filter(event =>
        query.singleEvents === 'true' ? !event.recurrence : !event.recurringEventId,
      )
      .filter(event => getVersion(event) > afterVersion && getVersion(event) <= snapshotVersion)
      .toSorted((first, second) => getVersion(first) - getVersion(second));
    const pageSize = Math.min(Number(query.maxResults ?? DEFAULT_PAGE_SIZE), this.maxPageSize);
    const items = remainingEvents
      .slice(0, pageSize)
      .map(event =>
        event.status === 'cancelled' ? { id: event.id, status: event.status } : event,
      );
    const nextEvent = remainingEvents[pageSize];
    return nextEvent
      ? { items, nextPageToken: `${getVersion(nextEvent) - 1}:${snapshotVersion}` }
      : { items, nextSyncToken: String(snapshotVersion) };
  }

  getEvent(id: string, ifMatch?: string): StoredEvent {
    const event = this.eventsById.get(id);
    if (!event) {
      throw new FakeGoogleError(404, 'notFound');
    }
    if (ifMatch && ifMatch !== event.etag) {
      throw new FakeGoogleError(412, 'conditionNotMet');
    }
    return event;
  }

  insertEvent(body: EventBody): StoredEvent {
    const id = body.id ?? randomBytes(13).toString('hex');
    if (!CLIENT_ID_PATTERN.test(id)) {
      throw new FakeGoogleError(400, 'invalid');
    }
    if (this.eventsById.has(id)) {
      throw new FakeGoogleError(409, 'duplicate');
    }
    return this.saveEvent({
      status: 'confirmed',
      eventType: 'default',
      organizer: { self: true },
      reminders: { useDefault: true },
      ...body,
      id,
    });
  }

  /** Makes a timed event repeat weekly, and returns its instances. */
  repeatWeekly(id: string, instanceCount: number): StoredEvent[] {
    const event = this.getEvent(id);
    this.patchEvent(id, { recurrence: [`RRULE:FREQ=WEEKLY;COUNT=${instanceCount}`] });
    return Array.from({ length: instanceCount }, (_value, weekIndex) => {
      const shiftTime = (time: EventBody['start']): { dateTime: string } => ({
        dateTime: new Date(getTimeMs(time) + weekIndex * WEEK_MS).toISOString(),
      });
      const start = shiftTime(event.start);
      return this.saveEvent({
        ...event,
        id: `${id}_${start.dateTime.replaceAll(/[-:]|\.\d+/g, '')}`,
        recurringEventId: id,
        originalStartTime: start,
        start,
        end: shiftTime(event.end),
      });
    });
  }

  /** Nested objects merge, and arrays are replaced whole. */
  patchEvent(id: string, body: EventBody, ifMatch?: string): StoredEvent {
    const event = this.getEvent(id, ifMatch);
    return this.saveEvent({
      ...event,
      ...body,
      id,
      start: { ...event.start, ...body.start },
      end: { ...event.end, ...body.end },
      reminders: { ...event.reminders, ...body.reminders },
    });
  }

  deleteEvent(id: string, ifMatch?: string): void {
    const event = this.getEvent(id, ifMatch);
    if (event.status === 'cancelled') {
      throw new FakeGoogleError(410, 'deleted');
    }
    this.saveEvent({ ...event, status: 'cancelled' });
  }

  /** Removes an event without a tombstone, as Google does some time after a deletion. */
  purgeEvent(id: string): void {
    this.eventsById.delete(id);
  }

  expireSyncTokens(): void {
    this.oldestSyncVersion = ++this.version;
  }

  private listChanges(query: ListQuery): StoredEvent[] {
    if (FORBIDDEN_WITH_SYNC_TOKEN.some(name => name in query) || query.showDeleted === 'false') {
      throw new FakeGoogleError(400, 'invalid');
    }
    const syncVersion = Number(query.syncToken);
    if (syncVersion < this.oldestSyncVersion) {
      throw new FakeGoogleError(410, 'fullSyncRequired');
    }
    return [...this.eventsById.values()].filter(event => getVersion(event) > syncVersion);
  }

  private listRange({ timeMin, timeMax, showDeleted }: ListQuery): StoredEvent[] {
    const events = showDeleted === 'true' ? [...this.eventsById.values()] : this.listActiveEvents();
    return events
      .filter(event => !timeMin || getTimeMs(event.end) > Date.parse(timeMin))
      .filter(event => !timeMax || getTimeMs(event.start) < Date.parse(timeMax));
  }

  private saveEvent(body: EventBody & { id: string }): StoredEvent {
    if ([body.start, body.end].some(time => Boolean(time?.date) === Boolean(time?.dateTime))) {
      throw new FakeGoogleError(400, 'invalid');
    }
    if (getTimeMs(body.end) < getTimeMs(body.start)) {
      throw new FakeGoogleError(400, 'timeRangeEmpty');
    }
    const description = body.description?.slice(0, this.maxDescriptionLength);
    const event = {
      ...body,
      description,
      etag: `"${++this.version}"`,
      updated: new Date().toISOString(),
    };
    this.eventsById.set(event.id, event);
    return event;
  }
}
