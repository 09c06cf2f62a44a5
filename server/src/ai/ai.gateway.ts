import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { AI_REQUEST_TIMEOUT_MS } from '../domain/limits.js';
import { PendingAiRequestsService } from '../usage/pending-ai-requests.service.js';
import type { ChargeKey } from '../usage/transcription-charges.repository.js';
import { TranscriptionChargesService } from '../usage/transcription-charges.service.js';
import { AiConsentService, type ConsentScope, hasConsent } from './ai-consent.service.js';
import type { AiUseCase, OptionalContext } from './ai-use-case.js';
import { buildPrompt, type Prompt } from './build-prompt.js';
import { ChatAdapter } from './chat.adapter.js';
import { EmbeddingAdapter } from './embedding.adapter.js';
import { parseModelOutput } from './parse-model-output.js';
import { readDurationSec } from './read-duration.js';
import { appendTranscript, getChargedMinuteCount, type Transcript } from './transcript.js';
import { TranscriptionAdapter } from './transcription.adapter.js';

interface AiRequest<Input, Result> extends ConsentScope {
  useCase: AiUseCase<Input, Result>;
  input: Input;
  optionalContext?: OptionalContext[];
  signal: AbortSignal;
}

interface EmbeddingRequest extends ConsentScope {
  texts: string[];
  signal: AbortSignal;
}

interface TranscriptionRequest extends ChargeKey {
  /** The consecutive audio or video files of one recording. */
  files: Blob[];
  /** An ISO 639-1 code. Without it, the server detects the language. */
  language?: string;
  signal: AbortSignal;
}

const EMBEDDING_BATCH_SIZE = 16;
const MAX_ATTEMPTS = 2;
const MAX_CORRECTION_LENGTH = 300;

/** The only way to a model. It checks `aiEnabled` and consent before every call. Never call it inside a transaction. */
@Injectable()
export class AiGateway {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly consentService: AiConsentService,
    private readonly pendingRequestsService: PendingAiRequestsService,
    private readonly chargesService: TranscriptionChargesService,
    private readonly chatAdapter: ChatAdapter,
    private readonly embeddingAdapter: EmbeddingAdapter,
    private readonly transcriptionAdapter: TranscriptionAdapter,
  ) {}

  /** Runs one user action. It costs one AI request, which is refunded on failure or cancellation. */
  async generateResult<Input extends object, Result>(
    request: AiRequest<Input, Result>,
  ): Promise<Result> {
    await this.consentService.requireConsent(this.database, request);
    return this.pendingRequestsService.runCharged(request.userId, () =>
      this.generatePrepaidResult(request),
    );
  }

  /** Runs one step of a job that reserved its quota when it started. Invalid output is retried once. */
  async generatePrepaidResult<Input extends object, Result>(
    request: AiRequest<Input, Result>,
  ): Promise<Result> {
    const signal = addRequestTimeout(request.signal);
    let correction = '';
    for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
      const prompt = await this.buildConsentedPrompt(request);
      const content = await this.chatAdapter.requestCompletion(
        { ...prompt, systemMessage: prompt.systemMessage + correction },
        signal,
      );
      const output = parseModelOutput(content, request.useCase.resultSchema);
      if (output.isValid) {
        return output.result;
      }
      correction = `\nYour previous reply was invalid. ${output.errorMessage.slice(0, MAX_CORRECTION_LENGTH)}`;
    }
    throw new ApiError(
      'ai_unavailable',
      `The model returned invalid ${request.useCase.name} output ${MAX_ATTEMPTS} times`,
    );
  }

  /** Returns one vector of EMBEDDING_MODEL per text. It needs consent and costs no quota. */
  async embedTexts(request: EmbeddingRequest): Promise<number[][]> {
    const embeddings: number[][] = [];
    for (let index = 0; index < request.texts.length; index += EMBEDDING_BATCH_SIZE) {
      await this.consentService.requireConsent(this.database, request);
      const batch = request.texts.slice(index, index + EMBEDDING_BATCH_SIZE);
      embeddings.push(...(await this.embeddingAdapter.requestEmbeddings(batch, request.signal)));
    }
    return embeddings;
  }

  /** Costs the recording's minutes once per `idempotencyKey`. Failure or cancellation refunds them. */
  async transcribeAudio(request: TranscriptionRequest): Promise<Transcript> {
    try {
      return await this.chargeAndTranscribe(request);
    } catch (error) {
      await this.chargesService.setCharge(request, 0);
      throw error;
    }
  }

  /** For audio that is not stored, so that no job can resume it. It times out and is refunded like an AI request. */
  transcribeClip(request: Omit<TranscriptionRequest, 'idempotencyKey'>): Promise<Transcript> {
    const signal = addRequestTimeout(request.signal);
    return this.chargesService.runWithPendingKey(request.userId, key =>
      this.transcribeAudio({ ...request, ...key, signal }),
    );
  }

  private async chargeAndTranscribe(request: TranscriptionRequest): Promise<Transcript> {
    const { userId, files, language, signal } = request;
    const durationsSec = await Promise.all(files.map(readDurationSec));
    let transcript: Transcript = { durationSec: 0, segments: [] };
    for (const [index, file] of files.entries()) {
      await this.consentService.requireConsent(this.database, { userId, categories: ['audio'] });
      await this.chargesService.setCharge(request, getChargedMinuteCount(durationsSec));
      const fileTranscript = await this.transcriptionAdapter.requestTranscript(
        file,
        language,
        signal,
      );
      if (durationsSec[index] === undefined) {
        durationsSec[index] = fileTranscript.durationSec;
        await this.chargesService.setCharge(request, getChargedMinuteCount(durationsSec));
      }
      transcript = appendTranscript(transcript, {
        ...fileTranscript,
        durationSec: durationsSec[index],
      });
    }
    return transcript;
  }

  private async buildConsentedPrompt<Input extends object>(
    request: AiRequest<Input, unknown>,
  ): Promise<Prompt> {
    const user = await this.consentService.requireConsent(this.database, request);
    const optionalContext = (request.optionalContext ?? []).filter(context =>
      hasConsent(user, context.category),
    );
    return buildPrompt({ ...request, optionalContext }, user, this.config.AI_CONTEXT_TOKENS);
  }
}

function addRequestTimeout(signal: AbortSignal): AbortSignal {
  return AbortSignal.any([signal, AbortSignal.timeout(AI_REQUEST_TIMEOUT_MS)]);
}
