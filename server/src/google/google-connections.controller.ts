import { Body, Controller, Delete, HttpCode, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { type RateLimit, RateLimiter } from '../common/rate-limiter.js';
import { UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { GoogleCalendarPullService } from './google-calendar-pull.service.js';
import {
  type ConnectRequest,
  connectRequestSchema,
  type GoogleConnection,
  googleConnectionSchema,
} from './google-connections.dto.js';
import { GoogleConnectionsService } from './google-connections.service.js';

/** Keeps one user from exhausting the Google quota that all users share. */
const PULLS_PER_USER: RateLimit = { name: 'Google pull per user', maxHitCount: 30, windowSec: 60 };

@ApiBearerAuth()
@Controller('google')
export class GoogleConnectionsController {
  constructor(
    private readonly database: Database,
    private readonly service: GoogleConnectionsService,
    private readonly pullService: GoogleCalendarPullService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  @Post('connection')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: googleConnectionSchema })
  connectCalendar(
    @UserId() userId: string,
    @Body({ schema: connectRequestSchema }) body: ConnectRequest,
  ): Promise<GoogleConnection> {
    return this.service.connectCalendar(userId, body.serverAuthCode);
  }

  @Delete('connection')
  @HttpCode(204)
  @ApiNoContentResponse()
  disconnectCalendar(@UserId() userId: string): Promise<void> {
    return this.database.runTransaction(transaction =>
      this.service.disconnectCalendar(transaction, userId),
    );
  }

  @Post('pull')
  @HttpCode(204)
  @ApiNoContentResponse()
  async pullCalendar(@UserId() userId: string): Promise<void> {
    await this.rateLimiter.consumeHit(PULLS_PER_USER, userId);
    await this.pullService.pullIfConnected(userId);
  }
}
