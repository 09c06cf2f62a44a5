import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { AccountService } from '../account/account.service.js';
import { ApiError } from '../common/api-error.js';
import { DomainEvents, OnDomainEvent } from '../common/domain-events.js';
import { buildPage, type Page } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { EVENT_DEFAULTS } from '../domain/event-defaults.js';
import { EVENT_FIELD_GROUPS } from '../domain/field-groups.js';
import { ProjectsPurgingEvent } from '../projects/projects.events.js';
import { mergeFields, omitFieldStamps, type Stored } from '../records/merge-fields.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import {
  buildNewRecordMetadata,
  changesField,
  lockWriteTarget,
  type RecordWrite,
} from '../records/record-write.js';
import { recordPurge } from '../records/tombstones.js';
import {
  buildDefaultTimes,
  inferIsAllDay,
  resolveQueryRange,
  validateTimes,
} from './event-times.js';
import type { Event, EventFields, EventQuery, ImportedEventFields } from './events.dto.js';
import { type EventOrigin, EventSavedEvent, EventsPurgingEvent } from './events.events.js';
import { EventsRepository } from './events.repository.js';

/** The fields that a connected calendar holds. The others stay editable on a read-only event. */
const REMOTE_FIELD_NAMES: (keyof EventFields)[] = [
  'title',
  'start',
  'end',
  'isAllDay',
  'isBusy',
  'location',
  'notes',
  'deletedAt',
];

@Injectable()
export class EventsService {
  constructor(
    private readonly database: Database,
    private readonly repository: EventsRepository,
    private readonly accessService: AccessService,
    private readonly accountService: AccountService,
    private readonly domainEvents: DomainEvents,
  ) {}

  async listEvents(userId: string, query: EventQuery): Promise<Page<Event>> {
    const { tz } = await this.accountService.getUser(userId);
    return buildPage(
      await this.repository.findPage(this.database, userId, resolveQueryRange(query, tz), query),
      query.limit,
    );
  }

  async upsertEvent(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<EventFields>,
  ): Promise<Event> {
    const previousEvent = await this.lockOwnEvent(transaction, userId, write);
    if (previousEvent?.isReadOnly && changesField(write, previousEvent, REMOTE_FIELD_NAMES)) {
      throw new ApiError(
        'forbidden',
        'Only projectId and reminderMin can change when isReadOnly is true',
      );
    }
    const event = mergeEvent(previousEvent, write, userId);
    if (event.projectId !== previousEvent?.projectId) {
      await this.accessService.requireDestination(transaction, userId, event.projectId);
    }
    return this.saveEvent(transaction, event, previousEvent, 'user');
  }

  /** Creates or updates an event on behalf of a connected calendar. `write` holds only the changed fields. */
  async importEvent(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<ImportedEventFields>,
  ): Promise<Event> {
    // No advisory lock: the caller serializes imports, and thousands of locks would fill the lock table.
    const storedEvent = await this.repository.lockById(transaction, write.id);
    const previousEvent = storedEvent && this.accessService.requireOwner(userId, storedEvent);
    const event = mergeEvent(previousEvent, write, userId);
    return this.saveEvent(transaction, event, previousEvent, 'import');
  }

  /** Bypasses Recently deleted and leaves no tombstone, so the same ids can be imported again. */
  async removeEvents(transaction: Transaction, userId: string, eventIds: string[]): Promise<void> {
    for (const { id } of await this.repository.deleteByIds(transaction, userId, eventIds)) {
      transaction.recordRemoval('event', id, [userId]);
    }
  }

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeEvents(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    const events = await this.repository.lockDeleted(transaction, scope);
    const eventIds = events.map(event => event.id);
    await this.domainEvents.publishEvent(transaction, new EventsPurgingEvent(eventIds));
    await this.repository.purgeByIds(transaction, eventIds);
    await recordPurge(transaction, 'event', events);
  }

  @OnDomainEvent(ProjectsPurgingEvent)
  async detachProjectEvents(
    transaction: Transaction,
    { projectIds }: ProjectsPurgingEvent,
  ): Promise<void> {
    for (const { id, ownerId } of await this.repository.clearProjects(transaction, projectIds)) {
      transaction.recordChange('event', id, [ownerId]);
    }
  }

  private async lockOwnEvent(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<object>,
  ): Promise<Stored<Event> | undefined> {
    const event = await lockWriteTarget(transaction, this.repository, write);
    return event && this.accessService.requireOwner(userId, event);
  }

  private async saveEvent(
    transaction: Transaction,
    event: Stored<Event>,
    previousEvent: Event | undefined,
    origin: EventOrigin,
  ): Promise<Event> {
    validateTimes(event);
    await this.repository.saveEvent(transaction, event);
    transaction.recordChange('event', event.id, [event.ownerId]);
    await this.domainEvents.publishEvent(
      transaction,
      new EventSavedEvent(event, previousEvent, origin),
    );
    return omitFieldStamps(event);
  }
}

function mergeEvent(
  previousEvent: Stored<Event> | undefined,
  write: RecordWrite<ImportedEventFields>,
  userId: string,
): Stored<Event> {
  const event = previousEvent ?? {
    ...EVENT_DEFAULTS,
    ...buildDefaultTimes(write.fields.start ?? write.updatedAt),
    ...buildNewRecordMetadata(write, userId),
  };
  const fields = { ...write.fields, isAllDay: inferIsAllDay(write.fields) };
  return mergeFields<Stored<Event>>(event, { ...write, fields }, EVENT_FIELD_GROUPS);
}
