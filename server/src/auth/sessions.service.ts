import { Injectable } from '@nestjs/common';
import { AccountDeletingEvent } from '../account/account.events.js';
import type { NewUser } from '../account/account.repository.js';
import { AccountService } from '../account/account.service.js';
import { ApiError } from '../common/api-error.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { createToken, hashToken } from '../common/secrets.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { OnSchedule } from '../jobs/job.js';
import type { Session } from './auth.dto.js';
import { SessionsRepository } from './sessions.repository.js';

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly repository: SessionsRepository,
    private readonly accountService: AccountService,
  ) {}

  /** The caller has verified that the requester controls `newUser.email`. */
  createSession(newUser: NewUser): Promise<Session> {
    return this.database.runTransaction(async transaction => {
      const user = await this.accountService.signInUser(transaction, newUser);
      const token = createToken();
      await this.repository.insertSession(transaction, hashToken(token), user.id);
      return { token, user };
    });
  }

  /** Returns the id of the token's user. */
  async authenticateToken(token: string): Promise<string> {
    const userId = await this.repository.touchSession(this.database, hashToken(token));
    if (!userId) {
      throw new ApiError('unauthorized', 'The session token is missing, expired or revoked', {
        isAccountDeleted: await this.repository.isAccountDeleted(this.database, hashToken(token)),
      });
    }
    return userId;
  }

  revokeSession(token: string): Promise<void> {
    return this.repository.deleteSession(this.database, hashToken(token));
  }

  @OnDomainEvent(AccountDeletingEvent)
  revokeUserSessions(transaction: Transaction, { user }: AccountDeletingEvent): Promise<void> {
    return this.repository.markAccountDeleted(transaction, user.id);
  }

  @OnSchedule('delete_expired_sessions', '13 3 * * *')
  deleteExpiredSessions(): Promise<void> {
    return this.repository.deleteExpiredSessions(this.database);
  }
}
