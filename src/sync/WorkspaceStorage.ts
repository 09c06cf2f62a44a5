import type { Session } from '../api/types';
import { splitIntoBatches } from '../domain/collections';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { joinEntries, splitEntry, type StorageEntry } from './valueChunks';

/** Part of every key. A release that changes a stored shape increments it and migrates the older keys. */
const FORMAT_VERSION = 1;
const BATCH_SIZE = 500;

/** The keys of one user on one server, holding JSON text. */
export class WorkspaceStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    { serverUrl, user }: Session,
  ) {
    this.prefix = `workspace|${serverUrl}|${user.id}|v${FORMAT_VERSION}|`;
  }

  async readEntries(): Promise<[key: string, json: string][]> {
    const storedEntries: StorageEntry[] = [];
    for (const keys of splitIntoBatches(await this.listKeys(), BATCH_SIZE)) {
      const values = await this.storage.getMany(keys.map(key => this.prefix + key));
      keys.forEach(key => storedEntries.push([key, values[this.prefix + key] ?? '']));
    }
    const { entries, staleKeys } = joinEntries(storedEntries);
    await this.removeKeys(staleKeys);
    return entries;
  }

  async writeEntries(entries: [key: string, value: unknown][]): Promise<void> {
    for (const batch of splitIntoBatches(entries, BATCH_SIZE)) {
      const storedEntries = batch.flatMap(([key, value]) => splitEntry(key, JSON.stringify(value)));
      await this.storage.setMany(
        Object.fromEntries(storedEntries.map(([key, text]) => [this.prefix + key, text])),
      );
    }
  }

  async removeKeys(keys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys, BATCH_SIZE)) {
      await this.storage.removeMany(batch.map(key => this.prefix + key));
    }
  }

  async removeAllKeys(): Promise<void> {
    // The cursor goes first: if it outlived an interrupted removal, the next sign-in would skip records.
    await this.removeKeys(['meta:cursor']);
    await this.removeKeys(await this.listKeys());
  }

  private async listKeys(): Promise<string[]> {
    const allKeys = await this.storage.getAllKeys();
    return allKeys
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }
}
