import type { LoggerService } from '@nestjs/common';
import { type Logger, pino } from 'pino';
import type { Config } from '../config/config.js';

export function createLogger(config: Config): Logger {
  return pino({
    level: config.LOG_LEVEL,
    // Other properties of an error, such as PostgreSQL's `detail`, can hold users' content.
    serializers: { err: (error: Error) => ({ stack: error.stack }) },
  });
}

export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: message => logger.debug(message),
    warn: message => logger.warn(message),
    error: message => logger.error(message),
  };
}
