import { limitPerKey } from '../search/fuse-rankings.js';
import type { SearchResult } from '../search/search.dto.js';
import type { ItemPassage } from './stored-run.js';
import { truncateText } from './truncate-text.js';

const MAX_EXCERPT_LENGTH = 180;

type CitedPassage = Omit<ItemPassage, 'categories' | 'readPosition'>;

/** One citation per location, in the form of a search result. */
export function buildCitations(passages: CitedPassage[]): SearchResult[] {
  const distinctPassages = limitPerKey(
    passages,
    ({ itemId, page, startSec }) => [itemId, page, startSec].join(),
    1,
  );
  return distinctPassages.map(({ itemId, title, text, page, startSec }) => ({
    entityType: 'knowledgeItem',
    entityId: itemId,
    title,
    titleHighlights: [],
    excerpt: truncateText(text.replaceAll(/\s+/g, ' '), MAX_EXCERPT_LENGTH),
    highlights: [],
    page,
    startSec,
  }));
}
