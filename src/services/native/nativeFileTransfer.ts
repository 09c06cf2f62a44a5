import ReactNativeBlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import { ApiError, createResponseError } from '../../api/ApiError';
import type { FileTransfer, TransferOptions } from '../FileTransfer';
import { convertPathToUri, createCachePath } from './nativeFilePaths';
import { postMultipart } from './postMultipart';

const SIZE_POLL_INTERVAL_MS = 500;

export function createNativeFileTransfer(): FileTransfer {
  return {
    uploadFile: (url, { uri, name, mime }, options) =>
      postMultipart(url, { uri, name, type: mime }, options),
    async downloadFile(url, options) {
      const response = await fetchToCache(url, options);
      if (response.info().status === 200) {
        return convertPathToUri(response.path());
      }
      // The library writes the body of an error response to the file too.
      const body: unknown = await ReactNativeBlobUtil.fs
        .readFile(response.path(), 'utf8')
        .then(JSON.parse)
        .catch(() => null);
      throw createResponseError(body);
    },
  };
}

async function fetchToCache(
  url: string,
  { headers, signal, onProgress, onBytesReceived }: TransferOptions,
): Promise<FetchBlobResponse> {
  if (signal?.aborted) {
    throw new ApiError('cancelled');
  }
  const path = createCachePath();
  const task = ReactNativeBlobUtil.config({ path }).fetch('GET', url, headers);
  task.progress((receivedBytes, totalBytes) => {
    // A streamed response has no length.
    if (totalBytes > 0) {
      onProgress?.(receivedBytes / totalBytes);
    }
  });
  // The library reports zero bytes for a response without a length, so the file is measured instead.
  const sizeTimer =
    onBytesReceived &&
    setInterval(async () => onBytesReceived(await readFileSize(path)), SIZE_POLL_INTERVAL_MS);
  const cancelTask = (): void => {
    task.cancel();
  };
  signal?.addEventListener('abort', cancelTask);
  try {
    return await task;
  } catch {
    await Promise.allSettled([ReactNativeBlobUtil.fs.unlink(path)]);
    throw new ApiError(signal?.aborted ? 'cancelled' : 'network_error');
  } finally {
    clearInterval(sizeTimer);
    signal?.removeEventListener('abort', cancelTask);
  }
}

/** Returns zero until the response arrives and creates the file. */
function readFileSize(path: string): Promise<number> {
  return ReactNativeBlobUtil.fs.stat(path).then(
    ({ size }) => Number(size),
    () => 0,
  );
}
