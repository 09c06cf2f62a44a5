import { Inject, Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns/addSeconds';
import { isFuture } from 'date-fns/isFuture';
import { AccountRepository } from '../account/account.repository.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { Job, OnJob } from '../jobs/job.js';
import { MailService } from '../mail/mail.service.js';
import { BookingLinksService } from './booking-links.service.js';
import { parseGuestEmail } from './booking-text.js';
import { BookingsRepository, type StoredBooking } from './bookings.repository.js';
import { buildGuestMail, buildOwnerMail } from './mail/booking-mail.js';

const notifyGuestJob = new Job<{ bookingId: string }>('notify_booking_guest', 12);

@Injectable()
export class BookingNotifier {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly repository: BookingsRepository,
    private readonly linksService: BookingLinksService,
    private readonly accountRepository: AccountRepository,
    private readonly mailService: MailService,
  ) {}

  /** Reports that a guest has made or cancelled `booking`. */
  async notifyOwner(transaction: Transaction, booking: StoredBooking): Promise<void> {
    const owner = await this.accountRepository.getById(transaction, booking.ownerId);
    await this.mailService.enqueueMail(transaction, buildOwnerMail(booking, owner));
  }

  /** Replaces a pending notification about `booking`, so `delaySec` acts as a debounce. */
  notifyGuest(transaction: Transaction, booking: StoredBooking, delaySec = 0): Promise<void> {
    return notifyGuestJob.enqueue(
      transaction,
      { bookingId: booking.id },
      {
        jobKey: `${notifyGuestJob.name}:${booking.id}`,
        // One booking's mails are sent in order. Bookings share 256 queues, because each queue name slows job selection.
        queueName: `${notifyGuestJob.name}:${booking.id.slice(0, 2)}`,
        runAt: addSeconds(new Date(), delaySec),
      },
    );
  }

  /**
   * Mails the guest if the booking differs from the last mail and either lies in the future. The mail
   * is built at delivery, so that a retried confirmation cannot arrive after a cancellation.
   */
  @OnJob(notifyGuestJob)
  async sendGuestMail({ bookingId }: { bookingId: string }): Promise<void> {
    const booking = await this.repository.findStoredById(this.database, bookingId);
    const email = booking && parseGuestEmail(booking.guestContact);
    if (!email) {
      return;
    }
    const times = booking.cancelledAt === null ? booking : { start: null, end: null };
    const hasChanged = times.start !== booking.notifiedStart || times.end !== booking.notifiedEnd;
    const isUpcoming = [times.end, booking.notifiedEnd].some(end => end !== null && isFuture(end));
    if (hasChanged && isUpcoming) {
      const owner = await this.accountRepository.getById(this.database, booking.ownerId);
      const linkUrl = await this.linksService.findActiveLinkUrl(booking.linkId);
      await this.mailService.sendMail({
        ...buildGuestMail(booking, owner.name, this.config.PUBLIC_URL, linkUrl),
        to: email,
        idempotencyKey: `${booking.id}.${booking.revision}`,
      });
      await this.repository.recordNotification(this.database, booking.id, times);
    }
  }
}
