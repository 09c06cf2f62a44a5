import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { SecureStorage } from '../../src/services/SecureStorage';

const SESSION_KEY = 'session';

export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async getMany(storageKeys) {
    const values = await getMany<string | undefined>(storageKeys);
    return Object.fromEntries(storageKeys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: storageKeys => delMany(storageKeys),
};

export const browserSecureStorage: SecureStorage = {
  getSecret: async () => localStorage.getItem(SESSION_KEY),
  setSecret: async secret => localStorage.setItem(SESSION_KEY, secret),
  removeSecret: async () => localStorage.removeItem(SESSION_KEY),
};
