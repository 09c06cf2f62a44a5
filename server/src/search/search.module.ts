import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AccountModule } from '../account/account.module.js';
import { AiModule } from '../ai/ai.module.js';
import { KnowledgeModule } from '../knowledge/knowledge.module.js';
import { ChunkEmbedder } from './chunk-embedder.js';
import { EmbeddingsRepository } from './embeddings.repository.js';
import { QueryExpander } from './query-expander.js';
import { RecordIndexer } from './record-indexer.js';
import { SearchIndexModule } from './search-index.module.js';
import { SearchController } from './search.controller.js';
import { SearchRepository } from './search.repository.js';
import { SearchService } from './search.service.js';
import { VectorRetriever } from './vector-retriever.js';

@Module({
  imports: [AccessModule, AccountModule, AiModule, KnowledgeModule, SearchIndexModule],
  controllers: [SearchController],
  providers: [
    SearchService,
    SearchRepository,
    QueryExpander,
    VectorRetriever,
    RecordIndexer,
    ChunkEmbedder,
    EmbeddingsRepository,
  ],
  exports: [SearchService],
})
export class SearchModule {}
