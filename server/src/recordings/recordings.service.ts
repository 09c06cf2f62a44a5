// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type { Recording, RecordingFields } from './recordings.dto.js';
@Injectable()
export class RecordingsService {
  async upsertRecording(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<RecordingFields>,
  ): Promise<Recording> {
    throw createNotFoundError();
  }
}
