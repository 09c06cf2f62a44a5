// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type { Media, MediaFields } from './media.dto.js';
@Injectable()
export class MediaService {
  async upsertMedia(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<MediaFields>,
  ): Promise<Media> {
    throw createNotFoundError();
  }
}
