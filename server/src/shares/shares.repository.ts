import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { PurgedRecord } from '../records/tombstones.js';
import type { Invitation, ItemKey, Share } from './shares.dto.js';

/** A share as its table stores it. It never reaches a client, because `userId` reveals an account. */
export interface ShareRow extends ItemKey {
  id: string;
  ownerId: string;
  userId: string | null;
}

const ROW_COLUMNS = `
  id, owner_id AS "ownerId", item_type AS "itemType", item_id AS "itemId", user_id AS "userId"`;

const SELECT_SHARES = `
  SELECT shares.id, item_type AS "itemType", item_id AS "itemId", shares.email, role,
         owner.id AS "ownerId", owner.name AS "ownerName", owner.email AS "ownerEmail",
         invitee.id AS "userId", invitee.name AS "userName",
         shares.created_at AS "createdAt", shares.updated_at AS "updatedAt"
  FROM shares
  JOIN users AS owner ON owner.id = shares.owner_id
  LEFT JOIN users AS invitee ON invitee.id = shares.user_id AND shares.is_accepted`;

@Injectable()
export class SharesRepository {
  findByIds(database: Queryable, ids: string[]): Promise<Share[]> {
    return database.query(`${SELECT_SHARES} WHERE shares.id = ANY($1)`, [ids]);
  }

  getById(database: Queryable, id: string): Promise<Share> {
    return database.queryOne(`${SELECT_SHARES} WHERE shares.id = $1`, [id]);
  }

  findRowById(database: Queryable, id: string): Promise<ShareRow | undefined> {
    return database.queryOptional(`SELECT ${ROW_COLUMNS} FROM shares WHERE id = $1`, [id]);
  }

  findRowByInvitation(
    database: Queryable,
    { itemType, itemId, email }: Invitation,
  ): Promise<ShareRow | undefined> {
    return database.queryOptional(
      `SELECT ${ROW_COLUMNS} FROM shares WHERE item_type = $1 AND item_id = $2 AND email = $3`,
      [itemType, itemId, email],
    );
  }

  findRowsByItem(database: Queryable, { itemType, itemId }: ItemKey): Promise<ShareRow[]> {
    return database.query(
      `SELECT ${ROW_COLUMNS} FROM shares WHERE item_type = $1 AND item_id = $2`,
      [itemType, itemId],
    );
  }

  findNoteRowsByProject(database: Queryable, projectId: string): Promise<ShareRow[]> {
    return database.query(
      `SELECT ${ROW_COLUMNS} FROM shares
       WHERE item_type = 'note' AND item_id IN (SELECT id FROM notes WHERE project_id = $1)
       ORDER BY item_id`,
      [projectId],
    );
  }

  /** Notes precede projects, which is the order in which a writer locks them. */
  findUnclaimedRows(database: Queryable, email: string): Promise<ShareRow[]> {
    return database.query(
      `SELECT ${ROW_COLUMNS} FROM shares WHERE email = $1 AND user_id IS NULL ORDER BY item_type, item_id`,
      [email],
    );
  }

  /** The shares whose synced record includes the name of `userId`. */
  findRowsNamingUser(database: Queryable, userId: string): Promise<ShareRow[]> {
    return database.query(
      `SELECT ${ROW_COLUMNS} FROM shares
       WHERE owner_id = $1 OR (user_id = $1 AND is_accepted) ORDER BY item_type, item_id`,
      [userId],
    );
  }

  /** The shares that `userId` has granted or received. */
  findRowsByMember(database: Queryable, userId: string): Promise<ShareRow[]> {
    return database.query(
      `SELECT ${ROW_COLUMNS} FROM shares WHERE owner_id = $1 OR user_id = $1 ORDER BY item_type, item_id`,
      [userId],
    );
  }

  insertShare(
    transaction: Transaction,
    { itemType, itemId, email, role }: Invitation,
    ownerId: string,
    userId: string | null,
  ): Promise<ShareRow> {
    return transaction.queryOne(
      `INSERT INTO shares (item_type, item_id, email, role, owner_id, user_id)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${ROW_COLUMNS}`,
      [itemType, itemId, email, role, ownerId, userId],
    );
  }

  async updateRole(transaction: Transaction, id: string, role: Share['role']): Promise<void> {
    await transaction.query('UPDATE shares SET role = $2, updated_at = now() WHERE id = $1', [
      id,
      role,
    ]);
  }

  /** Leaves `updated_at` unchanged, because a new value would reveal that the invitee signed in. */
  async updateUserId(transaction: Transaction, id: string, userId: string): Promise<void> {
    await transaction.query('UPDATE shares SET user_id = $2 WHERE id = $1', [id, userId]);
  }

  async markAccepted(transaction: Transaction, id: string): Promise<void> {
    await transaction.query(
      'UPDATE shares SET is_accepted = true, updated_at = now() WHERE id = $1',
      [id],
    );
  }

  async deleteById(transaction: Transaction, id: string): Promise<void> {
    await transaction.query('DELETE FROM shares WHERE id = $1', [id]);
  }

  purgeByItemIds(
    transaction: Transaction,
    itemType: Share['itemType'],
    itemIds: string[],
  ): Promise<PurgedRecord[]> {
    return transaction.query(
      'DELETE FROM shares WHERE item_type = $1 AND item_id = ANY($2) RETURNING id, owner_id AS "ownerId"',
      [itemType, itemIds],
    );
  }
}
