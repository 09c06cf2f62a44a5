import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { createPageSchema, type Page } from '../common/pagination.js';
import { IdParam, UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { buildDeleteWrite, buildWrite } from '../records/record-write.js';
import {
  type ItemSection,
  itemSectionSchema,
  type ItemTextQuery,
  itemTextQuerySchema,
  type KnowledgeItem,
  type KnowledgeItemPatch,
  knowledgeItemPatchSchema,
  type KnowledgeItemQuery,
  knowledgeItemQuerySchema,
  knowledgeItemSchema,
} from './knowledge-items.dto.js';
import { KnowledgeItemsService } from './knowledge-items.service.js';

@ApiBearerAuth()
@Controller('knowledge-items')
export class KnowledgeItemsController {
  constructor(
    private readonly database: Database,
    private readonly service: KnowledgeItemsService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(knowledgeItemSchema) })
  listKnowledgeItems(
    @UserId() userId: string,
    @Query({ schema: knowledgeItemQuerySchema }) query: KnowledgeItemQuery,
  ): Promise<Page<KnowledgeItem>> {
    return this.service.listKnowledgeItems(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: knowledgeItemSchema })
  upsertKnowledgeItem(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: knowledgeItemPatchSchema }) patch: KnowledgeItemPatch,
  ): Promise<KnowledgeItem> {
    return this.database.runTransaction(transaction =>
      this.service.upsertKnowledgeItem(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Get(':id/text')
  @ApiOkResponse({ standardSchema: createPageSchema(itemSectionSchema) })
  getItemText(
    @UserId() userId: string,
    @IdParam() id: string,
    @Query({ schema: itemTextQuerySchema }) query: ItemTextQuery,
  ): Promise<Page<ItemSection>> {
    return this.service.getItemText(userId, id, query);
  }

  @Post(':id/retry')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: knowledgeItemSchema })
  retryIndexing(@UserId() userId: string, @IdParam() id: string): Promise<KnowledgeItem> {
    return this.database.runTransaction(transaction =>
      this.service.retryIndexing(transaction, userId, id),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteKnowledgeItem(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertKnowledgeItem(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
