import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { OnDomainEvent } from '../common/domain-events.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { getNoteText } from '../domain/note-content.js';
import { SEARCH_ENTITY_TYPES, type SearchEntityType } from '../domain/search.js';
import { EventSavedEvent } from '../events/events.events.js';
import { OnSchedule } from '../jobs/job.js';
import { NoteSavedEvent } from '../notes/notes.events.js';
import { ProjectSavedEvent } from '../projects/projects.events.js';
import { TaskSavedEvent } from '../tasks/tasks.events.js';
import { SearchIndex } from './search-index.js';
import { SearchRepository } from './search.repository.js';

interface TitledRecord {
  id: string;
  ownerId: string;
  title: string;
}

/** Keeps the index in step with the records whose text users type. */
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

  /** Runs after the records' own purge jobs. Searches already skip these chunks. */
  @OnSchedule('purge_search_chunks', '30 4 * * *')
  async purgeChunks(): Promise<void> {
    for (const entityType of SEARCH_ENTITY_TYPES) {
      await this.database.runTransaction(async transaction =>
        this.searchIndex.removeEntities(
          transaction,
          entityType,
          await this.repository.findPurgedEntityIds(transaction, entityType),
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
