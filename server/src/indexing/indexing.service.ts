import { Injectable } from '@nestjs/common';
import { truncateText } from '../common/text.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { INDEX_STATUS_BY_REASON } from '../domain/knowledge.js';
import { MAX_TITLE_LENGTH } from '../domain/limits.js';
import { Job, type JobContext, OnJob } from '../jobs/job.js';
import { ItemSectionsRepository } from '../knowledge/item-sections.repository.js';
import type { KnowledgeItem } from '../knowledge/knowledge-items.dto.js';
import {
  KnowledgeItemsRepository,
  type StoredItem,
} from '../knowledge/knowledge-items.repository.js';
import { KnowledgeItemsService } from '../knowledge/knowledge-items.service.js';
import { type SearchEntity, SearchIndex } from '../search/search-index.js';
import { buildSections } from './build-sections.js';
import type { Extraction } from './extraction.js';
import { ItemExtractor } from './item-extractor.js';

const MAX_ATTEMPTS = 4;

const indexItemJob = new Job<{ itemId: string }>('index_knowledge_item', MAX_ATTEMPTS);

export function getSearchEntity({ id, ownerId, title }: KnowledgeItem): SearchEntity {
  return { entityType: 'knowledgeItem', entityId: id, ownerId, title };
}

@Injectable()
export class IndexingService {
  constructor(
    private readonly database: Database,
    private readonly itemsRepository: KnowledgeItemsRepository,
    private readonly sectionsRepository: ItemSectionsRepository,
    private readonly itemsService: KnowledgeItemsService,
    private readonly itemExtractor: ItemExtractor,
    private readonly searchIndex: SearchIndex,
  ) {}

  async enqueueItems(transaction: Transaction, items: KnowledgeItem[]): Promise<void> {
    for (const { id, type, ownerId } of items.filter(needsIndexing)) {
      // One user's items of a type run one at a time, so that a bulk import leaves capacity for
      // other jobs. The id prefix bounds the number of queues, as graphile-worker advises.
      const queueName = `index:${type}:${ownerId.slice(0, 2)}`;
      await indexItemJob.enqueue(transaction, { itemId: id }, { jobKey: `index:${id}`, queueName });
    }
  }

  @OnJob(indexItemJob)
  async indexItem(
    { itemId }: { itemId: string },
    { signal, isLastAttempt }: JobContext,
  ): Promise<void> {
    const item = await this.findIndexableItem(itemId);
    if (!item || !needsIndexing(item)) {
      return;
    }
    try {
      const extraction = await this.itemExtractor.extractItem(item, signal);
      if (extraction) {
        await this.saveExtraction(itemId, extraction);
      }
    } catch (error) {
      if (isLastAttempt) {
        await this.saveExtraction(itemId, { reason: 'internal_error' });
      }
      throw error;
    }
  }

  /** A note is indexed even while it is hidden, because restoring its project enqueues no job. */
  private async findIndexableItem(itemId: string): Promise<KnowledgeItem | undefined> {
    const [item] = await this.itemsRepository.findByIds(this.database, [itemId]);
    return item?.type === 'note' ? item : this.itemsRepository.findLiveById(this.database, itemId);
  }

  private saveExtraction(itemId: string, extraction: Extraction): Promise<void> {
    const sections = buildSections(extraction.passages ?? []);
    const reason = extraction.reason ?? (sections.length === 0 ? 'no_text' : undefined);
    return this.database.runTransaction(async transaction => {
      const previousItem = await this.itemsRepository.lockById(transaction, itemId);
      if (!previousItem) {
        return;
      }
      const item = applyExtraction(previousItem, { ...extraction, reason });
      await this.itemsService.saveItem(transaction, item, previousItem);
      await this.sectionsRepository.replaceSections(transaction, itemId, sections);
      await this.searchIndex.replacePassages(transaction, getSearchEntity(item), sections);
    });
  }
}

/** A note stays `ready` while it is indexed again, so that its row does not flicker during typing. */
function needsIndexing({ type, indexStatus, indexReason }: KnowledgeItem): boolean {
  return indexStatus === 'pending' || indexReason === 'ai_consent_required' || type === 'note';
}

function applyExtraction(
  item: StoredItem,
  { reason, title = '', mime, pageCount, durationSec }: Extraction,
): StoredItem {
  return {
    ...item,
    title: item.title || truncateText(title, MAX_TITLE_LENGTH),
    indexStatus: reason ? INDEX_STATUS_BY_REASON[reason] : 'ready',
    indexReason: reason ?? null,
    mime: mime ?? item.mime,
    pageCount: pageCount ?? null,
    durationSec: durationSec === undefined ? null : Math.round(durationSec),
  };
}
