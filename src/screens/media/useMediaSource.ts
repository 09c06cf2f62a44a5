import { useCallback, useEffect, useState } from 'react';
import { type ErrorCode, getErrorCode } from '../../api/ApiError';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { waitForState } from '../../store/waitForState';
import type { WorkspaceStore } from '../../store/workspaceStore';
import { getBackoffDelayMs, waitForDelay } from '../../sync/backoff';

/** A collaborator's upload sends this device no change, so it is polled for. */
const UPLOAD_POLL_INTERVAL_MS = 5000;

export type MediaSourceStatus =
  'loading' | 'ready' | 'notUploaded' | 'offline' | 'unavailable' | 'failed';

interface LoadResult {
  status: MediaSourceStatus;
  /** Null unless `status` is `ready`. */
  uri: string | null;
}

export interface MediaSource extends LoadResult {
  /** Also replaces a streaming URL that has expired. */
  retry: () => void;
  /** For a view that cannot display `uri`. The status is then `failed` until the next retry. */
  reportError: () => void;
}

const LOADING_RESULT: LoadResult = { status: 'loading', uri: null };

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, MediaSourceStatus>> = {
  invalid_state: 'notUploaded',
  network_error: 'offline',
  not_found: 'unavailable',
};

/** `cache` downloads the file and keeps it for offline use. `stream` yields the local file or a signed URL. */
type MediaSourceMode = 'cache' | 'stream';

/** A URI that a view can display. Failures are retried while the component is mounted. */
export function useMediaSource(mediaId: string, mode: MediaSourceMode): MediaSource {
  const { store, mediaFiles } = useWorkspace();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<LoadResult & { loadKey: string }>();
  const loadKey = `${mediaId}:${mode}:${retryCount}`;

  useEffect(() => {
    const controller = new AbortController();
    const loadUri = (): Promise<string> =>
      mode === 'cache' ? mediaFiles.getCachedUri(mediaId) : mediaFiles.getStreamUri(mediaId);
    loadWithRetries(store, loadUri, loaded => setResult({ ...loaded, loadKey }), controller.signal);
    return () => controller.abort();
  }, [store, mediaFiles, mediaId, mode, loadKey]);

  const retry = (): void => setRetryCount(count => count + 1);
  const reportError = useCallback(
    () => setResult({ status: 'failed', uri: null, loadKey }),
    [loadKey],
  );
  const { status, uri } = result?.loadKey === loadKey ? result : LOADING_RESULT;
  return { status, uri, retry, reportError };
}

async function loadWithRetries(
  store: WorkspaceStore,
  loadUri: () => Promise<string>,
  onResult: (result: LoadResult) => void,
  signal: AbortSignal,
): Promise<void> {
  for (let attempt = 1; !signal.aborted; attempt++) {
    const result = await loadUri().then<LoadResult, LoadResult>(
      uri => ({ status: 'ready', uri }),
      error => ({ status: STATUS_BY_ERROR_CODE[getErrorCode(error)] ?? 'failed', uri: null }),
    );
    if (signal.aborted) {
      return;
    }
    onResult(result);
    if (result.status === 'ready' || result.status === 'unavailable') {
      return;
    }
    const delayMs =
      result.status === 'notUploaded' ? UPLOAD_POLL_INTERVAL_MS : getBackoffDelayMs(attempt);
    await waitForDelay(delayMs, signal);
    await waitForState(store, state => state.connection === 'online', signal);
    // A download can take long, and must not ask for a connection meanwhile.
    if (result.status === 'offline' && !signal.aborted) {
      onResult(LOADING_RESULT);
    }
  }
}
