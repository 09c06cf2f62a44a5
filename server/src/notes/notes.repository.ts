import { Injectable } from '@nestjs/common';
import type { SortOrder } from '../common/sort-order.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
import type { PurgedRecord } from '../records/tombstones.js';
import type { Note, NoteQuery } from './notes.dto.js';

export type StoredNote = Stored<Note> & { previousVersionIds: string[] };

const MAX_PREVIOUS_VERSION_COUNT = 50;

const NOTE_COLUMNS = `
  id, owner_id AS "ownerId", project_id AS "projectId", title, blocks, version_id AS "versionId",
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

/** SQL condition on `notes`: neither the note nor its project is deleted. */
export const IS_NOTE_LIVE = `(
  notes.deleted_at IS NULL
  AND NOT EXISTS (SELECT FROM projects WHERE projects.id = notes.project_id AND projects.deleted_at IS NOT NULL))`;

@Injectable()
export class NotesRepository {
  findByIds(database: Queryable, ids: string[]): Promise<Note[]> {
    return database.query(`SELECT ${NOTE_COLUMNS} FROM notes WHERE id = ANY($1)`, [ids]);
  }

  findLiveById(database: Queryable, id: string): Promise<Note | undefined> {
    return database.queryOptional(
      `SELECT ${NOTE_COLUMNS} FROM notes WHERE id = $1 AND ${IS_NOTE_LIVE}`,
      [id],
    );
  }

  findPage(
    database: Queryable,
    userId: string,
    shared: { projectIds: string[]; noteIds: string[] },
    query: NoteQuery,
    order: SortOrder<Note>,
  ): Promise<Note[]> {
    const buildSelect = (accessCondition: string): string => `
      SELECT * FROM notes
      WHERE ${accessCondition} AND ${IS_NOTE_LIVE}
        AND ($4::uuid IS NULL OR project_id = $4)
        AND ${order.buildCursorCondition(6)}
      ${order.buildOrderByClause()} LIMIT $5`;
    // With OR instead of UNION ALL, no index on owner_id could supply the order.
    return database.query(
      `SELECT ${NOTE_COLUMNS} FROM (
         (${buildSelect('owner_id = $1')})
         UNION ALL (${buildSelect('owner_id <> $1 AND (project_id = ANY($2) OR id = ANY($3))')})
       ) AS notes ${order.buildOrderByClause()} LIMIT $5`,
      [
        userId,
        shared.projectIds,
        shared.noteIds,
        query.projectId,
        query.limit + 1,
        ...order.parseCursor(query.cursor),
      ],
    );
  }

  /** Also blocks changes to the note's shares, which lock it FOR UPDATE. */
  lockById(transaction: Transaction, id: string): Promise<StoredNote | undefined> {
    return transaction.queryOptional(
      `SELECT ${NOTE_COLUMNS}, field_updated_at AS "fieldUpdatedAt", previous_version_ids AS "previousVersionIds"
       FROM notes WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  lockDeleted(transaction: Transaction, scope: PurgeScope): Promise<PurgedRecord[]> {
    return transaction.query(
      `SELECT id, owner_id AS "ownerId" FROM notes WHERE ${IS_IN_PURGE_SCOPE} FOR UPDATE`,
      [scope.deletedBefore, scope.ownerId],
    );
  }

  lockByProjectIds(transaction: Transaction, projectIds: string[]): Promise<PurgedRecord[]> {
    return transaction.query(
      'SELECT id, owner_id AS "ownerId" FROM notes WHERE project_id = ANY($1) FOR UPDATE',
      [projectIds],
    );
  }

  async saveNote(transaction: Transaction, note: Stored<Note>): Promise<void> {
    await transaction.query(
      `INSERT INTO notes (
         id, owner_id, project_id, title, blocks, version_id, created_at, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (id) DO UPDATE SET
         owner_id = $2, project_id = $3, title = $4, blocks = $5, version_id = $6,
         updated_at = $8, deleted_at = $9, field_updated_at = $10,
         previous_version_ids = (notes.version_id || notes.previous_version_ids)[:${MAX_PREVIOUS_VERSION_COUNT}]`,
      [
        note.id,
        note.ownerId,
        note.projectId,
        note.title,
        JSON.stringify(note.blocks),
        note.versionId,
        note.createdAt,
        note.updatedAt,
        note.deletedAt,
        note.fieldUpdatedAt,
      ],
    );
  }

  /** Records that the note contains `imageIds`, and returns those that it has contained before. */
  async recordImageIds(
    transaction: Transaction,
    noteId: string,
    imageIds: string[],
  ): Promise<string[]> {
    const addedImages = await transaction.query<{ id: string }>(
      `INSERT INTO note_images (note_id, media_id) SELECT $1::uuid, unnest($2::uuid[])
       ON CONFLICT DO NOTHING RETURNING media_id AS id`,
      [noteId, imageIds],
    );
    const addedIds = new Set(addedImages.map(image => image.id));
    return imageIds.filter(id => !addedIds.has(id));
  }

  async deleteByIds(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.query('DELETE FROM notes WHERE id = ANY($1)', [ids]);
  }
}
