import ReactNativeBlobUtil from 'react-native-blob-util';
import { createCachePath } from './nativeFilePaths';

const { fs } = ReactNativeBlobUtil;

export async function listDirectory(path: string): Promise<string[]> {
  return (await fs.exists(path)) ? fs.ls(path) : [];
}

export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export async function readFileSize(path: string): Promise<number> {
  return Number((await fs.stat(path)).size);
}

/** Creates an empty directory that `FileStore.clearCache` removes. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = createCachePath();
  await fs.mkdir(directory);
  return directory;
}

/** Returns the new path. */
export async function moveToCache(sourcePath: string, extension: string): Promise<string> {
  const path = `${await createTemporaryDirectory()}/content${extension}`;
  await fs.mv(sourcePath, path);
  return path;
}
