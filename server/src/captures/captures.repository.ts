// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Capture } from './captures.dto.js';
@Injectable()
export class CapturesRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<Capture[]> {
    return [];
  }
}
