import { Body, Controller, HttpCode, Post, Req, UseGuards } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { Request } from 'express';
import { getBearerToken, Public } from '../common/request.decorators.js';
import {
  type CodeRequest,
  codeRequestSchema,
  type Session,
  sessionSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from './auth.dto.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';
import { SignInRateLimitGuard } from './sign-in-rate-limit.guard.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signInCodesService: SignInCodesService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Post('code')
  @Public()
  @UseGuards(SignInRateLimitGuard)
  @HttpCode(204)
  @ApiNoContentResponse()
  sendCode(@Body({ schema: codeRequestSchema }) body: CodeRequest): Promise<void> {
    return this.signInCodesService.sendCode(body);
  }

  @Post('verify')
  @Public()
  @UseGuards(SignInRateLimitGuard)
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: sessionSchema })
  async verifyCode(@Body({ schema: verifyRequestSchema }) body: VerifyRequest): Promise<Session> {
    await this.signInCodesService.redeemCode(body.email, body.code);
    return this.sessionsService.createSession(body);
  }

  @Post('sign-out')
  @HttpCode(204)
  @ApiBearerAuth()
  @ApiNoContentResponse()
  signOut(@Req() request: Request): Promise<void> {
    return this.sessionsService.revokeSession(getBearerToken(request));
  }
}
