import { AsyncLocalStorage } from 'node:async_hooks';
import type { LoggerService } from '@nestjs/common';
import { type Logger, pino } from 'pino';
import type { Config } from '../config/config.js';

/** Its fields are added to every line that is logged while a request is handled. */
export const logContext = new AsyncLocalStorage<{ requestId: string }>();

export function createLogger(config: Config): Logger {
  return pino({ level: config.LOG_LEVEL, mixin: () => ({ ...logContext.getStore() }) });
}

export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: message => logger.debug(message),
    warn: message => logger.warn(message),
    error: message => logError(logger, message),
  };
}

/** Other properties of an error, such as PostgreSQL's `detail`, can hold users' content. */
function logError(logger: Logger, error: unknown): void {
  const { stack, code, constraint }: { stack?: string; code?: string; constraint?: string } =
    error instanceof Error ? error : {};
  logger.error(
    { code, constraint, stack: stack && redactQuotedText(stack) },
    redactQuotedText(String(error)),
  );
}

/** PostgreSQL and JSON.parse quote the input that they refuse. */
function redactQuotedText(text: string): string {
  return text.replace(/".*"/s, '[redacted]');
}
