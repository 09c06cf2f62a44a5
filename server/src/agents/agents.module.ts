import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AccountModule } from '../account/account.module.js';
import { AiModule } from '../ai/ai.module.js';
import { KnowledgeModule } from '../knowledge/knowledge.module.js';
import { SearchModule } from '../search/search.module.js';
import { TasksModule } from '../tasks/tasks.module.js';
import { UsageModule } from '../usage/usage.module.js';
import { AgentPurger } from './agent-purger.js';
import { AgentRunsController } from './agent-runs.controller.js';
import { AgentRunsRepository } from './agent-runs.repository.js';
import { AgentRunsService } from './agent-runs.service.js';
import { AgentsController } from './agents.controller.js';
import { AgentsRepository } from './agents.repository.js';
import { AgentsService } from './agents.service.js';
import { KnowledgeReader } from './knowledge-reader.js';
import { RunEventHandlers } from './run-event-handlers.js';
import { RunGuard } from './run-guard.js';
import { RunProcessor } from './run-processor.js';
import { RunWriter } from './run-writer.js';
import { StepExecutor } from './step-executor.js';
import { TextPositionsRepository } from './text-positions.repository.js';

@Module({
  imports: [
    AccessModule,
    AccountModule,
    AiModule,
    KnowledgeModule,
    SearchModule,
    TasksModule,
    UsageModule,
  ],
  controllers: [AgentsController, AgentRunsController],
  providers: [
    AgentsService,
    AgentsRepository,
    AgentPurger,
    AgentRunsService,
    AgentRunsRepository,
    RunProcessor,
    RunEventHandlers,
    RunGuard,
    RunWriter,
    StepExecutor,
    KnowledgeReader,
    TextPositionsRepository,
  ],
  exports: [AgentsService, AgentsRepository, AgentRunsRepository],
})
export class AgentsModule {}
