import type { Queryable } from '../database/queryable.js';
import { Job } from '../jobs/job.js';

export interface PullPayload {
  userId: string;
}

export interface EventSyncPayload {
  userId: string;
  eventId: string;
}

/** Self-contained, because the job outlives the connection and possibly the account. */
export interface RevocationPayload {
  subject: string;
  encryptedTokens: string;
}

/** The next scheduled pull takes over from one that keeps failing. */
const MAX_PULL_ATTEMPTS = 6;

export const pullCalendarJob = new Job<PullPayload>('pull_google_calendar', MAX_PULL_ATTEMPTS);
export const syncEventJob = new Job<EventSyncPayload>('sync_google_event');
export const revokeGrantJob = new Job<RevocationPayload>('revoke_google_grant');

export function enqueuePull(database: Queryable, userId: string, runAt?: Date): Promise<void> {
  return pullCalendarJob.enqueue(database, { userId }, { jobKey: `google_pull:${userId}`, runAt });
}

export function enqueueEventSync(database: Queryable, payload: EventSyncPayload): Promise<void> {
  return syncEventJob.enqueue(database, payload, {
    jobKey: `google_event:${payload.eventId}`,
    // One user's writes run one at a time. Users share 256 queues, because each queue name slows job selection.
    queueName: `google_events:${payload.userId.slice(0, 2)}`,
  });
}
