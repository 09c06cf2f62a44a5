import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import type { Request, Response } from 'express';
import { createNotFoundError } from '../common/api-error.js';
import { DomainEvents } from '../common/domain-events.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { getMediaKind, type MediaKind } from '../domain/media.js';
import { buildWrite } from '../records/record-write.js';
import { UsageService } from '../usage/usage.service.js';
import { detectMime } from './detect-mime.js';
import { MediaCleanupService } from './media-cleanup.service.js';
import { MEDIA_STORAGE, type MediaStorage } from './media-storage.js';
import { MediaUrlSigner } from './media-url-signer.js';
import type { Media, SignedMedia } from './media.dto.js';
import { MediaUploadedEvent } from './media.events.js';
import { MediaRepository } from './media.repository.js';
import { MediaService } from './media.service.js';
import { type ReceivedFile, receiveUpload } from './receive-upload.js';

interface StoredFile extends ReceivedFile {
  storageKey: string;
  mime: string;
}

@Injectable()
export class MediaUploadService {
  constructor(
    private readonly database: Database,
    private readonly repository: MediaRepository,
    private readonly mediaService: MediaService,
    private readonly cleanupService: MediaCleanupService,
    private readonly usageService: UsageService,
    private readonly urlSigner: MediaUrlSigner,
    private readonly domainEvents: DomainEvents,
    @Inject(MEDIA_STORAGE) private readonly storage: MediaStorage,
  ) {}

  async uploadMedia(
    userId: string,
    request: Request,
    response: Response,
    mediaId: string = randomUUID(),
  ): Promise<SignedMedia> {
    // Each request writes a file of its own, so concurrent uploads of one id cannot mix their content.
    const location = { ownerId: userId, storageKey: randomUUID() };
    await this.cleanupService.scheduleOrphanCheck(location);
    try {
      const receivedFile = await receiveUpload(request, response, this.storage, location);
      const mime = await detectMime(this.storage, location, receivedFile.fileName);
      const file = { ...receivedFile, storageKey: location.storageKey, mime };
      const media = await this.database.runTransaction(transaction =>
        this.attachFile(transaction, userId, mediaId, file),
      );
      return this.urlSigner.signMedia(media, userId);
    } finally {
      // The scheduled check repeats a cleanup that fails here, so its error must not replace the result.
      await Promise.allSettled([this.cleanupService.deleteFileIfOrphaned(location)]);
    }
  }

  private async attachFile(
    transaction: Transaction,
    userId: string,
    mediaId: string,
    file: StoredFile,
  ): Promise<Media> {
    const write = buildWrite(mediaId, {});
    const reservedMedia = await this.mediaService.lockOrBuildMedia(transaction, userId, write);
    if (reservedMedia.deletedAt !== null) {
      throw createNotFoundError();
    }
    if (reservedMedia.uploadedAt !== null) {
      return this.mediaService.requireMedia(transaction, userId, mediaId);
    }
    await this.usageService.reserveQuota(transaction, userId, 'storageBytes', file.bytes);
    const media = await this.repository.saveMedia(transaction, {
      ...reservedMedia,
      fileName: reservedMedia.fileName || file.fileName,
      kind: resolveKind(file, reservedMedia.kind),
      bytes: file.bytes,
      mime: file.mime,
      storageKey: file.storageKey,
      uploadedAt: write.updatedAt,
      updatedAt: write.updatedAt,
    });
    transaction.recordChange('media', mediaId, [userId]);
    await this.domainEvents.publishEvent(transaction, new MediaUploadedEvent(media));
    return media;
  }
}

/** An MP4 or WebM signature does not show whether there is a video track, so the client's claim of audio stands. */
function resolveKind({ mime, declaredMime }: StoredFile, reservedKind: MediaKind): MediaKind {
  const detectedKind = getMediaKind(mime);
  const isDeclaredAudio = reservedKind === 'audio' || getMediaKind(declaredMime) === 'audio';
  return detectedKind === 'video' && isDeclaredAudio ? 'audio' : detectedKind;
}
