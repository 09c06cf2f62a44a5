import { expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('locks a key again after a savepoint rollback released it', async () => {
  const locks = await server.database.runTransaction(async transaction => {
    const savepoint = transaction.runSavepoint(async () => {
      await transaction.lockKeys(['task']);
      throw new Error('The mutation was rejected');
    });
    await Promise.allSettled([savepoint]);

    await transaction.lockKeys(['task']);

    return transaction.query(
      `SELECT 1 FROM pg_locks WHERE locktype = 'advisory' AND pid = pg_backend_pid()`,
    );
  });

  expect(locks).toHaveLength(1);
});
