import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { SyncModule } from '../sync/sync.module.js';
import { DataExportController } from './data-export.controller.js';
import { DataExportService } from './data-export.service.js';
import { ExportedRecordsRepository } from './exported-records.repository.js';

@Module({
  imports: [MediaModule, SyncModule],
  controllers: [DataExportController],
  providers: [DataExportService, ExportedRecordsRepository],
})
export class DataExportModule {}
