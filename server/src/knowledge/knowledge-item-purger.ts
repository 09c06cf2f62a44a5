import { Injectable } from '@nestjs/common';
import { DomainEvents, OnDomainEvent } from '../common/domain-events.js';
import type { Transaction } from '../database/transaction.js';
import { MediaService } from '../media/media.service.js';
import { NotesPurgingEvent } from '../notes/notes.events.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import { recordPurge } from '../records/tombstones.js';
import type { KnowledgeItem } from './knowledge-items.dto.js';
import { KnowledgeItemsRepository } from './knowledge-items.repository.js';
import { KnowledgeBasesPurgingEvent, KnowledgeItemsPurgingEvent } from './knowledge.events.js';

/** Deletes items permanently: after their retention period, or together with their base or note. */
@Injectable()
export class KnowledgeItemPurger {
  constructor(
    private readonly repository: KnowledgeItemsRepository,
    private readonly mediaService: MediaService,
    private readonly domainEvents: DomainEvents,
  ) {}

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeDeletedItems(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    await this.purgeItems(transaction, await this.repository.lockDeleted(transaction, scope));
  }

  @OnDomainEvent(KnowledgeBasesPurgingEvent)
  async purgeBaseItems(
    transaction: Transaction,
    { baseIds }: KnowledgeBasesPurgingEvent,
  ): Promise<void> {
    await this.purgeItems(transaction, await this.repository.lockByBaseIds(transaction, baseIds));
  }

  @OnDomainEvent(NotesPurgingEvent)
  async purgeNoteItems(transaction: Transaction, { noteIds }: NotesPurgingEvent): Promise<void> {
    await this.purgeItems(transaction, await this.repository.lockByNoteIds(transaction, noteIds));
  }

  async purgeItems(transaction: Transaction, items: KnowledgeItem[]): Promise<void> {
    const itemIds = items.map(item => item.id);
    await this.domainEvents.publishEvent(transaction, new KnowledgeItemsPurgingEvent(itemIds));
    await this.mediaService.releaseReferences(transaction, 'knowledgeItem', itemIds);
    await this.repository.deleteByIds(transaction, itemIds);
    await recordPurge(transaction, 'knowledgeItem', items);
  }
}
