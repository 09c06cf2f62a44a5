import type { NestExpressApplication } from '@nestjs/platform-express';
import { startApi } from '../src/bootstrap.js';
import { type Config, parseConfig } from '../src/config/config.js';
import { runMigrations } from '../src/database/run-migrations.js';
import { createDatabaseIfMissing } from './databases.js';
import { DEFAULT_SETTINGS } from './default-settings.js';
import { type Fakes, startFakes } from './fakes.js';
import { getLoopbackUrl, getPort, LOOPBACK_URL } from './loopback.js';
import { addPreviewRoutes } from './preview-routes.js';

export interface DevServer {
  app: NestExpressApplication;
  config: Config;
  fakes: Fakes;
  url: string;
  stop: () => Promise<void>;
}

/** Starts the production API against loopback fakes. `environment` overrides the default settings. */
export async function startDevServer(environment: NodeJS.ProcessEnv): Promise<DevServer> {
  const fakes = await startFakes(environment);
  const config = parseConfig({
    ...DEFAULT_SETTINGS,
    PUBLIC_URL: LOOPBACK_URL,
    ...fakes.settings,
    ...environment,
  });
  await createDatabaseIfMissing(config.DATABASE_URL);
  await runMigrations(config.DATABASE_URL);
  const app = await startApi(config, unstartedApp => addPreviewRoutes(unstartedApp, fakes));
  // With PORT=0, the port is known only once the API listens.
  const url = getLoopbackUrl(app.getHttpServer());
  config.PORT = getPort(app.getHttpServer());
  config.PUBLIC_URL = environment.PUBLIC_URL ? config.PUBLIC_URL : url;
  const stop = async (): Promise<void> => {
    await app.close();
    await fakes.stop();
  };
  return { app, config, fakes, url, stop };
}
