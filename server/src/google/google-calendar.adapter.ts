import { calendar, type calendar_v3 } from '@googleapis/calendar';
import { isGoogleFailure, throwGoogleError } from './google-error.js';
import type { OAuthClient } from './google-oauth.adapter.js';

const MAX_PAGE_SIZE = 2500;
const READ_PARAMETERS = { calendarId: 'primary' };
// The app does not show attendees, so an edit must not e-mail them.
const WRITE_PARAMETERS = { ...READ_PARAMETERS, sendUpdates: 'none' };

export type RemoteEventBody = calendar_v3.Schema$Event;
export type RemoteEvent = RemoteEventBody & { id: string };

export interface TimeWindow {
  timeMin: string;
  timeMax: string;
}

export interface RemoteEventList {
  remoteEvents: RemoteEvent[];
  syncToken: string | null;
}

/** The events of one account's primary calendar. Every method throws GoogleError on failure. */
export class GoogleCalendarAdapter {
  private readonly events: calendar_v3.Resource$Events;

  constructor(oauthClient: OAuthClient, rootUrl: string) {
    this.events = calendar({ version: 'v3', auth: oauthClient, rootUrl }).events;
  }

  /** Reads every page. A series is listed as its instances. */
  async listEvents(filter: TimeWindow | { syncToken: string }): Promise<RemoteEventList> {
    // An event that changes during paging can be listed twice; the later entry replaces the earlier.
    const eventsById = new Map<string, RemoteEvent>();
    let page: calendar_v3.Schema$Events = {};
    do {
      const response = await this.events
        .list({
          ...READ_PARAMETERS,
          ...filter,
          singleEvents: true,
          showDeleted: true,
          maxResults: MAX_PAGE_SIZE,
          pageToken: page.nextPageToken ?? undefined,
        })
        .catch(throwGoogleError);
      page = response.data;
      for (const event of (page.items ?? []) as RemoteEvent[]) {
        eventsById.set(event.id, event);
      }
    } while (page.nextPageToken);
    return { remoteEvents: [...eventsById.values()], syncToken: page.nextSyncToken ?? null };
  }

  /** Also returns a cancelled event, for as long as Google keeps it. */
  async findEvent(eventId: string): Promise<RemoteEvent | undefined> {
    try {
      return await readEvent(this.events.get({ ...READ_PARAMETERS, eventId }));
    } catch (error) {
      if (isGoogleFailure(error, 'gone')) {
        return undefined;
      }
      throw error;
    }
  }

  insertEvent(requestBody: RemoteEvent): Promise<RemoteEvent> {
    return readEvent(this.events.insert({ ...WRITE_PARAMETERS, requestBody }));
  }

  patchEvent(event: RemoteEvent, requestBody: RemoteEventBody): Promise<RemoteEvent> {
    const parameters = { ...WRITE_PARAMETERS, eventId: event.id, requestBody };
    return readEvent(this.events.patch(parameters, buildPrecondition(event)));
  }

  async deleteEvent(event: RemoteEvent): Promise<void> {
    await this.events
      .delete({ ...WRITE_PARAMETERS, eventId: event.id }, buildPrecondition(event))
      .catch(throwGoogleError);
  }
}

/** A deleted event as a listing reports it. */
export function buildTombstone(id: string): RemoteEvent {
  return { id, status: 'cancelled' };
}

async function readEvent(request: Promise<{ data: RemoteEventBody }>): Promise<RemoteEvent> {
  const response = await request.catch(throwGoogleError);
  return response.data as RemoteEvent;
}

function buildPrecondition(event: RemoteEvent): { headers: Record<string, string> } {
  return { headers: { 'If-Match': event.etag ?? '*' } };
}
