import { Inject, Injectable } from '@nestjs/common';
import { fileTypeFromBlob } from 'file-type';
import got from 'got';
import { z } from 'zod';
import { ApiError } from '../common/api-error.js';
import { sanitizeText } from '../common/text.js';
import { CONFIG, type Config } from '../config/config.js';
import { createUpstreamError } from './create-upstream-error.js';
import type { Transcript } from './transcript.js';

const TRANSCRIPTION_TIMEOUT_MS = 30 * 60_000;
/** Rejects the answer of a server that counts in another unit. */
const MAX_DURATION_SEC = 100 * 3600;

const secondsSchema = z.coerce.number().min(0).max(MAX_DURATION_SEC);
const spokenTextSchema = z.string().overwrite(sanitizeText).trim();
const responseSchema = z.object({
  text: spokenTextSchema,
  duration: secondsSchema.nullish(),
  segments: z
    .array(z.object({ start: secondsSchema, end: secondsSchema, text: spokenTextSchema }))
    .nullish(),
});

/** Speech-to-text of an OpenAI-compatible server. Only AiGateway uses it. */
@Injectable()
export class TranscriptionAdapter {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  async requestTranscript(
    file: Blob,
    language: string | undefined,
    signal: AbortSignal,
  ): Promise<Transcript> {
    const {
      AI_BASE_URL,
      AI_API_KEY,
      TRANSCRIPTION_BASE_URL = AI_BASE_URL,
      TRANSCRIPTION_MODEL,
    } = this.config;
    if (!TRANSCRIPTION_BASE_URL || !TRANSCRIPTION_MODEL) {
      throw new ApiError('ai_unavailable', 'TRANSCRIPTION_MODEL or its base URL is not set');
    }
    const body = await buildRequestBody(file, TRANSCRIPTION_MODEL, language);
    try {
      // The OpenAI SDK uses Node's fetch, whose 300 s header timeout a long recording exceeds.
      const response = await got
        .post(`${TRANSCRIPTION_BASE_URL}/audio/transcriptions`, {
          body,
          headers: { authorization: AI_API_KEY && `Bearer ${AI_API_KEY}` },
          timeout: { request: TRANSCRIPTION_TIMEOUT_MS },
          signal,
        })
        .json();
      return parseTranscript(response);
    } catch (error) {
      throw createUpstreamError(error);
    }
  }
}

async function buildRequestBody(
  file: Blob,
  model: string,
  language: string | undefined,
): Promise<FormData> {
  const body = new FormData();
  // Some servers choose the decoder by the extension. The user's file name is not sent.
  body.set('file', file, `audio.${(await fileTypeFromBlob(file))?.ext ?? 'bin'}`);
  body.set('model', model);
  body.set('response_format', 'verbose_json');
  if (language) {
    body.set('language', language);
  }
  return body;
}

function parseTranscript(response: unknown): Transcript {
  const { text, duration, segments } = responseSchema.parse(response);
  const durationSec = duration ?? segments?.at(-1)?.end ?? 0;
  const timedSegments = segments?.length ? segments : [{ start: 0, end: durationSec, text }];
  return {
    durationSec,
    segments: timedSegments
      .filter(segment => segment.text !== '')
      .map(segment => ({ startSec: segment.start, endSec: segment.end, text: segment.text })),
  };
}
