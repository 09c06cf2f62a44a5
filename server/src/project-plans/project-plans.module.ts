import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AccountModule } from '../account/account.module.js';
import { AiModule } from '../ai/ai.module.js';
import { TasksModule } from '../tasks/tasks.module.js';
import { ProjectPlansController } from './project-plans.controller.js';
import { ProjectPlansService } from './project-plans.service.js';

@Module({
  imports: [AccessModule, AccountModule, AiModule, TasksModule],
  controllers: [ProjectPlansController],
  providers: [ProjectPlansService],
})
export class ProjectPlansModule {}
