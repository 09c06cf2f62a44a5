import { Body, Controller, Delete, Get, HttpCode, Patch, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { createPageSchema, type Page } from '../common/pagination.js';
import { IdParam, UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { buildDeleteWrite, buildWrite } from '../records/record-write.js';
import {
  type Event,
  type EventPatch,
  eventPatchSchema,
  type EventQuery,
  eventQuerySchema,
  eventSchema,
} from './events.dto.js';
import { EventsService } from './events.service.js';

@ApiBearerAuth()
@Controller('events')
export class EventsController {
  constructor(
    private readonly database: Database,
    private readonly service: EventsService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(eventSchema) })
  listEvents(
    @UserId() userId: string,
    @Query({ schema: eventQuerySchema }) query: EventQuery,
  ): Promise<Page<Event>> {
    return this.service.listEvents(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: eventSchema })
  upsertEvent(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: eventPatchSchema }) patch: EventPatch,
  ): Promise<Event> {
    return this.database.runTransaction(transaction =>
      this.service.upsertEvent(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteEvent(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertEvent(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
