import { randomUUID } from 'node:crypto';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { ApiError } from '../common/api-error.js';
import { type RateLimit, RateLimiter } from '../common/rate-limiter.js';
import { createToken } from '../common/secrets.js';
import { truncateText } from '../common/text.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { MAX_TITLE_LENGTH } from '../domain/limits.js';
import { EventsService } from '../events/events.service.js';
import { GoogleCalendarPullService } from '../google/google-calendar-pull.service.js';
import { buildWrite } from '../records/record-write.js';
import { AvailabilityService } from './availability.service.js';
import type { BookingLink } from './booking-links.dto.js';
import { BookingLinksService } from './booking-links.service.js';
import { BookingNotifier } from './booking-notifier.js';
import { buildMeetingTitle } from './booking-text.js';
import { getCancellationUrl } from './booking-urls.js';
import type { BookingConfirmation, BookingRequest } from './bookings.dto.js';
import { BookingsRepository, type StoredBooking } from './bookings.repository.js';
import type { Guest } from './guest.decorator.js';

const SUBMISSIONS_PER_IP_ADDRESS: RateLimit = {
  name: 'Booking submission per IP address',
  maxHitCount: 30,
  windowSec: 60,
};

@Injectable()
export class BookingSubmissionService {
  private readonly logger = new Logger(BookingSubmissionService.name);

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly rateLimiter: RateLimiter,
    private readonly repository: BookingsRepository,
    private readonly linksService: BookingLinksService,
    private readonly availabilityService: AvailabilityService,
    private readonly notifier: BookingNotifier,
    private readonly eventsService: EventsService,
    private readonly googlePullService: GoogleCalendarPullService,
  ) {}

  async submitBooking(
    slug: string,
    request: BookingRequest,
    guest: Guest,
  ): Promise<BookingConfirmation> {
    await this.rateLimiter.consumeHit(SUBMISSIONS_PER_IP_ADDRESS, guest.ipAddress);
    const { ownerId } = await this.linksService.getLinkBySlug(this.database, slug);
    await this.pullGoogleCalendar(ownerId);
    const { id, start, end, guestToken } = await this.database.runTransaction(async transaction => {
      // All links of an owner share one calendar, so the lock is per owner.
      await transaction.lockKeys([`bookings:${ownerId}`]);
      const link = await this.linksService.getLinkBySlug(transaction, slug);
      if (
        !(await this.availabilityService.isSlotFree(transaction, link, new Date(request.start)))
      ) {
        throw new ApiError('slot_unavailable', `Slot no longer available: start ${request.start}`);
      }
      return this.createBooking(transaction, link, request, guest);
    });
    return {
      id,
      start,
      end,
      cancellationUrl: getCancellationUrl(this.config.PUBLIC_URL, guestToken),
    };
  }

  private async pullGoogleCalendar(ownerId: string): Promise<void> {
    try {
      await this.googlePullService.pullIfConnected(ownerId);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      this.logger.warn(`Google pull failed with code ${error.code}; checking the cached events`);
    }
  }

  private async createBooking(
    transaction: Transaction,
    link: BookingLink,
    { start, guestName, guestContact, tz = link.tz }: BookingRequest,
    guest: Guest,
  ): Promise<StoredBooking> {
    const end = addMinutes(start, link.durationMin).toISOString();
    const title = truncateText(buildMeetingTitle(link.title, guestName), MAX_TITLE_LENGTH);
    const event = await this.eventsService.upsertEvent(
      transaction,
      link.ownerId,
      buildWrite(randomUUID(), { title, start, end, notes: `${guestName}\n${guestContact}` }),
    );
    const booking = await this.repository.insertBooking(transaction, {
      ownerId: link.ownerId,
      linkId: link.id,
      eventId: event.id,
      title: link.title,
      start,
      end,
      guestName,
      guestContact,
      guestLanguageTag: guest.languageTag,
      guestTz: tz,
      guestToken: createToken(),
    });
    transaction.recordChange('booking', booking.id, [booking.ownerId]);
    await this.notifier.notifyOwner(transaction, booking);
    await this.notifier.notifyGuest(transaction, booking);
    return booking;
  }
}
