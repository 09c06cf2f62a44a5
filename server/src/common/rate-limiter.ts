import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { OnSchedule } from '../jobs/job.js';
import { ApiError } from './api-error.js';
import { hashToken } from './secrets.js';

export interface RateLimit {
  name: string;
  maxHitCount: number;
  windowSec: number;
}

/** Fixed-window counters in PostgreSQL, so that a limit holds across API processes. */
@Injectable()
export class RateLimiter {
  constructor(private readonly database: Database) {}

  /** Counts a hit for `subject` and throws `rate_limited` past the limit. Call it outside a transaction. */
  async consumeHit(limit: RateLimit, subject: string): Promise<void> {
    const { hitCount, retryAfterSec } = await this.database.queryOne<{
      hitCount: number;
      retryAfterSec: number;
    }>(
      {
        name: 'consume_rate_limit_hit',
        text: `INSERT INTO rate_limits AS counter (key_hash, hit_count, expires_at)
         VALUES ($1, 1, now() + make_interval(secs => $2))
         ON CONFLICT (key_hash) DO UPDATE SET
           hit_count = CASE WHEN counter.expires_at > now() THEN counter.hit_count + 1 ELSE 1 END,
           expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
         RETURNING hit_count AS "hitCount", ceil(extract(epoch FROM expires_at - now()))::int AS "retryAfterSec"`,
      },
      [getKeyHash(limit, subject), limit.windowSec],
    );
    if (hitCount > limit.maxHitCount) {
      const detail = `${limit.name} is limited to ${limit.maxHitCount} per ${limit.windowSec} s`;
      throw new ApiError('rate_limited', detail, { retryAfterSec });
    }
  }

  /** Takes a hit back, for limits that count only failures. */
  async refundHit(limit: RateLimit, subject: string): Promise<void> {
    await this.database.query(
      'UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key_hash = $1',
      [getKeyHash(limit, subject)],
    );
  }

  @OnSchedule('delete_expired_rate_limits', '7 * * * *')
  async deleteExpiredCounters(): Promise<void> {
    await this.database.query('DELETE FROM rate_limits WHERE expires_at < now()');
  }
}

function getKeyHash(limit: RateLimit, subject: string): Buffer {
  return hashToken(`${limit.name}:${subject}`);
}
