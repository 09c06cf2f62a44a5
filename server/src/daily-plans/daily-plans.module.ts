// SCAFFOLD
import { Module } from '@nestjs/common';
import { DailyPlansRepository } from './daily-plans.repository.js';
import { DailyPlansService } from './daily-plans.service.js';
@Module({
  providers: [DailyPlansRepository, DailyPlansService],
  exports: [DailyPlansRepository, DailyPlansService],
})
export class DailyPlansModule {}
