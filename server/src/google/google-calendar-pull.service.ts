import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInDays } from 'date-fns/differenceInDays';
import { Database } from '../database/database.js';
import { OnJob, OnSchedule } from '../jobs/job.js';
import type { GoogleCalendarAdapter, RemoteEventList } from './google-calendar.adapter.js';
import { GoogleCalendarGateway } from './google-calendar.gateway.js';
import { GoogleConnectionsRepository, type GoogleGrant } from './google-connections.repository.js';
import { isGoogleFailure } from './google-error.js';
import { GoogleListingImporter, type Listing } from './google-listing.importer.js';
import { enqueuePull, pullCalendarJob, type PullPayload } from './google.jobs.js';

const INTERACTIVE_TIMEOUT_MS = 6000;
const BACKGROUND_TIMEOUT_MS = 120_000;
const WINDOW_PAST_DAYS = 90;
const WINDOW_FUTURE_DAYS = 400;
/** An unchanged event that enters the window is in no incremental listing, so full pulls repeat. */
const FULL_PULL_INTERVAL_DAYS = 7;
/** A quarter of the schedule's interval, as Google advises. */
const MAX_JITTER_SEC = 225;

@Injectable()
export class GoogleCalendarPullService {
  constructor(
    private readonly database: Database,
    private readonly repository: GoogleConnectionsRepository,
    private readonly gateway: GoogleCalendarGateway,
    private readonly importer: GoogleListingImporter,
  ) {}

  /**
   * Throws `google_unavailable` if Google fails or times out. A revoked grant counts as not
   * connected. Call it outside a transaction.
   */
  pullIfConnected(userId: string): Promise<void> {
    return this.gateway.runIfConnected(userId, INTERACTIVE_TIMEOUT_MS, (calendar, grant) =>
      this.pullEvents(calendar, grant, grant.syncToken),
    );
  }

  @OnJob(pullCalendarJob)
  pullInBackground({ userId }: PullPayload): Promise<void> {
    return this.gateway.runIfConnected(userId, BACKGROUND_TIMEOUT_MS, (calendar, grant) =>
      this.pullEvents(calendar, grant, isFullPullDue(grant) ? null : grant.syncToken),
    );
  }

  @OnSchedule('schedule_google_pulls', '*/15 * * * *')
  async schedulePulls(): Promise<void> {
    for (const { userId } of await this.repository.findConnectedUsers(this.database)) {
      await enqueuePull(this.database, userId, addSeconds(new Date(), randomInt(MAX_JITTER_SEC)));
    }
  }

  private async pullEvents(
    calendar: GoogleCalendarAdapter,
    grant: GoogleGrant,
    syncToken: string | null,
  ): Promise<void> {
    const listing = await fetchListing(calendar, syncToken);
    await this.gateway.runGrantTransaction(grant, async (transaction, currentGrant) => {
      const hasLaterPullCommitted = (currentGrant.lastSyncedAt ?? '') >= grant.readAt;
      if (hasLaterPullCommitted) {
        return;
      }
      await this.importer.importListing(transaction, grant, listing);
      await this.repository.saveSyncState(transaction, {
        ...currentGrant,
        syncToken: listing.syncToken,
        lastSyncedAt: grant.readAt,
        lastFullSyncAt: listing.isFull ? grant.readAt : currentGrant.lastFullSyncAt,
      });
      transaction.recordChange('googleConnection', grant.userId, [grant.userId]);
    });
  }
}

function isFullPullDue({ readAt, lastFullSyncAt }: GoogleGrant): boolean {
  return !lastFullSyncAt || differenceInDays(readAt, lastFullSyncAt) >= FULL_PULL_INTERVAL_DAYS;
}

/** Lists the changes since `syncToken`, or the whole window if there is no token or it has expired. */
async function fetchListing(
  calendar: GoogleCalendarAdapter,
  syncToken: string | null,
): Promise<Listing & RemoteEventList> {
  const window = {
    timeMin: addDays(new Date(), -WINDOW_PAST_DAYS).toISOString(),
    timeMax: addDays(new Date(), WINDOW_FUTURE_DAYS).toISOString(),
  };
  try {
    const eventList = await calendar.listEvents(syncToken ? { syncToken } : window);
    return { ...eventList, window, isFull: !syncToken };
  } catch (error) {
    if (syncToken && isGoogleFailure(error, 'gone')) {
      return fetchListing(calendar, null);
    }
    throw error;
  }
}
