import { startWorker } from './bootstrap.js';
import { runEntryPoint } from './common/run-entry-point.js';

await runEntryPoint(async config => {
  const worker = await startWorker(config);
  worker.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
});
