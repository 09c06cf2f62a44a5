import Fuse, { type FuseResultMatch } from 'fuse.js';
import { SEARCH_ENTITY_TYPES } from '../../../server/src/domain/search';
import type { EntityRecord } from '../records';
import type { WorkspaceState } from '../workspaceStore';
import { type SearchResult, selectCanOpenRecord } from './searchSelectors';

const MAX_RESULT_COUNT = 50;
const FUSE_OPTIONS = {
  keys: ['title'],
  // About one typo in four letters.
  threshold: 0.25,
  ignoreLocation: true,
  ignoreDiacritics: true,
  includeMatches: true,
};

/** Indexes the cached titles of the workspace, or of one base. A title must match every word of a query. */
export function createTitleSearch(
  state: WorkspaceState,
  baseId: string | undefined,
): (query: string) => SearchResult[] {
  const entries = SEARCH_ENTITY_TYPES.flatMap(entityType =>
    [...state.records[entityType].values()]
      .filter(
        record => isInScope(record, baseId) && selectCanOpenRecord(state, entityType, record.id),
      )
      .map(({ id, title }) => ({ entityType, entityId: id, title })),
  );
  const fuse = new Fuse(entries, FUSE_OPTIONS);
  return query =>
    fuse
      .search({ $and: query.split(/\s+/).map(word => ({ title: word })) })
      .slice(0, MAX_RESULT_COUNT)
      .map(({ item, matches = [] }) => {
        const highlights = getHighlights(matches);
        return {
          ...item,
          titleHighlights: highlights,
          excerpt: item.title,
          highlights,
          page: null,
          startSec: null,
        };
      });
}

/** As on the server, a workspace search returns a note itself instead of the items that refer to it. */
function isInScope(
  record: EntityRecord<SearchResult['entityType']>,
  baseId: string | undefined,
): boolean {
  if (!('baseId' in record)) {
    return baseId === undefined;
  }
  return baseId === undefined ? record.noteId === null : record.baseId === baseId;
}

/** Fuse reports every run of a word's letters. Only the longest run of each word is highlighted. */
function getHighlights(matches: readonly FuseResultMatch[]): SearchResult['highlights'] {
  const ranges = matches.flatMap(({ indices }) =>
    indices
      .map(([start, lastIndex]) => ({ start, end: lastIndex + 1 }))
      .sort((left, right) => right.end - right.start - (left.end - left.start))
      .slice(0, 1),
  );
  return ranges
    .sort((left, right) => left.start - right.start)
    .filter((range, index) => ranges.slice(0, index).every(earlier => earlier.end <= range.start));
}
