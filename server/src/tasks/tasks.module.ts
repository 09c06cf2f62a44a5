import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { TaskWriter } from './task-writer.js';
import { TasksController } from './tasks.controller.js';
import { TasksRepository } from './tasks.repository.js';
import { TasksService } from './tasks.service.js';

@Module({
  imports: [AccessModule],
  controllers: [TasksController],
  providers: [TasksService, TasksRepository, TaskWriter],
  exports: [TasksService, TasksRepository],
})
export class TasksModule {}
