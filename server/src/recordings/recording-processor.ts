import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordingFailureReason } from '../domain/recordings.js';
import { Job, type JobContext, OnJob } from '../jobs/job.js';
import { getCapabilities } from '../status/get-capabilities.js';
import { UsageService } from '../usage/usage.service.js';
import { MeetingSummarizer } from './meeting-summarizer.js';
import { RecordingTranscriber } from './recording-transcriber.js';
import { RecordingWriter } from './recording-writer.js';
import type { Recording } from './recordings.dto.js';
import { RecordingsRepository, type StoredRecording } from './recordings.repository.js';

type Step = 'transcription' | 'summary';
type Changes = Partial<StoredRecording>;

const MAX_ATTEMPTS = 5;

export const processRecordingJob = new Job<{ recordingId: string }>(
  'process_recording',
  MAX_ATTEMPTS,
);

/** Each step commits its result, so a job that runs again continues with the missing one. */
@Injectable()
export class RecordingProcessor {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly repository: RecordingsRepository,
    private readonly writer: RecordingWriter,
    private readonly transcriber: RecordingTranscriber,
    private readonly summarizer: MeetingSummarizer,
    private readonly usageService: UsageService,
  ) {}

  @OnJob(processRecordingJob)
  async processRecording(
    { recordingId }: { recordingId: string },
    context: JobContext,
  ): Promise<void> {
    await this.runMissingStep(recordingId, 'transcription', context);
    await this.runMissingStep(recordingId, 'summary', context);
  }

  private async runMissingStep(
    id: string,
    step: Step,
    { signal, isLastAttempt }: JobContext,
  ): Promise<void> {
    const [recording] = await this.repository.findByIds(this.database, [id]);
    if (recording?.state !== 'processing' || (step === 'transcription' && recording.transcript)) {
      return;
    }
    if (recording.deletedAt !== null || (step === 'summary' && !getCapabilities(this.config).ai)) {
      return this.endWithoutSummary(id, null);
    }
    try {
      await (step === 'transcription'
        ? this.transcribeRecording(recording, signal)
        : this.summarizeRecording(recording, signal));
    } catch (error) {
      // After a shutdown or an unexpected error the job runs again. A refusal waits for the user's Retry.
      const isRefusal = error instanceof ApiError && !signal.aborted;
      if (isRefusal || isLastAttempt) {
        await this.endWithoutSummary(id, getFailureReason(step, error));
      }
      if (!isRefusal) {
        throw error;
      }
    }
  }

  private async transcribeRecording(recording: Recording, signal: AbortSignal): Promise<void> {
    const transcript = await this.transcriber.transcribeRecording(recording, signal);
    // An empty transcript is no substitute for the audio, so it must not trigger the deletion.
    return transcript.length === 0
      ? this.endWithoutSummary(recording.id, 'no_speech')
      : this.updateRecording(recording.id, () => ({ transcript }));
  }

  private async summarizeRecording(recording: Recording, signal: AbortSignal): Promise<void> {
    const { id, ownerId, transcript } = recording;
    await this.updateRecording(id, async ({ summaryReservation }, transaction) => ({
      summaryReservation:
        summaryReservation ??
        (await this.usageService.reserveQuota(transaction, ownerId, 'aiRequests', 1)),
    }));
    const lines = (transcript ?? []).map(segment => segment.text);
    const result = await this.summarizer.summarizeTranscript(ownerId, lines, signal);
    await this.updateRecording(id, ({ title }) => ({
      state: 'ready',
      title: title || result.title,
      summary: result.summary,
      actionItems: result.actionItems.map(itemTitle => ({ id: randomUUID(), title: itemTitle })),
      summaryReservation: null,
    }));
  }

  private endWithoutSummary(
    id: string,
    failureReason: RecordingFailureReason | null,
  ): Promise<void> {
    return this.updateRecording(id, async ({ summaryReservation }, transaction) => {
      if (summaryReservation) {
        await this.usageService.refundQuota(transaction, summaryReservation);
      }
      return { state: failureReason ? 'failed' : 'ready', failureReason, summaryReservation: null };
    });
  }

  private updateRecording(
    id: string,
    getChanges: (
      recording: StoredRecording,
      transaction: Transaction,
    ) => Changes | Promise<Changes>,
  ): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const recording = await this.repository.lockById(transaction, id);
      if (recording?.state === 'processing') {
        const changes = await getChanges(recording, transaction);
        await this.writer.saveRecording(transaction, { ...recording, ...changes }, recording);
      }
    });
  }
}

/** Null if the user turned AI off or withdrew consent, which is their choice and no failure. */
function getFailureReason(step: Step, error: unknown): RecordingFailureReason | null {
  const code = error instanceof ApiError ? error.code : 'internal_error';
  if (code === 'ai_disabled' || code === 'ai_consent_required') {
    return null;
  }
  return code === 'tier_limit_reached' ? `${step}_limit_reached` : `${step}_failed`;
}
