import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { EventsModule } from '../events/events.module.js';
import { KnowledgeModule } from '../knowledge/knowledge.module.js';
import { NotesModule } from '../notes/notes.module.js';
import { ProjectsModule } from '../projects/projects.module.js';
import { SearchModule } from '../search/search.module.js';
import { TasksModule } from '../tasks/tasks.module.js';
import { McpServerFactory } from './mcp-server.factory.js';
import { McpTokensController } from './mcp-tokens.controller.js';
import { McpTokensRepository } from './mcp-tokens.repository.js';
import { McpTokensService } from './mcp-tokens.service.js';
import { McpController } from './mcp.controller.js';
import { EventTools } from './tools/event-tools.js';
import { NoteTools } from './tools/note-tools.js';
import { ProjectTools } from './tools/project-tools.js';
import { SearchTools } from './tools/search-tools.js';
import { TaskTools } from './tools/task-tools.js';

@Module({
  imports: [
    AccountModule,
    EventsModule,
    KnowledgeModule,
    NotesModule,
    ProjectsModule,
    SearchModule,
    TasksModule,
  ],
  controllers: [McpController, McpTokensController],
  providers: [
    McpTokensService,
    McpTokensRepository,
    McpServerFactory,
    TaskTools,
    NoteTools,
    SearchTools,
    EventTools,
    ProjectTools,
  ],
})
export class McpModule {}
