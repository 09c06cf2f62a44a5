import { Body, Controller, Delete, Get, HttpCode, Patch, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { createPageSchema, type Page } from '../common/pagination.js';
import { IdParam, UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { buildDeleteWrite, buildWrite } from '../records/record-write.js';
import {
  type Project,
  type ProjectPatch,
  projectPatchSchema,
  type ProjectQuery,
  projectQuerySchema,
  projectSchema,
} from './projects.dto.js';
import { ProjectsService } from './projects.service.js';

@ApiBearerAuth()
@Controller('projects')
export class ProjectsController {
  constructor(
    private readonly database: Database,
    private readonly service: ProjectsService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(projectSchema) })
  listProjects(
    @UserId() userId: string,
    @Query({ schema: projectQuerySchema }) query: ProjectQuery,
  ): Promise<Page<Project>> {
    return this.service.listProjects(userId, query);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: projectSchema })
  upsertProject(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: projectPatchSchema }) patch: ProjectPatch,
  ): Promise<Project> {
    return this.database.runTransaction(transaction =>
      this.service.upsertProject(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  async deleteProject(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertProject(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
