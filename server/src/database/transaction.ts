import type { EntityType } from '../domain/entity-types.js';
import { Queryable } from './queryable.js';

interface PendingChange {
  userId: string;
  entityType: EntityType;
  entityId: string;
  isRemoved: boolean;
}

/** A database transaction that also collects the changes to deliver to devices when it commits. */
export class Transaction extends Queryable {
  readonly pendingChanges: PendingChange[] = [];
  private readonly lockedKeys = new Set<string>();

  /** Delivers the record's committed state to the devices of `userIds`. */
  recordChange(entityType: EntityType, entityId: string, userIds: Iterable<string>): void {
    for (const userId of userIds) {
      this.pendingChanges.push({ userId, entityType, entityId, isRemoved: false });
    }
  }

  /** Removes the record from the devices of `userIds`. A later `recordChange` for a user overrides it. */
  recordRemoval(entityType: EntityType, entityId: string, userIds: Iterable<string>): void {
    for (const userId of userIds) {
      this.pendingChanges.push({ userId, entityType, entityId, isRemoved: true });
    }
  }

  /** Locks arbitrary keys until the transaction ends, in sorted order so that two callers cannot deadlock. */
  async lockKeys(keys: string[]): Promise<void> {
    if (keys.every(key => this.lockedKeys.has(key))) {
      return;
    }
    await this.query(
      {
        name: 'lock_keys',
        text: 'SELECT pg_advisory_xact_lock(hashtextextended(key, 0)) FROM unnest($1::text[]) AS key',
      },
      [keys.toSorted()],
    );
    keys.forEach(key => this.lockedKeys.add(key));
  }

  /** If `work` throws, undoes its writes and changes and leaves the transaction usable. */
  async runSavepoint<Result>(work: () => Promise<Result>): Promise<Result> {
    const changeCount = this.pendingChanges.length;
    await this.query('SAVEPOINT work');
    try {
      const result = await work();
      await this.query('RELEASE SAVEPOINT work');
      return result;
    } catch (error) {
      await this.query('ROLLBACK TO SAVEPOINT work; RELEASE SAVEPOINT work');
      this.pendingChanges.length = changeCount;
      // The rollback also released the locks that `work` took.
      this.lockedKeys.clear();
      throw error;
    }
  }
}
