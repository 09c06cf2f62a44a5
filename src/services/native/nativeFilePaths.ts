import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

const FILE_SCHEME = 'file://';

export function getCacheDirectory(): string {
  return `${ReactNativeBlobUtil.fs.dirs.CacheDir}/files`;
}

export function createCachePath(): string {
  return `${getCacheDirectory()}/${createUuid()}`;
}

/** Not in the cache, which the system may clear during a long recording. */
export function getActiveSegmentPath(): string {
  return `${ReactNativeBlobUtil.fs.dirs.DocumentDir}/active-segment.m4a`;
}

/** react-native-blob-util takes plain paths, while pickers and views use percent-encoded URIs. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** With its dot, or empty if `fileName` has none. */
export function getExtension(fileName: string): string {
  return /\.\w{1,10}$/.exec(fileName)?.[0] ?? '';
}
