import { Body, Controller, Get, HttpCode, Post, Query, Req } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import type { Request } from 'express';
import { SessionsService } from '../auth/sessions.service.js';
import { DisconnectSignal, getBearerToken, UserId } from '../common/request.decorators.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import {
  type PullQuery,
  pullQuerySchema,
  type PullResponse,
  pullResponseSchema,
  type PushRequest,
  pushRequestSchema,
  type PushResponse,
  pushResponseSchema,
} from './sync.dto.js';

@ApiBearerAuth()
@Controller('sync')
export class SyncController {
  constructor(
    private readonly pushService: PushService,
    private readonly pullService: PullService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Post()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: pushResponseSchema })
  pushMutations(
    @UserId() userId: string,
    @Body({ schema: pushRequestSchema }) body: PushRequest,
  ): Promise<PushResponse> {
    return this.pushService.pushMutations(userId, body);
  }

  @Get()
  @ApiOkResponse({ standardSchema: pullResponseSchema })
  async pullChanges(
    @UserId() userId: string,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
    @DisconnectSignal() signal: AbortSignal,
    @Req() request: Request,
  ): Promise<PullResponse> {
    const page = await this.pullService.pullChanges(userId, query, signal);
    if (query.timeoutSec > 0 && page.changes.length > 0) {
      // The session can be revoked while a long poll waits.
      await this.sessionsService.authenticateToken(getBearerToken(request));
    }
    return page;
  }
}
