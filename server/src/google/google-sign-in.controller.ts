import { Body, Controller, HttpCode, Post, UseGuards } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type Session, sessionSchema } from '../auth/auth.dto.js';
import { SignInRateLimitGuard } from '../auth/sign-in-rate-limit.guard.js';
import { Public } from '../common/request.decorators.js';
import { type GoogleSignInRequest, googleSignInRequestSchema } from './google-sign-in.dto.js';
import { GoogleSignInService } from './google-sign-in.service.js';

@Controller('auth/google')
export class GoogleSignInController {
  constructor(private readonly service: GoogleSignInService) {}

  @Post()
  @Public()
  @UseGuards(SignInRateLimitGuard)
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: sessionSchema })
  createSession(
    @Body({ schema: googleSignInRequestSchema }) body: GoogleSignInRequest,
  ): Promise<Session> {
    return this.service.createSession(body);
  }
}
