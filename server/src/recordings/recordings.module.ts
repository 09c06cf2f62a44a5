import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AccountModule } from '../account/account.module.js';
import { AiModule } from '../ai/ai.module.js';
import { MediaModule } from '../media/media.module.js';
import { SearchIndexModule } from '../search/search-index.module.js';
import { UsageModule } from '../usage/usage.module.js';
import { MeetingSummarizer } from './meeting-summarizer.js';
import { ProcessingScheduler } from './processing-scheduler.js';
import { RecordingProcessor } from './recording-processor.js';
import { RecordingTranscriber } from './recording-transcriber.js';
import { RecordingWriter } from './recording-writer.js';
import { RecordingsController } from './recordings.controller.js';
import { RecordingsRepository } from './recordings.repository.js';
import { RecordingsService } from './recordings.service.js';

@Module({
  imports: [AccessModule, AccountModule, AiModule, MediaModule, SearchIndexModule, UsageModule],
  controllers: [RecordingsController],
  providers: [
    RecordingsService,
    RecordingsRepository,
    RecordingWriter,
    ProcessingScheduler,
    RecordingProcessor,
    RecordingTranscriber,
    MeetingSummarizer,
  ],
  exports: [RecordingsRepository, RecordingsService],
})
export class RecordingsModule {}
