// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Booking } from './bookings.dto.js';
@Injectable()
export class BookingsRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<Booking[]> {
    return [];
  }
}
