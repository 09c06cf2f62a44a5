import { MAX_MUTATIONS_PER_PUSH } from '../../server/src/domain/limits';
import type { ApiClient } from '../api/ApiClient';
import type { Mutation } from '../api/types';
import type { PendingMutation, WorkspaceStore } from '../store/workspaceStore';
import type { Reconciler } from './Reconciler';

const MAX_PUSH_BYTES = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
/** Long enough to upload a full batch on a slow mobile connection. */
const PUSH_TIMEOUT_MS = 60_000;

export interface SyncContext {
  store: WorkspaceStore;
  api: ApiClient;
  reconciler: Reconciler;
}

/** Sends the queue in order until it is empty. If a request fails, it throws and the queue is unchanged. */
export async function pushMutations(
  { store, api, reconciler }: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted && store.getState().pendingMutations.length > 0) {
    markQueueAsSent(store);
    const { pendingMutations, cursor } = store.getState();
    const mutations = takeBatch(pendingMutations);
    const body = { mutations, cursor: cursor ?? undefined };
    const { results, sideEffects } = await api.sendRequest(
      (client, requestSignal) => client.POST('/sync', { body, signal: requestSignal }),
      { signal, timeoutMs: PUSH_TIMEOUT_MS },
    );
    const outcomes = mutations.map((mutation, index) => {
      const result = results[index];
      if (result?.id !== mutation.id) {
        throw new Error(`The push response has no result for mutation ${mutation.id}`);
      }
      return { mutation, result };
    });
    reconciler.applyPushOutcomes(outcomes, sideEffects);
  }
}

function markQueueAsSent(store: WorkspaceStore): void {
  const { pendingMutations } = store.getState();
  const last = pendingMutations.at(-1);
  if (last?.isCollapsible) {
    store.setState({
      pendingMutations: [...pendingMutations.slice(0, -1), { ...last, isCollapsible: false }],
    });
  }
}

function takeBatch(queue: PendingMutation[]): Mutation[] {
  const batch: Mutation[] = [];
  let byteCount = 0;
  for (const { mutation } of queue.slice(0, MAX_MUTATIONS_PER_PUSH)) {
    byteCount += JSON.stringify(mutation).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_PUSH_BYTES && batch.length > 0) {
      break;
    }
    batch.push(mutation);
  }
  return batch;
}
