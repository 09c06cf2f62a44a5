import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AiModule } from '../ai/ai.module.js';
import { KnowledgeModule } from '../knowledge/knowledge.module.js';
import { SearchModule } from '../search/search.module.js';
import { TasksModule } from '../tasks/tasks.module.js';
import { ProjectPlansController } from './project-plans.controller.js';
import { ProjectPlansService } from './project-plans.service.js';

@Module({
  imports: [AccessModule, AiModule, KnowledgeModule, SearchModule, TasksModule],
  controllers: [ProjectPlansController],
  providers: [ProjectPlansService],
})
export class ProjectPlansModule {}
