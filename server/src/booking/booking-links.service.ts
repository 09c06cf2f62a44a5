// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type { BookingLink, BookingLinkFields } from './booking-links.dto.js';
@Injectable()
export class BookingLinksService {
  async upsertBookingLink(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<BookingLinkFields>,
  ): Promise<BookingLink> {
    throw createNotFoundError();
  }
}
