import { Inject, Injectable } from '@nestjs/common';
import { AccountDeletingEvent } from '../account/account.events.js';
import { AccountRepository } from '../account/account.repository.js';
import { DomainEvents } from '../common/domain-events.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { Job, OnJob } from '../jobs/job.js';
import { MEDIA_STORAGE, type MediaStorage } from '../media/media-storage.js';
import { MediaTransferService } from '../media/media-transfer.service.js';
import { ProjectsPurgingEvent } from '../projects/projects.events.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';

/** The backoff levels off at six hours, so the job is retried for about eight months. */
const MAX_PURGE_ATTEMPTS = 1000;
const purgeAccountJob = new Job<{ userId: string }>('purge_account', MAX_PURGE_ATTEMPTS);

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly repository: AccountDeletionRepository,
    private readonly accountRepository: AccountRepository,
    private readonly mediaTransferService: MediaTransferService,
    private readonly domainEvents: DomainEvents,
    @Inject(MEDIA_STORAGE) private readonly storage: MediaStorage,
  ) {}

  /** Ends all access at once, and leaves the removal of the data to a job. */
  deleteAccount(userId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const user = await this.accountRepository.getById(transaction, userId);
      // Keeps a concurrent sign-in or invitation from adding a session or a share.
      await this.accountRepository.lockEmail(transaction, user.email);
      await this.domainEvents.publishEvent(transaction, new AccountDeletingEvent(user));
      await this.repository.markUserDeleted(transaction, userId);
      await this.repository.deleteJobsContaining(transaction, user.email);
      await this.repository.deleteJobsContaining(transaction, userId);
      await purgeAccountJob.enqueue(transaction, { userId });
      // Ends the long polls of the user's other devices.
      transaction.recordRemoval('user', userId, [userId]);
    });
  }

  @OnJob(purgeAccountJob)
  async purgeAccount({ userId }: { userId: string }): Promise<void> {
    await this.mediaTransferService.transferContributedFiles(userId);
    await this.storage.deleteUserFiles(userId);
    await this.database.runTransaction(async transaction => {
      await this.detachCollaboratorRecords(transaction, userId);
      await this.repository.deleteUser(transaction, userId);
      // A job that was running at the deletion can have enqueued others.
      await this.repository.deleteJobsContaining(transaction, userId);
    });
  }

  /** A former collaborator's records can refer to the user's. A cascade would change them without a sync. */
  private async detachCollaboratorRecords(transaction: Transaction, userId: string): Promise<void> {
    const projectIds = await this.repository.findProjectIds(transaction, userId);
    await this.domainEvents.publishEvent(transaction, new ProjectsPurgingEvent(projectIds));
  }
}
