import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import type { User } from './account.dto.js';

export type NewUser = Pick<User, 'email' | 'locale' | 'tz'>;

const USER_COLUMNS = `
  id, email, name, locale, tz, is_onboarded AS "isOnboarded", ai_enabled AS "aiEnabled",
  ai_consent_categories AS "aiConsentCategories", ai_consent_at AS "aiConsentAt",
  CASE WHEN tier_expires_at <= now() THEN 'free' ELSE tier END AS tier,
  CASE WHEN tier_expires_at > now() THEN tier_expires_at END AS "tierExpiresAt",
  ARRAY(SELECT tier FROM paused_subscriptions WHERE user_id = users.id) AS "pausedTiers",
  holiday_country AS "holidayCountry", workday_start AS "workdayStart", workday_end AS "workdayEnd",
  created_at AS "createdAt", updated_at AS "updatedAt"`;

@Injectable()
export class AccountRepository {
  /** Omits an account that is deleted but not purged yet. */
  findByIds(database: Queryable, ids: string[]): Promise<User[]> {
    return database.query(
      `SELECT ${USER_COLUMNS} FROM users WHERE id = ANY($1) AND deleted_at IS NULL`,
      [ids],
    );
  }

  async getById(database: Queryable, id: string): Promise<User> {
    const [user] = await this.findByIds(database, [id]);
    if (!user) {
      throw new ApiError('unauthorized', `User ${id} does not exist`);
    }
    return user;
  }

  findByEmail(database: Queryable, email: string): Promise<User | undefined> {
    return database.queryOptional(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
  }

  lockById(transaction: Transaction, id: string): Promise<Stored<User> | undefined> {
    return transaction.queryOptional(
      `SELECT ${USER_COLUMNS}, field_updated_at AS "fieldUpdatedAt" FROM users
       WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE`,
      [id],
    );
  }

  /** Serializes the writers that depend on whether `email` has an account. */
  async lockEmail(transaction: Transaction, email: string): Promise<void> {
    await transaction.lockKeys([email]);
  }

  async insertUser(transaction: Transaction, { email, locale, tz }: NewUser): Promise<User> {
    const user = await transaction.queryOne<User>(
      `INSERT INTO users (email, locale, tz) VALUES ($1, $2, $3) RETURNING ${USER_COLUMNS}`,
      [email, locale, tz],
    );
    await transaction.query('INSERT INTO sync_counters (user_id) VALUES ($1)', [user.id]);
    return user;
  }

  async updateUser(transaction: Transaction, user: Stored<User>): Promise<void> {
    await transaction.query(
      `UPDATE users SET name = $2, locale = $3, tz = $4, is_onboarded = $5, ai_enabled = $6,
         ai_consent_categories = $7, ai_consent_at = $8, holiday_country = $9, workday_start = $10,
         workday_end = $11, updated_at = $12, field_updated_at = $13
       WHERE id = $1`,
      [
        user.id,
        user.name,
        user.locale,
        user.tz,
        user.isOnboarded,
        user.aiEnabled,
        user.aiConsentCategories,
        user.aiConsentAt,
        user.holidayCountry,
        user.workdayStart,
        user.workdayEnd,
        user.updatedAt,
        user.fieldUpdatedAt,
      ],
    );
  }
}
