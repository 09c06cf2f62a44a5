import { Controller, Get, Res } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { type RateLimit, RateLimiter } from '../common/rate-limiter.js';
import { DisconnectSignal, UserId } from '../common/request.decorators.js';
import { DataExportService } from './data-export.service.js';
import { writeZip } from './write-zip.js';

const EXPORTS_PER_USER: RateLimit = { name: 'Export per user', maxHitCount: 20, windowSec: 3600 };

@ApiBearerAuth()
@Controller('account/export')
export class DataExportController {
  constructor(
    private readonly service: DataExportService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  @Get()
  @ApiProduces('application/zip')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async exportAccount(
    @UserId() userId: string,
    @Res() response: Response,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<void> {
    await this.rateLimiter.consumeHit(EXPORTS_PER_USER, userId);
    await writeZip(
      this.service.generateEntries(userId),
      response.attachment('daykeel-export.zip'),
      signal,
    );
  }
}
