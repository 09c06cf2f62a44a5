import { Inject, Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { Job, OnJob, OnSchedule } from '../jobs/job.js';
import { recordPurge } from '../records/tombstones.js';
import { UsageService } from '../usage/usage.service.js';
import { type FileLocation, MEDIA_STORAGE, type MediaStorage } from './media-storage.js';
import { MediaRepository, type StoredMedia } from './media.repository.js';

/** Lets Undo, or a device that was offline, reference the media again. */
const UNREFERENCED_MEDIA_RETENTION_DAYS = 7;

const deleteOrphanFileJob = new Job<FileLocation>('delete_orphan_media_file');

@Injectable()
export class MediaCleanupService {
  constructor(
    private readonly database: Database,
    private readonly repository: MediaRepository,
    private readonly usageService: UsageService,
    @Inject(MEDIA_STORAGE) private readonly storage: MediaStorage,
  ) {}

  /** Releases the quota. A job deletes the file, so that a rollback keeps it. */
  async releaseContent(
    transaction: Transaction,
    { ownerId, storageKey, bytes }: StoredMedia,
  ): Promise<void> {
    if (storageKey !== null) {
      await this.usageService.releaseStorage(transaction, ownerId, bytes);
      await deleteOrphanFileJob.enqueue(transaction, { ownerId, storageKey });
    }
  }

  /** Call before writing a file, so that it is deleted even if this process dies during the upload. */
  scheduleOrphanCheck(location: FileLocation): Promise<void> {
    return deleteOrphanFileJob.enqueue(this.database, location, { runAt: addDays(new Date(), 1) });
  }

  @OnJob(deleteOrphanFileJob)
  async deleteFileIfOrphaned(location: FileLocation): Promise<void> {
    if (!(await this.repository.hasStorageKey(this.database, location.storageKey))) {
      await this.storage.deleteFile(location);
    }
  }

  @OnSchedule('purge_media', '50 3 * * *')
  purgeMedia(): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const cutoff = subDays(new Date(), UNREFERENCED_MEDIA_RETENTION_DAYS);
      await this.recordMediaPurge(
        transaction,
        await this.repository.deleteUnreferenced(transaction, { usedBefore: cutoff }),
      );
    });
  }

  /** Skips the retention period, so that `ownerId` gets the quota back at once. */
  async purgeOwnerMedia(transaction: Transaction, ownerId: string): Promise<void> {
    await this.recordMediaPurge(
      transaction,
      await this.repository.deleteUnreferenced(transaction, { ownerId }),
    );
  }

  private async recordMediaPurge(
    transaction: Transaction,
    purgedMedia: StoredMedia[],
  ): Promise<void> {
    for (const media of purgedMedia) {
      await this.releaseContent(transaction, media);
    }
    await recordPurge(transaction, 'media', purgedMedia);
  }
}
