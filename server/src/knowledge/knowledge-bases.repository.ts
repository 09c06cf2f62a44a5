// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { KnowledgeBase } from './knowledge-bases.dto.js';
@Injectable()
export class KnowledgeBasesRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<KnowledgeBase[]> {
    return [];
  }
}
