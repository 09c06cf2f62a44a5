import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { AI_REQUEST_TIMEOUT_MS } from '../domain/limits.js';
import { type JobContext, OnJob, OnSchedule } from '../jobs/job.js';
import { runCancellable } from '../jobs/run-cancellable.js';
import type { FailureReason } from './agent-runs.dto.js';
import { AgentRunsRepository } from './agent-runs.repository.js';
import { getFailureReason, type RunContext, RunGuard } from './run-guard.js';
import { runAgentStepJob, RunWriter } from './run-writer.js';
import { StepExecutor } from './step-executor.js';
import { getRemainingStepCount, type PendingStep, type StoredRun } from './stored-run.js';

const STALL_TIMEOUT_MS = AI_REQUEST_TIMEOUT_MS + 30_000;

/** The loop of a run. Each step is one job, and the transaction that saves it enqueues the next. */
@Injectable()
export class RunProcessor {
  constructor(
    private readonly database: Database,
    private readonly repository: AgentRunsRepository,
    private readonly guard: RunGuard,
    private readonly writer: RunWriter,
    private readonly executor: StepExecutor,
  ) {}

  @OnJob(runAgentStepJob)
  async runStep(step: PendingStep, { signal, isLastAttempt }: JobContext): Promise<void> {
    try {
      const context = await this.beginStep(step);
      if (context) {
        const nextRun = await runCancellable(
          signal,
          async () => !(await this.repository.isStepPending(this.database, step)),
          stepSignal => this.executor.executeStep(context, stepSignal),
        );
        await this.commitStep(step, nextRun);
      }
    } catch (error) {
      // After a shutdown the job runs again, so the step stays pending.
      if (signal.aborted && !isLastAttempt) {
        throw error;
      }
      if (error instanceof ApiError) {
        return this.failStep(step, getFailureReason(error));
      }
      if (isLastAttempt) {
        await this.failStep(step, 'internal_error');
      }
      throw error;
    }
  }

  /** Gives a step a new job if its own never finishes, as when a database outage outlasts its attempts. */
  @OnSchedule('resume_stalled_agent_runs', '* * * * *')
  resumeStalledRuns(): Promise<void> {
    const cutoff = new Date(Date.now() - STALL_TIMEOUT_MS);
    return this.database.runTransaction(async transaction => {
      for (const run of await this.repository.lockPendingSince(transaction, cutoff)) {
        await this.writer.enqueuePendingStep(transaction, run);
      }
    });
  }

  private beginStep(step: PendingStep): Promise<RunContext | undefined> {
    return this.runIfPending(step, async (transaction, run) =>
      this.guard.requireRunnable(
        transaction,
        await this.writer.saveRun(transaction, { ...run, state: 'running' }),
      ),
    );
  }

  private async commitStep(step: PendingStep, nextRun: StoredRun): Promise<void> {
    await this.runIfPending(step, async transaction => {
      await this.guard.requireRunnable(transaction, nextRun);
      if (nextRun.state !== 'running') {
        return this.writer.saveIdleRun(transaction, nextRun);
      }
      return getRemainingStepCount(nextRun.steps) > 0
        ? this.writer.scheduleNextStep(transaction, nextRun)
        : this.writer.failRun(transaction, nextRun, 'step_limit');
    });
  }

  private async failStep(step: PendingStep, reason: FailureReason): Promise<void> {
    await this.runIfPending(step, (transaction, run) =>
      this.writer.failRun(transaction, run, reason),
    );
  }

  /** Runs `work` on the locked run, unless the run was stopped or another job has written the step. */
  private runIfPending<Result>(
    { id, pendingStepId }: PendingStep,
    work: (transaction: Transaction, run: StoredRun) => Promise<Result>,
  ): Promise<Result | undefined> {
    return this.database.runTransaction(async transaction => {
      const run = await this.repository.lockById(transaction, id);
      return run?.pendingStepId === pendingStepId ? work(transaction, run) : undefined;
    });
  }
}
