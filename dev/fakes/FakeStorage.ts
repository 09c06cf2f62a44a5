import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

const MAX_VALUE_LENGTH = 2_000_000;
const MAX_KEYS_PER_READ = 999;

/** Enforces the limits of Android's SQLite. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;
  /** A lower limit simulates a device that has space for small values only. */
  maxValueLength = MAX_VALUE_LENGTH;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    if (keys.length > MAX_KEYS_PER_READ) {
      throw new Error(`getMany accepts ${MAX_KEYS_PER_READ} keys, received ${keys.length}`);
    }
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.isFull) {
      throw new Error('Storage is full');
    }
    if (Object.values(entries).some(value => value.length > this.maxValueLength)) {
      throw new Error(`A value exceeds ${this.maxValueLength} characters`);
    }
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.values.delete(key));
  }
}
