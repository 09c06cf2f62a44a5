import { SetMetadata } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';

export const JOB_HANDLER = Symbol('JOB_HANDLER');

/** The default of graphile-worker. */
const DEFAULT_MAX_ATTEMPTS = 25;

export interface JobHandlerMetadata {
  name: string;
  maxAttempts: number;
  cronExpression?: string;
}

/** The second parameter of a job handler. */
export interface JobContext {
  isLastAttempt: boolean;
  /** Fires when the worker shuts down. It starts aborted for a job whose workers keep dying. */
  signal: AbortSignal;
}

interface EnqueueOptions {
  /** Replaces a job with the same key that has not started. */
  jobKey?: string;
  /** Jobs that share a queue name run one at a time. */
  queueName?: string;
  runAt?: Date;
}

/** A kind of background job. A job can run more than once, so its handler must be idempotent. */
export class Job<Payload extends object> {
  constructor(
    readonly name: string,
    readonly maxAttempts = DEFAULT_MAX_ATTEMPTS,
  ) {}

  /** Pass the transaction whose writes the job depends on, so that both commit or neither does. */
  async enqueue(
    database: Queryable,
    payload: Payload,
    options: EnqueueOptions = {},
  ): Promise<void> {
    await database.query(
      'SELECT graphile_worker.add_job($1, $2, max_attempts => $3, job_key => $4, queue_name => $5, run_at => $6)',
      [
        this.name,
        JSON.stringify(payload),
        this.maxAttempts,
        options.jobKey,
        options.queueName,
        options.runAt,
      ],
    );
  }
}

/** Marks a provider method `(payload, context) => Promise<void>` as the handler of `job`. */
export const OnJob = ({ name, maxAttempts }: JobHandlerMetadata): MethodDecorator =>
  SetMetadata(JOB_HANDLER, { name, maxAttempts });

/** Runs a provider method on one worker at the UTC times of `cronExpression`. */
export const OnSchedule = (name: string, cronExpression: string): MethodDecorator =>
  SetMetadata(JOB_HANDLER, { name, maxAttempts: DEFAULT_MAX_ATTEMPTS, cronExpression });
