import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { GoogleConnection } from './google-connections.dto.js';

/** The server-only side of a connection. */
export interface GoogleGrant {
  id: string;
  userId: string;
  subject: string;
  encryptedTokens: string;
  status: GoogleConnection['status'];
  syncToken: string | null;
  lastSyncedAt: string | null;
  lastFullSyncAt: string | null;
  /** The database's time when this row was read. Whatever is then fetched from Google is at least this recent. */
  readAt: string;
}

const CONNECTION_COLUMNS = `
  user_id AS id, email, status, last_synced_at AS "lastSyncedAt", updated_at AS "updatedAt"`;

const GRANT_COLUMNS = `
  grant_id AS id, user_id AS "userId", subject, encrypted_tokens AS "encryptedTokens", status,
  sync_token AS "syncToken", last_synced_at AS "lastSyncedAt", last_full_sync_at AS "lastFullSyncAt",
  clock_timestamp() AS "readAt"`;

@Injectable()
export class GoogleConnectionsRepository {
  findByIds(database: Queryable, userIds: string[]): Promise<GoogleConnection[]> {
    return database.query(
      `SELECT ${CONNECTION_COLUMNS} FROM google_connections WHERE user_id = ANY($1)`,
      [userIds],
    );
  }

  findGrant(database: Queryable, userId: string): Promise<GoogleGrant | undefined> {
    return database.queryOptional(
      `SELECT ${GRANT_COLUMNS} FROM google_connections WHERE user_id = $1`,
      [userId],
    );
  }

  /** Serializes the writers of one user's connection and event links, also while no connection exists. */
  async lockGrant(transaction: Transaction, userId: string): Promise<GoogleGrant | undefined> {
    await transaction.lockKeys([`google:${userId}`]);
    return this.findGrant(transaction, userId);
  }

  findConnectedUsers(database: Queryable): Promise<{ userId: string }[]> {
    return database.query(
      `SELECT user_id AS "userId" FROM google_connections WHERE status = 'connected'`,
    );
  }

  async isSubjectConnected(database: Queryable, subject: string): Promise<boolean> {
    const rows = await database.query(
      `SELECT 1 FROM google_connections WHERE subject = $1 AND status = 'connected'`,
      [subject],
    );
    return rows.length > 0;
  }

  saveConnection(
    transaction: Transaction,
    connection: Pick<GoogleGrant, 'userId' | 'subject' | 'encryptedTokens'> & { email: string },
  ): Promise<GoogleConnection> {
    return transaction.queryOne(
      `INSERT INTO google_connections (user_id, subject, email, encrypted_tokens) VALUES ($1, $2, $3, $4)
       ON CONFLICT (user_id) DO UPDATE SET
         subject = $2, email = $3, encrypted_tokens = $4, grant_id = excluded.grant_id,
         status = 'connected', sync_token = NULL, updated_at = now()
       RETURNING ${CONNECTION_COLUMNS}`,
      [connection.userId, connection.subject, connection.email, connection.encryptedTokens],
    );
  }

  async saveTokens(database: Queryable, grantId: string, encryptedTokens: string): Promise<void> {
    await database.query(
      'UPDATE google_connections SET encrypted_tokens = $2 WHERE grant_id = $1',
      [grantId, encryptedTokens],
    );
  }

  async saveSyncState(transaction: Transaction, grant: GoogleGrant): Promise<void> {
    await transaction.query(
      `UPDATE google_connections SET sync_token = $2, last_synced_at = $3, last_full_sync_at = $4, updated_at = now()
       WHERE grant_id = $1`,
      [grant.id, grant.syncToken, grant.lastSyncedAt, grant.lastFullSyncAt],
    );
  }

  async markReconnectRequired(transaction: Transaction, grantId: string): Promise<void> {
    await transaction.query(
      `UPDATE google_connections SET status = 'reconnect_required', updated_at = now() WHERE grant_id = $1`,
      [grantId],
    );
  }

  async deleteConnection(transaction: Transaction, userId: string): Promise<void> {
    await transaction.query('DELETE FROM google_connections WHERE user_id = $1', [userId]);
  }
}
