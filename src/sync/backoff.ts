const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential, with jitter so that devices do not all retry at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  return (
    Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (0.5 + Math.random() / 2)
  );
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const endWait = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', endWait);
      resolve();
    };
    const timer = setTimeout(endWait, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', endWait);
  });
}
