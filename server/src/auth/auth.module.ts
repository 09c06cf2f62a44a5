import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountModule } from '../account/account.module.js';
import { MailModule } from '../mail/mail.module.js';
import { AuthController } from './auth.controller.js';
import { SessionGuard } from './session.guard.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Module({
  imports: [AccountModule, MailModule],
  controllers: [AuthController],
  providers: [
    SessionsService,
    SessionsRepository,
    SignInCodesService,
    SignInCodesRepository,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [SessionsService, SignInCodesService],
})
export class AuthModule {}
