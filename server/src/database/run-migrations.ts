import { fileURLToPath } from 'node:url';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { checkDatabase } from './check-database.js';

export async function runMigrations(databaseUrl: string): Promise<string[]> {
  await checkDatabase(databaseUrl);
  await runJobQueueMigrations({ connectionString: databaseUrl });
  const appliedMigrations = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    migrationsTable: 'schema_migrations',
    direction: 'up',
    singleTransaction: true,
    logger: { info: () => undefined, warn: console.warn, error: console.error },
  });
  return appliedMigrations.map(migration => migration.name);
}
