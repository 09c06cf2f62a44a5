import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { UsageAmount } from './usage.repository.js';

export interface ChargeKey {
  userId: string;
  /** Identifies the audio, such as `recording:<id>`. A client must not be able to reuse it for other audio. */
  idempotencyKey: string;
}

/** Marks the charge of a running request that no job would resume. A partial index has the same prefix. */
export const PENDING_KEY_PREFIX = 'pending:';

@Injectable()
export class TranscriptionChargesRepository {
  async lockByKey(transaction: Transaction, key: ChargeKey): Promise<UsageAmount | undefined> {
    await transaction.lockKeys([`charge:${key.userId}:${key.idempotencyKey}`]);
    return transaction.queryOptional(
      `SELECT user_id AS "userId", 'transcriptionMinutes' AS metric, period, amount
       FROM transcription_charges WHERE user_id = $1 AND idempotency_key = $2`,
      [key.userId, key.idempotencyKey],
    );
  }

  findPendingOlderThan(database: Queryable, ageSec: number): Promise<ChargeKey[]> {
    return database.query(
      `SELECT user_id AS "userId", idempotency_key AS "idempotencyKey" FROM transcription_charges
       WHERE idempotency_key LIKE '${PENDING_KEY_PREFIX}%' AND created_at < now() - make_interval(secs => $1)`,
      [ageSec],
    );
  }

  async insertCharge(transaction: Transaction, key: ChargeKey, usage: UsageAmount): Promise<void> {
    await transaction.query(
      'INSERT INTO transcription_charges (user_id, idempotency_key, period, amount) VALUES ($1, $2, $3, $4)',
      [key.userId, key.idempotencyKey, usage.period, usage.amount],
    );
  }

  async deleteByKey(database: Queryable, key: ChargeKey): Promise<void> {
    await database.query(
      'DELETE FROM transcription_charges WHERE user_id = $1 AND idempotency_key = $2',
      [key.userId, key.idempotencyKey],
    );
  }

  async deleteCreatedBefore(database: Queryable, cutoff: Date): Promise<void> {
    await database.query('DELETE FROM transcription_charges WHERE created_at < $1', [cutoff]);
  }
}
