import { Injectable } from '@nestjs/common';
import type { ConsentCategory, User } from '../account/account.dto.js';
import { AccountRepository } from '../account/account.repository.js';
import { ApiError } from '../common/api-error.js';
import type { Queryable } from '../database/queryable.js';

export interface ConsentScope {
  /** The requester, who pays and sees the result. */
  userId: string;
  /** The categories of the data that must be sent. */
  categories: ConsentCategory[];
  /** The owners of the tasks and projects in that data. Each must have consented to `tasks`. */
  taskOwnerIds?: string[];
}

export function hasConsent(user: User, category: ConsentCategory): boolean {
  return user.aiEnabled && user.aiConsentCategories.includes(category);
}

@Injectable()
export class AiConsentService {
  constructor(private readonly accountRepository: AccountRepository) {}

  /** Returns the requester, or throws the reason why the data must not be sent. */
  async requireConsent(
    database: Queryable,
    { userId, categories, taskOwnerIds = [] }: ConsentScope,
  ): Promise<User> {
    const user = await this.accountRepository.getById(database, userId);
    if (!user.aiEnabled) {
      throw new ApiError('ai_disabled', 'aiEnabled is false');
    }
    if (user.aiConsentAt === null || !categories.every(category => hasConsent(user, category))) {
      throw new ApiError(
        'ai_consent_required',
        `aiConsentCategories must include ${categories.join(', ')}`,
      );
    }
    for (const ownerId of new Set(taskOwnerIds)) {
      const [owner] =
        ownerId === userId ? [user] : await this.accountRepository.findByIds(database, [ownerId]);
      if (!owner || !hasConsent(owner, 'tasks')) {
        throw new ApiError(
          'ai_owner_consent_required',
          "The record's owner has not consented to tasks",
        );
      }
    }
    return user;
  }

  /** Drops the records whose owner has not consented to `category`. */
  async filterByOwnerConsent<Entity extends { ownerId: string }>(
    database: Queryable,
    records: Entity[],
    category: ConsentCategory,
  ): Promise<Entity[]> {
    const owners = await this.accountRepository.findByIds(database, [
      ...new Set(records.map(record => record.ownerId)),
    ]);
    const consentingOwnerIds = new Set(
      owners.filter(owner => hasConsent(owner, category)).map(owner => owner.id),
    );
    return records.filter(record => consentingOwnerIds.has(record.ownerId));
  }
}
