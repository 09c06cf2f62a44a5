import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { ChunkReference } from './score-candidates.js';
import {
  HAS_ENTITY_CONSENT,
  IS_ENTITY_LIVE,
  IS_IN_SCOPE,
  listScopeParameters,
  MAY_BE_IN_SCOPE,
  type SearchScope,
} from './search-sources.js';
import type { EncodedVector } from './vectors.js';

export interface ChunkText {
  id: number;
  text: string;
}

export interface ChunkEmbedding extends EncodedVector {
  chunkId: number;
}

const SHORTLIST_SIZE = 500;

@Injectable()
export class EmbeddingsRepository {
  async hasEmbeddings(database: Queryable, ownerIds: string[], model: string): Promise<boolean> {
    const rows = await database.query(
      'SELECT 1 FROM search_embeddings WHERE owner_id = ANY($1) AND model = $2 LIMIT 1',
      [ownerIds, model],
    );
    return rows.length > 0;
  }

  /** The chunks whose sign bits are nearest to `signBits` by Hamming distance. */
  findShortlist(
    database: Queryable,
    scope: SearchScope,
    model: string,
    signBits: string,
  ): Promise<(ChunkReference & { vector: Buffer })[]> {
    // OFFSET 0 keeps the scope check above the sort, where it stops as soon as the shortlist is full.
    return database.query(
      `SELECT chunk_id AS id, entity_type AS "entityType", entity_id AS "entityId",
         (SELECT is_title FROM search_chunks WHERE id = chunk.chunk_id) AS "isTitle",
         (SELECT vector FROM search_vectors WHERE chunk_id = chunk.chunk_id)
       FROM (
         SELECT chunk_id, owner_id, entity_type, entity_id, bit_count(sign_bits # $8::varbit) AS distance
         FROM search_embeddings AS chunk
         WHERE ${MAY_BE_IN_SCOPE} AND model = $7 AND length(sign_bits) = length($8::varbit)
         ORDER BY distance OFFSET 0
       ) AS chunk
       WHERE ${IS_IN_SCOPE} ORDER BY distance LIMIT ${SHORTLIST_SIZE}`,
      [...listScopeParameters(scope), model, signBits],
    );
  }

  /** The newest chunks below `beforeId` that consent covers and that have no embedding of `model`. */
  findMissing(
    database: Queryable,
    query: { ownerId: string; model: string; beforeId: number; limit: number },
  ): Promise<ChunkText[]> {
    // OFFSET 0 applies the entity checks only to the chunks that have no embedding.
    return database.query(
      `SELECT id, (SELECT text FROM search_chunks WHERE id = chunk.id)
       FROM (
         SELECT id, owner_id, entity_type, entity_id FROM search_chunks
         WHERE owner_id = $1 AND id < $3
           AND (SELECT model FROM search_embeddings WHERE chunk_id = search_chunks.id) IS DISTINCT FROM $2
         ORDER BY id DESC OFFSET 0
       ) AS chunk
       WHERE ${HAS_ENTITY_CONSENT} AND ${IS_ENTITY_LIVE} ORDER BY id DESC LIMIT $4`,
      [query.ownerId, query.model, query.beforeId, query.limit],
    );
  }

  async findConsentingUserIds(database: Queryable, userIds: string[] | null): Promise<string[]> {
    const users = await database.query<{ id: string }>(
      `SELECT id FROM users
       WHERE ai_enabled AND ai_consent_at IS NOT NULL AND ($1::uuid[] IS NULL OR id = ANY($1)) ORDER BY id`,
      [userIds],
    );
    return users.map(user => user.id);
  }

  /** Skips the chunks that were deleted, or lost consent, while the model was working. */
  async saveEmbeddings(
    transaction: Transaction,
    ownerId: string,
    model: string,
    embeddings: ChunkEmbedding[],
  ): Promise<void> {
    // Waits for a withdrawal in progress, and makes a later one wait for these rows.
    await transaction.query('SELECT FROM users WHERE id = $1 FOR SHARE', [ownerId]);
    await transaction.query(
      `WITH embedding AS (
         SELECT * FROM unnest($2::bigint[], $3::varbit[], $4::bytea[]) AS embedding (chunk_id, sign_bits, vector)
       ), saved AS (
         INSERT INTO search_embeddings (chunk_id, owner_id, entity_type, entity_id, model, sign_bits)
         SELECT id, owner_id, entity_type, entity_id, $1, sign_bits
         FROM embedding JOIN search_chunks AS chunk ON id = chunk_id
         WHERE ${HAS_ENTITY_CONSENT} FOR KEY SHARE OF chunk
         ON CONFLICT (chunk_id) DO UPDATE SET model = excluded.model, sign_bits = excluded.sign_bits
         RETURNING chunk_id
       )
       INSERT INTO search_vectors (chunk_id, vector)
       SELECT chunk_id, vector FROM saved JOIN embedding USING (chunk_id)
       ON CONFLICT (chunk_id) DO UPDATE SET vector = excluded.vector`,
      [
        model,
        embeddings.map(embedding => embedding.chunkId),
        embeddings.map(embedding => embedding.signBits),
        embeddings.map(embedding => embedding.vector),
      ],
    );
  }

  async deleteWithoutConsent(transaction: Transaction, userId: string): Promise<void> {
    await transaction.query(
      `DELETE FROM search_embeddings AS chunk WHERE owner_id = $1 AND NOT ${HAS_ENTITY_CONSENT}`,
      [userId],
    );
  }
}
