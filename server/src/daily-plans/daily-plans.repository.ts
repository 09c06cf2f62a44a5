// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { DailyPlan } from './daily-plans.dto.js';
@Injectable()
export class DailyPlansRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<DailyPlan[]> {
    return [];
  }
}
