import { createHmac, randomInt } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { AccountDeletingEvent } from '../account/account.events.js';
import { AccountRepository } from '../account/account.repository.js';
import { ApiError } from '../common/api-error.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { type RateLimit, RateLimiter } from '../common/rate-limiter.js';
import { deriveKey } from '../common/secrets.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_RESEND_INTERVAL_SEC } from '../domain/limits.js';
import { OnSchedule } from '../jobs/job.js';
import { MailService } from '../mail/mail.service.js';
import type { CodeRequest } from './auth.dto.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';
import { buildSignInMail } from './sign-in-mail.js';

const FAILURES_PER_ADDRESS: RateLimit = {
  name: 'Failed sign-in per address',
  maxHitCount: 20,
  windowSec: 3600,
};

@Injectable()
export class SignInCodesService {
  private readonly hmacKey: Buffer;

  constructor(
    @Inject(CONFIG) config: Config,
    private readonly database: Database,
    private readonly repository: SignInCodesRepository,
    private readonly accountRepository: AccountRepository,
    private readonly mailService: MailService,
    private readonly rateLimiter: RateLimiter,
  ) {
    this.hmacKey = deriveKey(config.APP_SECRET, 'sign-in-code');
  }

  async sendCode({ email, locale }: CodeRequest): Promise<void> {
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const codeHash = this.hashCode(email, code);
    if (!(await this.repository.replaceCode(this.database, email, codeHash))) {
      throw new ApiError(
        'rate_limited',
        `An address gets one code per ${SIGN_IN_CODE_RESEND_INTERVAL_SEC} s`,
        {
          retryAfterSec: SIGN_IN_CODE_RESEND_INTERVAL_SEC,
          isCodePending: true,
        },
      );
    }
    const user = await this.accountRepository.findByEmail(this.database, email);
    try {
      await this.mailService.sendMail(buildSignInMail(email, user?.locale ?? locale, code));
    } catch (error) {
      // An undelivered code must not start the resend interval.
      await this.repository.deleteCode(this.database, email, codeHash);
      throw error;
    }
  }

  /** Throws unless `code` is the current code of `email`. A code works once. */
  async redeemCode(email: string, code: string): Promise<void> {
    // Counting before the check, and refunding on success, keeps the limit exact under parallel requests.
    await this.rateLimiter.consumeHit(FAILURES_PER_ADDRESS, email);
    const isValid =
      (await this.repository.consumeAttempt(this.database, email)) &&
      (await this.repository.deleteCode(this.database, email, this.hashCode(email, code)));
    if (!isValid) {
      throw new ApiError('invalid_code', 'code is wrong, expired or already used');
    }
    await this.rateLimiter.refundHit(FAILURES_PER_ADDRESS, email);
  }

  @OnDomainEvent(AccountDeletingEvent)
  deletePendingCode(transaction: Transaction, { user }: AccountDeletingEvent): Promise<void> {
    return this.repository.deleteByEmail(transaction, user.email);
  }

  @OnSchedule('delete_expired_sign_in_codes', '11 * * * *')
  deleteExpiredCodes(): Promise<void> {
    return this.repository.deleteExpiredCodes(this.database);
  }

  // An unkeyed hash of six digits could be reversed by enumeration.
  private hashCode(email: string, code: string): Buffer {
    return createHmac('sha256', this.hmacKey).update(`${email}:${code}`).digest();
  }
}
