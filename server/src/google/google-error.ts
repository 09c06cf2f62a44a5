import { z } from 'zod';
import { ApiError } from '../common/api-error.js';

type GoogleFailure =
  /** The user has to consent again. */
  | 'invalid_grant'
  /** The event or the sync token no longer exists. */
  | 'gone'
  /** The event was created or changed since it was read. */
  | 'conflict'
  /** Repeating the request cannot succeed. */
  | 'rejected'
  | 'transient';

const INVALID_GRANT_REASONS = ['invalid_grant', 'authError', 'insufficientPermissions'];
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'quotaExceeded'];
const FAILURE_BY_STATUS: Partial<Record<number, GoogleFailure>> = {
  400: 'rejected',
  403: 'rejected',
  404: 'gone',
  409: 'conflict',
  410: 'gone',
  412: 'conflict',
};

/** The OAuth endpoints and the Calendar API report the reason in different members. */
const reasonSchema = z.union([
  z.object({ error: z.string() }).transform(body => body.error),
  z
    .object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
    .transform(body => body.error.errors[0]?.reason ?? 'unknown'),
]);
const responseErrorSchema = z.object({
  response: z.object({ status: z.number(), data: reasonSchema.catch('unknown') }),
});

/** Reaches an API client as `google_unavailable`, whatever status Google answered with. */
export class GoogleError extends ApiError {
  constructor(
    readonly failure: GoogleFailure,
    detail: string,
  ) {
    super('google_unavailable', detail);
  }
}

export function isGoogleFailure(error: unknown, failure: GoogleFailure): boolean {
  return error instanceof GoogleError && error.failure === failure;
}

/** Replaces an error of Google's SDK, whose message can hold a URL with a token. */
export function throwGoogleError(error: unknown): never {
  const response = responseErrorSchema.safeParse(error).data?.response;
  if (!response) {
    throw new GoogleError('transient', 'The request to Google timed out or lost its connection');
  }
  const { status, data: reason } = response;
  throw new GoogleError(
    classifyResponse(status, reason),
    `Google answered with status ${status} and reason ${reason}`,
  );
}

function classifyResponse(status: number, reason: string): GoogleFailure {
  if (INVALID_GRANT_REASONS.includes(reason)) {
    return 'invalid_grant';
  }
  if (RATE_LIMIT_REASONS.includes(reason)) {
    return 'transient';
  }
  return FAILURE_BY_STATUS[status] ?? 'transient';
}
