import { Injectable } from '@nestjs/common';
import { UserUpdatedEvent } from '../account/account.events.js';
import { hasConsent } from '../ai/ai-consent.service.js';
import { OnDomainEvent } from '../common/domain-events.js';
import type { Transaction } from '../database/transaction.js';
import { KnowledgeItemsRepository } from '../knowledge/knowledge-items.repository.js';
import { KnowledgeItemsService } from '../knowledge/knowledge-items.service.js';
import {
  KnowledgeBaseRestoredEvent,
  KnowledgeItemSavedEvent,
} from '../knowledge/knowledge.events.js';
import { NoteSavedEvent } from '../notes/notes.events.js';
import { SearchIndex } from '../search/search-index.js';
import { getSearchEntity, IndexingService } from './indexing.service.js';

/** Decides when an item is indexed. */
@Injectable()
export class IndexingEventHandlers {
  constructor(
    private readonly itemsRepository: KnowledgeItemsRepository,
    private readonly itemsService: KnowledgeItemsService,
    private readonly indexingService: IndexingService,
    private readonly searchIndex: SearchIndex,
  ) {}

  @OnDomainEvent(KnowledgeItemSavedEvent)
  async indexSavedItem(
    transaction: Transaction,
    { item, previousItem }: KnowledgeItemSavedEvent,
  ): Promise<void> {
    if (item.title !== previousItem?.title) {
      await this.searchIndex.enqueueUpdate(transaction, getSearchEntity(item));
    }
    if (item.indexStatus === 'pending' || item.deletedAt !== previousItem?.deletedAt) {
      await this.indexingService.enqueueItems(transaction, [item]);
    }
  }

  @OnDomainEvent(KnowledgeBaseRestoredEvent)
  async indexBaseItems(
    transaction: Transaction,
    { baseId }: KnowledgeBaseRestoredEvent,
  ): Promise<void> {
    const items = await this.itemsRepository.lockByBaseIds(transaction, [baseId]);
    await this.indexingService.enqueueItems(transaction, items);
  }

  @OnDomainEvent(NoteSavedEvent)
  async indexNoteItems(transaction: Transaction, { note }: NoteSavedEvent): Promise<void> {
    const items = await this.itemsRepository.lockByNoteIds(transaction, [note.id]);
    await this.indexingService.enqueueItems(transaction, items);
  }

  @OnDomainEvent(UserUpdatedEvent)
  async indexConsentedItems(
    transaction: Transaction,
    { user, previousUser }: UserUpdatedEvent,
  ): Promise<void> {
    if (hasConsent(user, 'audio') && !hasConsent(previousUser, 'audio')) {
      for (const item of await this.itemsRepository.lockUntranscribed(transaction, user.id)) {
        await this.itemsService.markPending(transaction, item);
      }
    }
  }
}
