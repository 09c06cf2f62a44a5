export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Prompts if the system blocks the local network without asking. A refusal makes requests to it time out. */
  requestLocalNetworkAccess(): Promise<void>;
}
