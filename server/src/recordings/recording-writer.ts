import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/transaction.js';
import {
  hasCompleteTranscript,
  listMediaIds,
  type RecordingFailureReason,
} from '../domain/recordings.js';
import { MediaService } from '../media/media.service.js';
import { type SearchEntity, SearchIndex } from '../search/search-index.js';
import { UsageService } from '../usage/usage.service.js';
import type { Recording } from './recordings.dto.js';
import { RecordingsRepository, type StoredRecording } from './recordings.repository.js';

/** Changes a locked recording, together with its audio, its search index and its quota. */
@Injectable()
export class RecordingWriter {
  constructor(
    private readonly repository: RecordingsRepository,
    private readonly mediaService: MediaService,
    private readonly searchIndex: SearchIndex,
    private readonly usageService: UsageService,
  ) {}

  /** Refunds an unfinished summary and returns the recording to save. */
  async endProcessing(
    transaction: Transaction,
    recording: StoredRecording,
    failureReason: RecordingFailureReason | null,
  ): Promise<StoredRecording> {
    if (recording.summaryReservation) {
      await this.usageService.refundQuota(transaction, recording.summaryReservation);
    }
    const state = failureReason ? 'failed' : 'ready';
    return { ...recording, state, failureReason, summaryReservation: null };
  }

  /** The last step of every write: applies `keepAudio`, saves, indexes and notifies the owner's devices. */
  async saveRecording(
    transaction: Transaction,
    changedRecording: StoredRecording,
    previousRecording: Recording | undefined,
  ): Promise<Recording> {
    const recording = await this.applyKeepAudio(
      transaction,
      markCompleteTranscript(changedRecording),
    );
    const { id, ownerId, title, transcript } = recording;

    const searchEntity: SearchEntity = { entityType: 'recording', entityId: id, ownerId, title };
    if (transcript !== null && transcript.length !== previousRecording?.transcript?.length) {
      await this.searchIndex.replacePassages(transaction, searchEntity, transcript);
    }
    if (title !== (previousRecording?.title ?? '')) {
      await this.searchIndex.enqueueUpdate(transaction, searchEntity);
    }

    transaction.recordChange('recording', id, [ownerId]);
    return this.repository.saveRecording(transaction, recording);
  }

  private async applyKeepAudio(
    transaction: Transaction,
    recording: StoredRecording,
  ): Promise<StoredRecording> {
    if (recording.keepAudio || recording.isAudioDeleted || !hasCompleteTranscript(recording)) {
      return recording;
    }
    await this.mediaService.releaseReferences(transaction, 'recording', [recording.id]);
    await this.mediaService.deleteUnreferencedMedia(
      transaction,
      listMediaIds(recording.audioSegments),
    );
    return { ...recording, isAudioDeleted: true };
  }
}

/** A transcript stops being partial once it covers every segment and no segment can be added. */
function markCompleteTranscript(recording: StoredRecording): StoredRecording {
  const { hasEnded, audioSegments, partialTranscriptMediaIds } = recording;
  return hasEnded && partialTranscriptMediaIds?.length === audioSegments.length
    ? { ...recording, partialTranscriptMediaIds: null }
    : recording;
}
