import { type CanActivate, type ExecutionContext, Inject, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Response } from 'express';
import { type RateLimit, RateLimiter } from '../common/rate-limiter.js';
import { getBearerToken, IS_PUBLIC } from '../common/request.decorators.js';
import { CONFIG, type Config } from '../config/config.js';
import { SessionsService } from './sessions.service.js';

/** Global: every route needs a session unless it is marked `@Public()`. */
@Injectable()
export class SessionGuard implements CanActivate {
  private readonly requestsPerUser: RateLimit;

  constructor(
    @Inject(CONFIG) config: Config,
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
    private readonly rateLimiter: RateLimiter,
  ) {
    this.requestsPerUser = {
      name: 'Request per user',
      maxHitCount: config.RATE_LIMIT_PER_MINUTE,
      windowSec: 60,
    };
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride(IS_PUBLIC, [context.getHandler(), context.getClass()])) {
      return true;
    }
    const http = context.switchToHttp();
    const userId = await this.sessionsService.authenticateToken(getBearerToken(http.getRequest()));
    await this.rateLimiter.consumeHit(this.requestsPerUser, userId);
    http.getResponse<Response>().locals.userId = userId;
    return true;
  }
}
