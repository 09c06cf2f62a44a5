import { AI_REQUEST_TIMEOUT_MS } from '../../../server/src/domain/limits';
import { ApiError, createResponseError, type ErrorCode } from '../../api/ApiError';
import type { UploadOptions } from '../FileTransfer';

/** Restarts on every progress event. The slowest response after an upload is a transcription. */
const IDLE_TIMEOUT_MS = AI_REQUEST_TIMEOUT_MS;

type FormValue = Parameters<FormData['append']>[1];

/** Uses XMLHttpRequest because fetch reports no upload progress. */
export function postMultipart(
  url: string,
  filePart: FormValue,
  { fields = {}, headers = {}, signal, onProgress }: UploadOptions,
): Promise<unknown> {
  if (signal?.aborted) {
    return Promise.reject(new ApiError('cancelled'));
  }
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', filePart);

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = (code: ErrorCode): void => {
      reject(new ApiError(code));
      request.abort();
    };
    const cancelRequest = (): void => abortRequest('cancelled');
    const startIdleTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => abortRequest('timeout'), IDLE_TIMEOUT_MS);
    let idleTimer = startIdleTimer();

    request.open('POST', url);
    request.responseType = 'json';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      onProgress?.(loaded / total);
    };
    request.onload = () =>
      request.status < 300 && request.response !== null
        ? resolve(request.response)
        : reject(createResponseError(request.response));
    request.onerror = () => reject(new ApiError('network_error'));
    request.ontimeout = () => reject(new ApiError('timeout'));
    request.onloadend = () => {
      clearTimeout(idleTimer);
      signal?.removeEventListener('abort', cancelRequest);
    };
    signal?.addEventListener('abort', cancelRequest);
    request.send(form);
  });
}
