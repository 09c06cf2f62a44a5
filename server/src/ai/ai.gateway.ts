import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { AI_REQUEST_TIMEOUT_MS } from '../domain/limits.js';
import { UsageService } from '../usage/usage.service.js';
import { AiConsentService, type ConsentScope, hasConsent } from './ai-consent.service.js';
import type { AiUseCase, OptionalContext } from './ai-use-case.js';
import { buildPrompt, type Prompt } from './build-prompt.js';
import { ChatAdapter } from './chat.adapter.js';
import { parseModelOutput } from './parse-model-output.js';

export interface AiRequest<Input, Result> extends ConsentScope {
  useCase: AiUseCase<Input, Result>;
  input: Input;
  optionalContext?: OptionalContext[];
  signal: AbortSignal;
}

const MAX_ATTEMPTS = 2;
const MAX_CORRECTION_LENGTH = 300;

/** The only way to a model. It checks `aiEnabled` and consent before every call. Never call it inside a transaction. */
@Injectable()
export class AiGateway {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly consentService: AiConsentService,
    private readonly usageService: UsageService,
    private readonly chatAdapter: ChatAdapter,
  ) {}

  /** Runs one user action. It costs one AI request, which is refunded on failure or cancellation. */
  async generateResult<Input extends object, Result>(
    request: AiRequest<Input, Result>,
  ): Promise<Result> {
    await this.consentService.requireConsent(this.database, request);
    const reservation = await this.database.runTransaction(transaction =>
      this.usageService.reserveQuota(transaction, request.userId, 'aiRequests', 1),
    );
    try {
      return await this.generatePrepaidResult(request);
    } catch (error) {
      await this.database.runTransaction(transaction =>
        this.usageService.refundQuota(transaction, reservation),
      );
      throw error;
    }
  }

  /** Runs one step of a job that reserved its quota when it started. Invalid output is retried once. */
  async generatePrepaidResult<Input extends object, Result>(
    request: AiRequest<Input, Result>,
  ): Promise<Result> {
    const signal = AbortSignal.any([request.signal, AbortSignal.timeout(AI_REQUEST_TIMEOUT_MS)]);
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
      correction = `\nYour previous reply was invalid. ${output.problem.slice(0, MAX_CORRECTION_LENGTH)}`;
    }
    throw new ApiError(
      'ai_unavailable',
      `The model returned invalid ${request.useCase.name} output ${MAX_ATTEMPTS} times`,
    );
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
