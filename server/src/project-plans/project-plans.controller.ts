import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { DisconnectSignal, UserId } from '../common/request.decorators.js';
import {
  type ProjectPlan,
  type ProjectPlanRequest,
  projectPlanRequestSchema,
  projectPlanSchema,
} from './project-plans.dto.js';
import { ProjectPlansService } from './project-plans.service.js';

@ApiBearerAuth()
@Controller('ai/project-plan')
export class ProjectPlansController {
  constructor(private readonly service: ProjectPlansService) {}

  @Post()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: projectPlanSchema })
  proposePlan(
    @UserId() userId: string,
    @Body({ schema: projectPlanRequestSchema }) body: ProjectPlanRequest,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<ProjectPlan> {
    return this.service.proposePlan(userId, body, signal);
  }
}
