import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/transaction.js';
import type { Event } from '../events/events.dto.js';
import { EventsRepository } from '../events/events.repository.js';
import { EventsService } from '../events/events.service.js';
import type { Stored } from '../records/merge-fields.js';
import { buildDeleteWrite, buildWrite } from '../records/record-write.js';
import type { RemoteEvent } from './google-calendar.adapter.js';
import type { GoogleGrant } from './google-connections.repository.js';
import {
  type EventLink,
  GoogleEventLinksRepository,
  type SavedEventLink,
} from './google-event-links.repository.js';
import { isRemoteEventReadOnly, parseRemoteEvent } from './remote-event-mapping.js';
import { resolveRemoteChanges } from './resolve-remote-changes.js';
import { hasUnpushedChanges, type SyncedFields } from './synced-fields.js';

/** Whether `link` was saved while `remoteEvent` was being fetched, so that either could be the newer one. */
export function isPossiblyStale(
  remoteEvent: RemoteEvent,
  link: SavedEventLink,
  grant: GoogleGrant,
): boolean {
  return link.savedAt >= grant.readAt && link.etag !== remoteEvent.etag;
}

/** Applies the state of an event at Google to the local event and its link. The caller holds the grant's lock. */
@Injectable()
export class GoogleEventMerger {
  constructor(
    private readonly linksRepository: GoogleEventLinksRepository,
    private readonly eventsRepository: EventsRepository,
    private readonly eventsService: EventsService,
  ) {}

  async createLocalCopy(
    transaction: Transaction,
    grant: GoogleGrant,
    remoteEvent: RemoteEvent,
    remoteFields: SyncedFields,
  ): Promise<void> {
    const write = buildWrite(randomUUID(), {
      ...remoteFields,
      ...getServerFields(remoteEvent),
      source: 'google' as const,
      updatedAt: remoteEvent.updated ?? undefined,
    });
    await this.eventsService.importEvent(transaction, grant.userId, write);
    await this.linksRepository.saveLink(transaction, grant, {
      eventId: write.id,
      remoteId: remoteEvent.id,
      etag: remoteEvent.etag ?? null,
      remoteFields,
      unconfirmedWrite: null,
    });
  }

  async mergeRemoteEvent(
    transaction: Transaction,
    grant: GoogleGrant,
    link: EventLink,
    remoteEvent: RemoteEvent,
  ): Promise<void> {
    const event = await this.eventsRepository.lockById(transaction, link.eventId);
    if (!event) {
      return;
    }
    const remoteFields = parseRemoteEvent(remoteEvent);
    const etag = remoteEvent.etag ?? null;
    await this.linksRepository.saveLink(transaction, grant, { ...link, etag, remoteFields });
    if (!remoteFields) {
      await this.applyRemoteDeletion(transaction, event, link);
      return;
    }
    const { fields, updatedAt } = resolveRemoteChanges(
      event,
      link,
      remoteFields,
      remoteEvent.updated ?? grant.readAt,
    );
    const serverFields = getServerFields(remoteEvent);
    const hasChanges =
      Object.keys(fields).length > 0 ||
      serverFields.externalId !== event.externalId ||
      serverFields.isReadOnly !== event.isReadOnly;
    if (hasChanges) {
      const write = buildWrite(event.id, { ...fields, ...serverFields, updatedAt });
      await this.eventsService.importEvent(transaction, event.ownerId, write);
    }
    const isRestoredAtGoogle = !link.remoteFields && !link.unconfirmedWrite;
    if (event.deletedAt && isRestoredAtGoogle) {
      const write = buildWrite(event.id, { deletedAt: null });
      await this.eventsService.importEvent(transaction, event.ownerId, write);
    }
  }

  private async applyRemoteDeletion(
    transaction: Transaction,
    event: Stored<Event>,
    link: EventLink,
  ): Promise<void> {
    const isOwnDeletion = link.unconfirmedWrite?.fields === null;
    if (event.deletedAt || !link.remoteFields || isOwnDeletion) {
      return;
    }
    // What the user wrote in the app goes to Recently deleted, from where it can be restored.
    if (event.source === 'local' || hasUnpushedChanges(event, link.remoteFields)) {
      await this.eventsService.importEvent(transaction, event.ownerId, buildDeleteWrite(event.id));
    } else {
      await this.eventsService.removeEvents(transaction, event.ownerId, [event.id]);
    }
  }
}

function getServerFields(remoteEvent: RemoteEvent): Pick<Event, 'externalId' | 'isReadOnly'> {
  return { externalId: remoteEvent.id, isReadOnly: isRemoteEventReadOnly(remoteEvent) };
}
