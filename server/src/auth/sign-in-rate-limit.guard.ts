import { Injectable } from '@nestjs/common';
import { IpRateLimitGuard } from '../common/ip-rate-limit.guard.js';
import type { RateLimit } from '../common/rate-limiter.js';

@Injectable()
export class SignInRateLimitGuard extends IpRateLimitGuard {
  protected readonly limit: RateLimit = {
    name: 'Sign-in request per IP address',
    maxHitCount: 60,
    windowSec: 60,
  };
}
