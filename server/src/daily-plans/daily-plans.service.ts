// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type { DailyPlan, DailyPlanFields } from './daily-plans.dto.js';
@Injectable()
export class DailyPlansService {
  async upsertDailyPlan(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<DailyPlanFields>,
  ): Promise<DailyPlan> {
    throw createNotFoundError();
  }
}
