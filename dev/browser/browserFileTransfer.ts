import { ApiError, createResponseError } from '../../src/api/ApiError';
import type { FileTransfer } from '../../src/services/FileTransfer';
import { postMultipart } from '../../src/services/native/postMultipart';
import { readBlob } from './browserFileStore';

export function createBrowserFileTransfer(): FileTransfer {
  return {
    uploadFile: async (url, { uri, name, mime }, options) =>
      postMultipart(url, new File([await readBlob(uri)], name, { type: mime }), options),
    async downloadFile(url, { headers, signal, onBytesReceived }) {
      const throwTransferError = (): never => {
        throw new ApiError(signal?.aborted ? 'cancelled' : 'network_error');
      };
      const response = await fetch(url, { headers, signal }).catch(throwTransferError);
      if (!response.ok) {
        throw createResponseError(await response.json().catch(() => null));
      }
      const blob = await response.blob().catch(throwTransferError);
      onBytesReceived?.(blob.size);
      return URL.createObjectURL(blob);
    },
  };
}
