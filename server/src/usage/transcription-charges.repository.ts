import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { UsageAmount } from './usage.repository.js';

export interface ChargeKey {
  userId: string;
  /** Identifies the audio, such as `recording:<id>`. A client must not be able to reuse it for other audio. */
  idempotencyKey: string;
}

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

  async insertCharge(transaction: Transaction, key: ChargeKey, usage: UsageAmount): Promise<void> {
    await transaction.query(
      'INSERT INTO transcription_charges (user_id, idempotency_key, period, amount) VALUES ($1, $2, $3, $4)',
      [key.userId, key.idempotencyKey, usage.period, usage.amount],
    );
  }

  async deleteByKey(transaction: Transaction, key: ChargeKey): Promise<void> {
    await transaction.query(
      'DELETE FROM transcription_charges WHERE user_id = $1 AND idempotency_key = $2',
      [key.userId, key.idempotencyKey],
    );
  }

  async deleteCreatedBefore(database: Queryable, cutoff: Date): Promise<void> {
    await database.query('DELETE FROM transcription_charges WHERE created_at < $1', [cutoff]);
  }
}
