import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import { type Tier, TIERS } from '../domain/tiers.js';
import type { SubscriptionGrant } from './subscriptions.dto.js';

const ADD_TO_PAUSED_DURATION =
  'ON CONFLICT (user_id, tier) DO UPDATE SET duration = paused_subscriptions.duration + excluded.duration';

@Injectable()
export class SubscriptionsRepository {
  async insertCode(
    database: Queryable,
    codeHash: Buffer,
    { tier, monthCount }: SubscriptionGrant,
  ): Promise<void> {
    await database.query(
      'INSERT INTO subscription_codes (code_hash, tier, month_count) VALUES ($1, $2, $3)',
      [codeHash, tier, monthCount],
    );
  }

  /** Returns undefined for an unknown or redeemed code. */
  claimCode(
    transaction: Transaction,
    codeHash: Buffer,
    userId: string,
  ): Promise<SubscriptionGrant | undefined> {
    return transaction.queryOptional(
      `UPDATE subscription_codes SET redeemed_by = $2, redeemed_at = now()
       WHERE code_hash = $1 AND redeemed_at IS NULL RETURNING tier, month_count AS "monthCount"`,
      [codeHash, userId],
    );
  }

  /** Whether the user has one of `tiers`, running or paused, without an expiry. */
  async hasUnlimitedTime(
    transaction: Transaction,
    userId: string,
    tiers: Tier[],
  ): Promise<boolean> {
    const rows = await transaction.query(
      `SELECT 1 FROM users WHERE id = $1 AND tier = ANY($2) AND tier_expires_at IS NULL
       UNION ALL
       SELECT 1 FROM paused_subscriptions WHERE user_id = $1 AND tier = ANY($2) AND duration IS NULL`,
      [userId, tiers],
    );
    return rows.length > 0;
  }

  lockExpiredUsers(transaction: Transaction): Promise<{ id: string }[]> {
    return transaction.query(
      'SELECT id FROM users WHERE tier_expires_at <= now() ORDER BY id FOR NO KEY UPDATE',
    );
  }

  async extendCurrentTier(
    transaction: Transaction,
    userId: string,
    monthCount: number,
  ): Promise<void> {
    await transaction.query(
      'UPDATE users SET tier_expires_at = tier_expires_at + make_interval(months => $2) WHERE id = $1',
      [userId, monthCount],
    );
  }

  /** Stores the remaining time of a paid tier. Call `activateHighestTier` afterwards. */
  async pauseCurrentTier(transaction: Transaction, userId: string): Promise<void> {
    await transaction.query(
      `INSERT INTO paused_subscriptions (user_id, tier, duration)
       SELECT id, tier, tier_expires_at - now() FROM users
       WHERE id = $1 AND tier <> 'free' AND (tier_expires_at IS NULL OR tier_expires_at > now())
       ${ADD_TO_PAUSED_DURATION}`,
      [userId],
    );
  }

  /** Without `monthCount`, the time is unlimited. */
  async addPausedTime(
    transaction: Transaction,
    userId: string,
    tier: Tier,
    monthCount?: number,
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO paused_subscriptions (user_id, tier, duration)
       VALUES ($1, $2, make_interval(months => $3)) ${ADD_TO_PAUSED_DURATION}`,
      [userId, tier, monthCount],
    );
  }

  async deletePausedTime(transaction: Transaction, userId: string): Promise<void> {
    await transaction.query('DELETE FROM paused_subscriptions WHERE user_id = $1', [userId]);
  }

  /** Replaces the current tier with the highest paused one, or with Free if there is none. */
  async activateHighestTier(transaction: Transaction, userId: string): Promise<void> {
    await transaction.query(
      `WITH resumed AS (
         DELETE FROM paused_subscriptions WHERE user_id = $1 AND tier = (
           SELECT tier FROM paused_subscriptions WHERE user_id = $1
           ORDER BY array_position($2::text[], tier) DESC LIMIT 1)
         RETURNING tier, duration
       )
       UPDATE users SET tier = coalesce((SELECT tier FROM resumed), 'free'),
                        tier_expires_at = now() + (SELECT duration FROM resumed)
       WHERE id = $1`,
      [userId, TIERS],
    );
  }
}
