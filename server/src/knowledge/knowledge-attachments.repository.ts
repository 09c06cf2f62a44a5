// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { KnowledgeAttachment } from './knowledge-attachments.dto.js';
@Injectable()
export class KnowledgeAttachmentsRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<KnowledgeAttachment[]> {
    return [];
  }
}
