import { Body, Controller, Delete, Get, HttpCode, Patch, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/pagination.js';
import { IdParam, UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { buildDeleteWrite, buildWrite } from '../records/record-write.js';
import {
  type BookingLink,
  type BookingLinkPatch,
  bookingLinkPatchSchema,
  bookingLinkSchema,
} from './booking-links.dto.js';
import { BookingLinksService } from './booking-links.service.js';

@ApiBearerAuth()
@Controller('booking-links')
export class BookingLinksController {
  constructor(
    private readonly database: Database,
    private readonly service: BookingLinksService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(bookingLinkSchema) })
  listBookingLinks(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<BookingLink>> {
    return this.service.listBookingLinks(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: bookingLinkSchema })
  upsertBookingLink(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: bookingLinkPatchSchema }) patch: BookingLinkPatch,
  ): Promise<BookingLink> {
    return this.database.runTransaction(transaction =>
      this.service.upsertBookingLink(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteBookingLink(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertBookingLink(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
