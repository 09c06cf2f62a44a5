import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { ItemSection } from './knowledge-items.dto.js';

@Injectable()
export class ItemSectionsRepository {
  /** Returns the sections in reading order. Without `limit`, all from `firstIndex` on. */
  findSections(
    database: Queryable,
    itemId: string,
    firstIndex = 0,
    limit?: number,
  ): Promise<ItemSection[]> {
    return database.query(
      `SELECT text, page, start_sec AS "startSec" FROM item_sections
       WHERE item_id = $1 AND section_index >= $2 ORDER BY section_index LIMIT $3`,
      [itemId, firstIndex, limit],
    );
  }

  async replaceSections(
    transaction: Transaction,
    itemId: string,
    sections: ItemSection[],
  ): Promise<void> {
    await transaction.query('DELETE FROM item_sections WHERE item_id = $1', [itemId]);
    await transaction.query(
      `INSERT INTO item_sections (item_id, section_index, text, page, start_sec)
       SELECT $1, ordinality - 1, text, page, start_sec
       FROM unnest($2::text[], $3::integer[], $4::integer[]) WITH ORDINALITY AS section (text, page, start_sec)`,
      [
        itemId,
        sections.map(section => section.text),
        sections.map(section => section.page),
        sections.map(section => section.startSec),
      ],
    );
  }
}
