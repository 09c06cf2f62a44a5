import { exitWithError } from '../src/common/run-entry-point.js';

/** Runs `stop` once and exits, although a terminal and a parent process may each send a signal. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0), exitWithError);
    });
  }
}
