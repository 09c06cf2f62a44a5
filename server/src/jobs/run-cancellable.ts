import { exhaustMap, first, interval, retry } from 'rxjs';

const POLL_INTERVAL_MS = 1000;

/**
 * Gives `work` a signal that fires with `jobSignal`, or once `checkIsCancelled` resolves to true.
 * It polls, because the user's Cancel reaches an API process and not this worker.
 */
export async function runCancellable<Result>(
  jobSignal: AbortSignal,
  checkIsCancelled: () => Promise<boolean>,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const subscription = interval(POLL_INTERVAL_MS)
    .pipe(exhaustMap(checkIsCancelled), retry(), first(Boolean))
    .subscribe(() => controller.abort());
  try {
    return await work(AbortSignal.any([jobSignal, controller.signal]));
  } finally {
    subscription.unsubscribe();
  }
}
