import pg from 'pg';
import { ConfigError } from '../config/config.js';

/** Opens a single connection for start-up work, and explains a failure in terms of DATABASE_URL. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const cause =
      error instanceof pg.DatabaseError
        ? `refused the connection (${error.message})`
        : 'is unreachable';
    throw new ConfigError(
      `PostgreSQL at ${client.host}:${client.port} ${cause}. ` +
        'Set DATABASE_URL to postgres://user:password@host:port/database of a running server.',
      { cause: error },
    );
  }
}
