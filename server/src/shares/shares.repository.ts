import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Share } from './shares.dto.js';

const SHARE_COLUMNS = `
  id, owner_id AS "ownerId", item_type AS "itemType", item_id AS "itemId", email, user_id AS "userId", role,
  created_at AS "createdAt", updated_at AS "updatedAt"`;

@Injectable()
export class SharesRepository {
  findByIds(database: Queryable, ids: string[]): Promise<Share[]> {
    return database.query(`SELECT ${SHARE_COLUMNS} FROM shares WHERE id = ANY($1)`, [ids]);
  }
}
