import type { Schemas } from './types';

type Problem = Schemas['Problem'];

export type ErrorCode =
  Problem['code'] | 'network_error' | 'timeout' | 'cancelled' | 'file_missing';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly problem?: Problem,
  ) {
    super(problem?.detail ?? `Request failed with code ${code}`);
  }
}

/** `body` is the body of an error response. A proxy's error page is not a problem document. */
export function createResponseError(body: unknown): ApiError {
  const isProblem = typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
  return isProblem
    ? new ApiError((body as Problem).code, body as Problem)
    : new ApiError('internal_error');
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}
