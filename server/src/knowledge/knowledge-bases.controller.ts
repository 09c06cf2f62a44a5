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
import {
  type KnowledgeBase,
  type KnowledgeBasePatch,
  knowledgeBasePatchSchema,
  knowledgeBaseSchema,
} from './knowledge-bases.dto.js';
import { KnowledgeBasesService } from './knowledge-bases.service.js';

@ApiBearerAuth()
@Controller('knowledge-bases')
export class KnowledgeBasesController {
  constructor(
    private readonly database: Database,
    private readonly service: KnowledgeBasesService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(knowledgeBaseSchema) })
  listKnowledgeBases(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<KnowledgeBase>> {
    return this.service.listKnowledgeBases(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: knowledgeBaseSchema })
  upsertKnowledgeBase(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: knowledgeBasePatchSchema }) patch: KnowledgeBasePatch,
  ): Promise<KnowledgeBase> {
    return this.database.runTransaction(transaction =>
      this.service.upsertKnowledgeBase(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteKnowledgeBase(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertKnowledgeBase(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
