import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { type RateLimit, RateLimiter } from './rate-limiter.js';

/** Applies a subclass's `limit` to each IP address. */
@Injectable()
export abstract class IpRateLimitGuard implements CanActivate {
  protected abstract readonly limit: RateLimit;

  constructor(private readonly rateLimiter: RateLimiter) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    await this.rateLimiter.consumeHit(
      this.limit,
      context.switchToHttp().getRequest<Request>().ip ?? '',
    );
    return true;
  }
}
