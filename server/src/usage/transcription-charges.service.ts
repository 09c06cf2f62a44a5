import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { Database } from '../database/database.js';
import { OnSchedule } from '../jobs/job.js';
import { MAX_PENDING_SEC } from './pending-ai-requests.service.js';
import {
  type ChargeKey,
  PENDING_KEY_PREFIX,
  TranscriptionChargesRepository,
} from './transcription-charges.repository.js';
import { UsageService } from './usage.service.js';

const CHARGE_RETENTION_DAYS = 90;

/** Records what each transcription has cost, so that running it again never adds to the usage. */
@Injectable()
export class TranscriptionChargesService {
  constructor(
    private readonly database: Database,
    private readonly repository: TranscriptionChargesRepository,
    private readonly usageService: UsageService,
  ) {}

  /** Makes `minuteCount` the total charge for `key`, or throws `tier_limit_reached` and changes nothing. */
  setCharge(key: ChargeKey, minuteCount: number): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const previousCharge = await this.repository.lockByKey(transaction, key);
      if (previousCharge?.amount === minuteCount) {
        return;
      }
      if (previousCharge) {
        await this.usageService.refundQuota(transaction, previousCharge);
        await this.repository.deleteByKey(transaction, key);
      }
      if (minuteCount > 0) {
        const charge = await this.usageService.reserveQuota(
          transaction,
          key.userId,
          'transcriptionMinutes',
          minuteCount,
        );
        await this.repository.insertCharge(transaction, key, charge);
      }
    });
  }

  /** Gives `work` a key whose charge is refunded if the process dies before `work` resolves. */
  async runWithPendingKey<Result>(
    userId: string,
    work: (key: ChargeKey) => Promise<Result>,
  ): Promise<Result> {
    const key = { userId, idempotencyKey: PENDING_KEY_PREFIX + randomUUID() };
    const result = await work(key);
    // The minutes stay in usage_counters, and without the row nothing can refund them.
    await this.repository.deleteByKey(this.database, key);
    return result;
  }

  @OnSchedule('refund_abandoned_transcriptions', '* * * * *')
  async refundAbandonedCharges(): Promise<void> {
    for (const key of await this.repository.findPendingOlderThan(this.database, MAX_PENDING_SEC)) {
      await this.setCharge(key, 0);
    }
  }

  @OnSchedule('purge_transcription_charges', '50 3 * * *')
  purgeCharges(): Promise<void> {
    return this.repository.deleteCreatedBefore(
      this.database,
      subDays(new Date(), CHARGE_RETENTION_DAYS),
    );
  }
}
