import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { UsageModule } from '../usage/usage.module.js';
import { FileSystemMediaStorage } from './file-system-media-storage.js';
import { MediaCleanupService } from './media-cleanup.service.js';
import { MediaDownloadService } from './media-download.service.js';
import { MediaReferencesRepository } from './media-references.repository.js';
import { MEDIA_STORAGE } from './media-storage.js';
import { MediaTransferService } from './media-transfer.service.js';
import { MediaUploadService } from './media-upload.service.js';
import { MediaUrlSigner } from './media-url-signer.js';
import { MediaController } from './media.controller.js';
import { MediaRepository } from './media.repository.js';
import { MediaService } from './media.service.js';

@Module({
  imports: [AccessModule, UsageModule],
  controllers: [MediaController],
  providers: [
    MediaService,
    MediaUploadService,
    MediaDownloadService,
    MediaCleanupService,
    MediaTransferService,
    MediaUrlSigner,
    MediaRepository,
    MediaReferencesRepository,
    { provide: MEDIA_STORAGE, useClass: FileSystemMediaStorage },
  ],
  exports: [
    MediaService,
    MediaCleanupService,
    MediaTransferService,
    MediaRepository,
    MEDIA_STORAGE,
  ],
})
export class MediaModule {}
