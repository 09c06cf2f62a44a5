import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
import type { KnowledgeItem, KnowledgeItemQuery } from './knowledge-items.dto.js';

export type StoredItem = Stored<KnowledgeItem>;

const ITEM_COLUMNS = `
  id, owner_id AS "ownerId", base_id AS "baseId", type, title, media_id AS "mediaId", url,
  note_id AS "noteId", index_status AS "indexStatus", index_reason AS "indexReason", mime,
  page_count AS "pageCount", duration_sec AS "durationSec",
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;
const SELECT_STORED_ITEMS = `SELECT ${ITEM_COLUMNS}, field_updated_at AS "fieldUpdatedAt" FROM knowledge_items`;

@Injectable()
export class KnowledgeItemsRepository {
  findByIds(database: Queryable, ids: string[]): Promise<KnowledgeItem[]> {
    return database.query(`SELECT ${ITEM_COLUMNS} FROM knowledge_items WHERE id = ANY($1)`, [ids]);
  }

  findLiveById(database: Queryable, id: string): Promise<KnowledgeItem | undefined> {
    return database.queryOptional(
      `SELECT ${ITEM_COLUMNS} FROM live_knowledge_items WHERE id = $1`,
      [id],
    );
  }

  findPage(
    database: Queryable,
    userId: string,
    query: KnowledgeItemQuery,
  ): Promise<KnowledgeItem[]> {
    return database.query(
      `SELECT ${ITEM_COLUMNS} FROM live_knowledge_items
       WHERE owner_id = $1 AND ($2::uuid IS NULL OR base_id = $2) AND ($3::uuid IS NULL OR id > $3)
       ORDER BY id LIMIT $4`,
      [userId, query.baseId, query.cursor, query.limit + 1],
    );
  }

  lockById(transaction: Transaction, id: string): Promise<StoredItem | undefined> {
    return transaction.queryOptional(`${SELECT_STORED_ITEMS} WHERE id = $1 FOR NO KEY UPDATE`, [
      id,
    ]);
  }

  lockByBaseIds(transaction: Transaction, baseIds: string[]): Promise<StoredItem[]> {
    return transaction.query(`${SELECT_STORED_ITEMS} WHERE base_id = ANY($1) FOR UPDATE`, [
      baseIds,
    ]);
  }

  lockByNoteIds(transaction: Transaction, noteIds: string[]): Promise<StoredItem[]> {
    return transaction.query(`${SELECT_STORED_ITEMS} WHERE note_id = ANY($1) FOR UPDATE`, [
      noteIds,
    ]);
  }

  lockByMediaIds(transaction: Transaction, mediaIds: string[]): Promise<StoredItem[]> {
    return transaction.query(`${SELECT_STORED_ITEMS} WHERE media_id = ANY($1) FOR UPDATE`, [
      mediaIds,
    ]);
  }

  /** Includes pending items, whose running job may already have found that consent is missing. */
  lockUntranscribed(transaction: Transaction, ownerId: string): Promise<StoredItem[]> {
    return transaction.query(
      `${SELECT_STORED_ITEMS}
       WHERE owner_id = $1 AND (index_reason = 'ai_consent_required' OR index_status = 'pending') FOR UPDATE`,
      [ownerId],
    );
  }

  lockDeleted(transaction: Transaction, scope: PurgeScope): Promise<StoredItem[]> {
    return transaction.query(`${SELECT_STORED_ITEMS} WHERE ${IS_IN_PURGE_SCOPE} FOR UPDATE`, [
      scope.deletedBefore,
      scope.ownerId,
    ]);
  }

  async saveItem(transaction: Transaction, item: StoredItem): Promise<void> {
    await transaction.query(
      `INSERT INTO knowledge_items (
         id, owner_id, type, media_id, url, note_id, created_at, base_id, title, index_status,
         index_reason, mime, page_count, duration_sec, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
       ON CONFLICT (id) DO UPDATE SET
         type = $3, base_id = $8, title = $9, index_status = $10, index_reason = $11, mime = $12,
         page_count = $13, duration_sec = $14, updated_at = $15, deleted_at = $16, field_updated_at = $17`,
      [
        item.id,
        item.ownerId,
        item.type,
        item.mediaId,
        item.url,
        item.noteId,
        item.createdAt,
        item.baseId,
        item.title,
        item.indexStatus,
        item.indexReason,
        item.mime,
        item.pageCount,
        item.durationSec,
        item.updatedAt,
        item.deletedAt,
        item.fieldUpdatedAt,
      ],
    );
  }

  async deleteByIds(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.query('DELETE FROM knowledge_items WHERE id = ANY($1)', [ids]);
  }
}
