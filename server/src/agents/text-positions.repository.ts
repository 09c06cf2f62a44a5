import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { SearchHit } from '../search/search.service.js';
import type { TextPosition } from './stored-run.js';

const ANCHOR_LENGTH = 80;

@Injectable()
export class TextPositionsRepository {
  /** The start of the hit's excerpt, or else of its page or second. A title match starts at the beginning. */
  async findHitPosition(database: Queryable, { result, text }: SearchHit): Promise<TextPosition> {
    const position = await database.queryOptional<TextPosition>(
      `SELECT section_index AS "sectionIndex", greatest(strpos(text, $4) - 1, 0) AS "offset"
       FROM item_sections
       WHERE item_id = $1 AND page IS NOT DISTINCT FROM $2 AND start_sec IS NOT DISTINCT FROM $3
       ORDER BY strpos(text, $4) = 0, section_index LIMIT 1`,
      [result.entityId, result.page, result.startSec, getAnchorText(text, result.excerpt)],
    );
    return position ?? { sectionIndex: 0, offset: 0 };
  }
}

/** Verbatim text from about where `excerpt` starts. The excerpt itself has its whitespace collapsed. */
function getAnchorText(chunkText: string, excerpt: string): string {
  const excerptOffset = chunkText.replaceAll(/\s+/g, ' ').indexOf(excerpt.replaceAll(/^…|…$/g, ''));
  const wordOffset = chunkText.lastIndexOf(' ', excerptOffset) + 1;
  return chunkText.slice(wordOffset, wordOffset + ANCHOR_LENGTH);
}
