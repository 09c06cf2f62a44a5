import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { createPageSchema, type Page } from '../common/pagination.js';
import { IdParam, UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { buildDeleteWrite, buildWrite } from '../records/record-write.js';
import { ProcessingScheduler } from './processing-scheduler.js';
import {
  type Recording,
  type RecordingPatch,
  recordingPatchSchema,
  type RecordingQuery,
  recordingQuerySchema,
  recordingSchema,
  type TranscribeQuery,
  transcribeQuerySchema,
} from './recordings.dto.js';
import { RecordingsService } from './recordings.service.js';

@ApiBearerAuth()
@Controller('recordings')
export class RecordingsController {
  constructor(
    private readonly database: Database,
    private readonly service: RecordingsService,
    private readonly scheduler: ProcessingScheduler,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(recordingSchema) })
  listRecordings(
    @UserId() userId: string,
    @Query({ schema: recordingQuerySchema }) query: RecordingQuery,
  ): Promise<Page<Recording>> {
    return this.service.listRecordings(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: recordingSchema })
  upsertRecording(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: recordingPatchSchema }) patch: RecordingPatch,
  ): Promise<Recording> {
    return this.database.runTransaction(transaction =>
      this.service.upsertRecording(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteRecording(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertRecording(transaction, userId, buildDeleteWrite(id)),
    );
  }

  @Post(':id/transcribe')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: recordingSchema })
  transcribeRecording(
    @UserId() userId: string,
    @IdParam() id: string,
    @Query({ schema: transcribeQuerySchema }) query: TranscribeQuery,
  ): Promise<Recording> {
    return this.database.runTransaction(transaction =>
      this.scheduler.requestProcessing(transaction, userId, id, query),
    );
  }

  @Post(':id/cancel')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: recordingSchema })
  cancelRecordingProcessing(@UserId() userId: string, @IdParam() id: string): Promise<Recording> {
    return this.database.runTransaction(transaction =>
      this.scheduler.cancelProcessing(transaction, userId, id),
    );
  }
}
