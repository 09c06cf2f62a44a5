import { ConfigError } from '../config/config.js';
import { connectClient } from './connect-client.js';

/** Fails start-up if the database is unreachable or its locale cannot fold Cyrillic case. */
export async function checkDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    const { rows } = await client.query(
      `SELECT 1 WHERE to_tsvector('russian', 'БЮДЖЕТЫ') @@ plainto_tsquery('russian', 'бюджет')`,
    );
    if (rows.length === 0) {
      throw new ConfigError(
        'The database in DATABASE_URL needs a UTF-8 locale. Create it with: ' +
          `CREATE DATABASE ${client.database} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C.UTF-8'`,
      );
    }
  } finally {
    await client.end();
  }
}
