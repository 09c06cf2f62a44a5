import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';

interface LockedJob {
  id: number;
  workerId: string;
}

@Injectable()
export class WorkerHeartbeatsRepository {
  async saveHeartbeat(database: Queryable, workerId: string): Promise<void> {
    await database.query(
      `INSERT INTO worker_heartbeats (worker_id) VALUES ($1)
       ON CONFLICT (worker_id) DO UPDATE SET received_at = now()`,
      [workerId],
    );
  }

  /** A worker can die before its first heartbeat, so the time of the lock stands in for a missing one. */
  findAbandonedJobs(database: Queryable, timeoutSec: number): Promise<LockedJob[]> {
    return database.query(
      `SELECT id, locked_by AS "workerId" FROM graphile_worker.jobs
       LEFT JOIN worker_heartbeats ON worker_id = locked_by
       WHERE locked_by IS NOT NULL
         AND coalesce(received_at, locked_at) < now() - make_interval(secs => $1)`,
      [timeoutSec],
    );
  }

  async findLockedJobIds(
    database: Queryable,
    workerId: string,
    minAgeSec: number,
  ): Promise<string[]> {
    const jobs = await database.query<{ id: string }>(
      `SELECT id::text FROM graphile_worker.jobs
       WHERE locked_by = $1 AND locked_at < now() - make_interval(secs => $2)`,
      [workerId, minAgeSec],
    );
    return jobs.map(job => job.id);
  }

  /** Unlocks `jobs` and their queues. A job that was on its last attempt gets one more. */
  async releaseJobs(transaction: Transaction, jobs: LockedJob[]): Promise<void> {
    await transaction.query('SELECT graphile_worker.force_unlock_workers($1)', [
      jobs.map(job => job.workerId),
    ]);
    await transaction.query(
      `SELECT graphile_worker.reschedule_jobs(ARRAY[id], max_attempts => attempts + 1)
       FROM graphile_worker.jobs WHERE id = ANY($1) AND attempts >= max_attempts`,
      [jobs.map(job => job.id)],
    );
  }

  async deleteOldHeartbeats(database: Queryable): Promise<void> {
    await database.query(
      `DELETE FROM worker_heartbeats WHERE received_at < now() - interval '1 day'`,
    );
  }
}
