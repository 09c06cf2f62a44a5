import { startApi } from './bootstrap.js';
import { runEntryPoint } from './common/run-entry-point.js';

await runEntryPoint(async config => {
  const app = await startApi(config);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
});
