import { toNodeHandler } from '@modelcontextprotocol/node';
import { createMcpHandler } from '@modelcontextprotocol/server';
import { All, Controller, Post, Req, Res, UseGuards } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { Public, UserId } from '../common/request.decorators.js';
import { McpServerFactory } from './mcp-server.factory.js';
import { McpGuard } from './mcp.guard.js';

@ApiExcludeController()
@Public()
@Controller('mcp')
export class McpController {
  constructor(private readonly serverFactory: McpServerFactory) {}

  @Post()
  @UseGuards(McpGuard)
  handleMessage(
    @UserId() userId: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    // The server sends no notifications, and a subscription's stream would outlive a revoked token.
    const handler = createMcpHandler(() => this.serverFactory.createServer(userId), {
      maxSubscriptions: 0,
    });
    return toNodeHandler(handler)(request, response, request.body);
  }

  /** A stateless server has no event stream to GET and no session to DELETE. */
  @All()
  rejectMethod(@Res() response: Response): void {
    response.set('Allow', 'POST').sendStatus(405);
  }
}
