import { TZDate } from '@date-fns/tz';
import { Injectable } from '@nestjs/common';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';
import type { User } from '../../account/account.dto.js';
import { ApiError } from '../../common/api-error.js';
import { buildPage, createPageSchema, type Page } from '../../common/pagination.js';
import { addDaysToDate, getZonedDate } from '../../common/zoned-time.js';
import { resolveEventTime, resolveQueryRange } from '../../events/event-times.js';
import {
  type Event,
  type EventQuery,
  eventQuerySchema,
  eventSchema,
} from '../../events/events.dto.js';
import { EventsService } from '../../events/events.service.js';
import { defineTool, type McpTool } from '../define-tool.js';
import { fitPage, pageInputShape, truncateField } from './paging.js';

const DEFAULT_RANGE_DAY_COUNT = 7;
const MAX_RANGE_EVENT_COUNT = 1000;

const eventItemSchema = eventSchema
  .pick({
    id: true,
    projectId: true,
    title: true,
    isAllDay: true,
    isBusy: true,
    location: true,
    notes: true,
  })
  .extend({
    start: z
      .string()
      .describe("An instant with the user's offset, or the first date of an all-day event"),
    end: z
      .string()
      .describe("An instant with the user's offset, or the date after an all-day event"),
  });
type EventItem = z.infer<typeof eventItemSchema>;

const LIST_EVENTS = {
  name: 'list_events',
  title: 'List events',
  description: `Lists the user's calendar events that overlap a range, earliest first, including bookings and Google Calendar events. from defaults to today, and the range to ${DEFAULT_RANGE_DAY_COUNT} days. For tasks with a due date, use list_tasks.`,
  effect: 'read',
  inputSchema: z.strictObject({ ...eventQuerySchema.shape, ...pageInputShape }),
  outputSchema: createPageSchema(eventItemSchema),
} as const;

@Injectable()
export class EventTools {
  constructor(private readonly eventsService: EventsService) {}

  defineTools(): McpTool[] {
    return [defineTool(LIST_EVENTS, (user, query) => this.listEvents(user, query))];
  }

  private async listEvents(user: User, query: EventQuery): Promise<Page<EventItem>> {
    const events = await this.loadSortedEvents(user, buildRangeQuery(query, user.tz));
    const cursorIndex = events.findIndex(event => event.id === query.cursor);
    if (query.cursor && cursorIndex === -1) {
      throw new ApiError(
        'invalid_state',
        'cursor is not an event in this range any more. Start again without cursor',
      );
    }
    return fitPage(buildPage(events.slice(cursorIndex + 1), query.limit), event =>
      toEventItem(event, user.tz),
    );
  }

  /** The service pages by id, so the whole range is loaded to sort it by start. */
  private async loadSortedEvents(user: User, query: EventQuery): Promise<Event[]> {
    const { items, nextCursor } = await this.eventsService.listEvents(user.id, query);
    if (nextCursor !== null) {
      throw new ApiError(
        'validation_failed',
        `The range from ${query.from} to ${query.to} has more than ${MAX_RANGE_EVENT_COUNT} events. Use a shorter one`,
      );
    }
    const getStartMs = (event: Event): number => resolveEventTime(event.start, user.tz).getTime();
    return items.toSorted((left, right) => getStartMs(left) - getStartMs(right));
  }
}

function buildRangeQuery(query: EventQuery, timeZone: string): EventQuery {
  const from = query.from ?? getZonedDate(new Date(), timeZone);
  const firstDate = getZonedDate(resolveEventTime(from, timeZone), timeZone);
  const to = query.to ?? addDaysToDate(firstDate, DEFAULT_RANGE_DAY_COUNT - 1);
  const rangeQuery = { projectId: query.projectId, from, to, limit: MAX_RANGE_EVENT_COUNT };
  const range = resolveQueryRange(rangeQuery, timeZone);
  if (range.to <= range.from) {
    throw new ApiError('validation_failed', `to must be after from ${from}, received ${to}`);
  }
  return rangeQuery;
}

function toEventItem(event: Event, timeZone: string): EventItem {
  const formatTime = (time: string): string =>
    event.isAllDay ? time : formatISO(new TZDate(time, timeZone));
  return eventItemSchema.parse({
    ...event,
    start: formatTime(event.start),
    end: formatTime(event.end),
    notes: event.notes && truncateField(event.notes),
  });
}
