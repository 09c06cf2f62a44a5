import { Inject, Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns/addSeconds';
import { isFuture } from 'date-fns/isFuture';
import { AccountRepository } from '../account/account.repository.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { Job, OnJob } from '../jobs/job.js';
import { MailService } from '../mail/mail.service.js';
import { parseGuestEmail } from './booking-text.js';
import { BookingsRepository, type StoredBooking } from './bookings.repository.js';
import { buildGuestMail, buildOwnerMail } from './mail/booking-mail.js';

const NOTIFY_GUEST_JOB = new Job<{ bookingId: string }>('notify_booking_guest');
const NOTIFICATION_DEBOUNCE_SEC = 20;

@Injectable()
export class BookingNotifier {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly repository: BookingsRepository,
    private readonly accountRepository: AccountRepository,
    private readonly mailService: MailService,
  ) {}

  /** Reports that a guest has made or cancelled `booking`. */
  async notifyOwner(transaction: Transaction, booking: StoredBooking): Promise<void> {
    const owner = await this.accountRepository.getById(transaction, booking.ownerId);
    await this.mailService.enqueueMail(transaction, buildOwnerMail(booking, owner));
  }

  /** Mails the guest if `booking` differs from the last mail and either of them lies in the future. */
  async notifyGuest(transaction: Transaction, booking: StoredBooking): Promise<void> {
    const email = parseGuestEmail(booking.guestContact);
    const times = booking.cancelledAt === null ? booking : { start: null, end: null };
    const hasChanged = times.start !== booking.notifiedStart || times.end !== booking.notifiedEnd;
    const isUpcoming = [times.end, booking.notifiedEnd].some(end => end !== null && isFuture(end));
    if (!email || !hasChanged || !isUpcoming) {
      return;
    }
    const owner = await this.accountRepository.getById(transaction, booking.ownerId);
    const message = buildGuestMail(booking, owner.name, this.config.PUBLIC_URL);
    await this.mailService.enqueueMail(transaction, { ...message, to: email });
    await this.repository.recordNotification(transaction, booking.id, times);
  }

  /** Debounced, so that a series of edits sends one mail and a deletion followed by Undo sends none. */
  scheduleGuestNotification(transaction: Transaction, bookingId: string): Promise<void> {
    return NOTIFY_GUEST_JOB.enqueue(
      transaction,
      { bookingId },
      {
        jobKey: `${NOTIFY_GUEST_JOB.name}:${bookingId}`,
        runAt: addSeconds(new Date(), NOTIFICATION_DEBOUNCE_SEC),
      },
    );
  }

  @OnJob(NOTIFY_GUEST_JOB)
  sendScheduledNotification({ bookingId }: { bookingId: string }): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const booking = await this.repository.lockById(transaction, bookingId);
      if (booking) {
        await this.notifyGuest(transaction, booking);
      }
    });
  }
}
