import { Injectable } from '@nestjs/common';
import type { User } from '../account/account.dto.js';
import { AccountRepository } from '../account/account.repository.js';
import { ApiError, createNotFoundError } from '../common/api-error.js';
import { type RateLimit, RateLimiter } from '../common/rate-limiter.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { type Tier, TIERS } from '../domain/tiers.js';
import { OnSchedule } from '../jobs/job.js';
import { generateCode, hashCode } from './subscription-code.js';
import type { SubscriptionGrant } from './subscriptions.dto.js';
import { SubscriptionsRepository } from './subscriptions.repository.js';

const FAILURES_PER_USER: RateLimit = {
  name: 'Failed code redemption per user',
  maxHitCount: 10,
  windowSec: 3600,
};

@Injectable()
export class SubscriptionsService {
  constructor(
    private readonly database: Database,
    private readonly repository: SubscriptionsRepository,
    private readonly accountRepository: AccountRepository,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** Only the hash is stored, so the returned code cannot be read again. */
  async createCode(grant: SubscriptionGrant): Promise<string> {
    const code = generateCode();
    await this.repository.insertCode(this.database, hashCode(code), grant);
    return code;
  }

  async redeemCode(userId: string, code: string): Promise<SubscriptionGrant> {
    await this.rateLimiter.consumeHit(FAILURES_PER_USER, userId);
    const redeemedGrant = await this.database.runTransaction(async transaction => {
      const user = await this.lockUser(transaction, userId);
      const grant = await this.repository.claimCode(transaction, hashCode(code), userId);
      if (!grant) {
        throw new ApiError('invalid_code', 'code is unknown or already redeemed');
      }
      await this.applyGrant(transaction, user, grant);
      recordTierChange(transaction, userId);
      return grant;
    });
    await this.rateLimiter.refundHit(FAILURES_PER_USER, userId);
    return redeemedGrant;
  }

  /** Replaces all of the user's paid time. Without `monthCount`, the tier does not expire. */
  setTier(userId: string, tier: Tier, monthCount?: number): Promise<void> {
    return this.database.runTransaction(async transaction => {
      await this.lockUser(transaction, userId);
      await this.repository.deletePausedTime(transaction, userId);
      if (tier !== 'free') {
        await this.repository.addPausedTime(transaction, userId, tier, monthCount);
      }
      await this.repository.activateHighestTier(transaction, userId);
      recordTierChange(transaction, userId);
    });
  }

  /** An expired tier already reads as Free. This resumes paused time and informs the devices. */
  @OnSchedule('expire_subscriptions', '* * * * *')
  expireSubscriptions(): Promise<void> {
    return this.database.runTransaction(async transaction => {
      for (const { id } of await this.repository.lockExpiredUsers(transaction)) {
        await this.repository.activateHighestTier(transaction, id);
        recordTierChange(transaction, id);
      }
    });
  }

  private async lockUser(transaction: Transaction, userId: string): Promise<User> {
    const user = await this.accountRepository.lockById(transaction, userId);
    if (!user) {
      throw createNotFoundError();
    }
    return user;
  }

  /** The highest tier runs first, and the time of every other tier is kept for later. */
  private async applyGrant(
    transaction: Transaction,
    user: User,
    { tier, monthCount }: SubscriptionGrant,
  ): Promise<void> {
    const coveringTiers = TIERS.slice(TIERS.indexOf(tier));
    if (await this.repository.hasUnlimitedTime(transaction, user.id, coveringTiers)) {
      throw new ApiError(
        'invalid_state',
        `The account already has tier ${tier} or higher without an expiry`,
      );
    }
    if (tier === user.tier) {
      await this.repository.extendCurrentTier(transaction, user.id, monthCount);
    } else {
      await this.repository.pauseCurrentTier(transaction, user.id);
      await this.repository.addPausedTime(transaction, user.id, tier, monthCount);
      await this.repository.activateHighestTier(transaction, user.id);
    }
  }
}

function recordTierChange(transaction: Transaction, userId: string): void {
  transaction.recordChange('user', userId, [userId]);
  transaction.recordChange('usage', userId, [userId]);
}
