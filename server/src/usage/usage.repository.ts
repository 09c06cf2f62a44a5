import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';

export type UsageMetric = 'aiRequests' | 'transcriptionMinutes' | 'storageBytes';

export interface UsageAmount {
  userId: string;
  metric: UsageMetric;
  period: string;
  amount: number;
}

@Injectable()
export class UsageRepository {
  findAmounts(database: Queryable, userId: string, periods: string[]): Promise<UsageAmount[]> {
    return database.query(
      `SELECT user_id AS "userId", metric, period, amount FROM usage_counters
       WHERE user_id = $1 AND period = ANY($2)`,
      [userId, periods],
    );
  }

  /** Returns false, and adds nothing, if the counter would exceed `limit`. */
  async addWithinLimit(
    transaction: Transaction,
    usage: UsageAmount,
    limit: number,
  ): Promise<boolean> {
    const rows = await transaction.query(
      `INSERT INTO usage_counters AS counter (user_id, metric, period, amount)
       SELECT $1, $2, $3, $4::bigint WHERE $4::bigint <= $5::bigint
       ON CONFLICT (user_id, metric, period) DO UPDATE SET amount = counter.amount + $4
       WHERE counter.amount + $4 <= $5
       RETURNING amount`,
      [usage.userId, usage.metric, usage.period, usage.amount, limit],
    );
    return rows.length > 0;
  }

  async subtractAmount(transaction: Transaction, usage: UsageAmount): Promise<void> {
    await transaction.query(
      'UPDATE usage_counters SET amount = greatest(amount - $4, 0) WHERE user_id = $1 AND metric = $2 AND period = $3',
      [usage.userId, usage.metric, usage.period, usage.amount],
    );
  }
}
