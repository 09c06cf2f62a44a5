// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type { Capture, CaptureFields } from './captures.dto.js';
@Injectable()
export class CapturesService {
  async upsertCapture(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<CaptureFields>,
  ): Promise<Capture> {
    throw createNotFoundError();
  }
}
