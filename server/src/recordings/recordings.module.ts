// SCAFFOLD
import { Module } from '@nestjs/common';
import { RecordingsRepository } from './recordings.repository.js';
import { RecordingsService } from './recordings.service.js';
@Module({
  providers: [RecordingsRepository, RecordingsService],
  exports: [RecordingsRepository, RecordingsService],
})
export class RecordingsModule {}
