import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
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
    TranscriptionChargesService,
    TranscriptionChargesRepository,
  ],
  exports: [UsageService, TranscriptionChargesService],
})
export class UsageModule {}
