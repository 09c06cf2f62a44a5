import { Controller, Delete, HttpCode } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse } from '@nestjs/swagger';
import { UserId } from '../common/request.decorators.js';
import { PurgeService } from './purge.service.js';

@ApiBearerAuth()
@Controller('account/deleted-records')
export class PurgeController {
  constructor(private readonly service: PurgeService) {}

  @Delete()
  @HttpCode(204)
  @ApiNoContentResponse()
  purgeDeletedRecords(@UserId() userId: string): Promise<void> {
    return this.service.purgeOwnerRecords(userId);
  }
}
