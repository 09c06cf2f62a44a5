import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AccountModule } from '../account/account.module.js';
import { EventsModule } from '../events/events.module.js';
import { GoogleModule } from '../google/google.module.js';
import { MailModule } from '../mail/mail.module.js';
import { AvailabilityService } from './availability.service.js';
import { BookingLinksController } from './booking-links.controller.js';
import { BookingLinksRepository } from './booking-links.repository.js';
import { BookingLinksService } from './booking-links.service.js';
import { BookingNotifier } from './booking-notifier.js';
import { BookingSubmissionService } from './booking-submission.service.js';
import { BookingsController } from './bookings.controller.js';
import { BookingsRepository } from './bookings.repository.js';
import { BookingsService } from './bookings.service.js';
import { GuestApiController } from './guest-api.controller.js';
import { BookingPageController } from './pages/booking-page.controller.js';
import { BookingPageService } from './pages/booking-page.service.js';
import { LinkPageController } from './pages/link-page.controller.js';
import { LinkPageService } from './pages/link-page.service.js';

@Module({
  imports: [AccessModule, AccountModule, EventsModule, GoogleModule, MailModule],
  controllers: [
    BookingLinksController,
    BookingsController,
    GuestApiController,
    LinkPageController,
    BookingPageController,
  ],
  providers: [
    AvailabilityService,
    BookingLinksRepository,
    BookingLinksService,
    BookingNotifier,
    BookingPageService,
    BookingSubmissionService,
    BookingsRepository,
    BookingsService,
    LinkPageService,
  ],
  exports: [BookingLinksRepository, BookingLinksService, BookingsRepository],
})
export class BookingModule {}
