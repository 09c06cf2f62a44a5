import OpenAI from 'openai';
import { AI_REQUEST_TIMEOUT_MS } from '../domain/limits.js';

/** `baseUrl` is mandatory because the SDK would otherwise fall back to its vendor's host. */
export function createOpenAiClient(baseUrl: string, apiKey: string | undefined): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    // The SDK requires a key; servers without authentication ignore it.
    apiKey: apiKey ?? 'none',
    organization: null,
    project: null,
    maxRetries: 0,
    timeout: AI_REQUEST_TIMEOUT_MS,
    logLevel: 'off',
  });
}
