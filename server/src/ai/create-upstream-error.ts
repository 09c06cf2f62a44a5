import { HTTPError } from 'got';
import OpenAI from 'openai';
import { ApiError } from '../common/api-error.js';

/** Hides the upstream status and body, which can echo the prompt, from the app and the logs. */
export function createUpstreamError(error: unknown): ApiError {
  const status = getResponseStatus(error);
  return new ApiError(
    'ai_unavailable',
    status ? `The model server answered with status ${status}` : 'The model server did not answer',
  );
}

function getResponseStatus(error: unknown): number | undefined {
  if (error instanceof HTTPError) {
    return error.response.statusCode;
  }
  return error instanceof OpenAI.APIError ? error.status : undefined;
}
