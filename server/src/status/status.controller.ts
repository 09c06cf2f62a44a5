import { Controller, Get, Inject } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../common/request.decorators.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { getCapabilities } from './get-capabilities.js';
import { type Capabilities, capabilitiesSchema, type Health, healthSchema } from './status.dto.js';

@Public()
@Controller()
export class StatusController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
  ) {}

  @Get('health')
  @ApiOkResponse({ standardSchema: healthSchema })
  async checkHealth(): Promise<Health> {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }

  @Get('capabilities')
  @ApiOkResponse({ standardSchema: capabilitiesSchema })
  getCapabilities(): Capabilities {
    return getCapabilities(this.config);
  }
}
