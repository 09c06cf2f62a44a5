import { Injectable } from '@nestjs/common';
import type { PageQuery } from '../common/pagination.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
import type { ItemLink } from './item-links.dto.js';

const LINK_COLUMNS = `
  id, owner_id AS "ownerId", from_item_id AS "fromItemId", to_item_id AS "toItemId",
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

@Injectable()
export class ItemLinksRepository {
  findByIds(database: Queryable, ids: string[]): Promise<ItemLink[]> {
    return database.query(`SELECT ${LINK_COLUMNS} FROM item_links WHERE id = ANY($1)`, [ids]);
  }

  findPage(database: Queryable, userId: string, query: PageQuery): Promise<ItemLink[]> {
    return database.query(
      `SELECT ${LINK_COLUMNS} FROM item_links
       WHERE owner_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
         AND EXISTS (SELECT FROM live_knowledge_items item WHERE item.id = from_item_id)
         AND EXISTS (SELECT FROM live_knowledge_items item WHERE item.id = to_item_id)
       ORDER BY id LIMIT $3`,
      [userId, query.cursor, query.limit + 1],
    );
  }

  lockById(transaction: Transaction, id: string): Promise<Stored<ItemLink> | undefined> {
    return transaction.queryOptional(
      `SELECT ${LINK_COLUMNS}, field_updated_at AS "fieldUpdatedAt" FROM item_links WHERE id = $1 FOR UPDATE`,
      [id],
    );
  }

  async saveLink(transaction: Transaction, link: Stored<ItemLink>): Promise<void> {
    await transaction.query(
      `INSERT INTO item_links (id, owner_id, from_item_id, to_item_id, created_at, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       ON CONFLICT (id) DO UPDATE SET updated_at = $6, deleted_at = $7, field_updated_at = $8`,
      [
        link.id,
        link.ownerId,
        link.fromItemId,
        link.toItemId,
        link.createdAt,
        link.updatedAt,
        link.deletedAt,
        link.fieldUpdatedAt,
      ],
    );
  }

  deleteByItemIds(transaction: Transaction, itemIds: string[]): Promise<ItemLink[]> {
    return transaction.query(
      `DELETE FROM item_links WHERE from_item_id = ANY($1) OR to_item_id = ANY($1) RETURNING ${LINK_COLUMNS}`,
      [itemIds],
    );
  }

  purgeDeleted(transaction: Transaction, scope: PurgeScope): Promise<ItemLink[]> {
    return transaction.query(
      `DELETE FROM item_links WHERE ${IS_IN_PURGE_SCOPE} RETURNING ${LINK_COLUMNS}`,
      [scope.deletedBefore, scope.ownerId],
    );
  }
}
