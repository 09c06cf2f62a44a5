import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import { ApiError } from '../../common/api-error.js';
import { sendPage } from './send-page.js';

const PAGE_STATE_BY_STATUS: Partial<Record<number, string>> = {
  [HttpStatus.NOT_FOUND]: 'notFound',
  [HttpStatus.TOO_MANY_REQUESTS]: 'rateLimited',
};

/** Renders every error as a page, for routes that a guest opens in a browser. */
@Catch()
export class ErrorPageFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorPageFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const status = error instanceof ApiError ? error.status : HttpStatus.INTERNAL_SERVER_ERROR;
    if (status === HttpStatus.INTERNAL_SERVER_ERROR) {
      this.logger.error(error);
    }
    sendPage(host.switchToHttp().getResponse(), {
      template: 'message',
      status,
      data: { state: PAGE_STATE_BY_STATUS[status] ?? 'failed' },
    });
  }
}
