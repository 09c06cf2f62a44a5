import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';

const IS_SESSION_ACTIVE = `(last_used_at > now() - interval '90 days' AND created_at > now() - interval '365 days')`;

@Injectable()
export class SessionsRepository {
  async insertSession(database: Queryable, tokenHash: Buffer, userId: string): Promise<void> {
    await database.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
      tokenHash,
      userId,
    ]);
  }

  /** Returns the user id of an active session, and restarts its idle timeout at most once a day. */
  async touchSession(database: Queryable, tokenHash: Buffer): Promise<string | undefined> {
    const session = await database.queryOptional<{ userId: string }>(
      {
        name: 'touch_session',
        text: `WITH touched AS (
           UPDATE sessions SET last_used_at = now()
           WHERE token_hash = $1 AND ${IS_SESSION_ACTIVE} AND last_used_at < now() - interval '1 day'
         )
         SELECT user_id AS "userId" FROM sessions WHERE token_hash = $1 AND ${IS_SESSION_ACTIVE}`,
      },
      [tokenHash],
    );
    return session?.userId;
  }

  async deleteSession(database: Queryable, tokenHash: Buffer): Promise<void> {
    await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
  }

  async markAccountDeleted(database: Queryable, userId: string): Promise<void> {
    await database.query(
      `WITH deleted AS (DELETE FROM sessions WHERE user_id = $1 RETURNING token_hash)
       INSERT INTO deleted_account_sessions (token_hash) SELECT token_hash FROM deleted`,
      [userId],
    );
  }

  async isAccountDeleted(database: Queryable, tokenHash: Buffer): Promise<boolean> {
    const rows = await database.query(
      'SELECT 1 FROM deleted_account_sessions WHERE token_hash = $1',
      [tokenHash],
    );
    return rows.length > 0;
  }

  async deleteExpiredSessions(database: Queryable): Promise<void> {
    await database.query(`DELETE FROM sessions WHERE NOT ${IS_SESSION_ACTIVE}`);
    await database.query(
      `DELETE FROM deleted_account_sessions WHERE created_at < now() - interval '365 days'`,
    );
  }
}
