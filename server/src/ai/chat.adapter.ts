import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import type { Prompt } from './build-prompt.js';
import { createOpenAiClient } from './create-openai-client.js';
import { createUpstreamError } from './create-upstream-error.js';

/** Chat completions of an OpenAI-compatible server. Only AiGateway uses it. */
@Injectable()
export class ChatAdapter {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  /** Returns the reply's text, which is empty if the model ran out of tokens. */
  async requestCompletion(prompt: Prompt, signal: AbortSignal): Promise<string> {
    const { AI_BASE_URL, AI_API_KEY, AI_MODEL } = this.config;
    if (!AI_BASE_URL || !AI_MODEL) {
      throw new ApiError('ai_unavailable', 'AI_BASE_URL is not set');
    }
    try {
      const completion = await createOpenAiClient(AI_BASE_URL, AI_API_KEY).chat.completions.create(
        {
          model: AI_MODEL,
          messages: [
            { role: 'system', content: prompt.systemMessage },
            { role: 'user', content: prompt.userMessage },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: prompt.name, strict: true, schema: prompt.jsonSchema },
          },
        },
        { signal },
      );
      const [choice] = completion.choices;
      return choice?.finish_reason === 'length' ? '' : (choice?.message.content ?? '');
    } catch (error) {
      throw createUpstreamError(error);
    }
  }
}
