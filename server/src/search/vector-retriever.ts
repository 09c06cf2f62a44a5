import { Inject, Injectable } from '@nestjs/common';
import { AiGateway } from '../ai/ai.gateway.js';
import { ApiError } from '../common/api-error.js';
import { truncateText } from '../common/text.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { MAX_SEARCH_QUERY_LENGTH } from '../domain/search.js';
import { EmbeddingsRepository } from './embeddings.repository.js';
import type { ChunkReference } from './score-candidates.js';
import type { SearchScope } from './search-sources.js';
import { encodeVector, getSimilarity } from './vectors.js';

const QUERY_EMBEDDING_TIMEOUT_MS = 2000;
/** Every chunk is the nearest to some query, so without these bounds no search would be empty. */
const MIN_SIMILARITY = 0.4;
const MAX_MATCH_COUNT = 10;

@Injectable()
export class VectorRetriever {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly repository: EmbeddingsRepository,
    private readonly aiGateway: AiGateway,
  ) {}

  /** The chunks nearest in meaning, best first. Empty without consent, or if the model fails or is slow. */
  async findMatches(scope: SearchScope, queryText: string): Promise<ChunkReference[]> {
    const model = this.config.EMBEDDING_MODEL;
    if (!model || !(await this.repository.hasEmbeddings(this.database, scope.ownerIds, model))) {
      return [];
    }
    const components = await this.embedQuery(scope, queryText);
    if (!components) {
      return [];
    }
    const query = encodeVector(components);
    const shortlist = await this.repository.findShortlist(
      this.database,
      scope,
      model,
      query.signBits,
    );
    return shortlist
      .map(({ vector, ...chunk }) => ({
        ...chunk,
        similarity: getSimilarity(vector, query.vector),
      }))
      .filter(chunk => chunk.similarity >= MIN_SIMILARITY)
      .sort((left, right) => right.similarity - left.similarity)
      .slice(0, MAX_MATCH_COUNT);
  }

  private async embedQuery(scope: SearchScope, queryText: string): Promise<number[] | undefined> {
    try {
      const [components] = await this.aiGateway.embedTexts({
        userId: scope.userId,
        // With no category named, the gateway requires consent to at least one.
        categories: scope.baseItemIds ? ['knowledge'] : [],
        texts: [truncateText(queryText, MAX_SEARCH_QUERY_LENGTH)],
        signal: AbortSignal.timeout(QUERY_EMBEDDING_TIMEOUT_MS),
      });
      return components;
    } catch (error) {
      if (error instanceof ApiError) {
        return undefined;
      }
      throw error;
    }
  }
}
