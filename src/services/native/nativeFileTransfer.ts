import ReactNativeBlobUtil from 'react-native-blob-util';
import { ApiError, createResponseError, type ErrorCode } from '../../api/ApiError';
import type { FileTransfer, TransferOptions } from '../FileTransfer';
import { convertPathToUri, createCachePath } from './nativeFilePaths';
import { readFileSize, removePath } from './nativeFileSystem';
import { postMultipart } from './postMultipart';

const SIZE_POLL_INTERVAL_MS = 500;
/** One minute, like the timeout of iOS. On Android the library sets no read timeout. */
const MAX_IDLE_POLL_COUNT = 120;

export function createNativeFileTransfer(): FileTransfer {
  return {
    uploadFile: (url, { uri, name, mime }, options) =>
      postMultipart(url, { uri, name, type: mime }, options),
    downloadFile,
  };
}

async function downloadFile(url: string, options: TransferOptions): Promise<string> {
  if (options.signal?.aborted) {
    throw new ApiError('cancelled');
  }
  const path = createCachePath();
  try {
    const { status, receivedBytes } = await fetchToFile(url, path, options);
    if (status !== 200) {
      // The library writes the body of an error response to the file too.
      throw createResponseError(await readJsonFile(path));
    }
    // On iOS the library ignores write errors, so a full device truncates the file.
    if ((await readFileSize(path)) < receivedBytes) {
      throw new ApiError('internal_error');
    }
    return convertPathToUri(path);
  } catch (error) {
    await Promise.allSettled([removePath(path)]);
    throw error;
  }
}

async function fetchToFile(
  url: string,
  path: string,
  { headers, signal, onProgress, onBytesReceived }: TransferOptions,
): Promise<{ status: number; receivedBytes: number }> {
  let receivedBytes = 0;
  let errorCode: ErrorCode = 'network_error';
  const task = ReactNativeBlobUtil.config({ path }).fetch('GET', url, headers);
  task.progress((byteCount, totalBytes) => {
    receivedBytes = byteCount;
    // A streamed response has no length.
    if (totalBytes > 0) {
      onProgress?.(byteCount / totalBytes);
    }
  });
  const abortTask = (code: ErrorCode): void => {
    errorCode = code;
    task.cancel();
  };
  const cancelTask = (): void => abortTask('cancelled');
  const stopPolling = pollFileSize(path, onBytesReceived, () => abortTask('timeout'));
  signal?.addEventListener('abort', cancelTask);
  try {
    const response = await task;
    return { status: response.info().status, receivedBytes };
  } catch {
    throw new ApiError(errorCode);
  } finally {
    stopPolling();
    signal?.removeEventListener('abort', cancelTask);
  }
}

/** The library reports zero bytes until a response without a length ends, so the file is measured instead. */
function pollFileSize(
  path: string,
  onGrow: TransferOptions['onBytesReceived'],
  onTimeout: () => void,
): () => void {
  let previousSize = 0;
  let idlePollCount = 0;
  const timer = setInterval(async () => {
    // The file does not exist until the response arrives.
    const size = await readFileSize(path).catch(() => 0);
    if (size > previousSize) {
      previousSize = size;
      idlePollCount = 0;
      onGrow?.(size);
    } else if (++idlePollCount === MAX_IDLE_POLL_COUNT) {
      onTimeout();
    }
  }, SIZE_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns null unless the file holds JSON. */
function readJsonFile(path: string): Promise<unknown> {
  return ReactNativeBlobUtil.fs
    .readFile(path, 'utf8')
    .then(JSON.parse)
    .catch(() => null);
}
