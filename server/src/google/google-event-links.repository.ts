import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { GoogleGrant } from './google-connections.repository.js';
import type { SyncedFields } from './synced-fields.js';

/** Ties a local event to its copy in one Google account. */
export interface EventLink {
  eventId: string;
  remoteId: string;
  etag: string | null;
  /** The copy as last seen, which is the base of the three-way merge. Null while Google has no live copy. */
  remoteFields: SyncedFields | null;
  /** A write that was sent and not yet answered. Null `fields` mean a deletion. */
  unconfirmedWrite: { fields: SyncedFields | null } | null;
}

export type SavedEventLink = EventLink & { savedAt: string };

const SELECT_LINKS = `
  SELECT event_id AS "eventId", remote_id AS "remoteId", etag, remote_fields AS "remoteFields",
         unconfirmed_write AS "unconfirmedWrite", saved_at AS "savedAt"
  FROM google_event_links WHERE user_id = $1 AND subject = $2`;

@Injectable()
export class GoogleEventLinksRepository {
  findAll(database: Queryable, { userId, subject }: GoogleGrant): Promise<SavedEventLink[]> {
    return database.query(SELECT_LINKS, [userId, subject]);
  }

  findByEventId(
    database: Queryable,
    { userId, subject }: GoogleGrant,
    eventId: string,
  ): Promise<SavedEventLink | undefined> {
    return database.queryOptional(`${SELECT_LINKS} AND event_id = $3`, [userId, subject, eventId]);
  }

  findByRemoteIds(
    database: Queryable,
    { userId, subject }: GoogleGrant,
    remoteIds: string[],
  ): Promise<SavedEventLink[]> {
    return database.query(`${SELECT_LINKS} AND remote_id = ANY($3)`, [userId, subject, remoteIds]);
  }

  /** The one-day margin includes today's all-day events in every time zone. */
  findUnlinkedUpcomingEvents(
    database: Queryable,
    { userId, subject }: GoogleGrant,
  ): Promise<{ eventId: string }[]> {
    return database.query(
      `SELECT id AS "eventId" FROM events
       WHERE owner_id = $1 AND deleted_at IS NULL AND end_at > now() - interval '1 day'
         AND NOT EXISTS (SELECT FROM google_event_links WHERE event_id = events.id AND subject = $2)`,
      [userId, subject],
    );
  }

  async saveLink(transaction: Transaction, grant: GoogleGrant, link: EventLink): Promise<void> {
    await transaction.query(
      `INSERT INTO google_event_links (user_id, subject, event_id, remote_id, etag, remote_fields, unconfirmed_write)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (event_id, subject) DO UPDATE SET
         remote_id = $4, etag = $5, remote_fields = $6, unconfirmed_write = $7, saved_at = excluded.saved_at`,
      [
        grant.userId,
        grant.subject,
        link.eventId,
        link.remoteId,
        link.etag,
        link.remoteFields,
        link.unconfirmedWrite,
      ],
    );
  }

  /** Turns the user's remaining synced events into plain local ones, and returns them. */
  detachEvents(transaction: Transaction, userId: string): Promise<{ id: string }[]> {
    return transaction.query(
      `UPDATE events SET source = 'local', external_id = NULL, is_read_only = false
       WHERE owner_id = $1 AND external_id IS NOT NULL RETURNING id`,
      [userId],
    );
  }
}
