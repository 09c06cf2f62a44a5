import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { createPageSchema, type Page } from '../common/pagination.js';
import { IdParam, UserId } from '../common/request.decorators.js';
import {
  type AgentRun,
  type AgentRunQuery,
  agentRunQuerySchema,
  agentRunSchema,
  type RunReply,
  runReplySchema,
} from './agent-runs.dto.js';
import { AgentRunsService } from './agent-runs.service.js';

@ApiBearerAuth()
@Controller('agent-runs')
export class AgentRunsController {
  constructor(private readonly service: AgentRunsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(agentRunSchema) })
  listAgentRuns(
    @UserId() userId: string,
    @Query({ schema: agentRunQuerySchema }) query: AgentRunQuery,
  ): Promise<Page<AgentRun>> {
    return this.service.listRuns(userId, query);
  }

  @Post(':id/reply')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: agentRunSchema })
  replyToAgentRun(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: runReplySchema }) body: RunReply,
  ): Promise<AgentRun> {
    return this.service.replyToRun(userId, id, body.reply);
  }

  @Post(':id/cancel')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: agentRunSchema })
  cancelAgentRun(@UserId() userId: string, @IdParam() id: string): Promise<AgentRun> {
    return this.service.cancelRun(userId, id);
  }

  @Post(':id/retry')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: agentRunSchema })
  retryAgentRun(@UserId() userId: string, @IdParam() id: string): Promise<AgentRun> {
    return this.service.retryRun(userId, id);
  }
}
