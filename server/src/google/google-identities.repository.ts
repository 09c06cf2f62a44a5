import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';

@Injectable()
export class GoogleIdentitiesRepository {
  /** The address of the Daykeel account that the Google account `subject` signs in to. */
  async findUserEmail(database: Queryable, subject: string): Promise<string | undefined> {
    const user = await database.queryOptional<{ email: string }>(
      'SELECT email FROM google_identities JOIN users ON users.id = user_id WHERE subject = $1',
      [subject],
    );
    return user?.email;
  }

  async deleteByUserId(database: Queryable, userId: string): Promise<void> {
    await database.query('DELETE FROM google_identities WHERE user_id = $1', [userId]);
  }

  async insertIdentity(database: Queryable, subject: string, userId: string): Promise<void> {
    await database.query(
      'INSERT INTO google_identities (subject, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [subject, userId],
    );
  }
}
