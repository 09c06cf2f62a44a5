import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { logContext } from './logger.js';

/** Logs the route pattern instead of the URL, which can hold a signature, a slug or a token. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request: Request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        {
          requestId,
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs,
        },
        'Request ended',
      );
    });
    logContext.run({ requestId }, next);
  };
}
