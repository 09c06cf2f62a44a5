import { Controller, Delete, HttpCode } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse } from '@nestjs/swagger';
import { UserId } from '../common/request.decorators.js';
import { AccountDeletionService } from './account-deletion.service.js';

@ApiBearerAuth()
@Controller('account')
export class AccountDeletionController {
  constructor(private readonly service: AccountDeletionService) {}

  @Delete()
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteAccount(@UserId() userId: string): Promise<void> {
    return this.service.deleteAccount(userId);
  }
}
