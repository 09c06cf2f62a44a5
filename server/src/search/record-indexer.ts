import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { OnDomainEvent } from '../common/domain-events.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { getNoteText } from '../domain/note-content.js';
import { SEARCH_ENTITY_TYPES, type SearchEntityType } from '../domain/search.js';
import { EventSavedEvent } from '../events/events.events.js';
import { Job, OnJob } from '../jobs/job.js';
import { NoteSavedEvent } from '../notes/notes.events.js';
import { ProjectSavedEvent } from '../projects/projects.events.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import { TaskSavedEvent } from '../tasks/tasks.events.js';
import { SearchIndex } from './search-index.js';
import { SearchRepository } from './search.repository.js';

interface TitledRecord {
  id: string;
  ownerId: string;
  title: string;
}

const purgeChunksJob = new Job<{ ownerId?: string }>('purge_search_chunks');

/** Keeps the index consistent with the records whose text users type. */
@Injectable()
export class RecordIndexer {
  constructor(
    private readonly database: Database,
    private readonly repository: SearchRepository,
    private readonly searchIndex: SearchIndex,
  ) {}

  @OnDomainEvent(TaskSavedEvent)
  indexTask(transaction: Transaction, { task, previousTask }: TaskSavedEvent): Promise<void> {
    return this.enqueueIfChanged(
      transaction,
      'task',
      [task, previousTask],
      ({ notes }) => notes ?? '',
    );
  }

  @OnDomainEvent(ProjectSavedEvent)
  indexProject(
    transaction: Transaction,
    { project, previousProject }: ProjectSavedEvent,
  ): Promise<void> {
    return this.enqueueIfChanged(
      transaction,
      'project',
      [project, previousProject],
      ({ goal }) => goal ?? '',
    );
  }

  @OnDomainEvent(NoteSavedEvent)
  indexNote(transaction: Transaction, { note, previousNote }: NoteSavedEvent): Promise<void> {
    return this.enqueueIfChanged(transaction, 'note', [note, previousNote], ({ blocks }) =>
      getNoteText(blocks),
    );
  }

  @OnDomainEvent(EventSavedEvent)
  indexEvent(transaction: Transaction, { event, previousEvent }: EventSavedEvent): Promise<void> {
    return this.enqueueIfChanged(
      transaction,
      'event',
      [event, previousEvent],
      ({ location, notes }) => [location, notes].join('\n'),
    );
  }

  /** A job runs after all handlers of the event, and keeps a user's request from locking the vocabulary. */
  @OnDomainEvent(PurgeRequestedEvent)
  enqueueChunkPurge(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    return purgeChunksJob.enqueue(transaction, { ownerId: scope.ownerId });
  }

  @OnJob(purgeChunksJob)
  async purgeChunks({ ownerId }: { ownerId?: string }): Promise<void> {
    for (const entityType of SEARCH_ENTITY_TYPES) {
      await this.database.runTransaction(async transaction =>
        this.searchIndex.removeEntities(
          transaction,
          entityType,
          await this.repository.findPurgedEntityIds(transaction, entityType, ownerId),
        ),
      );
    }
  }

  private async enqueueIfChanged<Entity extends TitledRecord>(
    transaction: Transaction,
    entityType: SearchEntityType,
    [record, previousRecord]: [Entity, Entity | undefined],
    getText: (record: Entity) => string,
  ): Promise<void> {
    const listIndexedValues = (entity: Entity): string[] => [
      entity.ownerId,
      entity.title,
      getText(entity),
    ];
    if (
      previousRecord &&
      isDeepStrictEqual(listIndexedValues(record), listIndexedValues(previousRecord))
    ) {
      return;
    }
    const { id: entityId, ownerId, title } = record;
    await this.searchIndex.enqueueUpdate(
      transaction,
      { entityType, entityId, ownerId, title },
      getText(record),
    );
  }
}
