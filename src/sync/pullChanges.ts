import type { ApiClient } from '../api/ApiClient';
import type { Schemas } from '../api/types';
import type { SyncContext } from './pushMutations';
import { skipUnknownEntityTypes } from './unknownEntityTypes';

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
  let pages = [page];
  while (page.hasMore) {
    page = await fetchPage(api, { since: page.cursor }, signal);
    // The pages before a reset come from a database that no longer exists.
    pages = page.isReset ? [page] : [...pages, page];
  }
  // All pages apply at once, so that screens never see a task without its project.
  const pulledChanges = pages.flatMap(pulledPage => pulledPage.changes);
  const changes = skipUnknownEntityTypes(store, pulledChanges);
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
