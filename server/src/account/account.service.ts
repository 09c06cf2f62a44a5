import { Injectable } from '@nestjs/common';
import { ApiError, createNotFoundError } from '../common/api-error.js';
import { DomainEvents } from '../common/domain-events.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { USER_FIELD_GROUPS } from '../domain/field-groups.js';
import { mergeFields, omitFieldStamps } from '../records/merge-fields.js';
import type { RecordWrite } from '../records/record-write.js';
import type { User, UserFields } from './account.dto.js';
import { UserSignedInEvent, UserUpdatedEvent } from './account.events.js';
import { AccountRepository, type NewUser } from './account.repository.js';

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly repository: AccountRepository,
    private readonly domainEvents: DomainEvents,
  ) {}

  getUser(userId: string): Promise<User> {
    return this.repository.getById(this.database, userId);
  }

  /** Returns the account of a verified address, which is created on the first sign-in. */
  async signInUser(transaction: Transaction, newUser: NewUser): Promise<User> {
    await this.repository.lockEmail(transaction, newUser.email);
    const user =
      (await this.repository.findByEmail(transaction, newUser.email)) ??
      (await this.repository.insertUser(transaction, newUser));
    transaction.recordChange('user', user.id, [user.id]);
    transaction.recordChange('usage', user.id, [user.id]);
    await this.domainEvents.publishEvent(transaction, new UserSignedInEvent(user));
    return user;
  }

  async updateUser(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<UserFields>,
  ): Promise<User> {
    const previousUser = await this.repository.lockById(transaction, userId);
    if (!previousUser || write.id !== userId) {
      throw createNotFoundError();
    }
    const user = mergeFields(previousUser, write, USER_FIELD_GROUPS);
    if (user.workdayStart >= user.workdayEnd) {
      throw new ApiError(
        'validation_failed',
        `workdayStart must be before workdayEnd, received ${user.workdayStart} and ${user.workdayEnd}`,
      );
    }
    user.aiConsentAt =
      user.aiConsentCategories.length > 0 ? (user.aiConsentAt ?? write.updatedAt) : null;
    await this.repository.updateUser(transaction, user);
    transaction.recordChange('user', userId, [userId]);
    await this.domainEvents.publishEvent(transaction, new UserUpdatedEvent(user, previousUser));
    return omitFieldStamps(user);
  }
}
