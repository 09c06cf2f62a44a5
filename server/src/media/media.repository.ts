import { Injectable } from '@nestjs/common';
import type { PageQuery } from '../common/pagination.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import type { FileLocation } from './media-storage.js';
import type { Media } from './media.dto.js';

export type StoredMedia = Stored<Media> & { storageKey: string | null };

export interface ContributedFile extends FileLocation {
  id: string;
  bytes: number;
  referrerOwnerId: string;
}

const MEDIA_COLUMNS = `
  id, owner_id AS "ownerId", file_name AS "fileName", kind, bytes, mime, uploaded_at AS "uploadedAt",
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;
const STORED_MEDIA_COLUMNS = `${MEDIA_COLUMNS}, storage_key AS "storageKey", field_updated_at AS "fieldUpdatedAt"`;

const IS_UNREFERENCED = 'NOT EXISTS (SELECT 1 FROM media_references WHERE media_id = media.id)';

@Injectable()
export class MediaRepository {
  findByIds(database: Queryable, ids: string[]): Promise<Media[]> {
    return database.query(`SELECT ${MEDIA_COLUMNS} FROM media WHERE id = ANY($1)`, [ids]);
  }

  /**
   * The media that `userId` owns, or that a record in their change log references. With
   * `referrerOwnerId`, only that user's records count. A deleted note stays in its collaborators'
   * change logs so that it can be restored, but its images are for its owner alone.
   */
  findReadableByIds(
    database: Queryable,
    userId: string,
    ids: string[],
    referrerOwnerId?: string,
  ): Promise<Media[]> {
    return database.query(
      `SELECT ${MEDIA_COLUMNS} FROM media
       WHERE id = ANY($2) AND (owner_id = $1 OR EXISTS (
         SELECT 1 FROM media_references AS reference
         JOIN change_log USING (entity_id, entity_type)
         LEFT JOIN note_versions ON note_versions.id = entity_id
         LEFT JOIN notes ON notes.id = coalesce(note_versions.note_id, entity_id)
         LEFT JOIN projects ON projects.id = notes.project_id
         WHERE reference.media_id = media.id AND ($3::uuid IS NULL OR reference.owner_id = $3)
           AND change_log.user_id = $1 AND NOT change_log.is_removed
           AND (reference.owner_id = $1 OR (notes.deleted_at IS NULL AND projects.deleted_at IS NULL))
       )) AND EXISTS (SELECT 1 FROM users WHERE id = $1 AND deleted_at IS NULL)`,
      [userId, ids, referrerOwnerId],
    );
  }

  findUnreferencedByIds(database: Queryable, ids: string[]): Promise<Media[]> {
    return database.query(
      `SELECT ${MEDIA_COLUMNS} FROM media WHERE id = ANY($1) AND ${IS_UNREFERENCED}`,
      [ids],
    );
  }

  findPage(database: Queryable, ownerId: string, query: PageQuery): Promise<Media[]> {
    return database.query(
      `SELECT ${MEDIA_COLUMNS} FROM media
       WHERE owner_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [ownerId, query.cursor, query.limit + 1],
    );
  }

  findFileLocation(database: Queryable, id: string): Promise<FileLocation | undefined> {
    return database.queryOptional(
      'SELECT owner_id AS "ownerId", storage_key AS "storageKey" FROM media WHERE id = $1 AND storage_key IS NOT NULL',
      [id],
    );
  }

  async hasStorageKey(database: Queryable, storageKey: string): Promise<boolean> {
    const rows = await database.query('SELECT 1 FROM media WHERE storage_key = $1', [storageKey]);
    return rows.length > 0;
  }

  lockById(transaction: Transaction, id: string): Promise<StoredMedia | undefined> {
    return transaction.queryOptional(
      `SELECT ${STORED_MEDIA_COLUMNS} FROM media WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  /** Blocks uploads, deletions and purges of the media until the transaction ends. */
  async lockForShare(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.query('SELECT 1 FROM media WHERE id = ANY($1) ORDER BY id FOR SHARE', [ids]);
  }

  saveMedia(transaction: Transaction, media: StoredMedia): Promise<Media> {
    return transaction.queryOne(
      `INSERT INTO media (id, owner_id, file_name, kind, bytes, mime, storage_key, uploaded_at,
                          created_at, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
       ON CONFLICT (id) DO UPDATE SET
         file_name = $3, kind = $4, bytes = $5, mime = $6, storage_key = $7, uploaded_at = $8,
         updated_at = $10, deleted_at = $11, field_updated_at = $12, last_used_at = now()
       RETURNING ${MEDIA_COLUMNS}`,
      [
        media.id,
        media.ownerId,
        media.fileName,
        media.kind,
        media.bytes,
        media.mime,
        media.storageKey,
        media.uploadedAt,
        media.createdAt,
        media.updatedAt,
        media.deletedAt,
        media.fieldUpdatedAt,
      ],
    );
  }

  async updateLastUsedAt(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.query('UPDATE media SET last_used_at = now() WHERE id = ANY($1)', [ids]);
  }

  /** The uploaded media of `ownerId` that other users' records reference, each with one of those users. */
  findContributedFiles(database: Queryable, ownerId: string): Promise<ContributedFile[]> {
    return database.query(
      `SELECT DISTINCT ON (media.id) media.id, media.owner_id AS "ownerId", storage_key AS "storageKey",
              bytes, reference.owner_id AS "referrerOwnerId"
       FROM media
       JOIN media_references AS reference ON reference.media_id = media.id AND reference.owner_id <> $1
       JOIN users ON users.id = reference.owner_id AND users.deleted_at IS NULL
       WHERE media.owner_id = $1 AND storage_key IS NOT NULL`,
      [ownerId],
    );
  }

  /** Returns false if no media is stored at `source` any more. */
  async updateLocation(
    transaction: Transaction,
    source: FileLocation,
    target: FileLocation,
  ): Promise<boolean> {
    const rows = await transaction.query(
      'UPDATE media SET owner_id = $2, storage_key = $3 WHERE storage_key = $1 RETURNING id',
      [source.storageKey, target.ownerId, target.storageKey],
    );
    return rows.length > 0;
  }

  /** With `ownerId`, a reserved id stays: it takes no quota, and its upload may be in progress. */
  async deleteUnreferenced(
    transaction: Transaction,
    { usedBefore, ownerId }: { usedBefore?: Date; ownerId?: string },
  ): Promise<StoredMedia[]> {
    const candidates = await transaction.query<{ id: string }>(
      `SELECT id FROM media WHERE (last_used_at < $1 OR (owner_id = $2 AND uploaded_at IS NOT NULL))
       AND ${IS_UNREFERENCED} FOR UPDATE SKIP LOCKED`,
      [usedBefore, ownerId],
    );
    // A second statement sees the references that were committed before the locks were granted.
    return transaction.query(
      `DELETE FROM media WHERE id = ANY($1) AND ${IS_UNREFERENCED} RETURNING ${STORED_MEDIA_COLUMNS}`,
      [candidates.map(candidate => candidate.id)],
    );
  }
}
