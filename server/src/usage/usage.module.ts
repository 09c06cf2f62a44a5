import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { PendingAiRequestsRepository } from './pending-ai-requests.repository.js';
import { PendingAiRequestsService } from './pending-ai-requests.service.js';
import { TranscriptionChargesRepository } from './transcription-charges.repository.js';
import { TranscriptionChargesService } from './transcription-charges.service.js';
import { UsageController } from './usage.controller.js';
import { UsageRepository } from './usage.repository.js';
import { UsageService } from './usage.service.js';

@Module({
  imports: [AccountModule],
  controllers: [UsageController],
  providers: [
    UsageService,
    UsageRepository,
    PendingAiRequestsService,
    PendingAiRequestsRepository,
    TranscriptionChargesService,
    TranscriptionChargesRepository,
  ],
  exports: [UsageService, PendingAiRequestsService, TranscriptionChargesService],
})
export class UsageModule {}
