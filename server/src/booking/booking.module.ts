// SCAFFOLD
import { Module } from '@nestjs/common';
import { BookingLinksRepository } from './booking-links.repository.js';
import { BookingLinksService } from './booking-links.service.js';
import { BookingsRepository } from './bookings.repository.js';
@Module({
  providers: [BookingLinksRepository, BookingLinksService, BookingsRepository],
  exports: [BookingLinksRepository, BookingLinksService, BookingsRepository],
})
export class BookingModule {}
