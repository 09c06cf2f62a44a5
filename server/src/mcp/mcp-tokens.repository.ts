import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { McpToken } from './mcp-tokens.dto.js';

@Injectable()
export class McpTokensRepository {
  findActiveTokens(database: Queryable, userId: string): Promise<McpToken[]> {
    return database.query(
      `SELECT id, label, created_at AS "createdAt", last_used_at AS "lastUsedAt" FROM mcp_tokens
       WHERE user_id = $1 AND revoked_at IS NULL ORDER BY created_at DESC`,
      [userId],
    );
  }

  insertToken(
    database: Queryable,
    userId: string,
    tokenHash: Buffer,
    label: string,
  ): Promise<{ id: string }> {
    return database.queryOne(
      'INSERT INTO mcp_tokens (user_id, token_hash, label) VALUES ($1, $2, $3) RETURNING id',
      [userId, tokenHash, label],
    );
  }

  /** Records a use of an active token and returns the id of its user. */
  async touchToken(database: Queryable, tokenHash: Buffer): Promise<string | undefined> {
    const token = await database.queryOptional<{ userId: string }>(
      `UPDATE mcp_tokens SET last_used_at = now()
       WHERE token_hash = $1 AND revoked_at IS NULL RETURNING user_id AS "userId"`,
      [tokenHash],
    );
    return token?.userId;
  }

  /** Returns whether the user has a token with this id, including one that was already revoked. */
  async revokeToken(database: Queryable, userId: string, id: string): Promise<boolean> {
    const rows = await database.query(
      'UPDATE mcp_tokens SET revoked_at = coalesce(revoked_at, now()) WHERE user_id = $1 AND id = $2 RETURNING id',
      [userId, id],
    );
    return rows.length > 0;
  }

  async deleteByUserId(database: Queryable, userId: string): Promise<void> {
    await database.query('DELETE FROM mcp_tokens WHERE user_id = $1', [userId]);
  }

  async deleteRevokedBefore(database: Queryable, cutoff: Date): Promise<void> {
    await database.query('DELETE FROM mcp_tokens WHERE revoked_at < $1', [cutoff]);
  }
}
