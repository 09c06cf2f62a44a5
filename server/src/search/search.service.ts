import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { Database } from '../database/database.js';
import { KnowledgeBasesService } from '../knowledge/knowledge-bases.service.js';
import { buildExcerpt, findHighlights } from './build-excerpt.js';
import { findStartSec } from './chunk-passages.js';
import { getEntityKey } from './chunks.repository.js';
import { fuseRankings, limitPerKey, selectResultChunks } from './fuse-rankings.js';
import { planCandidates } from './plan-candidates.js';
import { QueryExpander } from './query-expander.js';
import type { ExpandedQuery } from './query-terms.js';
import { type KeywordMatch, scoreCandidates } from './score-candidates.js';
import type { SearchScope } from './search-sources.js';
import type { SearchRequest, SearchResult } from './search.dto.js';
import { SearchRepository, type TitledChunk } from './search.repository.js';
import { VectorRetriever } from './vector-retriever.js';

export interface SearchHit {
  result: SearchResult;
  /** The whole chunk, of which `result.excerpt` is a part. */
  text: string;
}

@Injectable()
export class SearchService {
  constructor(
    private readonly database: Database,
    private readonly repository: SearchRepository,
    private readonly queryExpander: QueryExpander,
    private readonly vectorRetriever: VectorRetriever,
    private readonly accessService: AccessService,
    private readonly basesService: KnowledgeBasesService,
  ) {}

  /** Searches everything that the user can read, or one of their bases. Never call it inside a transaction. */
  async findWorkspaceHits(userId: string, { query, baseId }: SearchRequest): Promise<SearchHit[]> {
    const base = baseId && (await this.basesService.requireLiveBase(this.database, userId, baseId));
    const scope = base
      ? await this.loadBaseScope(userId, [base.id])
      : await this.loadWorkspaceScope(userId);
    return this.findHits(scope, query);
  }

  /** Like `findWorkspaceHits`, with one result per location. */
  async searchWorkspace(userId: string, request: SearchRequest): Promise<SearchResult[]> {
    const results = (await this.findWorkspaceHits(userId, request)).map(hit => hit.result);
    // Two results at one location would be duplicates.
    return limitPerKey(
      results,
      result => [getEntityKey(result), result.page, result.startSec].join(),
      1,
    );
  }

  /**
   * Finds context for a model in those of `baseIds` that the user owns, best first. It returns only
   * text that consent covers. Never call it inside a transaction.
   */
  async searchBasesForModel(
    userId: string,
    baseIds: string[],
    query: string,
  ): Promise<SearchHit[]> {
    if (baseIds.length === 0) {
      return [];
    }
    const scope = await this.loadBaseScope(userId, baseIds);
    return this.findHits({ ...scope, requiresConsent: true }, query);
  }

  private async findHits(scope: SearchScope, queryText: string): Promise<SearchHit[]> {
    const query = await this.queryExpander.expandQuery(scope.ownerIds, queryText);
    if (query.words.length === 0) {
      return [];
    }
    const [keywordMatches, vectorMatches] = await Promise.all([
      this.findKeywordMatches(scope, query),
      this.vectorRetriever.findMatches(scope, queryText),
    ]);
    const chunkIds = selectResultChunks(fuseRankings(keywordMatches, vectorMatches)).map(
      chunk => chunk.id,
    );
    const chunks = await this.repository.findChunks(this.database, chunkIds);
    return chunks.map(chunk => ({ result: buildResult(chunk, query), text: chunk.text }));
  }

  private async findKeywordMatches(
    scope: SearchScope,
    query: ExpandedQuery,
  ): Promise<KeywordMatch[]> {
    if (query.keyTerms.length === 0) {
      return [];
    }
    const plan = planCandidates(query);
    let candidates = await this.repository.findCandidates(this.database, scope, plan);
    if (candidates.length === 0) {
      // Rarity is counted per owner, so the rarest terms may occur only outside the scope.
      candidates = await this.repository.findCandidates(this.database, scope, {
        ...plan,
        anyRareTerm: plan.anyKeyTerm,
      });
    }
    return scoreCandidates(candidates, query);
  }

  private async loadWorkspaceScope(userId: string): Promise<SearchScope> {
    const [sharingOwnerIds, sharedProjectIds, sharedNoteIds] = await Promise.all([
      this.repository.findSharingOwnerIds(this.database, userId),
      this.accessService.listSharedItemIds(this.database, userId, 'project'),
      this.accessService.listSharedItemIds(this.database, userId, 'note'),
    ]);
    const ownerIds = [userId, ...sharingOwnerIds];
    return {
      userId,
      ownerIds,
      sharedProjectIds,
      sharedNoteIds,
      baseItemIds: null,
      requiresConsent: false,
    };
  }

  private async loadBaseScope(userId: string, baseIds: string[]): Promise<SearchScope> {
    return {
      userId,
      ownerIds: [userId],
      sharedProjectIds: [],
      sharedNoteIds: [],
      baseItemIds: await this.repository.findBaseItemIds(this.database, userId, baseIds),
      requiresConsent: false,
    };
  }
}

function buildResult(chunk: TitledChunk, query: ExpandedQuery): SearchResult {
  const { entityType, entityId, title, page } = chunk;
  const titleHighlights = findHighlights(title, query);
  const { excerpt, highlights, matchOffset } = chunk.isTitle
    ? { excerpt: title, highlights: titleHighlights, matchOffset: 0 }
    : buildExcerpt(chunk.text, query);
  const startSec = findStartSec(chunk.segments, matchOffset);
  return { entityType, entityId, title, titleHighlights, excerpt, highlights, page, startSec };
}
