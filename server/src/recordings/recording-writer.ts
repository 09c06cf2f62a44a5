import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/transaction.js';
import { MediaService } from '../media/media.service.js';
import { type SearchEntity, SearchIndex } from '../search/search-index.js';
import type { Recording } from './recordings.dto.js';
import { RecordingsRepository, type StoredRecording } from './recordings.repository.js';

export function listMediaIds(recording: Recording): string[] {
  return recording.audioSegments.map(segment => segment.mediaId);
}

/** The last step of every write: applies `keepAudio`, saves, indexes and notifies the owner's devices. */
@Injectable()
export class RecordingWriter {
  constructor(
    private readonly repository: RecordingsRepository,
    private readonly mediaService: MediaService,
    private readonly searchIndex: SearchIndex,
  ) {}

  async saveRecording(
    transaction: Transaction,
    recording: StoredRecording,
    previousRecording: Recording | undefined,
  ): Promise<Recording> {
    const { id, ownerId, title, transcript } = recording;
    const isAudioDeleted =
      recording.isAudioDeleted || (!recording.keepAudio && transcript !== null);
    if (isAudioDeleted && !recording.isAudioDeleted) {
      await this.mediaService.releaseReferences(transaction, 'recording', [id]);
      await this.mediaService.deleteUnreferencedMedia(transaction, listMediaIds(recording));
    }

    const searchEntity: SearchEntity = { entityType: 'recording', entityId: id, ownerId, title };
    if (transcript !== null && !previousRecording?.transcript) {
      await this.searchIndex.replacePassages(transaction, searchEntity, transcript);
    }
    if (title !== (previousRecording?.title ?? '')) {
      await this.searchIndex.enqueueUpdate(transaction, searchEntity);
    }

    transaction.recordChange('recording', id, [ownerId]);
    return this.repository.saveRecording(transaction, { ...recording, isAudioDeleted });
  }
}
