// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { ItemLink } from './item-links.dto.js';
@Injectable()
export class ItemLinksRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<ItemLink[]> {
    return [];
  }
}
