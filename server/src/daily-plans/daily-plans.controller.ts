import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/pagination.js';
import { DisconnectSignal, IdParam, UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { DAILY_PLAN_DEFAULTS } from '../domain/planning.js';
import { buildWrite } from '../records/record-write.js';
import {
  type DailyPlan,
  type DailyPlanPatch,
  dailyPlanPatchSchema,
  dailyPlanSchema,
  type PlanProposal,
  type PlanProposalRequest,
  planProposalRequestSchema,
  planProposalSchema,
} from './daily-plans.dto.js';
import { DailyPlansService } from './daily-plans.service.js';
import { PlanProposalsService } from './plan-proposals.service.js';

@ApiBearerAuth()
@Controller()
export class DailyPlansController {
  constructor(
    private readonly database: Database,
    private readonly service: DailyPlansService,
    private readonly proposalsService: PlanProposalsService,
  ) {}

  @Post('ai/daily-plan')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: planProposalSchema })
  proposeDailyPlan(
    @UserId() userId: string,
    @Body({ schema: planProposalRequestSchema }) body: PlanProposalRequest,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<PlanProposal> {
    return this.proposalsService.proposePlan(userId, body, signal);
  }

  @Get('daily-plans')
  @ApiOkResponse({ standardSchema: createPageSchema(dailyPlanSchema) })
  listDailyPlans(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<DailyPlan>> {
    return this.service.listDailyPlans(userId, query);
  }

  @Patch('daily-plans/:id')
  @ApiOkResponse({ standardSchema: dailyPlanSchema })
  upsertDailyPlan(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: dailyPlanPatchSchema }) patch: DailyPlanPatch,
  ): Promise<DailyPlan> {
    return this.database.runTransaction(transaction =>
      this.service.upsertDailyPlan(transaction, userId, buildWrite(id, patch)),
    );
  }

  /** Empties the plan. The record stays, because the day's next plan has the same id. */
  @Delete('daily-plans/:id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async clearDailyPlan(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    const write = buildWrite(id, DAILY_PLAN_DEFAULTS, { isUpdate: true });
    await this.database.runTransaction(transaction =>
      this.service.upsertDailyPlan(transaction, userId, write),
    );
  }
}
