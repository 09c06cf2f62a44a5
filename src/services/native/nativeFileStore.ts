import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { FileStore } from '../FileStore';
import {
  convertPathToUri,
  convertUriToPath,
  getActiveSegmentPath,
  getCacheDirectory,
  getExtension,
} from './nativeFilePaths';
import { listDirectory, removePath } from './nativeFileSystem';

const { fs, ios } = ReactNativeBlobUtil;

/** Resolved on every call, because the path of the iOS app container changes between launches. */
function getAbsolutePath(relativePath: string): string {
  return `${fs.dirs.DocumentDir}/files/${relativePath}`;
}

async function findFilePath(key: string): Promise<string | null> {
  const directory = getAbsolutePath(key);
  const [fileName] = await listDirectory(directory);
  return fileName === undefined ? null : `${directory}/${fileName}`;
}

/** A key is a directory with one file, which keeps its extension because iOS players and image views need it. */
export function createNativeFileStore(): FileStore {
  return {
    async saveFile(key, file) {
      const directory = getAbsolutePath(key);
      const path = `${directory}/content${getExtension(file.name)}`;
      await removePath(directory);
      await fs.mkdir(directory);
      if (Platform.OS === 'ios') {
        await ios.excludeFromBackupKey(directory);
      }
      await fs.mv(convertUriToPath(file.uri), path);
      return convertPathToUri(path);
    },
    async findUri(key) {
      const path = await findFilePath(key);
      return path === null ? null : convertPathToUri(path);
    },
    async findStats(key) {
      const path = await findFilePath(key);
      if (path === null) {
        return null;
      }
      const { size, lastModified } = await fs.stat(path);
      return { bytes: size, modifiedAtMs: lastModified };
    },
    async listKeys(directory) {
      const ids = await listDirectory(getAbsolutePath(directory));
      return ids.map(id => `${directory}/${id}`);
    },
    removeFile: key => removePath(getAbsolutePath(key)),
    clearDirectory: directory => removePath(getAbsolutePath(directory)),
    async clearCache() {
      await removePath(getActiveSegmentPath());
      await removePath(getCacheDirectory());
    },
  };
}
