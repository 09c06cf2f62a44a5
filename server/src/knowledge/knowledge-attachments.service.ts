// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type {
  KnowledgeAttachment,
  KnowledgeAttachmentFields,
} from './knowledge-attachments.dto.js';
@Injectable()
export class KnowledgeAttachmentsService {
  async upsertKnowledgeAttachment(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<KnowledgeAttachmentFields>,
  ): Promise<KnowledgeAttachment> {
    throw createNotFoundError();
  }
}
