import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../common/request.decorators.js';
import {
  type SearchRequest,
  searchRequestSchema,
  type SearchResponse,
  searchResponseSchema,
} from './search.dto.js';
import { SearchService } from './search.service.js';

@ApiBearerAuth()
@Controller('search')
export class SearchController {
  constructor(private readonly service: SearchService) {}

  @Post()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: searchResponseSchema })
  async searchWorkspace(
    @UserId() userId: string,
    @Body({ schema: searchRequestSchema }) body: SearchRequest,
  ): Promise<SearchResponse> {
    return { results: await this.service.searchWorkspace(userId, body) };
  }
}
