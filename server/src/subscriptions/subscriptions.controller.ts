import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../common/request.decorators.js';
import {
  type RedemptionRequest,
  redemptionRequestSchema,
  type SubscriptionGrant,
  subscriptionGrantSchema,
} from './subscriptions.dto.js';
import { SubscriptionsService } from './subscriptions.service.js';

@ApiBearerAuth()
@Controller('account/subscription')
export class SubscriptionsController {
  constructor(private readonly service: SubscriptionsService) {}

  @Post()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: subscriptionGrantSchema })
  redeemCode(
    @UserId() userId: string,
    @Body({ schema: redemptionRequestSchema }) body: RedemptionRequest,
  ): Promise<SubscriptionGrant> {
    return this.service.redeemCode(userId, body.code);
  }
}
