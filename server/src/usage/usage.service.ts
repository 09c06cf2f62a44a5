import { Injectable } from '@nestjs/common';
import { AccountRepository } from '../account/account.repository.js';
import { ApiError } from '../common/api-error.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import { BYTES_PER_MB } from '../domain/limits.js';
import { TIER_LIMITS } from '../domain/tiers.js';
import type { Usage } from './usage.dto.js';
import { type UsageAmount, type UsageMetric, UsageRepository } from './usage.repository.js';

const STORAGE_PERIOD = 'total';

@Injectable()
export class UsageService {
  constructor(
    private readonly repository: UsageRepository,
    private readonly accountRepository: AccountRepository,
  ) {}

  async findByIds(database: Queryable, userIds: string[]): Promise<Usage[]> {
    const usages: Usage[] = [];
    for (const userId of userIds) {
      usages.push(await this.getUsage(database, userId));
    }
    return usages;
  }

  async getUsage(database: Queryable, userId: string): Promise<Usage> {
    const now = new Date();
    const { tier } = await this.accountRepository.getById(database, userId);
    const amounts = await this.repository.findAmounts(database, userId, [
      getMonth(now),
      STORAGE_PERIOD,
    ]);
    const getAmount = (metric: UsageMetric): number =>
      amounts.find(usage => usage.metric === metric)?.amount ?? 0;
    return {
      id: userId,
      tier,
      month: getMonth(now),
      resetsAt: new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)).toISOString(),
      aiRequests: getAmount('aiRequests'),
      transcriptionMinutes: getAmount('transcriptionMinutes'),
      storageMb: Math.ceil(getAmount('storageBytes') / BYTES_PER_MB),
      limits: TIER_LIMITS[tier],
    };
  }

  /** Counts `amount` atomically, or throws `tier_limit_reached`. Pass the result to `refundQuota` on failure. */
  async reserveQuota(
    transaction: Transaction,
    userId: string,
    metric: UsageMetric,
    amount: number,
  ): Promise<UsageAmount> {
    const { tier } = await this.accountRepository.getById(transaction, userId);
    const isStorage = metric === 'storageBytes';
    const limitName = isStorage ? 'storageMb' : metric;
    const limit = TIER_LIMITS[tier][limitName];
    const reservation = {
      userId,
      metric,
      amount,
      period: isStorage ? STORAGE_PERIOD : getMonth(new Date()),
    };
    const maxAmount = isStorage ? limit * BYTES_PER_MB : limit;
    if (!(await this.repository.addWithinLimit(transaction, reservation, maxAmount))) {
      throw new ApiError(
        'tier_limit_reached',
        `${limitName} is limited to ${limit} on tier ${tier}`,
        { limit: limitName },
      );
    }
    transaction.recordChange('usage', userId, [userId]);
    return reservation;
  }

  async refundQuota(transaction: Transaction, reservation: UsageAmount): Promise<void> {
    await this.repository.subtractAmount(transaction, reservation);
    transaction.recordChange('usage', reservation.userId, [reservation.userId]);
  }

  /** Counts files that the user did not upload, so it may exceed the tier's limit. */
  async addStorage(transaction: Transaction, userId: string, byteCount: number): Promise<void> {
    await this.repository.addWithinLimit(
      transaction,
      { userId, metric: 'storageBytes', period: STORAGE_PERIOD, amount: byteCount },
      Number.MAX_SAFE_INTEGER,
    );
    transaction.recordChange('usage', userId, [userId]);
  }

  releaseStorage(transaction: Transaction, userId: string, byteCount: number): Promise<void> {
    return this.refundQuota(transaction, {
      userId,
      metric: 'storageBytes',
      period: STORAGE_PERIOD,
      amount: byteCount,
    });
  }
}

function getMonth(instant: Date): string {
  return instant.toISOString().slice(0, 'YYYY-MM'.length);
}
