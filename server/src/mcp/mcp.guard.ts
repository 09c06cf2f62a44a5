import { type CanActivate, type ExecutionContext, Inject, Injectable } from '@nestjs/common';
import type { Request, Response } from 'express';
import { ApiError } from '../common/api-error.js';
import { type RateLimit, RateLimiter } from '../common/rate-limiter.js';
import { getBearerToken } from '../common/request.decorators.js';
import { CONFIG, type Config } from '../config/config.js';
import { McpTokensService } from './mcp-tokens.service.js';

/** Separate from the sessions' limit, so that a looping client cannot block the user's app. */
const REQUESTS_PER_USER: RateLimit = {
  name: 'MCP request per user',
  maxHitCount: 120,
  windowSec: 60,
};

/** The SDK's handler checks neither the Origin header nor the token. */
@Injectable()
export class McpGuard implements CanActivate {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly tokensService: McpTokensService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    this.validateOrigin(request.headers.origin);
    const userId = await this.tokensService.authenticateToken(getBearerToken(request));
    await this.rateLimiter.consumeHit(REQUESTS_PER_USER, userId);
    // The SDK accepts the batches of older revisions, whose calls would count as one request.
    if (Array.isArray(request.body)) {
      throw new ApiError(
        'validation_failed',
        'The body must be one JSON-RPC message, received a batch',
      );
    }
    http.getResponse<Response>().locals.userId = userId;
    return true;
  }

  private validateOrigin(origin: string | undefined): void {
    const allowedOrigin = new URL(this.config.PUBLIC_URL).origin;
    if (origin !== undefined && origin !== allowedOrigin) {
      throw new ApiError('forbidden', `The Origin header must be absent or ${allowedOrigin}`);
    }
  }
}
