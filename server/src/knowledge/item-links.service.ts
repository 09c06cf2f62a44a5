import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { ApiError } from '../common/api-error.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { getItemLinkId } from '../domain/knowledge.js';
import { mergeFields, omitFieldStamps, type Stored } from '../records/merge-fields.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import {
  buildNewRecordMetadata,
  lockWriteTarget,
  type RecordWrite,
  requireDerivedId,
} from '../records/record-write.js';
import { getAssociationChanges, recordAssociationPurge } from './association-records.js';
import type { ItemLink, ItemLinkFields } from './item-links.dto.js';
import { ItemLinksRepository } from './item-links.repository.js';
import { KnowledgeItemsService } from './knowledge-items.service.js';
import { KnowledgeItemsPurgingEvent } from './knowledge.events.js';

@Injectable()
export class ItemLinksService {
  constructor(
    private readonly database: Database,
    private readonly repository: ItemLinksRepository,
    private readonly itemsService: KnowledgeItemsService,
    private readonly accessService: AccessService,
  ) {}

  async listItemLinks(userId: string, query: PageQuery): Promise<Page<ItemLink>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

  async upsertItemLink(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<ItemLinkFields>,
  ): Promise<ItemLink> {
    const previousLink = await lockWriteTarget(transaction, this.repository, write);
    const link = mergeFields(
      previousLink ?? (await this.buildNewLink(transaction, userId, write)),
      getAssociationChanges(write),
    );
    this.accessService.requireOwner(userId, link);
    const { fromItemId, toItemId } = { ...link, ...write.fields };
    requireDerivedId(link.id, getItemLinkId(fromItemId, toItemId));
    await this.repository.saveLink(transaction, link);
    transaction.recordChange('itemLink', link.id, [userId]);
    return omitFieldStamps(link);
  }

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeDeletedLinks(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    const links = await this.repository.purgeDeleted(transaction, scope);
    recordAssociationPurge(transaction, 'itemLink', links);
  }

  @OnDomainEvent(KnowledgeItemsPurgingEvent)
  async purgeItemLinks(
    transaction: Transaction,
    { itemIds }: KnowledgeItemsPurgingEvent,
  ): Promise<void> {
    const links = await this.repository.deleteByItemIds(transaction, itemIds);
    recordAssociationPurge(transaction, 'itemLink', links);
  }

  private async buildNewLink(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<ItemLinkFields>,
  ): Promise<Stored<ItemLink>> {
    const { fromItemId, toItemId } = write.fields;
    if (!fromItemId || !toItemId || fromItemId === toItemId) {
      throw new ApiError(
        'validation_failed',
        'fromItemId and toItemId must name two different items',
      );
    }
    await this.itemsService.requireLiveItem(transaction, userId, fromItemId);
    await this.itemsService.requireLiveItem(transaction, userId, toItemId);
    return { ...buildNewRecordMetadata(write, userId), fromItemId, toItemId };
  }
}
