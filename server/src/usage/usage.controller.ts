import { Controller, Get } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { type Usage, usageSchema } from './usage.dto.js';
import { UsageService } from './usage.service.js';

@ApiBearerAuth()
@Controller('account/usage')
export class UsageController {
  constructor(
    private readonly database: Database,
    private readonly service: UsageService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: usageSchema })
  getUsage(@UserId() userId: string): Promise<Usage> {
    return this.service.getUsage(this.database, userId);
  }
}
