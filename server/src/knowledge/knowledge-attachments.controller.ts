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
  type KnowledgeAttachment,
  type KnowledgeAttachmentPatch,
  knowledgeAttachmentPatchSchema,
  knowledgeAttachmentSchema,
} from './knowledge-attachments.dto.js';
import { KnowledgeAttachmentsService } from './knowledge-attachments.service.js';

@ApiBearerAuth()
@Controller('knowledge-attachments')
export class KnowledgeAttachmentsController {
  constructor(
    private readonly database: Database,
    private readonly service: KnowledgeAttachmentsService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(knowledgeAttachmentSchema) })
  listKnowledgeAttachments(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<KnowledgeAttachment>> {
    return this.service.listKnowledgeAttachments(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: knowledgeAttachmentSchema })
  upsertKnowledgeAttachment(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: knowledgeAttachmentPatchSchema }) patch: KnowledgeAttachmentPatch,
  ): Promise<KnowledgeAttachment> {
    return this.database.runTransaction(transaction =>
      this.service.upsertKnowledgeAttachment(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteKnowledgeAttachment(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertKnowledgeAttachment(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
