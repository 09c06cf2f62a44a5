import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/transaction.js';

/** Splits JSON at escape sequences and at every character that no id or e-mail address contains. */
const WORD_SEPARATOR_PATTERN = String.raw`\\.|[^\w.+'@-]`;

@Injectable()
export class AccountDeletionRepository {
  /** Replaces the address, so that it can start a new account before this one is purged. */
  async markUserDeleted(transaction: Transaction, userId: string): Promise<void> {
    await transaction.query(
      `UPDATE users SET deleted_at = now(), email = id::text, name = '', ai_enabled = false WHERE id = $1`,
      [userId],
    );
  }

  async findProjectIds(transaction: Transaction, userId: string): Promise<string[]> {
    const projects = await transaction.query<{ id: string }>(
      'SELECT id FROM projects WHERE owner_id = $1',
      [userId],
    );
    return projects.map(project => project.id);
  }

  /** Every table with user data cascades from `users`. */
  async deleteUser(transaction: Transaction, userId: string): Promise<void> {
    await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
  }

  /**
   * Deletes the waiting and failed jobs whose payload has `word` as a whole word, such as mail from
   * or to an address. graphile-worker's `jobs` view omits payloads, so this reads its table.
   */
  async deleteJobsContaining(transaction: Transaction, word: string): Promise<void> {
    await transaction.query(
      `SELECT graphile_worker.complete_jobs(ARRAY(
         SELECT id FROM graphile_worker._private_jobs
         WHERE strpos(payload::text, $1) > 0 AND $1 = ANY(regexp_split_to_array(payload::text, $2))))`,
      [word, WORD_SEPARATOR_PATTERN],
    );
  }
}
