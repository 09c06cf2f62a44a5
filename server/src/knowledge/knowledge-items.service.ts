// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type { KnowledgeItem, KnowledgeItemFields } from './knowledge-items.dto.js';
@Injectable()
export class KnowledgeItemsService {
  async upsertKnowledgeItem(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<KnowledgeItemFields>,
  ): Promise<KnowledgeItem> {
    throw createNotFoundError();
  }
}
