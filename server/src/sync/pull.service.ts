import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { ChangeListener } from './change-listener.js';
import { RecordLoader } from './record-loader.js';
import { formatCursor, parseCursor, predatesRestore } from './sync-cursor.js';
import type { PullQuery, PullResponse } from './sync.dto.js';
import { SyncRepository } from './sync.repository.js';

const PAGE_SIZE = 2000;

@Injectable()
export class PullService {
  constructor(
    private readonly database: Database,
    private readonly repository: SyncRepository,
    private readonly recordLoader: RecordLoader,
    private readonly changeListener: ChangeListener,
  ) {}

  async pullChanges(
    userId: string,
    { since, timeoutSec }: PullQuery,
    signal: AbortSignal,
  ): Promise<PullResponse> {
    const deadlineMs = performance.now() + timeoutSec * 1000;
    // A subscription can also settle without a change, after LISTEN reconnects. The poll then waits again.
    for (let isFirstRead = true; ; isFirstRead = false) {
      // Subscribe before reading, so that a commit between the read and the wait is not missed.
      const remainingMs = Math.max(0, deadlineMs - performance.now());
      const subscription = this.changeListener.subscribe(userId, remainingMs, signal);
      try {
        const page = isFirstRead
          ? await this.readPageIfChanged(userId, since)
          : await this.readPage(userId, since);
        const shouldWait = page.changes.length === 0 && !page.isReset && remainingMs > 0;
        if (!shouldWait || !(await subscription.hasChanged)) {
          return page;
        }
      } finally {
        subscription.unsubscribe();
      }
    }
  }

  /** Most pulls find nothing, which takes one statement instead of a snapshot. */
  private async readPageIfChanged(
    userId: string,
    since: string | undefined,
  ): Promise<PullResponse> {
    const latest = await this.repository.findLatestPosition(this.database, userId);
    return latest && formatCursor(latest) === since
      ? { changes: [], cursor: since, hasMore: false, isReset: false }
      : this.readPage(userId, since);
  }

  private readPage(userId: string, since: string | undefined): Promise<PullResponse> {
    return this.database.readSnapshot(async snapshot => {
      const latest = await this.repository.findLatestPosition(snapshot, userId);
      if (!latest) {
        throw new ApiError('unauthorized', `User ${userId} does not exist`);
      }
      const position =
        since === undefined ? { epoch: latest.epoch, sequence: 0 } : parseCursor(since);
      const isReset = predatesRestore(position, latest);
      const startSequence = isReset ? 0 : position.sequence;
      const entries =
        startSequence < latest.sequence
          ? await this.repository.findEntriesAfter(snapshot, userId, startSequence, PAGE_SIZE)
          : [];
      const endSequence = entries[PAGE_SIZE - 1]?.sequence ?? latest.sequence;
      return {
        changes: await this.recordLoader.loadChanges(snapshot, entries),
        cursor: formatCursor({ epoch: latest.epoch, sequence: endSequence }),
        hasMore: endSequence < latest.sequence,
        isReset,
      };
    });
  }
}
