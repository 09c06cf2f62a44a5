import { Inject, Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { AccountRepository } from '../account/account.repository.js';
import { AiConsentService, hasConsent } from '../ai/ai-consent.service.js';
import { ApiError } from '../common/api-error.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { CONFIG, type Config } from '../config/config.js';
import type { Transaction } from '../database/transaction.js';
import { MediaUploadedEvent } from '../media/media.events.js';
import { MediaRepository } from '../media/media.repository.js';
import { getCapabilities } from '../status/get-capabilities.js';
import { processRecordingJob } from './recording-processor.js';
import { listMediaIds, RecordingWriter } from './recording-writer.js';
import type { Recording } from './recordings.dto.js';
import { RecordingsRepository } from './recordings.repository.js';

/** Decides when a recording is transcribed and summarized. */
@Injectable()
export class ProcessingScheduler {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly repository: RecordingsRepository,
    private readonly writer: RecordingWriter,
    private readonly mediaRepository: MediaRepository,
    private readonly accountRepository: AccountRepository,
    private readonly accessService: AccessService,
    private readonly consentService: AiConsentService,
  ) {}

  /** Returns the state to save. Once an ended recording is fully uploaded, it also enqueues the job. */
  async advanceState(transaction: Transaction, recording: Recording): Promise<Recording['state']> {
    if (!recording.hasEnded || !isAwaitingAudio(recording)) {
      return recording.state;
    }
    if (await this.hasPendingUpload(transaction, recording)) {
      return 'uploading';
    }
    const owner = await this.accountRepository.getById(transaction, recording.ownerId);
    const canTranscribe = getCapabilities(this.config).transcription && hasConsent(owner, 'audio');
    if (!canTranscribe || recording.deletedAt !== null) {
      return 'ready';
    }
    await this.enqueueJob(transaction, recording);
    return 'processing';
  }

  /** Transcribe and Retry. Only the steps that have no result yet run. */
  async requestProcessing(
    transaction: Transaction,
    userId: string,
    id: string,
  ): Promise<Recording> {
    const recording = this.accessService.requireOwner(
      userId,
      await this.repository.lockById(transaction, id),
    );
    if (recording.deletedAt !== null || recording.summary !== null) {
      throw new ApiError('invalid_state', 'deletedAt and summary must be null');
    }
    if (!recording.hasEnded || (await this.hasPendingUpload(transaction, recording))) {
      throw new ApiError('invalid_state', 'hasEnded must be true and all audioSegments uploaded');
    }
    await this.consentService.requireConsent(transaction, { userId, categories: ['audio'] });
    if (recording.state !== 'processing') {
      await this.enqueueJob(transaction, recording);
    }
    return this.writer.saveRecording(
      transaction,
      { ...recording, state: 'processing', failureReason: null },
      recording,
    );
  }

  @OnDomainEvent(MediaUploadedEvent)
  async advanceUploadedRecordings(
    transaction: Transaction,
    { media }: MediaUploadedEvent,
  ): Promise<void> {
    // Locked in any state, so that a concurrent write of hasEnded either is seen here or sees this upload.
    for (const recording of await this.repository.lockByMediaId(transaction, media.id)) {
      const state = await this.advanceState(transaction, recording);
      if (state !== recording.state) {
        await this.writer.saveRecording(transaction, { ...recording, state }, recording);
      }
    }
  }

  private async hasPendingUpload(transaction: Transaction, recording: Recording): Promise<boolean> {
    const media = await this.mediaRepository.findByIds(transaction, listMediaIds(recording));
    return media.some(({ uploadedAt, deletedAt }) => uploadedAt === null && deletedAt === null);
  }

  /** One user's recordings run one at a time, which leaves capacity for other jobs. */
  private enqueueJob(transaction: Transaction, { id, ownerId }: Recording): Promise<void> {
    const queueName = `recording:${ownerId.slice(0, 2)}`;
    return processRecordingJob.enqueue(transaction, { recordingId: id }, { queueName });
  }
}

function isAwaitingAudio({ state }: Recording): boolean {
  return state === 'recording' || state === 'uploading';
}
