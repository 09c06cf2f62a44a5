import { type ArgumentsHost, Catch } from '@nestjs/common';
import { ApiError } from '../../common/api-error.js';
import { ProblemFilter } from '../../common/problem.filter.js';
import { sendPage } from './send-page.js';

const PAGE_STATE_BY_CODE: Partial<Record<ApiError['code'], string>> = {
  not_found: 'notFound',
  rate_limited: 'rateLimited',
};

/** Renders the errors of PAGE_STATE_BY_CODE as pages, for routes that a guest opens in a browser. */
@Catch(ApiError)
export class ErrorPageFilter extends ProblemFilter {
  override catch(error: ApiError, host: ArgumentsHost): void {
    const state = PAGE_STATE_BY_CODE[error.code];
    if (state) {
      sendPage(host.switchToHttp().getResponse(), {
        template: 'message',
        status: error.status,
        data: { state },
      });
    } else {
      super.catch(error, host);
    }
  }
}
