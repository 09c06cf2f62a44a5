import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { ApiError } from '../common/api-error.js';
import { DomainEvents, OnDomainEvent } from '../common/domain-events.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { type AttachmentTargetType, getKnowledgeAttachmentId } from '../domain/knowledge.js';
import { ProjectsPurgingEvent } from '../projects/projects.events.js';
import { mergeFields, omitFieldStamps, type Stored } from '../records/merge-fields.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import {
  buildNewRecordMetadata,
  lockWriteTarget,
  type RecordWrite,
  requireDerivedId,
} from '../records/record-write.js';
import { getAssociationChanges, recordAssociationPurge } from './association-records.js';
import type {
  KnowledgeAttachment,
  KnowledgeAttachmentFields,
} from './knowledge-attachments.dto.js';
import { KnowledgeAttachmentsRepository } from './knowledge-attachments.repository.js';
import { KnowledgeBasesService } from './knowledge-bases.service.js';
import { KnowledgeAttachmentSavedEvent, KnowledgeBasesPurgingEvent } from './knowledge.events.js';

@Injectable()
export class KnowledgeAttachmentsService {
  constructor(
    private readonly database: Database,
    private readonly repository: KnowledgeAttachmentsRepository,
    private readonly basesService: KnowledgeBasesService,
    private readonly accessService: AccessService,
    private readonly domainEvents: DomainEvents,
  ) {}

  async listKnowledgeAttachments(
    userId: string,
    query: PageQuery,
  ): Promise<Page<KnowledgeAttachment>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

  async upsertKnowledgeAttachment(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<KnowledgeAttachmentFields>,
  ): Promise<KnowledgeAttachment> {
    const previousAttachment = await lockWriteTarget(transaction, this.repository, write);
    const attachment = mergeFields(
      previousAttachment ?? buildNewAttachment(write, userId),
      getAssociationChanges(write),
    );
    this.accessService.requireOwner(userId, attachment);
    const { baseId, targetType, targetId } = { ...attachment, ...write.fields };
    // Detaching stays possible after the target is deleted or no longer shared.
    if (!previousAttachment || attachment.deletedAt === null) {
      await this.basesService.requireLiveBase(transaction, userId, baseId);
      if (targetType === 'project') {
        await this.accessService.requireProjectRole(transaction, userId, targetId, 'editor');
      }
    }
    requireDerivedId(attachment.id, getKnowledgeAttachmentId(baseId, targetType, targetId));
    await this.repository.saveAttachment(transaction, attachment);
    transaction.recordChange('knowledgeAttachment', attachment.id, [userId]);
    await this.domainEvents.publishEvent(
      transaction,
      new KnowledgeAttachmentSavedEvent(attachment),
    );
    return omitFieldStamps(attachment);
  }

  /** Call before the targets' rows are deleted. */
  async purgeTargetAttachments(
    transaction: Transaction,
    targetType: AttachmentTargetType,
    targetIds: string[],
  ): Promise<void> {
    const attachments = await this.repository.deleteByTargetIds(transaction, targetType, targetIds);
    recordAssociationPurge(transaction, 'knowledgeAttachment', attachments);
  }

  @OnDomainEvent(ProjectsPurgingEvent)
  purgeProjectAttachments(
    transaction: Transaction,
    { projectIds }: ProjectsPurgingEvent,
  ): Promise<void> {
    return this.purgeTargetAttachments(transaction, 'project', projectIds);
  }

  @OnDomainEvent(KnowledgeBasesPurgingEvent)
  async purgeBaseAttachments(
    transaction: Transaction,
    { baseIds }: KnowledgeBasesPurgingEvent,
  ): Promise<void> {
    const attachments = await this.repository.deleteByBaseIds(transaction, baseIds);
    recordAssociationPurge(transaction, 'knowledgeAttachment', attachments);
  }

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeDeletedAttachments(
    transaction: Transaction,
    { scope }: PurgeRequestedEvent,
  ): Promise<void> {
    const attachments = await this.repository.purgeDeleted(transaction, scope);
    recordAssociationPurge(transaction, 'knowledgeAttachment', attachments);
  }
}

function buildNewAttachment(
  write: RecordWrite<KnowledgeAttachmentFields>,
  ownerId: string,
): Stored<KnowledgeAttachment> {
  const { baseId, targetType, targetId } = write.fields;
  if (!baseId || !targetType || !targetId) {
    throw new ApiError(
      'validation_failed',
      'baseId, targetType and targetId are required for a new attachment',
    );
  }
  return { ...buildNewRecordMetadata(write, ownerId), baseId, targetType, targetId };
}
