import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { DomainEvents, OnDomainEvent } from '../common/domain-events.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import { KNOWLEDGE_BASE_DEFAULTS } from '../domain/knowledge.js';
import { mergeFields, omitFieldStamps, type Stored } from '../records/merge-fields.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import {
  buildNewRecordMetadata,
  lockWriteTarget,
  type RecordWrite,
} from '../records/record-write.js';
import { recordPurge } from '../records/tombstones.js';
import type { KnowledgeBase, KnowledgeBaseFields } from './knowledge-bases.dto.js';
import { KnowledgeBasesRepository } from './knowledge-bases.repository.js';
import { KnowledgeBaseRestoredEvent, KnowledgeBasesPurgingEvent } from './knowledge.events.js';

@Injectable()
export class KnowledgeBasesService {
  constructor(
    private readonly database: Database,
    private readonly repository: KnowledgeBasesRepository,
    private readonly accessService: AccessService,
    private readonly domainEvents: DomainEvents,
  ) {}

  async listKnowledgeBases(userId: string, query: PageQuery): Promise<Page<KnowledgeBase>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

  /** Throws `not_found` for a deleted base and for another user's. */
  async requireLiveBase(database: Queryable, userId: string, id: string): Promise<KnowledgeBase> {
    return this.accessService.requireOwner(
      userId,
      await this.repository.findLiveById(database, id),
    );
  }

  async upsertKnowledgeBase(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<KnowledgeBaseFields>,
  ): Promise<KnowledgeBase> {
    const previousBase = await lockWriteTarget(transaction, this.repository, write);
    const base = mergeFields<Stored<KnowledgeBase>>(
      previousBase ?? { ...KNOWLEDGE_BASE_DEFAULTS, ...buildNewRecordMetadata(write, userId) },
      write,
    );
    this.accessService.requireOwner(userId, base);
    await this.repository.saveBase(transaction, base);
    transaction.recordChange('knowledgeBase', base.id, [userId]);
    if (previousBase?.deletedAt && base.deletedAt === null) {
      await this.domainEvents.publishEvent(transaction, new KnowledgeBaseRestoredEvent(base.id));
    }
    return omitFieldStamps(base);
  }

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeBases(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    const bases = await this.repository.lockDeleted(transaction, scope);
    const baseIds = bases.map(base => base.id);
    await this.domainEvents.publishEvent(transaction, new KnowledgeBasesPurgingEvent(baseIds));
    await this.repository.deleteByIds(transaction, baseIds);
    await recordPurge(transaction, 'knowledgeBase', bases);
  }
}
