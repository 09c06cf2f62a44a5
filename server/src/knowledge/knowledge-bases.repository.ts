import { Injectable } from '@nestjs/common';
import type { PageQuery } from '../common/pagination.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
import type { KnowledgeBase } from './knowledge-bases.dto.js';

const BASE_COLUMNS = `
  id, owner_id AS "ownerId", name, description,
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

@Injectable()
export class KnowledgeBasesRepository {
  findByIds(database: Queryable, ids: string[]): Promise<KnowledgeBase[]> {
    return database.query(`SELECT ${BASE_COLUMNS} FROM knowledge_bases WHERE id = ANY($1)`, [ids]);
  }

  findLiveById(database: Queryable, id: string): Promise<KnowledgeBase | undefined> {
    return database.queryOptional(
      `SELECT ${BASE_COLUMNS} FROM knowledge_bases WHERE id = $1 AND deleted_at IS NULL`,
      [id],
    );
  }

  findPage(database: Queryable, userId: string, query: PageQuery): Promise<KnowledgeBase[]> {
    return database.query(
      `SELECT ${BASE_COLUMNS} FROM knowledge_bases
       WHERE owner_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [userId, query.cursor, query.limit + 1],
    );
  }

  lockById(transaction: Transaction, id: string): Promise<Stored<KnowledgeBase> | undefined> {
    return transaction.queryOptional(
      `SELECT ${BASE_COLUMNS}, field_updated_at AS "fieldUpdatedAt" FROM knowledge_bases WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  lockDeleted(transaction: Transaction, scope: PurgeScope): Promise<KnowledgeBase[]> {
    return transaction.query(
      `SELECT ${BASE_COLUMNS} FROM knowledge_bases WHERE ${IS_IN_PURGE_SCOPE} FOR UPDATE`,
      [scope.deletedBefore, scope.ownerId],
    );
  }

  async saveBase(transaction: Transaction, base: Stored<KnowledgeBase>): Promise<void> {
    await transaction.query(
      `INSERT INTO knowledge_bases (id, owner_id, name, description, created_at, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       ON CONFLICT (id) DO UPDATE SET
         name = $3, description = $4, updated_at = $6, deleted_at = $7, field_updated_at = $8`,
      [
        base.id,
        base.ownerId,
        base.name,
        base.description,
        base.createdAt,
        base.updatedAt,
        base.deletedAt,
        base.fieldUpdatedAt,
      ],
    );
  }

  async deleteByIds(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.query('DELETE FROM knowledge_bases WHERE id = ANY($1)', [ids]);
  }
}
