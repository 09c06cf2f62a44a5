import { Body, Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import { IdParam, UserId } from '../common/request.decorators.js';
import {
  type McpCredentials,
  mcpCredentialsSchema,
  type McpTokenFields,
  mcpTokenFieldsSchema,
  type McpTokenList,
  mcpTokenListSchema,
} from './mcp-tokens.dto.js';
import { McpTokensService } from './mcp-tokens.service.js';

@ApiBearerAuth()
@Controller('mcp/tokens')
export class McpTokensController {
  constructor(private readonly service: McpTokensService) {}

  @Get()
  @ApiOkResponse({ standardSchema: mcpTokenListSchema })
  async listTokens(@UserId() userId: string): Promise<McpTokenList> {
    return { items: await this.service.listTokens(userId) };
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: mcpCredentialsSchema })
  issueToken(
    @UserId() userId: string,
    @Body({ schema: mcpTokenFieldsSchema }) { label }: McpTokenFields,
  ): Promise<McpCredentials> {
    return this.service.issueToken(userId, label);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  revokeToken(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.service.revokeToken(userId, id);
  }
}
