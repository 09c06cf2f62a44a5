import { Injectable } from '@nestjs/common';
import type { PageQuery } from '../common/pagination.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { PurgeScope } from '../records/purge-scope.js';
import type { PurgedRecord } from '../records/tombstones.js';
import type { Booking } from './bookings.dto.js';

/** A booking with the columns that never leave the server. */
export interface StoredBooking extends Booking {
  guestLanguageTag: string;
  guestTz: string;
  guestToken: string;
  notifiedStart: string | null;
  notifiedEnd: string | null;
  /** Increases with every change. */
  revision: number;
}

type NewBooking = Omit<Booking, 'id' | 'cancelledAt' | 'createdAt' | 'updatedAt'> &
  Pick<StoredBooking, 'guestLanguageTag' | 'guestTz' | 'guestToken'>;

const BOOKING_COLUMNS = `
  id, owner_id AS "ownerId", link_id AS "linkId", event_id AS "eventId", title,
  start_at AS "start", end_at AS "end", guest_name AS "guestName", guest_contact AS "guestContact",
  cancelled_at AS "cancelledAt", created_at AS "createdAt", updated_at AS "updatedAt"`;

const STORED_COLUMNS = `${BOOKING_COLUMNS},
  guest_language_tag AS "guestLanguageTag", guest_tz AS "guestTz", guest_token AS "guestToken",
  notified_start_at AS "notifiedStart", notified_end_at AS "notifiedEnd", revision`;

@Injectable()
export class BookingsRepository {
  findByIds(database: Queryable, ids: string[]): Promise<Booking[]> {
    return database.query(`SELECT ${BOOKING_COLUMNS} FROM bookings WHERE id = ANY($1)`, [ids]);
  }

  findPage(database: Queryable, ownerId: string, query: PageQuery): Promise<Booking[]> {
    return database.query(
      `SELECT ${BOOKING_COLUMNS} FROM bookings
       WHERE owner_id = $1 AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3`,
      [ownerId, query.cursor, query.limit + 1],
    );
  }

  findStoredById(database: Queryable, id: string): Promise<StoredBooking | undefined> {
    return database.queryOptional(`SELECT ${STORED_COLUMNS} FROM bookings WHERE id = $1`, [id]);
  }

  findByGuestToken(database: Queryable, guestToken: string): Promise<StoredBooking | undefined> {
    return database.queryOptional(`SELECT ${STORED_COLUMNS} FROM bookings WHERE guest_token = $1`, [
      guestToken,
    ]);
  }

  lockById(transaction: Transaction, id: string): Promise<StoredBooking | undefined> {
    return transaction.queryOptional(
      `SELECT ${STORED_COLUMNS} FROM bookings WHERE id = $1 FOR UPDATE`,
      [id],
    );
  }

  lockByEventId(transaction: Transaction, eventId: string): Promise<StoredBooking | undefined> {
    return transaction.queryOptional(
      `SELECT ${STORED_COLUMNS} FROM bookings WHERE event_id = $1 FOR UPDATE`,
      [eventId],
    );
  }

  insertBooking(transaction: Transaction, booking: NewBooking): Promise<StoredBooking> {
    return transaction.queryOne(
      `INSERT INTO bookings (
         owner_id, link_id, event_id, title, start_at, end_at,
         guest_name, guest_contact, guest_language_tag, guest_tz, guest_token)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
       RETURNING ${STORED_COLUMNS}`,
      [
        booking.ownerId,
        booking.linkId,
        booking.eventId,
        booking.title,
        booking.start,
        booking.end,
        booking.guestName,
        booking.guestContact,
        booking.guestLanguageTag,
        booking.guestTz,
        booking.guestToken,
      ],
    );
  }

  updateBooking(transaction: Transaction, booking: Booking): Promise<Booking> {
    return transaction.queryOne(
      `UPDATE bookings SET
         event_id = $2, start_at = $3, end_at = $4, cancelled_at = $5, revision = revision + 1, updated_at = now()
       WHERE id = $1 RETURNING ${BOOKING_COLUMNS}`,
      [booking.id, booking.eventId, booking.start, booking.end, booking.cancelledAt],
    );
  }

  async recordNotification(
    database: Queryable,
    id: string,
    { start, end }: { start: string | null; end: string | null },
  ): Promise<void> {
    await database.query(
      'UPDATE bookings SET notified_start_at = $2, notified_end_at = $3 WHERE id = $1',
      [id, start, end],
    );
  }

  clearLinks(
    transaction: Transaction,
    linkIds: string[],
  ): Promise<Pick<Booking, 'id' | 'ownerId'>[]> {
    return transaction.query(
      'UPDATE bookings SET link_id = NULL WHERE link_id = ANY($1) RETURNING id, owner_id AS "ownerId"',
      [linkIds],
    );
  }

  clearEvents(
    transaction: Transaction,
    eventIds: string[],
  ): Promise<Pick<Booking, 'id' | 'ownerId'>[]> {
    return transaction.query(
      'UPDATE bookings SET event_id = NULL WHERE event_id = ANY($1) RETURNING id, owner_id AS "ownerId"',
      [eventIds],
    );
  }

  purgeEndedWithoutLink(transaction: Transaction, scope: PurgeScope): Promise<PurgedRecord[]> {
    return transaction.query(
      `DELETE FROM bookings WHERE link_id IS NULL AND end_at < now() AND ($1::uuid IS NULL OR owner_id = $1)
       RETURNING id, owner_id AS "ownerId"`,
      [scope.ownerId],
    );
  }
}
