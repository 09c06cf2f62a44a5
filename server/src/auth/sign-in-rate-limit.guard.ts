import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { type RateLimit, RateLimiter } from '../common/rate-limiter.js';

const REQUESTS_PER_IP_ADDRESS: RateLimit = {
  name: 'Sign-in request per IP address',
  maxHitCount: 60,
  windowSec: 60,
};

@Injectable()
export class SignInRateLimitGuard implements CanActivate {
  constructor(private readonly rateLimiter: RateLimiter) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    await this.rateLimiter.consumeHit(
      REQUESTS_PER_IP_ADDRESS,
      context.switchToHttp().getRequest<Request>().ip ?? '',
    );
    return true;
  }
}
