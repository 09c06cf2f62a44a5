import { Body, Controller, Delete, Get, HttpCode, Patch, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { createPageSchema, type Page } from '../common/pagination.js';
import { IdParam, UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { buildDeleteWrite, buildWrite } from '../records/record-write.js';
import {
  type Note,
  type NotePatch,
  notePatchSchema,
  type NoteQuery,
  noteQuerySchema,
  noteSchema,
} from './notes.dto.js';
import { NotesService } from './notes.service.js';

@ApiBearerAuth()
@Controller('notes')
export class NotesController {
  constructor(
    private readonly database: Database,
    private readonly service: NotesService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(noteSchema) })
  listNotes(
    @UserId() userId: string,
    @Query({ schema: noteQuerySchema }) query: NoteQuery,
  ): Promise<Page<Note>> {
    return this.service.listNotes(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: noteSchema })
  upsertNote(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: notePatchSchema }) patch: NotePatch,
  ): Promise<Note> {
    return this.database.runTransaction(transaction =>
      this.service.upsertNote(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteNote(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertNote(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
