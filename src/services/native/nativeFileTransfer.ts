import ReactNativeBlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import { ApiError, createResponseError } from '../../api/ApiError';
import type { FileTransfer, TransferOptions } from '../FileTransfer';
import { convertPathToUri, createCachePath } from './nativeFilePaths';
import { postMultipart } from './postMultipart';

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
  { headers, signal, onProgress }: TransferOptions,
): Promise<FetchBlobResponse> {
  if (signal?.aborted) {
    throw new ApiError('cancelled');
  }
  const task = ReactNativeBlobUtil.config({ path: createCachePath() }).fetch('GET', url, headers);
  task.progress((receivedBytes, totalBytes) => {
    // A streamed response has no length.
    if (totalBytes > 0) {
      onProgress?.(receivedBytes / totalBytes);
    }
  });
  const cancelTask = (): void => {
    task.cancel();
  };
  signal?.addEventListener('abort', cancelTask);
  try {
    return await task;
  } catch {
    throw new ApiError(signal?.aborted ? 'cancelled' : 'network_error');
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
}
