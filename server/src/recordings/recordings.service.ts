import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { ApiError } from '../common/api-error.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { buildPage, type Page } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import {
  listMediaIds,
  RECORDING_DEFAULTS,
  RECORDING_RESULT_DEFAULTS,
} from '../domain/recordings.js';
import { MediaRepository } from '../media/media.repository.js';
import { MediaService } from '../media/media.service.js';
import { ProjectsPurgingEvent } from '../projects/projects.events.js';
import { mergeFields } from '../records/merge-fields.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import {
  buildNewRecordMetadata,
  lockWriteTarget,
  type RecordWrite,
} from '../records/record-write.js';
import { recordPurge } from '../records/tombstones.js';
import { ProcessingScheduler } from './processing-scheduler.js';
import { RecordingWriter } from './recording-writer.js';
import type { Recording, RecordingFields, RecordingQuery } from './recordings.dto.js';
import { RecordingsRepository, type StoredRecording } from './recordings.repository.js';

@Injectable()
export class RecordingsService {
  constructor(
    private readonly database: Database,
    private readonly repository: RecordingsRepository,
    private readonly writer: RecordingWriter,
    private readonly scheduler: ProcessingScheduler,
    private readonly accessService: AccessService,
    private readonly mediaService: MediaService,
    private readonly mediaRepository: MediaRepository,
  ) {}

  async listRecordings(userId: string, query: RecordingQuery): Promise<Page<Recording>> {
    return buildPage(await this.repository.findPage(this.database, userId, query), query.limit);
  }

  async upsertRecording(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<RecordingFields>,
  ): Promise<Recording> {
    const storedRecording = await lockWriteTarget(transaction, this.repository, write);
    const previousRecording = storedRecording
      ? this.accessService.requireOwner(userId, storedRecording)
      : buildNewRecording(write, userId);
    const recording = mergeFields(previousRecording, write);

    const hasNewAudio = !isDeepStrictEqual(
      recording.audioSegments,
      previousRecording.audioSegments,
    );
    if (previousRecording.hasEnded && (hasNewAudio || !recording.hasEnded)) {
      throw new ApiError(
        'invalid_state',
        'audioSegments and hasEnded cannot change after hasEnded is true',
      );
    }
    if (recording.projectId !== previousRecording.projectId) {
      await this.accessService.requireDestination(transaction, userId, recording.projectId);
    }
    if (hasNewAudio) {
      await this.referenceAudio(transaction, recording);
    }
    const nextRecording = await this.scheduler.advanceState(transaction, recording);
    return this.writer.saveRecording(transaction, nextRecording, storedRecording);
  }

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeRecordings(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    const recordings = await this.repository.purgeDeleted(transaction, scope);
    const recordingIds = recordings.map(recording => recording.id);
    await this.mediaService.releaseReferences(transaction, 'recording', recordingIds);
    await recordPurge(transaction, 'recording', recordings);
  }

  @OnDomainEvent(ProjectsPurgingEvent)
  async detachProjectRecordings(
    transaction: Transaction,
    { projectIds }: ProjectsPurgingEvent,
  ): Promise<void> {
    for (const { id, ownerId } of await this.repository.clearProjects(transaction, projectIds)) {
      transaction.recordChange('recording', id, [ownerId]);
    }
  }

  /** Reading is not enough: the owner must own the media, because `keepAudio` can delete it. */
  private async referenceAudio(transaction: Transaction, recording: Recording): Promise<void> {
    const { id: entityId, ownerId } = recording;
    const mediaIds = listMediaIds(recording.audioSegments);
    for (const media of await this.mediaRepository.findByIds(transaction, mediaIds)) {
      this.accessService.requireOwner(ownerId, media);
    }
    const referrer = { entityType: 'recording', entityId, ownerId } as const;
    await this.mediaService.replaceReferences(transaction, ownerId, referrer, mediaIds);
  }
}

function buildNewRecording(write: RecordWrite<object>, ownerId: string): StoredRecording {
  return {
    ...RECORDING_DEFAULTS,
    ...RECORDING_RESULT_DEFAULTS,
    ...buildNewRecordMetadata(write, ownerId),
    processingId: null,
    summaryReservation: null,
  };
}
