import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { OnSchedule } from '../jobs/job.js';
import { mergeFields, omitFieldStamps, type Stored } from '../records/merge-fields.js';
import {
  buildNewRecordMetadata,
  lockWriteTarget,
  type RecordWrite,
} from '../records/record-write.js';
import { getPurgeCutoff, recordPurge } from '../records/tombstones.js';
import type { Capture, CaptureFields } from './captures.dto.js';
import { CapturesRepository } from './captures.repository.js';

@Injectable()
export class CapturesService {
  constructor(
    private readonly database: Database,
    private readonly repository: CapturesRepository,
    private readonly accessService: AccessService,
  ) {}

  async upsertCapture(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<CaptureFields>,
  ): Promise<Capture> {
    const previousCapture = await lockWriteTarget(transaction, this.repository, write);
    const capture = mergeFields<Stored<Capture>>(
      previousCapture ?? {
        input: '',
        drafts: [],
        state: 'draft',
        ...buildNewRecordMetadata(write, userId),
      },
      write,
    );
    this.accessService.requireOwner(userId, capture);
    await this.repository.saveCapture(transaction, capture);
    transaction.recordChange('capture', capture.id, [userId]);
    return omitFieldStamps(capture);
  }

  @OnSchedule('purge_captures', '45 3 * * *')
  purgeCaptures(): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const captures = await this.repository.deleteFinishedBefore(transaction, getPurgeCutoff());
      await recordPurge(transaction, 'capture', captures);
    });
  }
}
