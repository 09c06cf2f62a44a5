// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Event } from './events.dto.js';
@Injectable()
export class EventsRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<Event[]> {
    return [];
  }
}
