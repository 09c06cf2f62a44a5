import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { buildWrite } from '../records/record-write.js';
import { type User, type UserPatch, userPatchSchema, userSchema } from './account.dto.js';
import { AccountService } from './account.service.js';

@ApiBearerAuth()
@Controller('account')
export class AccountController {
  constructor(
    private readonly database: Database,
    private readonly service: AccountService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: userSchema })
  getAccount(@UserId() userId: string): Promise<User> {
    return this.service.getUser(userId);
  }

  @Patch()
  @ApiOkResponse({ standardSchema: userSchema })
  updateAccount(
    @UserId() userId: string,
    @Body({ schema: userPatchSchema }) patch: UserPatch,
  ): Promise<User> {
    return this.database.runTransaction(transaction =>
      this.service.updateUser(transaction, userId, buildWrite(userId, patch)),
    );
  }
}
