import { Module } from '@nestjs/common';
import { AiModule } from '../ai/ai.module.js';
import { KnowledgeModule } from '../knowledge/knowledge.module.js';
import { MediaModule } from '../media/media.module.js';
import { NotesModule } from '../notes/notes.module.js';
import { SearchIndexModule } from '../search/search-index.module.js';
import { ExtractionPool } from './extraction-pool.js';
import { IndexingEventHandlers } from './indexing-event-handlers.js';
import { IndexingService } from './indexing.service.js';
import { ItemExtractor } from './item-extractor.js';

@Module({
  imports: [AiModule, KnowledgeModule, MediaModule, NotesModule, SearchIndexModule],
  providers: [IndexingService, IndexingEventHandlers, ItemExtractor, ExtractionPool],
})
export class IndexingModule {}
