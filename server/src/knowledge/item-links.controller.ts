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
  type ItemLink,
  type ItemLinkPatch,
  itemLinkPatchSchema,
  itemLinkSchema,
} from './item-links.dto.js';
import { ItemLinksService } from './item-links.service.js';

@ApiBearerAuth()
@Controller('item-links')
export class ItemLinksController {
  constructor(
    private readonly database: Database,
    private readonly service: ItemLinksService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(itemLinkSchema) })
  listItemLinks(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ItemLink>> {
    return this.service.listItemLinks(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: itemLinkSchema })
  upsertItemLink(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: itemLinkPatchSchema }) patch: ItemLinkPatch,
  ): Promise<ItemLink> {
    return this.database.runTransaction(transaction =>
      this.service.upsertItemLink(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteItemLink(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertItemLink(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
