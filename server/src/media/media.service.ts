import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Inject, Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { createNotFoundError } from '../common/api-error.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { EntityType } from '../domain/entity-types.js';
import { mergeFields } from '../records/merge-fields.js';
import {
  buildDeleteWrite,
  buildNewRecordMetadata,
  lockWriteTarget,
  type RecordWrite,
} from '../records/record-write.js';
import { hasTombstone } from '../records/tombstones.js';
import { MediaCleanupService } from './media-cleanup.service.js';
import { MediaReferencesRepository, type MediaReferrer } from './media-references.repository.js';
import { type ByteRange, MEDIA_STORAGE, type MediaStorage } from './media-storage.js';
import type { Media, MediaFields } from './media.dto.js';
import { MediaRepository, type StoredMedia } from './media.repository.js';

const NO_CONTENT = { mime: null, storageKey: null, uploadedAt: null };
const MEDIA_DEFAULTS = { fileName: '', kind: 'document', bytes: 0, ...NO_CONTENT } as const;

@Injectable()
export class MediaService {
  constructor(
    private readonly database: Database,
    private readonly repository: MediaRepository,
    private readonly referencesRepository: MediaReferencesRepository,
    private readonly cleanupService: MediaCleanupService,
    private readonly accessService: AccessService,
    @Inject(MEDIA_STORAGE) private readonly storage: MediaStorage,
  ) {}

  async listMedia(userId: string, query: PageQuery): Promise<Page<Media>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

  /** Returns media that `userId` can read, uploaded or not. Otherwise throws `not_found`. */
  async requireMedia(database: Queryable, userId: string, mediaId: string): Promise<Media> {
    const [media] = await this.repository.findReadableByIds(database, userId, [mediaId]);
    if (!media || media.deletedAt !== null) {
      throw createNotFoundError();
    }
    return media;
  }

  /** Setting `deletedAt` removes the content and releases its quota, which cannot be undone. */
  async upsertMedia(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<MediaFields>,
  ): Promise<Media> {
    const previousMedia = await this.lockOrBuildMedia(transaction, userId, write);
    const { fileName, deletedAt } = write.fields;
    const fields = previousMedia.uploadedAt === null ? write.fields : { fileName, deletedAt };
    const media = mergeFields(previousMedia, { ...write, fields });
    media.deletedAt ??= previousMedia.deletedAt;
    transaction.recordChange('media', media.id, [userId]);
    if (media.deletedAt === null) {
      return this.repository.saveMedia(transaction, media);
    }
    if (media.uploadedAt !== null) {
      // Deleting an image changes the notes that show it, which its uploader may have left.
      for (const note of await this.referencesRepository.findNoteScopes(transaction, media.id)) {
        await this.accessService.requireRole(transaction, userId, note, 'editor');
      }
    }
    await this.cleanupService.releaseContent(transaction, media);
    return this.repository.saveMedia(transaction, { ...media, ...NO_CONTENT });
  }

  /** The locked record that `write` targets, or an unsaved one with defaults if its id is new. */
  async lockOrBuildMedia(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<object>,
  ): Promise<StoredMedia> {
    const media = await lockWriteTarget(transaction, this.repository, write);
    return media
      ? this.accessService.requireOwner(userId, media)
      : { ...MEDIA_DEFAULTS, ...buildNewRecordMetadata(write, userId) };
  }

  /** Deletes, on the server's own behalf and at once, those of `mediaIds` that no record references. */
  async deleteUnreferencedMedia(transaction: Transaction, mediaIds: string[]): Promise<void> {
    for (const { id, ownerId } of await this.repository.findUnreferencedByIds(
      transaction,
      mediaIds,
    )) {
      await this.upsertMedia(transaction, ownerId, buildDeleteWrite(id));
    }
  }

  /**
   * Makes `mediaIds` the references of `referrer`. Throws `not_found` if `userId` cannot read one
   * that it adds. A purged id passes, so that a stale image does not reject an edit of the text
   * around it; use `requireMedia` as well where the media must exist. `authorizedIds` skip the check.
   *
   * Added media stays locked. A caller that reads `uploadedAt` afterwards therefore either sees
   * the upload or receives its MediaUploadedEvent.
   */
  async replaceReferences(
    transaction: Transaction,
    userId: string,
    referrer: MediaReferrer,
    mediaIds: string[],
    authorizedIds: string[] = [],
  ): Promise<void> {
    const previousIds = await this.referencesRepository.findMediaIds(transaction, referrer);
    if (previousIds.length === 0 && mediaIds.length === 0) {
      return;
    }
    const addedIds = mediaIds.filter(id => !previousIds.includes(id));
    const droppedIds = previousIds.filter(id => !mediaIds.includes(id));
    await this.repository.lockForShare(transaction, addedIds);
    // Referencing a shared image from a record of their own would let a collaborator outlast the share.
    const readableMedia = await this.repository.findReadableByIds(
      transaction,
      userId,
      addedIds,
      referrer.ownerId,
    );
    const readableIds = new Set([...authorizedIds, ...readableMedia.map(media => media.id)]);
    for (const id of addedIds) {
      if (!readableIds.has(id) && !(await hasTombstone(transaction, id))) {
        throw createNotFoundError();
      }
    }
    await this.referencesRepository.replaceMediaIds(transaction, referrer, mediaIds);
    await this.repository.updateLastUsedAt(transaction, droppedIds);
  }

  /** Call when records are purged, so that their media can be purged too. */
  releaseReferences(
    transaction: Transaction,
    entityType: EntityType,
    entityIds: string[],
  ): Promise<void> {
    return this.referencesRepository.deleteByEntityIds(transaction, entityType, entityIds);
  }

  /** Checks no access. Throws `not_found` if there is no content. Call it outside a transaction. */
  async openFile(mediaId: string, range?: ByteRange): Promise<Readable> {
    const location = await this.repository.findFileLocation(this.database, mediaId);
    if (!location) {
      throw createNotFoundError();
    }
    return this.storage.openFile(location, range);
  }

  /** Like `openFile`, but loads the whole content into memory. */
  async readFile(mediaId: string): Promise<Buffer> {
    return buffer(await this.openFile(mediaId));
  }
}
