import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import { CONFIG, type Config } from '../config/config.js';
import { Queryable } from './queryable.js';
import { Transaction } from './transaction.js';
import { writeChangeLog } from './write-change-log.js';

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 4;

const logger = new Logger('Database');

@Injectable()
export class Database extends Queryable implements OnApplicationShutdown {
  readonly pool: pg.Pool;

  constructor(@Inject(CONFIG) config: Config) {
    const pool = createPool(config.DATABASE_URL);
    super(pool);
    this.pool = pool;
  }

  /**
   * Every write of a synced record runs here. `work` is repeated after a deadlock, so it must make
   * no network call, and it must query only through `transaction`: a second connection could starve the pool.
   */
  async runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.runOnConnection('BEGIN', async transaction => {
          const result = await work(transaction);
          await writeChangeLog(transaction);
          return result;
        });
      } catch (error) {
        const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
        if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) {
          throw error;
        }
      }
    }
  }

  /** Runs several reads against one consistent snapshot. */
  readSnapshot<Result>(read: (snapshot: Queryable) => Promise<Result>): Promise<Result> {
    return this.runOnConnection('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', read);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private async runOnConnection<Result>(
    beginStatement: string,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    try {
      await client.query(beginStatement);
      const result = await work(new Transaction(client));
      await client.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Releasing with an error destroys a connection that could not roll back.
      await client.query('ROLLBACK').then(
        () => client.release(),
        rollbackError => client.release(rollbackError),
      );
      throw error;
    }
  }
}

function createPool(connectionString: string): pg.Pool {
  // JIT compilation costs more than it saves on queries as short as ours.
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 30_000,
    options: '-c jit=off',
  });
  // Without these listeners a terminated connection crashes the process.
  pool.on('error', error => logger.warn(`Idle database connection lost: ${error.message}`));
  pool.on('connect', client =>
    client.on('error', error => logger.warn(`Database connection lost: ${error.message}`)),
  );
  return pool;
}
