import { Injectable } from '@nestjs/common';
import { AccountDeletingEvent } from '../account/account.events.js';
import type { Session } from '../auth/auth.dto.js';
import { SessionsService } from '../auth/sessions.service.js';
import { SignInCodesService } from '../auth/sign-in-codes.service.js';
import { ApiError } from '../common/api-error.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { GoogleIdTokenVerifier } from './google-id-token.verifier.js';
import { GoogleIdentitiesRepository } from './google-identities.repository.js';
import type { GoogleSignInRequest } from './google-sign-in.dto.js';

@Injectable()
export class GoogleSignInService {
  constructor(
    private readonly database: Database,
    private readonly repository: GoogleIdentitiesRepository,
    private readonly verifier: GoogleIdTokenVerifier,
    private readonly sessionsService: SessionsService,
    private readonly signInCodesService: SignInCodesService,
  ) {}

  async createSession(request: GoogleSignInRequest): Promise<Session> {
    const { idToken, locale, tz } = request;
    const account = await this.verifier.verifyIdToken(idToken);
    if (!account) {
      throw new ApiError('unauthorized', 'idToken is not a valid Google ID token for this server');
    }
    const { subject, email, isEmailAuthoritative } = account;
    const linkedEmail = await this.repository.findUserEmail(this.database, subject);
    if (linkedEmail) {
      return this.sessionsService.createSession({ email: linkedEmail, locale, tz });
    }
    if (!isEmailAuthoritative) {
      await this.confirmEmail(email, request);
    }
    const session = await this.sessionsService.createSession({ email, locale, tz });
    await this.repository.insertIdentity(this.database, subject, session.user.id);
    return session;
  }

  @OnDomainEvent(AccountDeletingEvent)
  unlinkIdentities(transaction: Transaction, { user }: AccountDeletingEvent): Promise<void> {
    return this.repository.deleteByUserId(transaction, user.id);
  }

  /** Redeems `code`. Without one, sends a code and throws `email_confirmation_required`. */
  private async confirmEmail(email: string, { code, locale }: GoogleSignInRequest): Promise<void> {
    if (code) {
      return this.signInCodesService.redeemCode(email, code);
    }
    try {
      await this.signInCodesService.sendCode({ email, locale });
    } catch (error) {
      // A code that was sent within the resend interval is still valid.
      if (!(error instanceof ApiError && error.extensions.isCodePending)) {
        throw error;
      }
    }
    throw new ApiError(
      'email_confirmation_required',
      'Repeat the request with the code that was sent to the address in idToken',
    );
  }
}
