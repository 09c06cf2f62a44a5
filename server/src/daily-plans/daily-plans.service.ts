import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { ApiError } from '../common/api-error.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { DAILY_PLAN_DEFAULTS, getDailyPlanId } from '../domain/planning.js';
import { OnSchedule } from '../jobs/job.js';
import { mergeFields, omitFieldStamps, type Stored } from '../records/merge-fields.js';
import {
  buildNewRecordMetadata,
  lockWriteTarget,
  type RecordWrite,
  requireDerivedId,
} from '../records/record-write.js';
import { getPurgeCutoff, recordPurge } from '../records/tombstones.js';
import type { DailyPlan, DailyPlanFields, PlanBlock } from './daily-plans.dto.js';
import { DailyPlansRepository } from './daily-plans.repository.js';
import { PlanTasksRepository } from './plan-tasks.repository.js';

@Injectable()
export class DailyPlansService {
  constructor(
    private readonly database: Database,
    private readonly repository: DailyPlansRepository,
    private readonly planTasksRepository: PlanTasksRepository,
    private readonly accessService: AccessService,
  ) {}

  async listDailyPlans(userId: string, query: PageQuery): Promise<Page<DailyPlan>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

  async upsertDailyPlan(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<DailyPlanFields>,
  ): Promise<DailyPlan> {
    const previousPlan = await lockWriteTarget(transaction, this.repository, write);
    const plan = mergeFields(previousPlan ?? buildNewPlan(write, userId), write);
    this.accessService.requireOwner(userId, plan);
    requireDerivedId(plan.id, getDailyPlanId(userId, plan.date));
    plan.blocks = await this.filterAccessibleBlocks(transaction, userId, plan.blocks);
    await this.repository.savePlan(transaction, plan);
    transaction.recordChange('dailyPlan', plan.id, [userId]);
    return omitFieldStamps(plan);
  }

  @OnSchedule('purge_daily_plans', '55 3 * * *')
  purgePlans(): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const plans = await this.repository.purgeDatedBefore(transaction, getPurgeCutoff());
      await recordPurge(transaction, 'dailyPlan', plans);
    });
  }

  /** A task can be deleted or unshared while a device is offline, which must not reject the other blocks. */
  private async filterAccessibleBlocks(
    transaction: Transaction,
    userId: string,
    blocks: PlanBlock[],
  ): Promise<PlanBlock[]> {
    const sharedProjectIds = await this.accessService.listSharedItemIds(
      transaction,
      userId,
      'project',
    );
    const taskIds = await this.planTasksRepository.findLiveIds(
      transaction,
      userId,
      sharedProjectIds,
      blocks.map(block => block.taskId),
    );
    return blocks.filter(block => taskIds.includes(block.taskId));
  }
}

function buildNewPlan(write: RecordWrite<DailyPlanFields>, userId: string): Stored<DailyPlan> {
  const { date } = write.fields;
  if (date === undefined) {
    throw new ApiError('validation_failed', 'date is required for a new daily plan');
  }
  const { deletedAt: _deletedAt, ...metadata } = buildNewRecordMetadata(write, userId);
  return { ...DAILY_PLAN_DEFAULTS, ...metadata, date };
}
