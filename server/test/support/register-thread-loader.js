import { isMainThread } from 'node:worker_threads';

// Vitest compiles only the modules of the main thread, and the extraction threads load TypeScript too.
if (!isMainThread) {
  await import('@swc-node/register/esm-register');
}
