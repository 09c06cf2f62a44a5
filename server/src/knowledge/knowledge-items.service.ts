import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { ApiError } from '../common/api-error.js';
import { DomainEvents } from '../common/domain-events.js';
import { buildPage, type Page } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import { MediaService } from '../media/media.service.js';
import { NotesRepository } from '../notes/notes.repository.js';
import { mergeFields, omitFieldStamps } from '../records/merge-fields.js';
import { changesField, lockWriteTarget, type RecordWrite } from '../records/record-write.js';
import { applyMediaType } from './apply-media-type.js';
import { buildNewItem, SOURCE_FIELD_NAMES } from './build-new-item.js';
import { ItemSectionsRepository } from './item-sections.repository.js';
import { KnowledgeBasesService } from './knowledge-bases.service.js';
import type {
  ItemSection,
  ItemTextQuery,
  KnowledgeItem,
  KnowledgeItemFields,
  KnowledgeItemQuery,
} from './knowledge-items.dto.js';
import { KnowledgeItemsRepository, type StoredItem } from './knowledge-items.repository.js';
import { KnowledgeItemSavedEvent } from './knowledge.events.js';

@Injectable()
export class KnowledgeItemsService {
  constructor(
    private readonly database: Database,
    private readonly repository: KnowledgeItemsRepository,
    private readonly sectionsRepository: ItemSectionsRepository,
    private readonly basesService: KnowledgeBasesService,
    private readonly notesRepository: NotesRepository,
    private readonly mediaService: MediaService,
    private readonly accessService: AccessService,
    private readonly domainEvents: DomainEvents,
  ) {}

  async listKnowledgeItems(
    userId: string,
    query: KnowledgeItemQuery,
  ): Promise<Page<KnowledgeItem>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

  /** Throws `not_found` for another user's item, and for one that is deleted or whose base or note is. */
  async requireLiveItem(database: Queryable, userId: string, id: string): Promise<KnowledgeItem> {
    return this.accessService.requireOwner(
      userId,
      await this.repository.findLiveById(database, id),
    );
  }

  async getItemText(
    userId: string,
    id: string,
    { cursor, limit }: ItemTextQuery,
  ): Promise<Page<ItemSection>> {
    await this.requireLiveItem(this.database, userId, id);
    const sections = await this.sectionsRepository.findSections(
      this.database,
      id,
      cursor,
      limit + 1,
    );
    return {
      items: sections.slice(0, limit),
      nextCursor: sections.length > limit ? String(cursor + limit) : null,
    };
  }

  async upsertKnowledgeItem(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<KnowledgeItemFields>,
  ): Promise<KnowledgeItem> {
    const previousItem = await lockWriteTarget(transaction, this.repository, write);
    const item = previousItem
      ? { ...mergeFields(previousItem, write), type: previousItem.type }
      : await this.referenceSource(transaction, buildNewItem(write, userId));
    this.accessService.requireOwner(userId, item);
    if (previousItem && changesField(write, previousItem, [...SOURCE_FIELD_NAMES])) {
      throw new ApiError('validation_failed', 'mediaId, url and noteId are immutable');
    }
    if (item.baseId !== previousItem?.baseId) {
      await this.basesService.requireLiveBase(transaction, userId, item.baseId);
    }
    return this.saveItem(transaction, item, previousItem);
  }

  /** Indexes an item again if its content is not searchable. Any other item is returned unchanged. */
  async retryIndexing(
    transaction: Transaction,
    userId: string,
    id: string,
  ): Promise<KnowledgeItem> {
    await this.requireLiveItem(transaction, userId, id);
    const item = this.accessService.requireOwner(
      userId,
      await this.repository.lockById(transaction, id),
    );
    const isSearchable = item.indexStatus === 'ready' && item.indexReason === null;
    return isSearchable ? omitFieldStamps(item) : this.markPending(transaction, item);
  }

  markPending(transaction: Transaction, item: StoredItem): Promise<KnowledgeItem> {
    return this.saveItem(transaction, { ...item, indexStatus: 'pending', indexReason: null }, item);
  }

  /** Writes a locked item without an access check. */
  async saveItem(
    transaction: Transaction,
    item: StoredItem,
    previousItem: KnowledgeItem | undefined,
  ): Promise<KnowledgeItem> {
    await this.repository.saveItem(transaction, item);
    transaction.recordChange('knowledgeItem', item.id, [item.ownerId]);
    await this.domainEvents.publishEvent(
      transaction,
      new KnowledgeItemSavedEvent(item, previousItem),
    );
    return omitFieldStamps(item);
  }

  /** Requires that a new item's owner also owns its note or file. Returns the item with the file's type. */
  private async referenceSource(transaction: Transaction, item: StoredItem): Promise<StoredItem> {
    const { id, ownerId, noteId, mediaId } = item;
    if (noteId !== null) {
      // The lock keeps the note from moving to another owner before the item is committed.
      await this.notesRepository.lockById(transaction, noteId);
      this.accessService.requireOwner(
        ownerId,
        await this.notesRepository.findLiveById(transaction, noteId),
      );
    }
    if (mediaId === null) {
      return item;
    }
    await this.mediaService.replaceReferences(
      transaction,
      ownerId,
      { entityType: 'knowledgeItem', entityId: id, ownerId },
      [mediaId],
    );
    const media = await this.mediaService.requireMedia(transaction, ownerId, mediaId);
    return applyMediaType(item, this.accessService.requireOwner(ownerId, media));
  }
}
