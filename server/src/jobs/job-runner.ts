import { EventEmitter } from 'node:events';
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
  type WorkerEvents,
} from 'graphile-worker';
import { type DecoratedMethod, findDecoratedMethods } from '../common/find-decorated-methods.js';
import { Database } from '../database/database.js';
import { IntervalRunner } from './interval-runner.js';
import { JOB_HANDLER, type JobContext, type JobHandlerMetadata } from './job.js';
import { WorkerHeartbeatsService } from './worker-heartbeats.service.js';

const JOB_CONCURRENCY = 6;
const RESTART_DELAY_MS = 2000;

@Injectable()
export class JobRunner implements OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private runner?: Runner;
  private restartTimer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly discovery: DiscoveryService,
    private readonly heartbeatsService: WorkerHeartbeatsService,
    private readonly intervalRunner: IntervalRunner,
  ) {}

  async startProcessing(): Promise<void> {
    const cronItems = this.findHandlers().flatMap(({ metadata }) =>
      metadata.cronExpression ? [{ task: metadata.name, match: metadata.cronExpression }] : [],
    );
    this.runner = await run({
      ...this.buildOptions(),
      events: this.createWorkerEvents(),
      concurrency: JOB_CONCURRENCY,
      parsedCronItems: parseCronItems(cronItems),
      // stop() awaits only batched releases. Otherwise the pool closes first, and the job stays locked.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  /** Runs the interval handlers and the jobs that are due, one at a time, and returns when none is left. */
  async runDueJobs(): Promise<void> {
    const startedAt = new Date();
    await this.intervalRunner.runHandlersOnce();
    // graphile-worker releases a job and its queue without awaiting, so one run can end early.
    do {
      await runOnce(this.buildOptions());
      await this.intervalRunner.runHandlersOnce();
    } while (await this.hasUnfinishedJobs(startedAt));
  }

  async onModuleDestroy(): Promise<void> {
    clearTimeout(this.restartTimer);
    await this.runner?.stop();
    this.heartbeatsService.stopHeartbeats();
  }

  private createWorkerEvents(): WorkerEvents {
    const events: WorkerEvents = new EventEmitter();
    const runningJobIds = new Set<string>();
    events.on('job:start', ({ job }) => runningJobIds.add(String(job.id)));
    events.on('job:complete', ({ job }) => runningJobIds.delete(String(job.id)));
    events.once('pool:create', ({ workerPool }) =>
      this.heartbeatsService.startHeartbeats({
        id: workerPool.id,
        runningJobIds,
        onOrphanedJob: jobId => this.restartProcessing(`Job ${jobId} is locked but not running`),
      }),
    );
    events.once('pool:fatalError', ({ error }) => this.restartProcessing(error));
    return events;
  }

  /**
   * Replaces a runner that takes no more jobs or holds an orphaned one. graphile-worker can unlock
   * only all jobs of a runner, which happens once its heartbeats have stopped.
   */
  private restartProcessing(cause: unknown): void {
    this.logger.error(`Job processing restarts in ${RESTART_DELAY_MS} ms: ${String(cause)}`);
    this.heartbeatsService.stopHeartbeats();
    // This ends the runner's cron schedule, but never settles after a fatal error.
    void this.runner?.stop();
    this.runner = undefined;
    this.restartTimer = setTimeout(
      () => this.startProcessing().catch(error => this.restartProcessing(error)),
      RESTART_DELAY_MS,
    );
  }

  /** Ignores jobs that another worker locked before `startedAt`, and the jobs queued behind them. */
  private async hasUnfinishedJobs(startedAt: Date): Promise<boolean> {
    const jobs = await this.database.query(
      `SELECT 1 FROM graphile_worker.jobs AS job
       WHERE locked_at >= $1 OR (
         locked_at IS NULL AND run_at <= now() AND attempts < max_attempts
         AND task_identifier = ANY($2)
         AND NOT EXISTS (SELECT FROM graphile_worker.jobs WHERE queue_name = job.queue_name AND locked_at < $1))
       LIMIT 1`,
      [startedAt, this.findHandlers().map(handler => handler.metadata.name)],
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
        // An interrupted last attempt is repeated. If that is interrupted too, the job may be what
        // kills its workers, so the handler only gets to record the failure.
        const isCrashLoop = job.attempts > handler.metadata.maxAttempts + 1;
        const context: JobContext = {
          isLastAttempt: job.attempts >= job.max_attempts,
          signal: isCrashLoop ? AbortSignal.abort() : abortSignal,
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
