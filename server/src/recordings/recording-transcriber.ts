import { Injectable } from '@nestjs/common';
import { AiGateway } from '../ai/ai.gateway.js';
import { MediaService } from '../media/media.service.js';
import { listMediaIds } from './recording-writer.js';
import type { Recording } from './recordings.dto.js';

@Injectable()
export class RecordingTranscriber {
  constructor(
    private readonly mediaService: MediaService,
    private readonly aiGateway: AiGateway,
  ) {}

  async transcribeRecording(
    recording: Recording,
    signal: AbortSignal,
  ): Promise<NonNullable<Recording['transcript']>> {
    const files: Blob[] = [];
    for (const mediaId of listMediaIds(recording)) {
      files.push(new Blob([await this.mediaService.readFile(mediaId)]));
    }
    const { segments } = await this.aiGateway.transcribeAudio({
      userId: recording.ownerId,
      idempotencyKey: `recording:${recording.id}`,
      files,
      language: recording.language ?? undefined,
      signal,
    });
    return segments.map(({ startSec, text }) => ({ startSec: Math.floor(startSec), text }));
  }
}
