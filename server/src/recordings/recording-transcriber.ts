import { Injectable } from '@nestjs/common';
import { AiGateway } from '../ai/ai.gateway.js';
import { hasCompleteTranscript } from '../domain/recordings.js';
import { MediaService } from '../media/media.service.js';
import type { ChargeKey } from '../usage/transcription-charges.repository.js';
import { TranscriptionChargesService } from '../usage/transcription-charges.service.js';
import type { Recording } from './recordings.dto.js';

/** The difference that is allowed between a segment's `durationSec` and the duration of its file. */
const DURATION_TOLERANCE_SEC = 0.5;

@Injectable()
export class RecordingTranscriber {
  constructor(
    private readonly mediaService: MediaService,
    private readonly aiGateway: AiGateway,
    private readonly chargesService: TranscriptionChargesService,
  ) {}

  /** Returns the recording's transcript, if it has one, merged with that of the segments `mediaIds`. */
  async extendTranscript(
    recording: Recording,
    mediaIds: string[],
    signal: AbortSignal,
  ): Promise<NonNullable<Recording['transcript']>> {
    const files: Blob[] = [];
    for (const mediaId of mediaIds) {
      files.push(new Blob([await this.mediaService.readFile(mediaId)]));
    }
    const { segments } = await this.aiGateway.transcribeAudio({
      ...getChargeKey(recording),
      files,
      language: recording.language ?? undefined,
      signal,
    });
    const newLines = segments.map(({ startSec, text }) => ({
      startSec: Math.floor(addSkippedDurations(recording, mediaIds, startSec)),
      text,
    }));
    return [...(recording.transcript ?? []), ...newLines].toSorted(
      (left, right) => left.startSec - right.startSec,
    );
  }

  async refundUntranscribedAudio(recording: Recording): Promise<void> {
    if (!hasCompleteTranscript(recording)) {
      await this.chargesService.setCharge(getChargeKey(recording), 0);
    }
  }
}

/** Each extension of a partial transcript has its own charge, so refunding it leaves the earlier ones. */
function getChargeKey({ id, ownerId, partialTranscriptMediaIds }: Recording): ChargeKey {
  const suffix = partialTranscriptMediaIds ? `:${partialTranscriptMediaIds.length}` : '';
  return { userId: ownerId, idempotencyKey: `recording:${id}${suffix}` };
}

/** Converts a position in the concatenated segments `mediaIds` to one in the whole recording. */
function addSkippedDurations(recording: Recording, mediaIds: string[], offsetSec: number): number {
  let positionSec = offsetSec;
  let segmentStartSec = 0;
  for (const { mediaId, durationSec } of recording.audioSegments) {
    if (!mediaIds.includes(mediaId) && segmentStartSec <= positionSec + DURATION_TOLERANCE_SEC) {
      positionSec += durationSec;
    }
    segmentStartSec += durationSec;
  }
  return positionSec;
}
