import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import {
  listMediaIds,
  listTranscribableSegments,
  type RecordingFailureReason,
} from '../domain/recordings.js';
import { Job, type JobContext, OnJob } from '../jobs/job.js';
import { runCancellable } from '../jobs/run-cancellable.js';
import { getCapabilities } from '../status/get-capabilities.js';
import { UsageService } from '../usage/usage.service.js';
import { MeetingSummarizer } from './meeting-summarizer.js';
import { RecordingTranscriber } from './recording-transcriber.js';
import { RecordingWriter } from './recording-writer.js';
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
    const initialRecording = await this.repository.findStoredById(this.database, recordingId);
    await this.runStep(initialRecording, 'transcription', context);
    const recording = await this.repository.findStoredById(this.database, recordingId);
    if (recording?.state === 'ready') {
      // Cancel can arrive after the model has answered, or while a dead worker holds the job.
      await this.transcriber.refundUntranscribedAudio(recording);
    } else if (recording?.processingId === initialRecording?.processingId) {
      await this.runStep(recording, 'summary', context);
    }
  }

  private async runStep(
    recording: StoredRecording | undefined,
    step: Step,
    context: JobContext,
  ): Promise<void> {
    if (recording?.state !== 'processing') {
      return;
    }
    try {
      await runCancellable(
        context.signal,
        async () => !(await this.repository.isProcessing(this.database, recording)),
        signal =>
          step === 'transcription'
            ? this.transcribeRecording(recording, signal)
            : this.summarizeRecording(recording, signal),
      );
    } catch (error) {
      // After a shutdown or an unexpected error the job runs again. A refusal waits for the user's Retry.
      const isRefusal = error instanceof ApiError && !context.signal.aborted;
      if (isRefusal || context.isLastAttempt) {
        await this.endWithoutSummary(recording, getFailureReason(step, error));
      }
      if (!isRefusal) {
        throw error;
      }
    }
  }

  private async transcribeRecording(
    recording: StoredRecording,
    signal: AbortSignal,
  ): Promise<void> {
    const pendingMediaIds = await this.repository.findPendingMediaIds(this.database, recording);
    const mediaIds = listMediaIds(listTranscribableSegments(recording, pendingMediaIds));
    if (recording.transcript !== null && mediaIds.length === 0) {
      return;
    }
    const transcript = await this.transcriber.extendTranscript(recording, mediaIds, signal);
    // An empty transcript is no substitute for the audio, so it must not trigger the deletion.
    if (transcript.length === 0) {
      return this.endWithoutSummary(recording, 'no_speech');
    }
    await this.updateUnlessCancelled(recording, () => ({
      transcript,
      partialTranscriptMediaIds: [...(recording.partialTranscriptMediaIds ?? []), ...mediaIds],
      summary: null,
    }));
  }

  private async summarizeRecording(recording: StoredRecording, signal: AbortSignal): Promise<void> {
    if (!getCapabilities(this.config).ai) {
      return this.endWithoutSummary(recording, null);
    }
    const { ownerId, transcript } = recording;
    await this.updateUnlessCancelled(recording, async ({ summaryReservation }, transaction) => ({
      summaryReservation:
        summaryReservation ??
        (await this.usageService.reserveQuota(transaction, ownerId, 'aiRequests', 1)),
    }));
    const lines = (transcript ?? []).map(segment => segment.text);
    const result = await this.summarizer.summarizeTranscript(ownerId, lines, signal);
    await this.updateUnlessCancelled(recording, ({ title, actionItems }) => ({
      state: 'ready',
      title: title || result.title,
      summary: result.summary,
      // An item from the summary of a partial transcript keeps its id, which its task may have taken.
      actionItems: result.actionItems.map(itemTitle => ({
        id: actionItems.find(item => item.title === itemTitle)?.id ?? randomUUID(),
        title: itemTitle,
      })),
      summaryReservation: null,
    }));
  }

  private endWithoutSummary(
    recording: StoredRecording,
    failureReason: RecordingFailureReason | null,
  ): Promise<void> {
    return this.updateUnlessCancelled(recording, (lockedRecording, transaction) =>
      this.writer.endProcessing(transaction, lockedRecording, failureReason),
    );
  }

  private updateUnlessCancelled(
    { id, processingId }: StoredRecording,
    getChanges: (
      lockedRecording: StoredRecording,
      transaction: Transaction,
    ) => Changes | Promise<Changes>,
  ): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const recording = await this.repository.lockById(transaction, id);
      if (recording?.state === 'processing' && recording.processingId === processingId) {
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
