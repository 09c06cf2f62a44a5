export const MAX_TITLE_LENGTH = 500;
export const MAX_NAME_LENGTH = 100;
/** Task notes, goals, capture text and agent instructions. */
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_ESTIMATE_MIN = 60_000;
/** Four weeks, the longest reminder offset that Google Calendar accepts. */
export const MAX_REMINDER_MIN = 40_320;
export const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_MUTATIONS_PER_PUSH = 200;
export const DELETED_RECORD_RETENTION_DAYS = 30;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_RESEND_INTERVAL_SEC = 60;
export const AI_REQUEST_TIMEOUT_MS = 120_000;
export const MAX_SUBSCRIPTION_CODE_LENGTH = 100;
export const BYTES_PER_MB = 1024 * 1024;
