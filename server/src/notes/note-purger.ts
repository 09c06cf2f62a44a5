import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { DomainEvents, OnDomainEvent } from '../common/domain-events.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { NOTE_VERSION_RETENTION_DAYS } from '../domain/note-content.js';
import { OnSchedule } from '../jobs/job.js';
import { MediaService } from '../media/media.service.js';
import { ProjectsPurgingEvent } from '../projects/projects.events.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import { type PurgedRecord, recordPurge } from '../records/tombstones.js';
import { NoteVersionsRepository } from './note-versions.repository.js';
import { NotesPurgingEvent } from './notes.events.js';
import { NotesRepository } from './notes.repository.js';

/** Removes deleted notes and overridden versions once their retention period has ended. */
@Injectable()
export class NotePurger {
  constructor(
    private readonly database: Database,
    private readonly repository: NotesRepository,
    private readonly versionsRepository: NoteVersionsRepository,
    private readonly mediaService: MediaService,
    private readonly domainEvents: DomainEvents,
  ) {}

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeDeletedNotes(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    await this.purgeNotes(transaction, await this.repository.lockDeleted(transaction, scope));
  }

  @OnSchedule('purge_note_versions', '27 3 * * *')
  purgeExpiredVersions(): Promise<void> {
    const cutoff = subDays(new Date(), NOTE_VERSION_RETENTION_DAYS);
    return this.database.runTransaction(async transaction =>
      this.recordVersionPurge(
        transaction,
        await this.versionsRepository.purgeCreatedBefore(transaction, cutoff),
      ),
    );
  }

  @OnDomainEvent(ProjectsPurgingEvent)
  async purgeProjectNotes(
    transaction: Transaction,
    { projectIds }: ProjectsPurgingEvent,
  ): Promise<void> {
    await this.purgeNotes(
      transaction,
      await this.repository.lockByProjectIds(transaction, projectIds),
    );
  }

  private async purgeNotes(transaction: Transaction, notes: PurgedRecord[]): Promise<void> {
    const noteIds = notes.map(note => note.id);
    await this.domainEvents.publishEvent(transaction, new NotesPurgingEvent(noteIds));
    const versions = await this.versionsRepository.purgeByNoteIds(transaction, noteIds);
    await this.recordVersionPurge(transaction, versions);
    await this.repository.deleteByIds(transaction, noteIds);
    await this.mediaService.releaseReferences(transaction, 'note', noteIds);
    await recordPurge(transaction, 'note', notes);
  }

  private async recordVersionPurge(
    transaction: Transaction,
    versions: PurgedRecord[],
  ): Promise<void> {
    const versionIds = versions.map(version => version.id);
    await this.mediaService.releaseReferences(transaction, 'noteVersion', versionIds);
    await recordPurge(transaction, 'noteVersion', versions);
  }
}
