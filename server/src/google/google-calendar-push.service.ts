import { randomBytes } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import { OnDomainEvent } from '../common/domain-events.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { EventSavedEvent } from '../events/events.events.js';
import { EventsRepository } from '../events/events.repository.js';
import { OnJob } from '../jobs/job.js';
import {
  buildTombstone,
  type GoogleCalendarAdapter,
  type RemoteEvent,
} from './google-calendar.adapter.js';
import { GoogleCalendarGateway } from './google-calendar.gateway.js';
import { GoogleConnectionsRepository, type GoogleGrant } from './google-connections.repository.js';
import { GoogleError, isGoogleFailure } from './google-error.js';
import { type EventLink, GoogleEventLinksRepository } from './google-event-links.repository.js';
import { GoogleEventMerger, isPossiblyStale } from './google-event.merger.js';
import { enqueueEventSync, type EventSyncPayload, syncEventJob } from './google.jobs.js';
import { buildRemoteBody, parseRemoteEvent } from './remote-event-mapping.js';
import {
  hasUnpushedChanges,
  listChangedFields,
  type SyncedFields,
  toSyncedFields,
} from './synced-fields.js';

const EVENT_SYNC_TIMEOUT_MS = 30_000;

interface RemoteWrite {
  link: EventLink;
  /** Null for a deletion. */
  fields: SyncedFields | null;
  /** The event to patch or delete. Undefined for an insert. */
  target: RemoteEvent | undefined;
}

@Injectable()
export class GoogleCalendarPushService {
  private readonly logger = new Logger(GoogleCalendarPushService.name);

  constructor(
    private readonly database: Database,
    private readonly connectionsRepository: GoogleConnectionsRepository,
    private readonly linksRepository: GoogleEventLinksRepository,
    private readonly eventsRepository: EventsRepository,
    private readonly gateway: GoogleCalendarGateway,
    private readonly merger: GoogleEventMerger,
  ) {}

  @OnDomainEvent(EventSavedEvent)
  async enqueuePush(transaction: Transaction, { event, origin }: EventSavedEvent): Promise<void> {
    if (
      origin === 'user' &&
      (await this.connectionsRepository.findGrant(transaction, event.ownerId))
    ) {
      await enqueueEventSync(transaction, { userId: event.ownerId, eventId: event.id });
    }
  }

  /** After a 409, a 412 or a transient failure the job is retried, and starts again with a fresh read. */
  @OnJob(syncEventJob)
  async runEventSync({ userId, eventId }: EventSyncPayload): Promise<void> {
    try {
      await this.gateway.runIfConnected(userId, EVENT_SYNC_TIMEOUT_MS, (calendar, grant) =>
        this.syncEvent(calendar, grant, eventId),
      );
    } catch (error) {
      if (!isGoogleFailure(error, 'rejected')) {
        throw error;
      }
      this.logger.warn(`Event ${eventId} stays unpushed until the next full pull. ${error}`);
    }
  }

  /** Reads the event at Google, merges it, and writes what still differs. */
  private async syncEvent(
    calendar: GoogleCalendarAdapter,
    grant: GoogleGrant,
    eventId: string,
  ): Promise<void> {
    const link = await this.linksRepository.findByEventId(this.database, grant, eventId);
    const remoteEvent = link && (await calendar.findEvent(link.remoteId));
    const write = await this.gateway.runGrantTransaction(grant, async transaction => {
      if (link) {
        await this.mergeFetchedEvent(
          transaction,
          grant,
          eventId,
          remoteEvent ?? buildTombstone(link.remoteId),
        );
      }
      return this.prepareWrite(transaction, grant, eventId, link, remoteEvent);
    });
    if (!write) {
      return;
    }
    const response = await sendWrite(calendar, write);
    // With the response as its own base, a value that Google shortened does not replace the local one.
    const confirmedLink = {
      ...write.link,
      remoteFields: parseRemoteEvent(response),
      unconfirmedWrite: null,
    };
    await this.gateway.runGrantTransaction(grant, transaction =>
      this.merger.mergeRemoteEvent(transaction, grant, confirmedLink, response),
    );
  }

  private async mergeFetchedEvent(
    transaction: Transaction,
    grant: GoogleGrant,
    eventId: string,
    remoteEvent: RemoteEvent,
  ): Promise<void> {
    const link = await this.linksRepository.findByEventId(transaction, grant, eventId);
    if (!link) {
      return;
    }
    if (isPossiblyStale(remoteEvent, link, grant)) {
      throw new GoogleError(
        'conflict',
        `A pull changed event ${eventId} while it was being fetched`,
      );
    }
    await this.merger.mergeRemoteEvent(transaction, grant, link, remoteEvent);
  }

  /** Stores the write in the link before it is sent, so that its echo is recognized even if the response is lost. */
  private async prepareWrite(
    transaction: Transaction,
    grant: GoogleGrant,
    eventId: string,
    previousLink: EventLink | undefined,
    remoteEvent: RemoteEvent | undefined,
  ): Promise<RemoteWrite | undefined> {
    const event = await this.eventsRepository.lockById(transaction, eventId);
    if (!event) {
      return undefined;
    }
    // A write to the master of a series would change every instance.
    const target = remoteEvent?.recurrence ? undefined : remoteEvent;
    // Repeating an insert under the same id cannot create a duplicate.
    const unconfirmedId =
      !remoteEvent && previousLink?.unconfirmedWrite ? previousLink.remoteId : undefined;
    const remoteFields = target ? parseRemoteEvent(target) : null;
    const fields = event.deletedAt ? null : toSyncedFields(event);
    const link = {
      eventId,
      remoteId: target?.id ?? unconfirmedId ?? randomBytes(16).toString('hex'),
      etag: target?.etag ?? null,
      remoteFields,
      unconfirmedWrite: hasUnpushedChanges(event, remoteFields) ? { fields } : null,
    };
    await this.linksRepository.saveLink(transaction, grant, link);
    return link.unconfirmedWrite ? { link, fields, target } : undefined;
  }
}

async function sendWrite(
  calendar: GoogleCalendarAdapter,
  { link, fields, target }: RemoteWrite,
): Promise<RemoteEvent> {
  if (!fields) {
    await calendar.deleteEvent({ id: link.remoteId, etag: link.etag });
    return buildTombstone(link.remoteId);
  }
  // A cancelled event usually keeps its fields, so restoring it also writes only what differs.
  const base = target && parseRemoteEvent({ ...target, status: 'confirmed' });
  const body = buildRemoteBody(fields, listChangedFields(fields, base), target);
  if (!target) {
    return calendar.insertEvent({ ...body, id: link.remoteId });
  }
  const isRestore = target.status === 'cancelled';
  return calendar.patchEvent(target, isRestore ? { ...body, status: 'confirmed' } : body);
}
