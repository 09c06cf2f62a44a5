import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { idSchema } from '../../common/schemas.js';
import { Database } from '../../database/database.js';
import { KnowledgeItemsRepository } from '../../knowledge/knowledge-items.repository.js';
import { searchRequestSchema, searchResultSchema } from '../../search/search.dto.js';
import { type SearchHit, SearchService } from '../../search/search.service.js';
import { defineTool, type McpTool } from '../define-tool.js';
import { countFittingItems, pageInputShape } from './paging.js';

const passageSchema = searchResultSchema
  .pick({ entityType: true, entityId: true, title: true, page: true, startSec: true })
  .extend({
    baseId: idSchema.nullable().describe('The knowledge base of a knowledgeItem'),
    excerpt: z.string().describe('The matching passage'),
  });
type Passage = z.infer<typeof passageSchema>;

const SEARCH_KNOWLEDGE = {
  name: 'search_knowledge',
  title: 'Search knowledge',
  description:
    "Searches the user's knowledge bases (documents, web pages, images and transcripts), notes, tasks, projects and events. Returns passages, best first, each with its title and its page or second to cite. To read a note or task, pass its entityId as id to list_notes or list_tasks.",
  effect: 'read',
  inputSchema: z.strictObject({
    query: searchRequestSchema.shape.query
      .trim()
      .min(1)
      .describe('Keywords or a question, in the language of the content'),
    baseId: searchRequestSchema.shape.baseId.describe(
      'Searches only this base. From an earlier result',
    ),
    entityType: searchResultSchema.shape.entityType.optional(),
    cursor: z.string().regex(/^\d+$/, 'must be the nextCursor of the previous page').optional(),
    limit: pageInputShape.limit,
  }),
  outputSchema: z.object({ results: z.array(passageSchema), nextCursor: z.string().nullable() }),
} as const;

@Injectable()
export class SearchTools {
  constructor(
    private readonly database: Database,
    private readonly searchService: SearchService,
    private readonly itemsRepository: KnowledgeItemsRepository,
  ) {}

  defineTools(): McpTool[] {
    return [defineTool(SEARCH_KNOWLEDGE, (user, input) => this.searchKnowledge(user.id, input))];
  }

  private async searchKnowledge(
    userId: string,
    { entityType, cursor = '0', limit, ...request }: z.infer<typeof SEARCH_KNOWLEDGE.inputSchema>,
  ): Promise<z.infer<typeof SEARCH_KNOWLEDGE.outputSchema>> {
    const allHits = await this.searchService.findWorkspaceHits(userId, request);
    const hits = allHits.filter(hit => !entityType || hit.result.entityType === entityType);
    const startIndex = Number(cursor);
    const passages = await this.buildPassages(hits.slice(startIndex, startIndex + limit));
    const results = passages.slice(0, countFittingItems(passages));
    const endIndex = startIndex + results.length;
    return { results, nextCursor: endIndex < hits.length ? String(endIndex) : null };
  }

  private async buildPassages(hits: SearchHit[]): Promise<Passage[]> {
    const itemIds = hits.flatMap(({ result }) =>
      result.entityType === 'knowledgeItem' ? [result.entityId] : [],
    );
    const items = await this.itemsRepository.findByIds(this.database, itemIds);
    return hits.map(({ result, text }) =>
      passageSchema.parse({
        ...result,
        baseId: items.find(item => item.id === result.entityId)?.baseId ?? null,
        excerpt: text,
      }),
    );
  }
}
