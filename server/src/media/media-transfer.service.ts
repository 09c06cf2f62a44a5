import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { UsageService } from '../usage/usage.service.js';
import { MediaCleanupService } from './media-cleanup.service.js';
import { MEDIA_STORAGE, type MediaStorage } from './media-storage.js';
import { type ContributedFile, MediaRepository } from './media.repository.js';
import { openFileIfExists } from './open-file-if-exists.js';

@Injectable()
export class MediaTransferService {
  constructor(
    private readonly database: Database,
    private readonly repository: MediaRepository,
    private readonly cleanupService: MediaCleanupService,
    private readonly usageService: UsageService,
    @Inject(MEDIA_STORAGE) private readonly storage: MediaStorage,
  ) {}

  /** Gives each file that `userId` added to another user's record to the owner of that record. */
  async transferContributedFiles(userId: string): Promise<void> {
    for (const file of await this.repository.findContributedFiles(this.database, userId)) {
      await this.transferFile(file);
    }
  }

  private async transferFile(file: ContributedFile): Promise<void> {
    const target = { ownerId: file.referrerOwnerId, storageKey: randomUUID() };
    await this.cleanupService.scheduleOrphanCheck(target);
    const content = await openFileIfExists(this.storage, file);
    if (!content) {
      return;
    }
    await this.storage.writeFile(target, content);
    await this.database.runTransaction(async transaction => {
      if (await this.repository.updateLocation(transaction, file, target)) {
        await this.usageService.addStorage(transaction, target.ownerId, file.bytes);
        transaction.recordChange('media', file.id, [target.ownerId]);
      }
    });
  }
}
