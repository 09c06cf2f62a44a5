import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { ApiError } from '../common/api-error.js';
import { addDaysToDate, getZonedDate, getZonedInstant } from '../common/zoned-time.js';
import { Database } from '../database/database.js';
import type { Queryable } from '../database/queryable.js';
import { resolveEventTime } from '../events/event-times.js';
import { EventsRepository } from '../events/events.repository.js';
import type { BookingLink } from './booking-links.dto.js';
import { BookingLinksService } from './booking-links.service.js';
import type { SlotList, SlotQuery } from './bookings.dto.js';
import { clampToWindow, computeSlots, type DateRange } from './compute-slots.js';

const DEFAULT_RANGE_DAYS = 31;
const MAX_RANGE_DAYS = 366;
const SEARCH_STEP_DAYS = 14;

@Injectable()
export class AvailabilityService {
  constructor(
    private readonly database: Database,
    private readonly linksService: BookingLinksService,
    private readonly eventsRepository: EventsRepository,
  ) {}

  async listSlots(slug: string, query: SlotQuery): Promise<SlotList> {
    const link = await this.linksService.getLinkBySlug(this.database, slug);
    const from = query.from ?? getFirstOpenDate(link);
    const to = query.to ?? addDaysToDate(from, DEFAULT_RANGE_DAYS - 1);
    if (to < from || to >= addDaysToDate(from, MAX_RANGE_DAYS)) {
      throw new ApiError(
        'validation_failed',
        `from and to must span 1 to ${MAX_RANGE_DAYS} days, received ${from} and ${to}`,
      );
    }
    const slots = await this.findSlots(this.database, link, { from, to });
    return { slots: slots.map(slot => slot.toISOString()) };
  }

  /** A paused link has no slots. */
  async findSlots(database: Queryable, link: BookingLink, range: DateRange): Promise<Date[]> {
    const { from, to } = clampToWindow(link, range);
    if (!link.active || from > to) {
      return [];
    }
    const events = await this.eventsRepository.findLiveInRange(database, link.ownerId, {
      from: addMinutes(getZonedInstant(from, link.dayStart, link.tz), -link.bufferMin),
      to: addMinutes(getZonedInstant(to, link.dayEnd, link.tz), link.bufferMin),
      timeZone: link.tz,
    });
    const busyIntervals = events
      .filter(event => event.isBusy)
      .map(event => ({
        startMs: resolveEventTime(event.start, link.tz).getTime(),
        endMs: resolveEventTime(event.end, link.tz).getTime(),
      }));
    return computeSlots(link, range, busyIntervals, new Date());
  }

  /** Searches about a year from the first open date. */
  async findFirstSlot(link: BookingLink): Promise<Date | undefined> {
    const firstOpenDate = getFirstOpenDate(link);
    for (let dayOffset = 0; dayOffset < MAX_RANGE_DAYS; dayOffset += SEARCH_STEP_DAYS) {
      const from = addDaysToDate(firstOpenDate, dayOffset);
      const to = addDaysToDate(from, SEARCH_STEP_DAYS - 1);
      const [slot] = await this.findSlots(this.database, link, { from, to });
      if (slot || to >= link.toDate) {
        return slot;
      }
    }
    return undefined;
  }

  async isSlotFree(database: Queryable, link: BookingLink, start: Date): Promise<boolean> {
    const date = getZonedDate(start, link.tz);
    const slots = await this.findSlots(database, link, { from: date, to: date });
    return slots.some(slot => slot.getTime() === start.getTime());
  }
}

function getFirstOpenDate(link: BookingLink): string {
  const today = getZonedDate(new Date(), link.tz);
  return today > link.fromDate ? today : link.fromDate;
}
