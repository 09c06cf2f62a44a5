// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Recording } from './recordings.dto.js';
@Injectable()
export class RecordingsRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<Recording[]> {
    return [];
  }
}
