import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { VocabularyChanges } from './vocabulary-changes.js';

export interface VocabularyWord {
  word: string;
  chunkCount: number;
}

export interface StemMatch {
  word: string;
  isStopWord: boolean;
  /** The vocabulary's words with the same stem, including `word` itself. */
  inflections: VocabularyWord[];
  /** The words with the same first letters: derivations and irregular forms that the stemmer misses. */
  relatedWords: VocabularyWord[];
}

const MAX_FORMS_PER_KIND = 24;
const ROOT_LENGTH = 5;

const WORD_COLUMNS = 'word, sum(chunk_count) AS "chunkCount"';

@Injectable()
export class VocabularyRepository {
  async countChunks(database: Queryable, ownerIds: string[]): Promise<number> {
    const { chunkCount } = await database.queryOne<{ chunkCount: number }>(
      'SELECT coalesce(sum(chunk_count), 0)::bigint AS "chunkCount" FROM search_statistics WHERE owner_id = ANY($1)',
      [ownerIds],
    );
    return chunkCount;
  }

  findByStems(database: Queryable, ownerIds: string[], words: string[]): Promise<StemMatch[]> {
    // A stock dictionary returns no lexeme for a stop word.
    return database.query(
      `WITH query AS MATERIALIZED (
         SELECT word, get_word_stems(word) AS stems, substring(word FROM '^[^0-9]{${ROOT_LENGTH}}') AS root
         FROM unnest($2::text[]) AS word
       )
       SELECT word,
         '{}' IN (ts_lexize('english_stem', word), ts_lexize('spanish_stem', word), ts_lexize('russian_stem', word)) AS "isStopWord",
         (SELECT coalesce(json_agg(inflection), '[]') FROM (
            SELECT ${WORD_COLUMNS} FROM search_words WHERE owner_id = ANY($1) AND stems && query.stems
            GROUP BY word ORDER BY word = query.word DESC, "chunkCount" DESC, word LIMIT $3
          ) AS inflection) AS inflections,
         (SELECT coalesce(json_agg(related), '[]') FROM (
            SELECT ${WORD_COLUMNS} FROM search_words WHERE owner_id = ANY($1) AND word BETWEEN root AND root || chr(65535)
            GROUP BY word ORDER BY "chunkCount" DESC, word LIMIT $3
          ) AS related) AS "relatedWords"
       FROM query ORDER BY array_position($2, word)`,
      [ownerIds, words, MAX_FORMS_PER_KIND],
    );
  }

  findByPrefix(database: Queryable, ownerIds: string[], prefix: string): Promise<VocabularyWord[]> {
    return database.query(
      `SELECT ${WORD_COLUMNS} FROM search_words WHERE owner_id = ANY($1) AND starts_with(word, $2)
       GROUP BY word ORDER BY "chunkCount" DESC, word LIMIT $3`,
      [ownerIds, prefix, MAX_FORMS_PER_KIND],
    );
  }

  /** Returns the `variants` that the vocabulary has, then the words that share most trigrams with `word`. */
  findSimilar(
    database: Queryable,
    ownerIds: string[],
    word: string,
    variants: string[],
  ): Promise<(VocabularyWord & { similarity: number })[]> {
    return database.query(
      `(SELECT ${WORD_COLUMNS}, 1::real AS similarity FROM search_words
        WHERE owner_id = ANY($1) AND word IN (SELECT unnest($3::text[])) GROUP BY word)
       UNION ALL
       (SELECT ${WORD_COLUMNS}, similarity(word, $2) FROM search_words
        WHERE owner_id = ANY($1) AND word % $2 GROUP BY word)
       ORDER BY similarity DESC, "chunkCount" DESC, word LIMIT $4`,
      [ownerIds, word, variants, MAX_FORMS_PER_KIND],
    );
  }

  /** Locks the owners' vocabularies until the transaction ends. */
  async applyChanges(
    transaction: Transaction,
    { deltaByOwnerId }: VocabularyChanges,
  ): Promise<void> {
    const ownerIds = [...deltaByOwnerId.keys()];
    const wordDeltas = [...deltaByOwnerId].flatMap(([ownerId, { chunkCountByWord }]) =>
      [...chunkCountByWord]
        .filter(([, delta]) => delta !== 0)
        .map(([word, delta]) => ({ ownerId, word, delta })),
    );
    await transaction.lockKeys(ownerIds.map(ownerId => `vocabulary:${ownerId}`));
    await transaction.query(
      `MERGE INTO search_words
       USING unnest($1::uuid[], $2::text[], $3::integer[]) AS change (owner_id, word, delta)
       ON search_words.owner_id = change.owner_id AND search_words.word = change.word
       WHEN MATCHED AND chunk_count + delta <= 0 THEN DELETE
       WHEN MATCHED THEN UPDATE SET chunk_count = chunk_count + delta
       WHEN NOT MATCHED THEN INSERT VALUES (change.owner_id, change.word, get_word_stems(change.word), delta)`,
      [
        wordDeltas.map(({ ownerId }) => ownerId),
        wordDeltas.map(({ word }) => word),
        wordDeltas.map(({ delta }) => delta),
      ],
    );
    await transaction.query(
      `INSERT INTO search_statistics SELECT * FROM unnest($1::uuid[], $2::bigint[])
       ON CONFLICT (owner_id) DO UPDATE SET chunk_count = search_statistics.chunk_count + excluded.chunk_count`,
      [ownerIds, [...deltaByOwnerId.values()].map(({ chunkCount }) => chunkCount)],
    );
  }
}
