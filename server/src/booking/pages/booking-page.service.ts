import { Inject, Injectable } from '@nestjs/common';
import { isPast } from 'date-fns/isPast';
import { AccountService } from '../../account/account.service.js';
import { CONFIG, type Config } from '../../config/config.js';
import { BookingLinksService } from '../booking-links.service.js';
import { parseGuestEmail } from '../booking-text.js';
import { getCancellationUrl } from '../booking-urls.js';
import type { Booking } from '../bookings.dto.js';
import { BookingsService } from '../bookings.service.js';
import { formatMeetingTime } from '../localization.js';
import { buildIcsFile } from '../mail/build-ics-file.js';
import { getUrlPath, type GuestPage } from './send-page.js';

/** The page on which a guest sees and cancels a booking. */
@Injectable()
export class BookingPageService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly bookingsService: BookingsService,
    private readonly linksService: BookingLinksService,
    private readonly accountService: AccountService,
  ) {}

  async buildPage(guestToken: string, languageTag: string): Promise<GuestPage> {
    const booking = await this.bookingsService.getBookingByGuestToken(guestToken);
    const owner = await this.accountService.getUser(booking.ownerId);
    const linkUrl = await this.linksService.findActiveLinkUrl(booking.linkId);
    return {
      template: 'booking',
      data: {
        state: getBookingState(booking),
        ownerName: owner.name,
        title: booking.title,
        time: formatMeetingTime(booking, languageTag, booking.guestTz),
        guestName: booking.guestName,
        guestContact: booking.guestContact,
        hasEmail: parseGuestEmail(booking.guestContact) !== undefined,
        path: this.getPagePath(guestToken),
        linkPath: linkUrl && getUrlPath(linkUrl),
      },
    };
  }

  async getIcsFile(guestToken: string): Promise<string> {
    const booking = await this.bookingsService.getBookingByGuestToken(guestToken);
    const owner = await this.accountService.getUser(booking.ownerId);
    return buildIcsFile(booking, owner.name, this.config.PUBLIC_URL);
  }

  /** Does nothing after the meeting, so that a page that was left open reloads in its "ended" state. */
  async cancelBooking(guestToken: string): Promise<void> {
    const booking = await this.bookingsService.getBookingByGuestToken(guestToken);
    if (getBookingState(booking) !== 'ended') {
      await this.bookingsService.cancelBooking(booking.ownerId, booking.id, 'guest');
    }
  }

  getPagePath(guestToken: string): string {
    return getUrlPath(getCancellationUrl(this.config.PUBLIC_URL, guestToken));
  }
}

function getBookingState(booking: Booking): 'confirmed' | 'cancelled' | 'ended' {
  if (booking.cancelledAt !== null) {
    return 'cancelled';
  }
  return isPast(booking.end) ? 'ended' : 'confirmed';
}
