import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../../src/services/FileStore';

/** In the browser, the URI of a local file is an object URL. */
export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function createBrowserFileStore(): FileStore {
  const database = createStore('daykeel-files', 'files');
  const listKeys = async (directory: string): Promise<string[]> =>
    (await keys<string>(database)).filter(key => key.startsWith(`${directory}/`));
  return {
    async saveFile(key, file) {
      const blob = await readBlob(file.uri);
      await set(key, new File([blob], file.name, { type: blob.type }), database);
      return file.uri;
    },
    async findUri(key) {
      const blob = await get<Blob>(key, database);
      return blob ? URL.createObjectURL(blob) : null;
    },
    async findStats(key) {
      const file = await get<File>(key, database);
      return file ? { bytes: file.size, modifiedAtMs: file.lastModified } : null;
    },
    listKeys,
    removeFile: key => del(key, database),
    clearDirectory: async directory => delMany(await listKeys(directory), database),
    // Temporary files are object URLs, which the browser releases with the page.
    clearCache: () => Promise.resolve(),
  };
}
