import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AiModule } from '../ai/ai.module.js';
import { EventsModule } from '../events/events.module.js';
import { DailyPlansController } from './daily-plans.controller.js';
import { DailyPlansRepository } from './daily-plans.repository.js';
import { DailyPlansService } from './daily-plans.service.js';
import { PlanProposalsService } from './plan-proposals.service.js';
import { PlanTasksRepository } from './plan-tasks.repository.js';

@Module({
  imports: [AccessModule, AiModule, EventsModule],
  controllers: [DailyPlansController],
  providers: [DailyPlansRepository, DailyPlansService, PlanProposalsService, PlanTasksRepository],
  exports: [DailyPlansRepository, DailyPlansService],
})
export class DailyPlansModule {}
