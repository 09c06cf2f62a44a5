// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type { KnowledgeBase, KnowledgeBaseFields } from './knowledge-bases.dto.js';
@Injectable()
export class KnowledgeBasesService {
  async upsertKnowledgeBase(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<KnowledgeBaseFields>,
  ): Promise<KnowledgeBase> {
    throw createNotFoundError();
  }
}
