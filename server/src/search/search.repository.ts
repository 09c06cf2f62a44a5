import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { SearchEntityType } from '../domain/search.js';
import { CHUNK_COLUMNS, type StoredChunk } from './chunks.repository.js';
import { type CandidatePlan, MAX_POSTING_COUNT } from './plan-candidates.js';
import type { Candidate } from './score-candidates.js';
import {
  IS_IN_SCOPE,
  listScopeParameters,
  SEARCH_SOURCES,
  type SearchScope,
} from './search-sources.js';

export interface TitledChunk extends StoredChunk {
  title: string;
}

/** Per entity type, so that the instances of a repeating task cannot displace everything else. */
const RARE_TERM_CANDIDATE_COUNT = 200;
const PHRASE_CANDIDATE_COUNT = 50;
const ALL_TERMS_CANDIDATE_COUNT = 100;

const FROM_TITLE_CHUNK = `FROM search_chunks AS title
  WHERE title.entity_id = chunk.entity_id AND title.entity_type = chunk.entity_type AND title.is_title`;

@Injectable()
export class SearchRepository {
  async findSharingOwnerIds(database: Queryable, userId: string): Promise<string[]> {
    const rows = await database.query<{ id: string }>(
      'SELECT DISTINCT owner_id AS id FROM shares WHERE user_id = $1',
      [userId],
    );
    return rows.map(row => row.id);
  }

  async findBaseItemIds(database: Queryable, userId: string, baseIds: string[]): Promise<string[]> {
    const rows = await database.query<{ id: string }>(
      'SELECT id FROM knowledge_items WHERE owner_id = $1 AND base_id = ANY($2)',
      [userId, baseIds],
    );
    return rows.map(row => row.id);
  }

  findCandidates(
    database: Queryable,
    scope: SearchScope,
    plan: CandidatePlan,
  ): Promise<Candidate[]> {
    const parameters = listScopeParameters(scope);
    const addParameter = (value: unknown): string => `$${parameters.push(value)}`;
    const selectMatches = (tsquery: string, limit: number, condition = 'true'): string =>
      `SELECT * FROM chunk_in_scope WHERE lexemes @@ ${addParameter(tsquery)}::tsquery AND ${condition} LIMIT ${limit}`;
    const termWeights = plan.weightedTerms.map(
      ({ tsquery, weight }) =>
        `(lexemes @@ ${addParameter(tsquery)}::tsquery)::integer * ${addParameter(weight)}::float8`,
    );
    // Titles have a limit of their own, so that a title is found even by a word that all documents contain.
    // ts_rank's normalization 1 prefers short chunks, as BM25 does.
    return database.query(
      `WITH chunk_in_scope AS NOT MATERIALIZED (
         SELECT id, entity_type, is_title, lexemes FROM search_chunks AS chunk WHERE ${IS_IN_SCOPE}
       ), rare_term_match AS (
         (${selectMatches(plan.anyRareTerm, MAX_POSTING_COUNT, 'is_title')})
         UNION ALL (${selectMatches(plan.anyRareTerm, MAX_POSTING_COUNT, 'NOT is_title')})
       ), exact_match AS (
         (${selectMatches(plan.phrase, PHRASE_CANDIDATE_COUNT)})
         UNION ALL (${selectMatches(plan.allKeyTerms, ALL_TERMS_CANDIDATE_COUNT)})
       ), ranked AS (
         SELECT id, row_number() OVER (
           PARTITION BY entity_type
           ORDER BY ${termWeights.join(' + ')} DESC,
                    ts_rank(lexemes, ${addParameter(plan.anyRareTerm)}::tsquery, 1) DESC, id DESC) AS rank
         FROM rare_term_match
       )
       SELECT id, entity_type AS "entityType", entity_id AS "entityId", is_title AS "isTitle", word_count AS "wordCount",
         (SELECT json_agg(json_build_object('word', lexeme, 'positions', positions))
          FROM unnest(ts_filter(setweight(lexemes, 'A', ${addParameter(plan.scoredWords)}::text[]), '{a}'))) AS occurrences,
         coalesce((SELECT to_json(tsvector_to_array(title.lexemes)) ${FROM_TITLE_CHUNK}), '[]') AS "titleWords"
       FROM search_chunks AS chunk
       WHERE id = ANY(ARRAY(
         SELECT id FROM ranked WHERE rank <= ${RARE_TERM_CANDIDATE_COUNT} UNION SELECT id FROM exact_match))`,
      parameters,
    );
  }

  /** Returns the chunks in the order of `ids`. */
  findChunks(database: Queryable, ids: number[]): Promise<TitledChunk[]> {
    return database.query(
      `SELECT ${CHUNK_COLUMNS}, coalesce((SELECT title.text ${FROM_TITLE_CHUNK}), '') AS title
       FROM search_chunks AS chunk WHERE id = ANY($1) ORDER BY array_position($1, id)`,
      [ids],
    );
  }

  /** The ids of indexed entities whose rows no longer exist. Without `ownerId`, those of all users. */
  async findPurgedEntityIds(
    database: Queryable,
    entityType: SearchEntityType,
    ownerId?: string,
  ): Promise<string[]> {
    const rows = await database.query<{ id: string }>(
      `SELECT DISTINCT entity_id AS id FROM search_chunks AS chunk
       WHERE entity_type = $1 AND ($2::uuid IS NULL OR owner_id = $2)
         AND NOT EXISTS (SELECT FROM ${SEARCH_SOURCES[entityType].table} WHERE id = chunk.entity_id)`,
      [entityType, ownerId],
    );
    return rows.map(row => row.id);
  }
}
