import { createNativeFileTransfer } from '../../src/services/native/nativeFileTransfer';
import { fakeBlobUtil } from '../../test-support/fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('../../test-support/fakeBlobUtil').fakeBlobUtil);

const { fs, config } = fakeBlobUtil;

/** `result` resolves to the file's URI or to the code of the error. */
function startDownload(options = {}) {
  const handlers = {};
  const task = new Promise((resolve, reject) => Object.assign(handlers, { resolve, reject }));
  task.progress = listener => (handlers.reportProgress = listener);
  task.cancel = () => handlers.reject(new Error('canceled'));
  config.mockReturnValue({ fetch: () => task });

  const result = createNativeFileTransfer()
    .downloadFile('https://daykeel.test/account/export', options)
    .catch(error => error.code);
  const [{ path }] = config.mock.lastCall;
  const finishResponse = (status, content, receivedBytes = content.length) => {
    fs.addFile(path, content);
    handlers.reportProgress(receivedBytes, receivedBytes);
    handlers.resolve({ info: () => ({ status }) });
  };
  return { result, path, finishResponse, failRequest: handlers.reject };
}

it('returns the URI of the downloaded file', async () => {
  const { result, path, finishResponse } = startDownload();

  finishResponse(200, 'archive');

  expect(await result).toBe(`file://${path}`);
});

it('rejects with the code of a problem document', async () => {
  const { result, finishResponse } = startDownload();

  finishResponse(404, '{"code":"not_found","detail":"Unknown media"}');

  expect(await result).toBe('not_found');
});

it('rejects if the file is shorter than the response', async () => {
  const { result, finishResponse } = startDownload();

  finishResponse(200, 'arch', 7);

  expect(await result).toBe('internal_error');
});

it('rejects with cancelled after an abort', async () => {
  const controller = new AbortController();
  const { result } = startDownload({ signal: controller.signal });

  controller.abort();

  expect(await result).toBe('cancelled');
});

it('times out after a minute without data', async () => {
  const { result } = startDownload();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toBe('timeout');
});

it('restarts the timeout when data arrives', async () => {
  const { result, path, finishResponse } = startDownload();

  await jest.advanceTimersByTimeAsync(50_000);
  fs.addFile(path, 'arch');
  await jest.advanceTimersByTimeAsync(50_000);
  finishResponse(200, 'archive');

  expect(await result).toBe(`file://${path}`);
});

it('reports the size of a response without a length', async () => {
  const onBytesReceived = jest.fn();
  const { path } = startDownload({ onBytesReceived });

  fs.addFile(path, 'arch');
  await jest.advanceTimersByTimeAsync(500);

  expect(onBytesReceived).toHaveBeenCalledWith(4);
});

it('removes the partial file after a network error', async () => {
  const { result, path, failRequest } = startDownload();
  fs.addFile(path, 'arch');

  failRequest(new Error('Download interrupted.'));
  await result;

  expect(fs.listFilePaths()).toEqual([]);
});
