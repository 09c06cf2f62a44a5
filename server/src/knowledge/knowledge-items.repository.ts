// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { KnowledgeItem } from './knowledge-items.dto.js';
@Injectable()
export class KnowledgeItemsRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<KnowledgeItem[]> {
    return [];
  }
}
