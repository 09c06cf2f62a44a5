import { Injectable } from '@nestjs/common';
import type { PageQuery } from '../common/pagination.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { AttachmentTargetType } from '../domain/knowledge.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
import type { KnowledgeAttachment } from './knowledge-attachments.dto.js';

const ATTACHMENT_COLUMNS = `
  id, owner_id AS "ownerId", base_id AS "baseId", target_type AS "targetType", target_id AS "targetId",
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;
const IS_LIVE = `deleted_at IS NULL
  AND EXISTS (SELECT FROM knowledge_bases base WHERE base.id = base_id AND base.deleted_at IS NULL)`;
const HAS_LIVE_TARGET = `CASE target_type
  WHEN 'project' THEN (SELECT deleted_at IS NULL FROM projects WHERE projects.id = target_id)
  WHEN 'agent' THEN (SELECT deleted_at IS NULL FROM agents WHERE agents.id = target_id)
  END`;

@Injectable()
export class KnowledgeAttachmentsRepository {
  findByIds(database: Queryable, ids: string[]): Promise<KnowledgeAttachment[]> {
    return database.query(
      `SELECT ${ATTACHMENT_COLUMNS} FROM knowledge_attachments WHERE id = ANY($1)`,
      [ids],
    );
  }

  findPage(database: Queryable, userId: string, query: PageQuery): Promise<KnowledgeAttachment[]> {
    return database.query(
      `SELECT ${ATTACHMENT_COLUMNS} FROM knowledge_attachments
       WHERE owner_id = $1 AND ${IS_LIVE} AND ${HAS_LIVE_TARGET} AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [userId, query.cursor, query.limit + 1],
    );
  }

  /** The live bases that `userId` attached to the target. Those of other project members are private. */
  async findAttachedBaseIds(
    database: Queryable,
    userId: string,
    targetType: AttachmentTargetType,
    targetId: string,
  ): Promise<string[]> {
    const rows = await database.query<{ baseId: string }>(
      `SELECT base_id AS "baseId" FROM knowledge_attachments
       WHERE owner_id = $1 AND target_type = $2 AND target_id = $3 AND ${IS_LIVE}`,
      [userId, targetType, targetId],
    );
    return rows.map(row => row.baseId);
  }

  lockById(transaction: Transaction, id: string): Promise<Stored<KnowledgeAttachment> | undefined> {
    return transaction.queryOptional(
      `SELECT ${ATTACHMENT_COLUMNS}, field_updated_at AS "fieldUpdatedAt" FROM knowledge_attachments WHERE id = $1 FOR UPDATE`,
      [id],
    );
  }

  async saveAttachment(
    transaction: Transaction,
    attachment: Stored<KnowledgeAttachment>,
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO knowledge_attachments (id, owner_id, base_id, target_type, target_id, created_at, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (id) DO UPDATE SET updated_at = $7, deleted_at = $8, field_updated_at = $9`,
      [
        attachment.id,
        attachment.ownerId,
        attachment.baseId,
        attachment.targetType,
        attachment.targetId,
        attachment.createdAt,
        attachment.updatedAt,
        attachment.deletedAt,
        attachment.fieldUpdatedAt,
      ],
    );
  }

  deleteByBaseIds(transaction: Transaction, baseIds: string[]): Promise<KnowledgeAttachment[]> {
    return transaction.query(
      `DELETE FROM knowledge_attachments WHERE base_id = ANY($1) RETURNING ${ATTACHMENT_COLUMNS}`,
      [baseIds],
    );
  }

  deleteByTargetIds(
    transaction: Transaction,
    targetType: AttachmentTargetType,
    targetIds: string[],
  ): Promise<KnowledgeAttachment[]> {
    return transaction.query(
      `DELETE FROM knowledge_attachments WHERE target_type = $1 AND target_id = ANY($2) RETURNING ${ATTACHMENT_COLUMNS}`,
      [targetType, targetIds],
    );
  }

  purgeDeleted(transaction: Transaction, scope: PurgeScope): Promise<KnowledgeAttachment[]> {
    return transaction.query(
      `DELETE FROM knowledge_attachments WHERE ${IS_IN_PURGE_SCOPE} RETURNING ${ATTACHMENT_COLUMNS}`,
      [scope.deletedBefore, scope.ownerId],
    );
  }
}
