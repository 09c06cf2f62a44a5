import type { INestApplicationContext } from '@nestjs/common';
import type { User } from '../account/account.dto.js';
import { AccountRepository } from '../account/account.repository.js';
import { ConfigError } from '../config/config.js';
import { Database } from '../database/database.js';

/** Returns the account that a command's `--email` option names. */
export async function getUserByEmail(app: INestApplicationContext, email: string): Promise<User> {
  const user = await app.get(AccountRepository).findByEmail(app.get(Database), email);
  if (!user) {
    throw new ConfigError(`--email: no account has the address ${email}`);
  }
  return user;
}
