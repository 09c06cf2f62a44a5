import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { ChangeListener } from './change-listener.js';
import { RecordLoader } from './record-loader.js';
import type { PullQuery, PullResponse } from './sync.dto.js';
import { type SyncPosition, SyncRepository } from './sync.repository.js';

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
    // Subscribe before reading, so that a commit between the read and the wait is not missed.
    const subscription = this.changeListener.subscribe(userId, timeoutSec * 1000, signal);
    try {
      const page = await this.readPageIfChanged(userId, since);
      if (page.changes.length > 0 || page.isReset || timeoutSec === 0) {
        return page;
      }
      return (await subscription.hasChanged) ? await this.readPage(userId, since) : page;
    } finally {
      subscription.unsubscribe();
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
      const isReset = position.epoch !== latest.epoch || position.sequence > latest.sequence;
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

function formatCursor({ epoch, sequence }: SyncPosition): string {
  return `${epoch}.${sequence}`;
}

function parseCursor(cursor: string): SyncPosition {
  const [epoch = '', sequence] = cursor.split('.');
  return { epoch, sequence: Number(sequence) };
}
