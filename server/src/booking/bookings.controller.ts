import { Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/pagination.js';
import { IdParam, UserId } from '../common/request.decorators.js';
import { type Booking, bookingSchema } from './bookings.dto.js';
import { BookingsService } from './bookings.service.js';

@ApiBearerAuth()
@Controller('bookings')
export class BookingsController {
  constructor(private readonly service: BookingsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(bookingSchema) })
  listBookings(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Booking>> {
    return this.service.listBookings(userId, query);
  }

  @Post(':id/cancel')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: bookingSchema })
  cancelBooking(@UserId() userId: string, @IdParam() id: string): Promise<Booking> {
    return this.service.cancelBooking(userId, id, 'owner');
  }
}
