import { Injectable } from '@nestjs/common';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { getZonedDate } from '../common/zoned-time.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
import type { PurgedRecord } from '../records/tombstones.js';
import type { ZonedRange } from './event-times.js';
import type { Event, EventQuery } from './events.dto.js';

const TIME_FORMAT = `CASE WHEN is_all_day THEN 'YYYY-MM-DD' ELSE 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"' END`;

const EVENT_COLUMNS = `
  id, owner_id AS "ownerId", project_id AS "projectId", title,
  to_char(start_at AT TIME ZONE 'UTC', ${TIME_FORMAT}) AS "start",
  to_char(end_at AT TIME ZONE 'UTC', ${TIME_FORMAT}) AS "end",
  is_all_day AS "isAllDay", is_busy AS "isBusy", reminder_min AS "reminderMin", location, notes,
  source, external_id AS "externalId", is_read_only AS "isReadOnly",
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

/** SQL condition with the values of `buildRangeValues` as $1 to $5. Its second line lets the index apply. */
const IS_LIVE_IN_RANGE = `
  owner_id = $1 AND deleted_at IS NULL
  AND end_at >= least($2::timestamptz, $4::timestamptz) AND start_at <= greatest($3::timestamptz, $5::timestamptz)
  AND CASE WHEN is_all_day THEN end_at > $4 AND start_at <= $5
           ELSE (end_at > $2 OR start_at = $2) AND start_at < $3 END`;

function buildRangeValues(ownerId: string, { from, to, timeZone }: ZonedRange): string[] {
  const firstDate = getZonedDate(from, timeZone);
  const lastDate = getZonedDate(subMilliseconds(to, 1), timeZone);
  return [ownerId, ...[from, to, firstDate, lastDate].map(toTimestamp)];
}

/** A date becomes its midnight in UTC, whatever the time zone of the database session. */
function toTimestamp(instantOrDate: Date | string): string {
  return new Date(instantOrDate).toISOString();
}

@Injectable()
export class EventsRepository {
  findByIds(database: Queryable, ids: string[]): Promise<Event[]> {
    return database.query(`SELECT ${EVENT_COLUMNS} FROM events WHERE id = ANY($1)`, [ids]);
  }

  /** The events of `ownerId` that are not deleted and overlap `range`, busy or free. */
  findLiveInRange(database: Queryable, ownerId: string, range: ZonedRange): Promise<Event[]> {
    return database.query(
      `SELECT ${EVENT_COLUMNS} FROM events WHERE ${IS_LIVE_IN_RANGE} ORDER BY start_at, id`,
      buildRangeValues(ownerId, range),
    );
  }

  findPage(
    database: Queryable,
    ownerId: string,
    range: ZonedRange,
    query: EventQuery,
  ): Promise<Event[]> {
    return database.query(
      `SELECT ${EVENT_COLUMNS} FROM events
       WHERE ${IS_LIVE_IN_RANGE}
         AND ($6::uuid IS NULL OR project_id = $6)
         AND ($7::uuid IS NULL OR id > $7)
       ORDER BY id LIMIT $8`,
      [...buildRangeValues(ownerId, range), query.projectId, query.cursor, query.limit + 1],
    );
  }

  lockById(transaction: Transaction, id: string): Promise<Stored<Event> | undefined> {
    return transaction.queryOptional(
      `SELECT ${EVENT_COLUMNS}, field_updated_at AS "fieldUpdatedAt" FROM events WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  async saveEvent(transaction: Transaction, event: Stored<Event>): Promise<void> {
    await transaction.query(
      `INSERT INTO events (
         id, owner_id, project_id, title, start_at, end_at, is_all_day, is_busy, reminder_min, location,
         notes, source, external_id, is_read_only, created_at, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
       ON CONFLICT (id) DO UPDATE SET
         project_id = $3, title = $4, start_at = $5, end_at = $6, is_all_day = $7, is_busy = $8,
         reminder_min = $9, location = $10, notes = $11, source = $12, external_id = $13,
         is_read_only = $14, updated_at = $16, deleted_at = $17, field_updated_at = $18`,
      [
        event.id,
        event.ownerId,
        event.projectId,
        event.title,
        toTimestamp(event.start),
        toTimestamp(event.end),
        event.isAllDay,
        event.isBusy,
        event.reminderMin,
        event.location,
        event.notes,
        event.source,
        event.externalId,
        event.isReadOnly,
        event.createdAt,
        event.updatedAt,
        event.deletedAt,
        event.fieldUpdatedAt,
      ],
    );
  }

  clearProjects(
    transaction: Transaction,
    projectIds: string[],
  ): Promise<Pick<Event, 'id' | 'ownerId'>[]> {
    return transaction.query(
      'UPDATE events SET project_id = NULL WHERE project_id = ANY($1) RETURNING id, owner_id AS "ownerId"',
      [projectIds],
    );
  }

  deleteByIds(
    transaction: Transaction,
    ownerId: string,
    ids: string[],
  ): Promise<Pick<Event, 'id'>[]> {
    return transaction.query(
      'DELETE FROM events WHERE owner_id = $1 AND id = ANY($2) RETURNING id',
      [ownerId, ids],
    );
  }

  /** An owner's purge skips a deletion that Google has not received, or the next pull would undo it. */
  lockDeleted(transaction: Transaction, scope: PurgeScope): Promise<PurgedRecord[]> {
    return transaction.query(
      `SELECT id, owner_id AS "ownerId" FROM events WHERE ${IS_IN_PURGE_SCOPE} AND id NOT IN (
         SELECT event_id FROM google_event_links JOIN google_connections USING (user_id, subject)
         WHERE user_id = $2 AND jsonb_typeof(remote_fields) = 'object')
       FOR UPDATE`,
      [scope.deletedBefore, scope.ownerId],
    );
  }

  async purgeByIds(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.query('DELETE FROM events WHERE id = ANY($1)', [ids]);
  }
}
