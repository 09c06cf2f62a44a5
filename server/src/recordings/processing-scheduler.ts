import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { AccountRepository } from '../account/account.repository.js';
import { AiConsentService, hasConsent } from '../ai/ai-consent.service.js';
import { ApiError } from '../common/api-error.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { CONFIG, type Config } from '../config/config.js';
import type { Transaction } from '../database/transaction.js';
import { listTranscribableSegments } from '../domain/recordings.js';
import { MediaUploadedEvent } from '../media/media.events.js';
import { getCapabilities } from '../status/get-capabilities.js';
import { processRecordingJob } from './recording-processor.js';
import { RecordingWriter } from './recording-writer.js';
import type { Recording, TranscribeQuery } from './recordings.dto.js';
import { RecordingsRepository, type StoredRecording } from './recordings.repository.js';

/** Decides when a recording is transcribed and summarized. */
@Injectable()
export class ProcessingScheduler {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly repository: RecordingsRepository,
    private readonly writer: RecordingWriter,
    private readonly accountRepository: AccountRepository,
    private readonly accessService: AccessService,
    private readonly consentService: AiConsentService,
  ) {}

  /** Returns the recording to save. The last upload starts its processing, and deletion cancels it. */
  async advanceState(
    transaction: Transaction,
    recording: StoredRecording,
  ): Promise<StoredRecording> {
    if (recording.state === 'processing' && recording.deletedAt !== null) {
      return this.writer.endProcessing(transaction, recording, null);
    }
    if (!recording.hasEnded || !isAwaitingAudio(recording)) {
      return recording;
    }
    if ((await this.repository.findPendingMediaIds(transaction, recording)).length > 0) {
      return { ...recording, state: 'uploading' };
    }
    const owner = await this.accountRepository.getById(transaction, recording.ownerId);
    const canTranscribe = getCapabilities(this.config).transcription && hasConsent(owner, 'audio');
    return canTranscribe && recording.deletedAt === null
      ? this.startProcessing(transaction, recording)
      : { ...recording, state: 'ready' };
  }

  /** Transcribe and Retry. Only the steps that have no result yet run. */
  async requestProcessing(
    transaction: Transaction,
    userId: string,
    id: string,
    { scope }: TranscribeQuery,
  ): Promise<Recording> {
    const recording = await this.lockOwnRecording(transaction, userId, id);
    const pendingMediaIds = await this.repository.findPendingMediaIds(transaction, recording);
    if (recording.deletedAt !== null) {
      throw new ApiError('invalid_state', 'deletedAt must be null');
    }
    if (scope === 'all' && (!recording.hasEnded || pendingMediaIds.length > 0)) {
      throw new ApiError('invalid_state', 'hasEnded must be true and all audioSegments uploaded');
    }
    const needsSummary = recording.transcript !== null && recording.summary === null;
    if (!needsSummary && listTranscribableSegments(recording, pendingMediaIds).length === 0) {
      throw new ApiError('invalid_state', 'audioSegments has no uploaded, untranscribed segment');
    }
    await this.consentService.requireConsent(transaction, { userId, categories: ['audio'] });
    const nextRecording =
      recording.state === 'processing'
        ? recording
        : await this.startProcessing(transaction, recording);
    return this.writer.saveRecording(transaction, nextRecording, recording);
  }

  /** Changes nothing if the processing has already ended. */
  async cancelProcessing(transaction: Transaction, userId: string, id: string): Promise<Recording> {
    const recording = await this.lockOwnRecording(transaction, userId, id);
    const nextRecording =
      recording.state === 'processing'
        ? await this.writer.endProcessing(transaction, recording, null)
        : recording;
    return this.writer.saveRecording(transaction, nextRecording, recording);
  }

  @OnDomainEvent(MediaUploadedEvent)
  async advanceUploadedRecordings(
    transaction: Transaction,
    { media }: MediaUploadedEvent,
  ): Promise<void> {
    // Locked in any state, so that a concurrent write of hasEnded either is seen here or sees this upload.
    for (const recording of await this.repository.lockByMediaId(transaction, media.id)) {
      const nextRecording = await this.advanceState(transaction, recording);
      if (nextRecording.state !== recording.state) {
        await this.writer.saveRecording(transaction, nextRecording, recording);
      }
    }
  }

  private async lockOwnRecording(
    transaction: Transaction,
    userId: string,
    id: string,
  ): Promise<StoredRecording> {
    return this.accessService.requireOwner(userId, await this.repository.lockById(transaction, id));
  }

  private async startProcessing(
    transaction: Transaction,
    recording: StoredRecording,
  ): Promise<StoredRecording> {
    // One user's recordings run one at a time, which leaves capacity for other jobs.
    const queueName = `recording:${recording.ownerId.slice(0, 2)}`;
    await processRecordingJob.enqueue(transaction, { recordingId: recording.id }, { queueName });
    return { ...recording, state: 'processing', failureReason: null, processingId: randomUUID() };
  }
}

function isAwaitingAudio({ state }: Recording): boolean {
  return state === 'recording' || state === 'uploading';
}
