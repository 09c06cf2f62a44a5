import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/transaction.js';
import type { SearchEntityType } from '../domain/search.js';
import { type Token, tokenizeText } from '../domain/tokenize.js';
import type { ChunkContent } from './chunk-passages.js';

/** Clients choose ids, so records of two types can have the same one. */
export interface EntityReference {
  entityType: SearchEntityType;
  entityId: string;
}

export interface Chunk extends EntityReference, ChunkContent {
  ownerId: string;
  /** An entity's title is a chunk of its own, so a rename leaves the other chunks unchanged. */
  isTitle: boolean;
}

export interface StoredChunk extends Chunk {
  id: number;
}

/** What one chunk contributes to its owner's vocabulary. */
export interface ChunkVocabulary {
  ownerId: string;
  distinctWords: string[];
}

export const CHUNK_COLUMNS = `
  chunk.id, chunk.owner_id AS "ownerId", chunk.entity_type AS "entityType", chunk.entity_id AS "entityId",
  chunk.is_title AS "isTitle", chunk.text, chunk.page, chunk.segments`;

export function getEntityKey({ entityType, entityId }: EntityReference): string {
  return `${entityType}:${entityId}`;
}

@Injectable()
export class ChunksRepository {
  findByEntities(
    transaction: Transaction,
    entities: (EntityReference & { isTitleOnly: boolean })[],
  ): Promise<StoredChunk[]> {
    return transaction.query(
      `SELECT ${CHUNK_COLUMNS}
       FROM unnest($1::text[], $2::uuid[], $3::boolean[]) AS entity (entity_type, entity_id, is_title_only)
       JOIN search_chunks AS chunk USING (entity_type, entity_id)
       WHERE chunk.is_title OR NOT entity.is_title_only`,
      [
        entities.map(entity => entity.entityType),
        entities.map(entity => entity.entityId),
        entities.map(entity => entity.isTitleOnly),
      ],
    );
  }

  async insertChunks(transaction: Transaction, chunks: Chunk[]): Promise<ChunkVocabulary[]> {
    const rows = chunks.map(chunk => {
      const tokens = tokenizeText(chunk.text);
      return {
        ...chunk,
        lexemes: formatLexemes(tokens),
        distinctWords: [...new Set(tokens.map(token => token.word))],
        wordCount: tokens.at(-1)?.position ?? 0,
      };
    });
    await transaction.query(
      `INSERT INTO search_chunks (owner_id, entity_type, entity_id, is_title, word_count, lexemes, text, page, segments)
       SELECT * FROM unnest($1::uuid[], $2::text[], $3::uuid[], $4::boolean[], $5::integer[],
                            $6::tsvector[], $7::text[], $8::integer[], $9::jsonb[])`,
      [
        rows.map(row => row.ownerId),
        rows.map(row => row.entityType),
        rows.map(row => row.entityId),
        rows.map(row => row.isTitle),
        rows.map(row => row.wordCount),
        rows.map(row => row.lexemes),
        rows.map(row => row.text),
        rows.map(row => row.page),
        rows.map(row => JSON.stringify(row.segments)),
      ],
    );
    return rows;
  }

  /** Also deletes the chunks' embeddings. */
  deleteByIds(transaction: Transaction, ids: number[]): Promise<ChunkVocabulary[]> {
    return transaction.query(
      `DELETE FROM search_chunks WHERE id = ANY($1)
       RETURNING owner_id AS "ownerId", to_json(tsvector_to_array(lexemes)) AS "distinctWords"`,
      [ids],
    );
  }
}

/** Formats tokens as a tsvector literal. Words hold only letters, marks and digits, so they need no escaping. */
function formatLexemes(tokens: Token[]): string {
  return tokens.map(({ word, position }) => `${word}:${position}`).join(' ');
}
