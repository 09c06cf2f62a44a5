import { Injectable } from '@nestjs/common';
import { isPast } from 'date-fns/isPast';
import { AccessService } from '../access/access.service.js';
import { AccountRepository } from '../account/account.repository.js';
import { ApiError, createNotFoundError } from '../common/api-error.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { resolveEventTime } from '../events/event-times.js';
import { EventSavedEvent, EventsPurgingEvent } from '../events/events.events.js';
import { EventsService } from '../events/events.service.js';
import { buildDeleteWrite } from '../records/record-write.js';
import { BookingNotifier } from './booking-notifier.js';
import type { Booking } from './bookings.dto.js';
import { BookingsRepository, type StoredBooking } from './bookings.repository.js';

/** A series of edits sends one mail, and a deletion followed by Undo sends none. */
const EVENT_CHANGE_DEBOUNCE_SEC = 20;

@Injectable()
export class BookingsService {
  constructor(
    private readonly database: Database,
    private readonly repository: BookingsRepository,
    private readonly notifier: BookingNotifier,
    private readonly accountRepository: AccountRepository,
    private readonly accessService: AccessService,
    private readonly eventsService: EventsService,
  ) {}

  async listBookings(userId: string, query: PageQuery): Promise<Page<Booking>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

  async getBookingByGuestToken(guestToken: string): Promise<StoredBooking> {
    const booking = await this.repository.findByGuestToken(this.database, guestToken);
    if (!booking) {
      throw createNotFoundError();
    }
    return booking;
  }

  /** Deletes the booked event and mails the other party. A repeated call changes nothing. */
  cancelBooking(ownerId: string, id: string, initiator: 'owner' | 'guest'): Promise<Booking> {
    return this.database.runTransaction(async transaction => {
      const booking = this.accessService.requireOwner(
        ownerId,
        await this.repository.lockById(transaction, id),
      );
      const wasActive = booking.cancelledAt === null;
      if (wasActive && isPast(booking.end)) {
        throw new ApiError('invalid_state', `The booking ended at ${booking.end}`);
      }
      // Clearing eventId makes the cancellation final: restoring the event does not undo it.
      const cancelledBooking = {
        ...booking,
        eventId: null,
        cancelledAt: booking.cancelledAt ?? new Date().toISOString(),
      };
      const savedBooking = await this.saveBooking(transaction, cancelledBooking);
      if (wasActive && booking.eventId !== null) {
        await this.eventsService.upsertEvent(
          transaction,
          ownerId,
          buildDeleteWrite(booking.eventId),
        );
      }
      if (wasActive && initiator === 'guest') {
        await this.notifier.notifyOwner(transaction, cancelledBooking);
      }
      await this.notifier.notifyGuest(transaction, cancelledBooking);
      return savedBooking;
    });
  }

  /** A booking moves with its event, is cancelled when the event is deleted and resumes when it is restored. */
  @OnDomainEvent(EventSavedEvent)
  async applyEventChange(
    transaction: Transaction,
    { event, previousEvent }: EventSavedEvent,
  ): Promise<void> {
    const booking = previousEvent && (await this.repository.lockByEventId(transaction, event.id));
    if (!booking) {
      return;
    }
    const { tz } = await this.accountRepository.getById(transaction, booking.ownerId);
    const start = resolveEventTime(event.start, tz).toISOString();
    const end = resolveEventTime(event.end, tz).toISOString();
    // Deleting the event of a meeting that has taken place is not a cancellation.
    const cancelledAt = event.deletedAt !== null && event.deletedAt < end ? event.deletedAt : null;
    if (start !== booking.start || end !== booking.end || cancelledAt !== booking.cancelledAt) {
      await this.saveBooking(transaction, { ...booking, start, end, cancelledAt });
      await this.notifier.notifyGuest(transaction, booking, EVENT_CHANGE_DEBOUNCE_SEC);
    }
  }

  @OnDomainEvent(EventsPurgingEvent)
  async detachPurgedEvents(
    transaction: Transaction,
    { eventIds }: EventsPurgingEvent,
  ): Promise<void> {
    for (const { id, ownerId } of await this.repository.clearEvents(transaction, eventIds)) {
      transaction.recordChange('booking', id, [ownerId]);
    }
  }

  private saveBooking(transaction: Transaction, booking: Booking): Promise<Booking> {
    transaction.recordChange('booking', booking.id, [booking.ownerId]);
    return this.repository.updateBooking(transaction, booking);
  }
}
