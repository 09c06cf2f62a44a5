import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/transaction.js';
import { EventsRepository } from '../events/events.repository.js';
import type { RemoteEvent, TimeWindow } from './google-calendar.adapter.js';
import type { GoogleGrant } from './google-connections.repository.js';
import { GoogleEventLinksRepository } from './google-event-links.repository.js';
import { GoogleEventMerger, isPossiblyStale } from './google-event.merger.js';
import { enqueueEventSync } from './google.jobs.js';
import { parseRemoteEvent } from './remote-event-mapping.js';
import { hasUnpushedChanges } from './synced-fields.js';

export interface Listing {
  remoteEvents: RemoteEvent[];
  window: TimeWindow;
  /** True for every event in `window`, false for the changes since a sync token. */
  isFull: boolean;
}

/** Applies the result of a pull. An event that a listing cannot resolve gets a job that fetches it alone. */
@Injectable()
export class GoogleListingImporter {
  constructor(
    private readonly linksRepository: GoogleEventLinksRepository,
    private readonly eventsRepository: EventsRepository,
    private readonly merger: GoogleEventMerger,
  ) {}

  async importListing(
    transaction: Transaction,
    grant: GoogleGrant,
    listing: Listing,
  ): Promise<void> {
    const unresolvedEvents = [
      ...(await this.mergeListedEvents(transaction, grant, listing)),
      ...(await this.findNewSeriesMasters(transaction, grant, listing)),
      ...(listing.isFull ? await this.findOutOfSyncEvents(transaction, grant, listing) : []),
    ];
    for (const { eventId } of unresolvedEvents) {
      await enqueueEventSync(transaction, { userId: grant.userId, eventId });
    }
  }

  /** Returns the events that it skipped because the listing may be older than their link. */
  private async mergeListedEvents(
    transaction: Transaction,
    grant: GoogleGrant,
    { remoteEvents, window }: Listing,
  ): Promise<{ eventId: string }[]> {
    const remoteIds = remoteEvents.map(remoteEvent => remoteEvent.id);
    const links = await this.linksRepository.findByRemoteIds(transaction, grant, remoteIds);
    const linksByRemoteId = new Map(links.map(link => [link.remoteId, link]));
    const skippedLinks = [];
    for (const remoteEvent of remoteEvents) {
      const link = linksByRemoteId.get(remoteEvent.id);
      if (!link) {
        const fields = parseRemoteEvent(remoteEvent);
        // An incremental listing ignores the window and can hold decades of one series.
        if (fields && fields.end > window.timeMin && fields.start < window.timeMax) {
          await this.merger.createLocalCopy(transaction, grant, remoteEvent, fields);
        }
      } else if (isPossiblyStale(remoteEvent, link, grant)) {
        skippedLinks.push(link);
      } else if (link.etag !== remoteEvent.etag) {
        await this.merger.mergeRemoteEvent(transaction, grant, link, remoteEvent);
      }
    }
    return skippedLinks;
  }

  /** A single event that was made to repeat is replaced by its instances and is not listed itself. */
  private findNewSeriesMasters(
    transaction: Transaction,
    grant: GoogleGrant,
    { remoteEvents }: Listing,
  ): Promise<{ eventId: string }[]> {
    const seriesIds = new Set(
      remoteEvents.flatMap(remoteEvent => remoteEvent.recurringEventId ?? []),
    );
    return this.linksRepository.findByRemoteIds(transaction, grant, [...seriesIds]);
  }

  /** Events that were never sent, that have unpushed changes, or that left the window by a move or a deletion. */
  private async findOutOfSyncEvents(
    transaction: Transaction,
    grant: GoogleGrant,
    { remoteEvents, window }: Listing,
  ): Promise<{ eventId: string }[]> {
    const listedIds = new Set(remoteEvents.map(remoteEvent => remoteEvent.id));
    const links = await this.linksRepository.findAll(transaction, grant);
    const events = await this.eventsRepository.findByIds(
      transaction,
      links.map(link => link.eventId),
    );
    const eventsById = new Map(events.map(event => [event.id, event]));
    const outOfSyncLinks = links.filter(({ eventId, remoteId, remoteFields }) => {
      const event = eventsById.get(eventId);
      const isUnlisted =
        remoteFields && remoteFields.end > window.timeMin && !listedIds.has(remoteId);
      return isUnlisted || (event && hasUnpushedChanges(event, remoteFields));
    });
    return [
      ...outOfSyncLinks,
      ...(await this.linksRepository.findUnlinkedUpcomingEvents(transaction, grant)),
    ];
  }
}
