import { expect } from '@playwright/test';

const INDEXING_TIMEOUT_MS = 60_000;

/** Waits until the worker has indexed a result for `query` that has the `expected` fields. */
export function waitForSearchResult(account, query, expected) {
  return expect
    .poll(async () => (await account.sendRequest('POST', '/search', { query })).results, {
      timeout: INDEXING_TIMEOUT_MS,
    })
    .toContainEqual(expect.objectContaining(expected));
}
