import { Body, Controller, Get, Param, Post, Query, UseGuards } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../common/request.decorators.js';
import { AvailabilityService } from './availability.service.js';
import { BookingSubmissionService } from './booking-submission.service.js';
import {
  type BookingConfirmation,
  bookingConfirmationSchema,
  type BookingRequest,
  bookingRequestSchema,
  pathSecretSchema,
  type SlotList,
  slotListSchema,
  type SlotQuery,
  slotQuerySchema,
} from './bookings.dto.js';
import { GuestRateLimitGuard } from './guest-rate-limit.guard.js';
import { CurrentGuest, type Guest } from './guest.decorator.js';

@Public()
@Controller('booking/:slug')
export class GuestApiController {
  constructor(
    private readonly availabilityService: AvailabilityService,
    private readonly submissionService: BookingSubmissionService,
  ) {}

  @Get('slots')
  @UseGuards(GuestRateLimitGuard)
  @ApiOkResponse({ standardSchema: slotListSchema })
  listSlots(
    @Param('slug', { schema: pathSecretSchema }) slug: string,
    @Query({ schema: slotQuerySchema }) query: SlotQuery,
  ): Promise<SlotList> {
    return this.availabilityService.listSlots(slug, query);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: bookingConfirmationSchema })
  submitBooking(
    @Param('slug', { schema: pathSecretSchema }) slug: string,
    @Body({ schema: bookingRequestSchema }) request: BookingRequest,
    @CurrentGuest() guest: Guest,
  ): Promise<BookingConfirmation> {
    return this.submissionService.submitBooking(slug, request, guest);
  }
}
