import { type INestApplicationContext, StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import { AppModule } from './app.module.js';
import { createValidationError } from './common/api-error.js';
import { configureHttpServer } from './common/configure-http-server.js';
import { createLogger, createNestLogger } from './common/logger.js';
import { ProblemFilter } from './common/problem.filter.js';
import { createRequestLogger } from './common/request-logger.js';
import { type Config, ConfigError } from './config/config.js';
import { checkDatabase } from './database/check-database.js';
import { MAX_JSON_BODY_BYTES } from './domain/limits.js';
import { IntervalRunner } from './jobs/interval-runner.js';
import { JobRunner } from './jobs/job-runner.js';

// Phones would otherwise keep responses in their HTTP cache after sign-out.
const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** `configureApp` runs before the routes are registered. */
export async function startApi(
  config: Config,
  configureApp?: (app: NestExpressApplication) => void,
): Promise<NestExpressApplication> {
  await checkDatabase(config.DATABASE_URL);
  const logger = createLogger(config);
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(config), {
    logger: createNestLogger(logger),
    bodyParser: false,
    abortOnError: false,
  });
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);
  configureHttpServer(app.getHttpServer());
  app.use(createRequestLogger(logger), disableCaching);
  app.useSecurityHeaders();
  configureApp?.(app);
  app.useBodyParser('json', { limit: MAX_JSON_BODY_BYTES });
  app.useBodyParser('urlencoded', { extended: false });
  app.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: createValidationError }));
  app.useGlobalFilters(new ProblemFilter());
  try {
    await app.listen(config.PORT, config.HOST);
  } catch (error) {
    await app.close();
    const isPortInUse = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw isPortInUse
      ? new ConfigError(`Port ${config.PORT} is in use. Set PORT to a free port.`)
      : error;
  }
  return app;
}

/** The providers without an HTTP server, for the worker and for commands. */
export async function createApplicationContext(config: Config): Promise<INestApplicationContext> {
  await checkDatabase(config.DATABASE_URL);
  return NestFactory.createApplicationContext(AppModule.forRoot(config), {
    logger: createNestLogger(createLogger(config)),
    abortOnError: false,
  });
}

export async function startWorker(config: Config): Promise<INestApplicationContext> {
  const worker = await createApplicationContext(config);
  await worker.get(JobRunner).startProcessing();
  worker.get(IntervalRunner).startIntervals();
  return worker;
}
