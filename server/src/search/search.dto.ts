import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas.js';
import { MAX_SEARCH_QUERY_LENGTH, SEARCH_ENTITY_TYPES } from '../domain/search.js';

export const searchRequestSchema = z.object({
  query: createTextSchema(MAX_SEARCH_QUERY_LENGTH),
  baseId: idSchema.optional(),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

const highlightSchema = z
  .object({ start: z.int(), end: z.int() })
  .meta({ id: 'Highlight', description: 'The range [start, end) in UTF-16 code units' });
export type Highlight = z.infer<typeof highlightSchema>;

export const searchResultSchema = z
  .object({
    entityType: z.enum(SEARCH_ENTITY_TYPES),
    entityId: idSchema,
    title: z.string(),
    titleHighlights: z.array(highlightSchema),
    excerpt: z.string().describe('Plain text. It is the title if only the title matched.'),
    highlights: z.array(highlightSchema),
    page: z.int().nullable(),
    startSec: z.int().nullable(),
  })
  .meta({ id: 'SearchResult' });
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchResponseSchema = z.object({ results: z.array(searchResultSchema) });
export type SearchResponse = z.infer<typeof searchResponseSchema>;
