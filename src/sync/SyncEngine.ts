import type { ApiClient } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import type { Connectivity } from '../services/Connectivity';
import { waitForState } from '../store/waitForState';
import type { WorkspaceState, WorkspaceStore } from '../store/workspaceStore';
import { getBackoffDelayMs, waitForDelay } from './backoff';
import { pullChanges } from './pullChanges';
import { pushMutations, type SyncContext } from './pushMutations';
import { Reconciler } from './Reconciler';

/** Below the idle timeout of common reverse proxies. */
const LONG_POLL_TIMEOUT_SEC = 25;
/** Gives consecutive autosaves time to collapse into one mutation. */
const AUTOSAVE_PUSH_DELAY_MS = 700;

type LoopName = 'push' | 'pull';

/** Runs the push loop and the pull loop while the device is online. Both retry without limit. */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly failingLoops = new Set<LoopName>();
  private readonly unsubscribe: () => void;
  /** Aborting it ends both loops. */
  private controller = new AbortController();
  private isOnline?: boolean;

  constructor(
    private readonly store: WorkspaceStore,
    api: ApiClient,
    connectivity: Connectivity,
  ) {
    this.context = { store, api, reconciler: new Reconciler(store) };
    this.unsubscribe = connectivity.subscribe(isOnline => {
      if (isOnline !== this.isOnline) {
        this.isOnline = isOnline;
        this.syncNow();
      }
    });
  }

  /** Restarts both loops without waiting for a backoff, and resolves when the first pull has ended. */
  async syncNow(): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.failingLoops.clear();
    this.publishConnection();
    if (this.isOnline) {
      this.runLoop('push', signal, () => this.pushWhenQueued(signal));
      await new Promise<void>(resolve => this.runPullLoop(signal, resolve));
    }
  }

  /** Resolves once the server has every edit made so far. Call it before a request that depends on them. */
  async flushQueue(signal?: AbortSignal): Promise<void> {
    if (this.store.getState().connection === 'unreachable') {
      this.syncNow();
    }
    await waitForState(
      this.store,
      state => state.pendingMutations.length === 0 || state.connection !== 'online',
      signal,
    );
    if (!signal?.aborted && this.store.getState().connection !== 'online') {
      throw new ApiError('network_error');
    }
  }

  stop(): void {
    this.unsubscribe();
    this.controller.abort();
    this.isOnline = false;
  }

  private async pushWhenQueued(signal: AbortSignal): Promise<void> {
    await waitForState(this.store, state => state.pendingMutations.length > 0, signal);
    if (this.store.getState().pendingMutations.every(pending => pending.isCollapsible)) {
      await waitForDelay(AUTOSAVE_PUSH_DELAY_MS, signal);
    }
    await pushMutations(this.context, signal);
  }

  private runPullLoop(signal: AbortSignal, onPullEnded: () => void): Promise<void> {
    let isCaughtUp = false;
    return this.runLoop('pull', signal, async () => {
      try {
        if (isCaughtUp && !this.failingLoops.has('pull')) {
          await pullChanges(this.context, LONG_POLL_TIMEOUT_SEC, signal);
        } else {
          await this.refreshCapabilities(signal);
          await pullChanges(this.context, 0, signal);
          isCaughtUp = true;
        }
      } finally {
        onPullEnded();
      }
    });
  }

  private async refreshCapabilities(signal: AbortSignal): Promise<void> {
    const capabilities = await this.context.api.sendRequest(
      (client, requestSignal) => client.GET('/capabilities', { signal: requestSignal }),
      { signal },
    );
    this.store.setState({ capabilities });
  }

  private async runLoop(
    name: LoopName,
    signal: AbortSignal,
    runStep: () => Promise<void>,
  ): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      failureCount = await runStep().then(
        () => 0,
        () => failureCount + 1,
      );
      if (signal.aborted) {
        return;
      }
      if (failureCount === 0) {
        this.failingLoops.delete(name);
        this.publishConnection();
      } else {
        this.failingLoops.add(name);
        this.publishConnection();
        await waitForDelay(getBackoffDelayMs(failureCount), signal);
      }
    }
  }

  private publishConnection(): void {
    const connection = this.getConnection();
    if (connection !== this.store.getState().connection) {
      this.store.setState({ connection });
    }
  }

  private getConnection(): WorkspaceState['connection'] {
    if (!this.isOnline) {
      return 'offline';
    }
    return this.failingLoops.size > 0 ? 'unreachable' : 'online';
  }
}
