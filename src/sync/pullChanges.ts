import type { ApiClient } from '../api/ApiClient';
import type { Schemas } from '../api/types';
import type { SyncContext } from './pushMutations';

/** Covers the wait of a long poll and the download of a full page. */
const PULL_TIMEOUT_MS = 90_000;

/** Applies everything that changed since the stored cursor, waiting up to `timeoutSec` for a first change. */
export async function pullChanges(
  { store, api, reconciler }: SyncContext,
  timeoutSec: number,
  signal: AbortSignal,
): Promise<void> {
  const { cursor } = store.getState();
  let page = await fetchPage(api, { since: cursor ?? undefined, timeoutSec }, signal);
  const pages = [page];
  while (page.hasMore) {
    page = await fetchPage(api, { since: page.cursor }, signal);
    pages.push(page);
  }
  // All pages apply at once, so that screens never see a task without its project.
  const changes = pages.flatMap(pulledPage => pulledPage.changes);
  if (pages.some(pulledPage => pulledPage.isReset)) {
    reconciler.replaceRecords(changes, page.cursor);
  } else if (page.cursor !== cursor) {
    reconciler.applyPulledChanges(changes, page.cursor);
  }
}

function fetchPage(
  api: ApiClient,
  query: { since?: string; timeoutSec?: number },
  signal: AbortSignal,
): Promise<Schemas['ChangePage']> {
  return api.sendRequest(
    (client, requestSignal) => client.GET('/sync', { params: { query }, signal: requestSignal }),
    {
      signal,
      timeoutMs: PULL_TIMEOUT_MS,
    },
  );
}
