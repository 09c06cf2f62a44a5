import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type TaskList,
} from 'graphile-worker';
import { type DecoratedMethod, findDecoratedMethods } from '../common/find-decorated-methods.js';
import { Database } from '../database/database.js';
import { JOB_HANDLER, type JobContext, type JobHandlerMetadata } from './job.js';

const JOB_CONCURRENCY = 6;

@Injectable()
export class JobRunner implements OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private runner?: Runner;

  constructor(
    private readonly database: Database,
    private readonly discovery: DiscoveryService,
  ) {}

  async startProcessing(): Promise<void> {
    const cronItems = this.findHandlers().flatMap(({ metadata }) =>
      metadata.cronExpression ? [{ task: metadata.name, match: metadata.cronExpression }] : [],
    );
    this.runner = await run({
      ...this.buildOptions(),
      concurrency: JOB_CONCURRENCY,
      parsedCronItems: parseCronItems(cronItems),
      // stop() awaits only batched releases. Otherwise the pool closes first, and the job stays locked.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  /** Runs the jobs that are due, one at a time, and returns when none is left. */
  async runDueJobs(): Promise<void> {
    const startedAt = new Date();
    // graphile-worker releases a job and its queue without awaiting, so one run can end early.
    do {
      await runOnce(this.buildOptions());
    } while (await this.hasUnfinishedJobs(startedAt));
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
  }

  /** Ignores jobs that another worker locked before `startedAt`, and the jobs queued behind them. */
  private async hasUnfinishedJobs(startedAt: Date): Promise<boolean> {
    const jobs = await this.database.query(
      `SELECT 1 FROM graphile_worker.jobs AS job
       WHERE locked_at >= $1 OR (
         locked_at IS NULL AND run_at <= now() AND attempts < max_attempts
         AND NOT EXISTS (SELECT FROM graphile_worker.jobs WHERE queue_name = job.queue_name AND locked_at < $1))
       LIMIT 1`,
      [startedAt],
    );
    return jobs.length > 0;
  }

  private findHandlers(): DecoratedMethod<JobHandlerMetadata>[] {
    return findDecoratedMethods(this.discovery, JOB_HANDLER);
  }

  private buildOptions(): RunnerOptions {
    const taskList: TaskList = {};
    for (const handler of this.findHandlers()) {
      taskList[handler.metadata.name] = (payload, { job, abortSignal }) => {
        const context: JobContext = {
          isLastAttempt: job.attempts >= job.max_attempts,
          signal: abortSignal,
        };
        return handler.invoke(payload, context);
      };
    }
    const logger = new WorkerLogger(() => (level, message) => {
      if (level === 'error') {
        this.logger.error(message);
      }
    });
    return { pgPool: this.database.pool, taskList, logger, noHandleSignals: true };
  }
}
