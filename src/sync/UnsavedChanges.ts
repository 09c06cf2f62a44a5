import type { WorkspaceStorage } from './WorkspaceStorage';

/** An undefined value removes the key. */
export type StorageChange = [key: string, value: unknown];

/** Holds the latest change of each key until storage has taken it. Calls must not overlap. */
export class UnsavedChanges {
  private readonly valuesByKey = new Map<string, unknown>();

  constructor(private readonly storage: WorkspaceStorage) {}

  addChanges(changes: StorageChange[]): void {
    changes.forEach(([key, value]) => this.valuesByKey.set(key, value));
  }

  async saveWrites(): Promise<void> {
    const entries = [...this.valuesByKey].filter(([, value]) => value !== undefined);
    await this.storage.writeEntries(entries);
    entries.forEach(([key]) => this.valuesByKey.delete(key));
  }

  async saveRemovals(): Promise<void> {
    const keys = [...this.valuesByKey].flatMap(([key, value]) => (value === undefined ? key : []));
    await this.storage.removeKeys(keys);
    keys.forEach(key => this.valuesByKey.delete(key));
  }
}
