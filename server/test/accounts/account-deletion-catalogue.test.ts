import { expect, it } from 'vitest';
import { SeedClient } from '../../dev/seed/seed-client.js';
import { seedDemoWorkspace } from '../../dev/seed/seed-demo-workspace.js';
import { SubscriptionsService } from '../../src/subscriptions/subscriptions.service.js';
import { GoogleTestUser } from '../support/google-test-user.js';
import { listStoredFiles } from '../support/media.js';
import { useTestServer } from '../support/test-server.js';
import { TestUser } from '../support/test-user.js';

const server = useTestServer();

/** Names the tables, including the job queue's, in which any column contains one of `values`. */
async function findTablesContaining(values) {
  const tables = await server.database.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname = 'public' OR tablename = '_private_jobs'`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const rows = await server.database.query(
      `SELECT FROM ${name} AS record WHERE record::text ~ ANY($1)`,
      [values],
    );
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

it('reaches every table with user data through a cascade from users', async () => {
  const unreachedTables = await server.database.query(
    `WITH RECURSIVE reached (oid) AS (
       SELECT 'users'::regclass::oid
       UNION
       SELECT conrelid FROM pg_constraint JOIN reached ON confrelid = reached.oid WHERE confdeltype = 'c'
     )
     SELECT relname AS name FROM pg_class
     WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'm')
       AND oid NOT IN (SELECT oid FROM reached) ORDER BY relname`,
  );

  expect(unreachedTables.map(table => table.name)).toEqual([
    'deleted_account_sessions', // Hashes of random tokens
    'rate_limits', // Hashed keys that expire within a day
    'schema_migrations',
    'sign_in_codes', // Deleted by address
    'sync_epoch',
    'worker_heartbeats', // Ids of worker processes
  ]);
});

it('leaves no row or file of a user who has used every feature', async () => {
  const owner = await SeedClient.signIn(server, { email: 'owner@example.test' });
  await seedDemoWorkspace(owner, await SeedClient.signIn(server, { email: 'maya@example.test' }));
  const user = new TestUser(server.url, owner.session);
  const code = await server.app
    .get(SubscriptionsService)
    .createCode({ tier: 'pro', monthCount: 1 });
  await user.http.post('/account/subscription').send({ code }).expect(200);
  await new GoogleTestUser(server, user).connectCalendar();
  await server.http.post('/auth/code').send({ email: user.email }).expect(204);
  const identifyingValues = [user.id, user.email, 'Alex Rivera'];
  expect((await findTablesContaining(identifyingValues)).length).toBeGreaterThan(20);

  await user.http.delete('/account').expect(204);
  await server.runDueJobs();

  expect(await findTablesContaining(identifyingValues)).toEqual([]);
  expect(listStoredFiles(server, user)).toEqual([]);
});
