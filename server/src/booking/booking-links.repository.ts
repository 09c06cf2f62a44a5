// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { BookingLink } from './booking-links.dto.js';
@Injectable()
export class BookingLinksRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<BookingLink[]> {
    return [];
  }
}
