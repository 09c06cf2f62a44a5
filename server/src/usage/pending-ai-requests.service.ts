import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { AI_REQUEST_TIMEOUT_MS } from '../domain/limits.js';
import { OnSchedule } from '../jobs/job.js';
import { PendingAiRequestsRepository } from './pending-ai-requests.repository.js';
import { UsageService } from './usage.service.js';

/** A request that is pending for longer belongs to a process that has died. */
export const MAX_PENDING_SEC = AI_REQUEST_TIMEOUT_MS / 1000 + 60;

@Injectable()
export class PendingAiRequestsService {
  constructor(
    private readonly database: Database,
    private readonly repository: PendingAiRequestsRepository,
    private readonly usageService: UsageService,
  ) {}

  /** Charges one AI request for `work`. It is refunded if `work` throws or the process dies first. */
  async runCharged<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    const requestId = await this.database.runTransaction(async transaction =>
      this.repository.insertRequest(
        transaction,
        await this.usageService.reserveQuota(transaction, userId, 'aiRequests', 1),
      ),
    );
    try {
      const result = await work();
      await this.repository.deleteById(this.database, requestId);
      return result;
    } catch (error) {
      await this.refundRequest(requestId);
      throw error;
    }
  }

  @OnSchedule('refund_abandoned_ai_requests', '* * * * *')
  refundAbandonedRequests(): Promise<void> {
    return this.database.runTransaction(async transaction => {
      for (const usage of await this.repository.deleteOlderThan(transaction, MAX_PENDING_SEC)) {
        await this.usageService.refundQuota(transaction, usage);
      }
    });
  }

  private refundRequest(requestId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const usage = await this.repository.deleteById(transaction, requestId);
      if (usage) {
        await this.usageService.refundQuota(transaction, usage);
      }
    });
  }
}
