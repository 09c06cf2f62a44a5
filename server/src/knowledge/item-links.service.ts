// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type { ItemLink, ItemLinkFields } from './item-links.dto.js';
@Injectable()
export class ItemLinksService {
  async upsertItemLink(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<ItemLinkFields>,
  ): Promise<ItemLink> {
    throw createNotFoundError();
  }
}
