import { Inject, Injectable } from '@nestjs/common';
import type { PageQuery } from '../common/pagination.js';
import { CONFIG, type Config } from '../config/config.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
import type { PurgedRecord } from '../records/tombstones.js';
import type { BookingLink } from './booking-links.dto.js';
import { getBookingLinkUrl } from './booking-urls.js';

/** `url` is not stored, so that it follows PUBLIC_URL. */
export type BookingLinkRow = Omit<BookingLink, 'url'>;

const LINK_COLUMNS = `
  id, owner_id AS "ownerId", slug, title, duration_min AS "durationMin",
  from_date AS "fromDate", to_date AS "toDate", day_start AS "dayStart", day_end AS "dayEnd",
  tz, weekdays, min_notice_min AS "minNoticeMin", buffer_min AS "bufferMin", active,
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

@Injectable()
export class BookingLinksRepository {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  async findByIds(database: Queryable, ids: string[]): Promise<BookingLink[]> {
    const rows = await database.query<BookingLinkRow>(
      `SELECT ${LINK_COLUMNS} FROM booking_links WHERE id = ANY($1)`,
      [ids],
    );
    return rows.map(row => this.addUrl(row));
  }

  async findPage(database: Queryable, ownerId: string, query: PageQuery): Promise<BookingLink[]> {
    const rows = await database.query<BookingLinkRow>(
      `SELECT ${LINK_COLUMNS} FROM booking_links
       WHERE owner_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [ownerId, query.cursor, query.limit + 1],
    );
    return rows.map(row => this.addUrl(row));
  }

  async findLiveBySlug(database: Queryable, slug: string): Promise<BookingLink | undefined> {
    const row = await database.queryOptional<BookingLinkRow>(
      `SELECT ${LINK_COLUMNS} FROM booking_links WHERE slug = $1 AND deleted_at IS NULL`,
      [slug],
    );
    return row && this.addUrl(row);
  }

  lockById(transaction: Transaction, id: string): Promise<Stored<BookingLinkRow> | undefined> {
    return transaction.queryOptional(
      `SELECT ${LINK_COLUMNS}, field_updated_at AS "fieldUpdatedAt" FROM booking_links WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  lockDeleted(transaction: Transaction, scope: PurgeScope): Promise<PurgedRecord[]> {
    return transaction.query(
      `SELECT id, owner_id AS "ownerId" FROM booking_links WHERE ${IS_IN_PURGE_SCOPE} FOR UPDATE`,
      [scope.deletedBefore, scope.ownerId],
    );
  }

  async saveLink(transaction: Transaction, link: Stored<BookingLinkRow>): Promise<BookingLink> {
    const row = await transaction.queryOne<BookingLinkRow>(
      `INSERT INTO booking_links (
         id, owner_id, slug, title, duration_min, from_date, to_date, day_start, day_end, tz, weekdays,
         min_notice_min, buffer_min, active, created_at, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
       ON CONFLICT (id) DO UPDATE SET
         title = $4, duration_min = $5, from_date = $6, to_date = $7, day_start = $8, day_end = $9,
         tz = $10, weekdays = $11, min_notice_min = $12, buffer_min = $13, active = $14,
         updated_at = $16, deleted_at = $17, field_updated_at = $18
       RETURNING ${LINK_COLUMNS}`,
      [
        link.id,
        link.ownerId,
        link.slug,
        link.title,
        link.durationMin,
        link.fromDate,
        link.toDate,
        link.dayStart,
        link.dayEnd,
        link.tz,
        link.weekdays,
        link.minNoticeMin,
        link.bufferMin,
        link.active,
        link.createdAt,
        link.updatedAt,
        link.deletedAt,
        link.fieldUpdatedAt,
      ],
    );
    return this.addUrl(row);
  }

  async deleteByIds(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.query('DELETE FROM booking_links WHERE id = ANY($1)', [ids]);
  }

  async deleteLinksAndBookings(transaction: Transaction, ownerId: string): Promise<void> {
    await transaction.query('DELETE FROM booking_links WHERE owner_id = $1', [ownerId]);
    await transaction.query('DELETE FROM bookings WHERE owner_id = $1', [ownerId]);
  }

  private addUrl(row: BookingLinkRow): BookingLink {
    return { ...row, url: getBookingLinkUrl(this.config.PUBLIC_URL, row.slug) };
  }
}
