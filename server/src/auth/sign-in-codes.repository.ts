import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import { SIGN_IN_CODE_RESEND_INTERVAL_SEC } from '../domain/limits.js';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

@Injectable()
export class SignInCodesRepository {
  /** Returns false, and stores nothing, if the previous code is newer than the resend interval. */
  async replaceCode(database: Queryable, email: string, codeHash: Buffer): Promise<boolean> {
    const rows = await database.query(
      `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, now() + make_interval(mins => $3))
       ON CONFLICT (email) DO UPDATE
       SET code_hash = $2, attempt_count = 0, created_at = now(), expires_at = excluded.expires_at
       WHERE sign_in_codes.created_at <= now() - make_interval(secs => $4)
       RETURNING email`,
      [email, codeHash, CODE_LIFETIME_MIN, SIGN_IN_CODE_RESEND_INTERVAL_SEC],
    );
    return rows.length > 0;
  }

  /** Returns false if there is no unexpired code with an attempt left. */
  async consumeAttempt(database: Queryable, email: string): Promise<boolean> {
    const rows = await database.query(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
       WHERE email = $1 AND expires_at > now() AND attempt_count < $2 RETURNING email`,
      [email, MAX_ATTEMPTS_PER_CODE],
    );
    return rows.length > 0;
  }

  /** Returns whether `codeHash` was the address's current code. */
  async deleteCode(database: Queryable, email: string, codeHash: Buffer): Promise<boolean> {
    const rows = await database.query(
      'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING email',
      [email, codeHash],
    );
    return rows.length > 0;
  }

  async deleteByEmail(database: Queryable, email: string): Promise<void> {
    await database.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  }

  async deleteExpiredCodes(database: Queryable): Promise<void> {
    await database.query('DELETE FROM sign_in_codes WHERE expires_at < now()');
  }
}
