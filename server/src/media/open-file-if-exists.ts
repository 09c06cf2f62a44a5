import type { Readable } from 'node:stream';
import type { FileLocation, MediaStorage } from './media-storage.js';

/** A restored database can name a file that the media backup lacks. Bulk work must not stop there. */
export async function openFileIfExists(
  storage: MediaStorage,
  location: FileLocation,
): Promise<Readable | undefined> {
  try {
    return await storage.openFile(location);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return undefined;
    }
    throw error;
  }
}
