import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { UsageAmount } from './usage.repository.js';

const USAGE_COLUMNS = `user_id AS "userId", 'aiRequests' AS metric, period, 1 AS amount`;

@Injectable()
export class PendingAiRequestsRepository {
  /** Returns the request's id. */
  async insertRequest(transaction: Transaction, reservation: UsageAmount): Promise<string> {
    const { id } = await transaction.queryOne<{ id: string }>(
      'INSERT INTO pending_ai_requests (user_id, period) VALUES ($1, $2) RETURNING id',
      [reservation.userId, reservation.period],
    );
    return id;
  }

  deleteById(database: Queryable, id: string): Promise<UsageAmount | undefined> {
    return database.queryOptional(
      `DELETE FROM pending_ai_requests WHERE id = $1 RETURNING ${USAGE_COLUMNS}`,
      [id],
    );
  }

  deleteOlderThan(transaction: Transaction, ageSec: number): Promise<UsageAmount[]> {
    return transaction.query(
      `DELETE FROM pending_ai_requests WHERE created_at < now() - make_interval(secs => $1)
       RETURNING ${USAGE_COLUMNS}`,
      [ageSec],
    );
  }
}
