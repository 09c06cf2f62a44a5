import { Module } from '@nestjs/common';
import { SearchIndexModule } from './search-index.module.js';

@Module({ imports: [SearchIndexModule] })
export class SearchModule {}
