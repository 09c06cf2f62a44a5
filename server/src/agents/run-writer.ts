import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import { Job } from '../jobs/job.js';
import { UsageService } from '../usage/usage.service.js';
import type { FailureReason } from './agent-runs.dto.js';
import { AgentRunsRepository } from './agent-runs.repository.js';
import { getFailureReason, RunGuard } from './run-guard.js';
import type { PendingStep, StoredRun } from './stored-run.js';

const MAX_STEP_ATTEMPTS = 3;
export const runAgentStepJob = new Job<PendingStep>('run_agent_step', MAX_STEP_ATTEMPTS);

/** Changes the state of a locked run, together with its quota and its job. */
@Injectable()
export class RunWriter {
  constructor(
    private readonly repository: AgentRunsRepository,
    private readonly guard: RunGuard,
    private readonly usageService: UsageService,
  ) {}

  /** Starts or resumes `run` for one AI request. If it cannot run, throws an ApiError and writes nothing. */
  async queueRun(transaction: Transaction, run: StoredRun): Promise<StoredRun> {
    await this.guard.requireRunnable(transaction, run);
    const reservation = await this.usageService.reserveQuota(
      transaction,
      run.ownerId,
      'aiRequests',
      1,
    );
    return this.scheduleNextStep(transaction, {
      ...run,
      state: 'queued',
      failureReason: null,
      reservation,
    });
  }

  scheduleNextStep(transaction: Transaction, run: StoredRun): Promise<StoredRun> {
    return this.enqueuePendingStep(transaction, { ...run, pendingStepId: randomUUID() });
  }

  async enqueuePendingStep(transaction: Transaction, run: StoredRun): Promise<StoredRun> {
    await runAgentStepJob.enqueue(transaction, { id: run.id, pendingStepId: run.pendingStepId });
    return this.saveRun(transaction, run);
  }

  /** Refunds the request that paid for the interrupted work. */
  async failRun(
    transaction: Transaction,
    run: StoredRun,
    failureReason: FailureReason,
  ): Promise<StoredRun> {
    if (run.reservation) {
      await this.usageService.refundQuota(transaction, run.reservation);
    }
    return this.saveIdleRun(transaction, { ...run, state: 'failed', failureReason });
  }

  /** Fails `run` if `work` throws an ApiError, so that the enclosing write still succeeds. */
  async failRunOnRefusal(
    transaction: Transaction,
    run: StoredRun,
    work: () => Promise<unknown>,
  ): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      await this.failRun(transaction, run, getFailureReason(error));
    }
  }

  /** Saves a paused or ended run. Only a paused one keeps its copies of the sources' text. */
  saveIdleRun(transaction: Transaction, run: StoredRun): Promise<StoredRun> {
    const steps =
      run.state === 'needs_input' ? run.steps : run.steps.map(step => ({ ...step, sources: [] }));
    return this.saveRun(transaction, { ...run, steps, pendingStepId: null, reservation: null });
  }

  async saveRun(transaction: Transaction, run: StoredRun): Promise<StoredRun> {
    const savedRun = { ...run, updatedAt: new Date().toISOString() };
    await this.repository.saveRun(transaction, savedRun);
    transaction.recordChange('agentRun', run.id, [run.ownerId]);
    return savedRun;
  }
}
