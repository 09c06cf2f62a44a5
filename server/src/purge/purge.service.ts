import { Injectable } from '@nestjs/common';
import { DomainEvents } from '../common/domain-events.js';
import { Database } from '../database/database.js';
import { OnSchedule } from '../jobs/job.js';
import { MediaCleanupService } from '../media/media-cleanup.service.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import { getPurgeCutoff } from '../records/tombstones.js';

@Injectable()
export class PurgeService {
  constructor(
    private readonly database: Database,
    private readonly domainEvents: DomainEvents,
    private readonly mediaCleanupService: MediaCleanupService,
  ) {}

  @OnSchedule('purge_deleted_records', '20 3 * * *')
  purgeExpiredRecords(): Promise<void> {
    const event = new PurgeRequestedEvent({ deletedBefore: getPurgeCutoff() });
    return this.database.runTransaction(transaction =>
      this.domainEvents.publishEvent(transaction, event),
    );
  }

  purgeOwnerRecords(ownerId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      await this.domainEvents.publishEvent(transaction, new PurgeRequestedEvent({ ownerId }));
      await this.mediaCleanupService.purgeOwnerMedia(transaction, ownerId);
    });
  }
}
