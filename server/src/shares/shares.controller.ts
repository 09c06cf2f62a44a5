import { Body, Controller, Delete, HttpCode, Patch, Post } from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import { IdParam, UserId } from '../common/request.decorators.js';
import {
  type Invitation,
  invitationSchema,
  type Share,
  type SharePatch,
  sharePatchSchema,
  shareSchema,
} from './shares.dto.js';
import { SharesService } from './shares.service.js';

@ApiBearerAuth()
@Controller('shares')
export class SharesController {
  constructor(private readonly service: SharesService) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: shareSchema })
  createShare(
    @UserId() userId: string,
    @Body({ schema: invitationSchema }) invitation: Invitation,
  ): Promise<Share> {
    return this.service.createShare(userId, invitation);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: shareSchema })
  updateShare(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: sharePatchSchema }) patch: SharePatch,
  ): Promise<Share> {
    return this.service.updateShare(userId, id, patch);
  }

  @Post(':id/accept')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: shareSchema })
  acceptShare(@UserId() userId: string, @IdParam() id: string): Promise<Share> {
    return this.service.acceptShare(userId, id);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteShare(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.service.deleteShare(userId, id);
  }
}
