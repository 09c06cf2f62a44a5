import { Module } from '@nestjs/common';
import { AiModule } from '../ai/ai.module.js';
import { ProjectsModule } from '../projects/projects.module.js';
import { TasksModule } from '../tasks/tasks.module.js';
import { TaskHelpController } from './task-help.controller.js';
import { TaskHelpService } from './task-help.service.js';

@Module({
  imports: [AiModule, ProjectsModule, TasksModule],
  controllers: [TaskHelpController],
  providers: [TaskHelpService],
})
export class TaskHelpModule {}
