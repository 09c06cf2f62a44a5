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
  type Capture,
  type CapturePatch,
  capturePatchSchema,
  captureSchema,
} from './captures.dto.js';
import { CapturesService } from './captures.service.js';

@ApiBearerAuth()
@Controller('captures')
export class CapturesController {
  constructor(
    private readonly database: Database,
    private readonly service: CapturesService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(captureSchema) })
  listCaptures(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Capture>> {
    return this.service.listCaptures(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: captureSchema })
  upsertCapture(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: capturePatchSchema }) patch: CapturePatch,
  ): Promise<Capture> {
    return this.database.runTransaction(transaction =>
      this.service.upsertCapture(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteCapture(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertCapture(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
