import { toSingleLine, truncateWithEllipsis } from '../common/text.js';
import { limitPerKey } from '../search/fuse-rankings.js';
import type { SearchResult } from '../search/search.dto.js';
import type { ItemPassage } from './stored-run.js';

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
    excerpt: truncateWithEllipsis(toSingleLine(text), MAX_EXCERPT_LENGTH),
    highlights: [],
    page,
    startSec,
  }));
}
