// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type { Event, EventFields } from './events.dto.js';
@Injectable()
export class EventsService {
  async upsertEvent(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<EventFields>,
  ): Promise<Event> {
    throw createNotFoundError();
  }
}
