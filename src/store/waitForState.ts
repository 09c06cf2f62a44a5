import type { WorkspaceState, WorkspaceStore } from './workspaceStore';

/** Resolves once `predicate` holds for the store's state, or as soon as `signal` aborts. */
export function waitForState(
  store: WorkspaceStore,
  predicate: (state: WorkspaceState) => boolean,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const checkState = (): void => {
      if (signal?.aborted || predicate(store.getState())) {
        unsubscribe();
        signal?.removeEventListener('abort', checkState);
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    signal?.addEventListener('abort', checkState);
    checkState();
  });
}
