import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { EntityReference } from './chunks.repository.js';

export interface SearchUpdate extends EntityReference {
  ownerId: string;
  title: string;
  /** Null if only the title changed. */
  text: string | null;
}

@Injectable()
export class SearchUpdatesRepository {
  async insertUpdate(transaction: Transaction, update: SearchUpdate): Promise<void> {
    await transaction.query(
      'INSERT INTO search_updates (owner_id, entity_type, entity_id, title, text) VALUES ($1, $2, $3, $4, $5)',
      [update.ownerId, update.entityType, update.entityId, update.title, update.text],
    );
  }

  async hasUpdates(database: Queryable): Promise<boolean> {
    const rows = await database.query('SELECT 1 FROM search_updates LIMIT 1');
    return rows.length > 0;
  }

  /** Removes and returns the oldest updates. The lock makes concurrent workers apply them in order. */
  async takeOldest(transaction: Transaction, limit: number): Promise<SearchUpdate[]> {
    await transaction.lockKeys(['search_updates']);
    return transaction.query(
      `WITH taken AS (
         DELETE FROM search_updates
         WHERE id = ANY(ARRAY(SELECT id FROM search_updates ORDER BY id LIMIT $1)) RETURNING *
       )
       SELECT owner_id AS "ownerId", entity_type AS "entityType", entity_id AS "entityId", title, text
       FROM taken ORDER BY id`,
      [limit],
    );
  }
}
