import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/transaction.js';
import type { VocabularyChanges } from './vocabulary-changes.js';

@Injectable()
export class VocabularyRepository {
  /** Locks the owners' vocabularies until the transaction ends. */
  async applyChanges(
    transaction: Transaction,
    { deltaByOwnerId }: VocabularyChanges,
  ): Promise<void> {
    await transaction.lockKeys([...deltaByOwnerId.keys()].map(ownerId => `vocabulary:${ownerId}`));
    for (const [ownerId, { chunkCount, wordCount, chunkCountByWord }] of deltaByOwnerId) {
      await transaction.query(
        `MERGE INTO search_words
         USING (SELECT * FROM unnest($2::text[], $3::integer[]) AS change (word, delta) WHERE delta <> 0) AS change
         ON search_words.owner_id = $1 AND search_words.word = change.word
         WHEN MATCHED AND chunk_count + delta <= 0 THEN DELETE
         WHEN MATCHED THEN UPDATE SET chunk_count = chunk_count + delta
         WHEN NOT MATCHED THEN INSERT VALUES ($1, change.word, get_word_stems(change.word), delta)`,
        [ownerId, [...chunkCountByWord.keys()], [...chunkCountByWord.values()]],
      );
      await transaction.query(
        `INSERT INTO search_statistics AS totals VALUES ($1, $2, $3)
         ON CONFLICT (owner_id) DO UPDATE
         SET chunk_count = totals.chunk_count + $2, word_count = totals.word_count + $3`,
        [ownerId, chunkCount, wordCount],
      );
    }
  }
}
