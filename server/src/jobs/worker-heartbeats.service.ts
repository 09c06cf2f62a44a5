import { Injectable, Logger } from '@nestjs/common';
import { exhaustMap, type Subscription, timer } from 'rxjs';
import { Database } from '../database/database.js';
import { OnSchedule } from './job.js';
import { WorkerHeartbeatsRepository } from './worker-heartbeats.repository.js';

const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SEC = 60;
/** A longer gap between this worker's own heartbeats indicates a database outage. */
const MAX_HEARTBEAT_GAP_MS = 3 * HEARTBEAT_INTERVAL_MS;

interface MonitoredWorker {
  id: string;
  runningJobIds: ReadonlySet<string>;
  /** Called if the worker holds the lock of a job that it is not running. */
  onOrphanedJob: (jobId: string) => void;
}

/** Releases the jobs of dead workers, which graphile-worker would keep locked for four hours. */
@Injectable()
export class WorkerHeartbeatsService {
  private readonly logger = new Logger(WorkerHeartbeatsService.name);
  private subscription?: Subscription;
  private lastHeartbeatMs = -Infinity;
  private previousIdleJobIds: string[] = [];

  constructor(
    private readonly database: Database,
    private readonly repository: WorkerHeartbeatsRepository,
  ) {}

  startHeartbeats(worker: MonitoredWorker): void {
    this.stopHeartbeats();
    this.subscription = timer(0, HEARTBEAT_INTERVAL_MS)
      .pipe(exhaustMap(() => this.sendHeartbeat(worker)))
      .subscribe();
  }

  stopHeartbeats(): void {
    this.subscription?.unsubscribe();
  }

  @OnSchedule('delete_old_worker_heartbeats', '55 3 * * *')
  deleteOldHeartbeats(): Promise<void> {
    return this.repository.deleteOldHeartbeats(this.database);
  }

  private async sendHeartbeat(worker: MonitoredWorker): Promise<void> {
    try {
      await this.repository.saveHeartbeat(this.database, worker.id);
      const gapMs = performance.now() - this.lastHeartbeatMs;
      this.lastHeartbeatMs = performance.now();
      // After an outage every heartbeat is stale, so live workers get one interval to renew theirs.
      if (gapMs < MAX_HEARTBEAT_GAP_MS) {
        await this.releaseAbandonedJobs();
        await this.reportOrphanedJob(worker);
      }
    } catch (error) {
      this.logger.warn(`Heartbeat of ${worker.id} failed: ${String(error)}`);
    }
  }

  /** PostgreSQL can lock a job for a worker whose connection breaks before the response arrives. */
  private async reportOrphanedJob(worker: MonitoredWorker): Promise<void> {
    const lockedJobIds = await this.repository.findLockedJobIds(
      this.database,
      worker.id,
      HEARTBEAT_TIMEOUT_SEC,
    );
    const idleJobIds = lockedJobIds.filter(id => !worker.runningJobIds.has(id));
    // A job that has just ended is locked until its outcome is saved, so one observation proves nothing.
    const orphanedJobId = idleJobIds.find(id => this.previousIdleJobIds.includes(id));
    this.previousIdleJobIds = idleJobIds;
    if (orphanedJobId !== undefined && !this.subscription?.closed) {
      worker.onOrphanedJob(orphanedJobId);
    }
  }

  private async releaseAbandonedJobs(): Promise<void> {
    const jobs = await this.repository.findAbandonedJobs(this.database, HEARTBEAT_TIMEOUT_SEC);
    if (jobs.length > 0) {
      await this.database.runTransaction(transaction =>
        this.repository.releaseJobs(transaction, jobs),
      );
      this.logger.warn(`Released ${jobs.length} jobs of workers without a heartbeat`);
    }
  }
}
