import { MAX_SEARCH_RESULTS_PER_TYPE } from '../domain/search.js';
import { getEntityKey } from './chunks.repository.js';
import type { ChunkReference, KeywordMatch } from './score-candidates.js';

const RECIPROCAL_RANK_K = 60;
const MAX_CHUNKS_PER_ENTITY = 3;

/** Reciprocal rank fusion, after the chunks that contain the exact phrase. */
export function fuseRankings(
  keywordMatches: KeywordMatch[],
  vectorMatches: ChunkReference[],
): ChunkReference[] {
  const entryById = new Map<number, { chunk: ChunkReference; score: number }>();
  for (const ranking of [keywordMatches, vectorMatches]) {
    ranking.forEach((chunk, index) => {
      const score = (entryById.get(chunk.id)?.score ?? 0) + 1 / (RECIPROCAL_RANK_K + index + 1);
      entryById.set(chunk.id, { chunk, score });
    });
  }
  const phraseMatches = keywordMatches.filter(match => match.hasPhrase);
  phraseMatches.forEach(match => entryById.delete(match.id));
  const otherEntries = [...entryById.values()].sort((left, right) => right.score - left.score);
  return [...phraseMatches, ...otherEntries.map(entry => entry.chunk)];
}

/** Keeps one entity or type from filling the results. A title yields its rank to the entity's best passage. */
export function selectResultChunks(ranking: ChunkReference[]): ChunkReference[] {
  const bestPassageByEntity = new Map(
    ranking
      .filter(chunk => !chunk.isTitle)
      .toReversed()
      .map(chunk => [getEntityKey(chunk), chunk]),
  );
  const chunks = ranking.map(chunk =>
    chunk.isTitle ? (bestPassageByEntity.get(getEntityKey(chunk)) ?? chunk) : chunk,
  );
  return limitPerKey(
    limitPerKey([...new Set(chunks)], getEntityKey, MAX_CHUNKS_PER_ENTITY),
    chunk => chunk.entityType,
    MAX_SEARCH_RESULTS_PER_TYPE,
  );
}

export function limitPerKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  limit: number,
): Item[] {
  const countByKey = new Map<string, number>();
  return items.filter(item => {
    const count = (countByKey.get(getKey(item)) ?? 0) + 1;
    countByKey.set(getKey(item), count);
    return count <= limit;
  });
}
