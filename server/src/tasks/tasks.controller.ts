import { Body, Controller, Delete, Get, HttpCode, Patch, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { createPageSchema, type Page } from '../common/pagination.js';
import { IdParam, UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { buildDeleteWrite, buildWrite } from '../records/record-write.js';
import {
  type Task,
  type TaskPatch,
  taskPatchSchema,
  type TaskQuery,
  taskQuerySchema,
  taskSchema,
} from './tasks.dto.js';
import { TasksService } from './tasks.service.js';

@ApiBearerAuth()
@Controller('tasks')
export class TasksController {
  constructor(
    private readonly database: Database,
    private readonly service: TasksService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(taskSchema) })
  listTasks(
    @UserId() userId: string,
    @Query({ schema: taskQuerySchema }) query: TaskQuery,
  ): Promise<Page<Task>> {
    return this.service.listTasks(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: taskSchema })
  upsertTask(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: taskPatchSchema }) patch: TaskPatch,
  ): Promise<Task> {
    return this.database.runTransaction(transaction =>
      this.service.upsertTask(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteTask(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertTask(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
