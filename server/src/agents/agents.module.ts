// SCAFFOLD
import { Module } from '@nestjs/common';
import { AgentsRepository } from './agents.repository.js';
import { AgentsService } from './agents.service.js';
import { AgentRunsRepository } from './agent-runs.repository.js';
@Module({
  providers: [AgentsRepository, AgentsService, AgentRunsRepository],
  exports: [AgentsRepository, AgentsService, AgentRunsRepository],
})
export class AgentsModule {}
