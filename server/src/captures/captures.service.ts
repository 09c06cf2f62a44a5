import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { mergeFields, omitFieldStamps, type Stored } from '../records/merge-fields.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import {
  buildNewRecordMetadata,
  lockWriteTarget,
  type RecordWrite,
} from '../records/record-write.js';
import { recordPurge } from '../records/tombstones.js';
import type { Capture, CaptureFields } from './captures.dto.js';
import { CapturesRepository } from './captures.repository.js';

@Injectable()
export class CapturesService {
  constructor(
    private readonly database: Database,
    private readonly repository: CapturesRepository,
    private readonly accessService: AccessService,
  ) {}

  async listCaptures(userId: string, query: PageQuery): Promise<Page<Capture>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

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

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeCaptures(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    const captures = await this.repository.purgeDeleted(transaction, scope);
    await recordPurge(transaction, 'capture', captures);
  }
}
