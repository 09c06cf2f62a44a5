import { Inject, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { createOpenAiClient } from './create-openai-client.js';
import { createUpstreamError } from './create-upstream-error.js';

const embeddingsSchema = z.array(
  z.object({ index: z.int(), embedding: z.array(z.number()).min(1) }),
);

/** Embeddings of an OpenAI-compatible server. Only AiGateway uses it. */
@Injectable()
export class EmbeddingAdapter {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  /** Returns one vector per text, in the order of `texts`. */
  async requestEmbeddings(texts: string[], signal: AbortSignal): Promise<number[][]> {
    const {
      AI_BASE_URL,
      AI_API_KEY,
      EMBEDDING_BASE_URL = AI_BASE_URL,
      EMBEDDING_MODEL,
    } = this.config;
    if (!EMBEDDING_BASE_URL || !EMBEDDING_MODEL) {
      throw new ApiError('ai_unavailable', 'EMBEDDING_MODEL or its base URL is not set');
    }
    try {
      const { data } = await createOpenAiClient(EMBEDDING_BASE_URL, AI_API_KEY).embeddings.create(
        // By default the SDK decodes base64, which turns the floats of a self-hosted server into zeros.
        { model: EMBEDDING_MODEL, input: texts, encoding_format: 'float' },
        // The SDK never removes its abort listener, and a job's signal lives as long as the worker.
        { signal: AbortSignal.any([signal]) },
      );
      return embeddingsSchema
        .length(texts.length)
        .parse(data)
        .toSorted((left, right) => left.index - right.index)
        .map(item => item.embedding);
    } catch (error) {
      throw createUpstreamError(error);
    }
  }
}
