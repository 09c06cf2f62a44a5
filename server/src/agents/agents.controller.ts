import { Body, Controller, Delete, Get, HttpCode, Patch, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/pagination.js';
import { IdParam, UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { buildDeleteWrite, buildWrite } from '../records/record-write.js';
import { type Agent, type AgentPatch, agentPatchSchema, agentSchema } from './agents.dto.js';
import { AgentsService } from './agents.service.js';

@ApiBearerAuth()
@Controller('agents')
export class AgentsController {
  constructor(
    private readonly database: Database,
    private readonly service: AgentsService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(agentSchema) })
  listAgents(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Agent>> {
    return this.service.listAgents(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: agentSchema })
  upsertAgent(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: agentPatchSchema }) patch: AgentPatch,
  ): Promise<Agent> {
    return this.database.runTransaction(transaction =>
      this.service.upsertAgent(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteAgent(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertAgent(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
