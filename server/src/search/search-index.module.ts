import { Module } from '@nestjs/common';
import { ChunksRepository } from './chunks.repository.js';
import { SearchIndex } from './search-index.js';
import { SearchUpdatesRepository } from './search-updates.repository.js';
import { VocabularyRepository } from './vocabulary.repository.js';

// Imports no feature module, so every feature module can import it.
@Module({
  providers: [SearchIndex, ChunksRepository, SearchUpdatesRepository, VocabularyRepository],
  exports: [SearchIndex, VocabularyRepository],
})
export class SearchIndexModule {}
