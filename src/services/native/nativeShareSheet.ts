import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { ShareSheet } from '../ShareSheet';
import { convertPathToUri, convertUriToPath, getExtension } from './nativeFilePaths';
import { createTemporaryDirectory } from './nativeFileSystem';

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_LENGTH = 63;

function sanitizeFileName(name: string): string {
  const characters = [...name.replace(/[/\\:*?"<>|]|^\.*$/g, '_')];
  const extension = getExtension(name);
  const stemLength = Math.min(characters.length, MAX_FILE_NAME_LENGTH) - extension.length;
  return characters.slice(0, stemLength).join('') + extension;
}

export function createNativeShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
    async shareFile({ uri, name, mime }) {
      // The copy carries the user's file name, and Android's FileProvider exposes only the cache.
      const path = `${await createTemporaryDirectory()}/${sanitizeFileName(name)}`;
      await ReactNativeBlobUtil.fs.cp(convertUriToPath(uri), path);
      await Share.open({ url: convertPathToUri(path), type: mime, failOnCancel: false });
    },
  };
}
