import { Injectable } from '@nestjs/common';
import { IpRateLimitGuard } from '../common/ip-rate-limit.guard.js';
import type { RateLimit } from '../common/rate-limiter.js';

/** The limit is high because each selected day is a request, and an office shares one address. */
@Injectable()
export class GuestRateLimitGuard extends IpRateLimitGuard {
  protected readonly limit: RateLimit = {
    name: 'Guest request per IP address',
    maxHitCount: 600,
    windowSec: 60,
  };
}
