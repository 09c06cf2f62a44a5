import { type ArgumentsHost, Catch } from '@nestjs/common';
import { ApiError } from '../../common/api-error.js';
import { ProblemFilter } from '../../common/problem.filter.js';
import { sendPage } from './send-page.js';

/** Renders `not_found` as a page, for routes that a guest opens in a browser. */
@Catch(ApiError)
export class NotFoundPageFilter extends ProblemFilter {
  override catch(error: ApiError, host: ArgumentsHost): void {
    if (error.code === 'not_found') {
      sendPage(host.switchToHttp().getResponse(), {
        template: 'message',
        status: error.status,
        data: { state: 'notFound' },
      });
    } else {
      super.catch(error, host);
    }
  }
}
