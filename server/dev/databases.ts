import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectClient } from '../src/database/connect-client.js';
import { DEFAULT_SETTINGS } from './default-settings.js';

const UNDEFINED_DATABASE = '3D000';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

/** The address of a database that does not exist yet, on the server of DATABASE_URL. */
export function createTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(
    DEFAULT_SETTINGS.DATABASE_URL,
    `daykeel_test_${randomBytes(6).toString('hex')}`,
  );
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await (await connectClient(databaseUrl)).end();
    return true;
  } catch (error) {
    const { cause } = error as Error;
    if (cause instanceof pg.DatabaseError && cause.code === UNDEFINED_DATABASE) {
      return false;
    }
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await hasDatabase(databaseUrl)) {
    return;
  }
  await runOnMaintenanceDatabase(databaseUrl, async client => {
    // The name of a UTF-8 locale differs between operating systems.
    const { rows } = await client.query<{ locale: string }>(
      `SELECT collctype AS locale FROM pg_collation WHERE collctype ~* '^(C|en.US)[.]utf-?8$' ORDER BY collctype LIMIT 1`,
    );
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}
       TEMPLATE template0 ENCODING 'UTF8' LOCALE ${pg.escapeLiteral(rows[0]?.locale ?? 'en_US.UTF-8')}`,
    );
  });
}

export function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  const [source, target] = [sourceUrl, targetUrl].map(url =>
    pg.escapeIdentifier(getDatabaseName(url)),
  );
  return runOnMaintenanceDatabase(sourceUrl, client =>
    client.query(`CREATE DATABASE ${target} TEMPLATE ${source}`),
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, client =>
    client.query(
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
    ),
  );
}
