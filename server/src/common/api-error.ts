export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_code: 400,
  unauthorized: 401,
  forbidden: 403,
  ai_disabled: 403,
  ai_consent_required: 403,
  ai_owner_consent_required: 403,
  email_confirmation_required: 403,
  google_access_denied: 403,
  not_found: 404,
  slot_unavailable: 409,
  invalid_state: 409,
  file_too_large: 413,
  body_too_large: 413,
  ai_input_too_large: 413,
  tier_limit_reached: 429,
  rate_limited: 429,
  internal_error: 500,
  ai_unavailable: 503,
  mail_unavailable: 503,
  google_unavailable: 503,
  storage_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** A refusal that is safe to show to the caller. `extensions` become members of the problem document. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly extensions: Record<string, string | number | boolean> = {},
  ) {
    super(detail);
  }

  get status(): number {
    return STATUS_BY_ERROR_CODE[this.code];
  }
}

/** The same error for a missing record and for another user's, so that ids cannot be probed. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'The record does not exist or is not accessible');
}

interface ValidationIssue {
  message: string;
  path?: readonly unknown[];
}

const MAX_REPORTED_ISSUE_COUNT = 5;

export function createValidationError(issues: readonly ValidationIssue[]): ApiError {
  const messages = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => `${issue.path?.join('.') || 'body'}: ${issue.message}`);
  return new ApiError('validation_failed', messages.join('; '));
}
