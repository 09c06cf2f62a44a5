import express, { type Request, type RequestHandler, Router } from 'express';
import { getBearerToken } from '../../src/common/request.decorators.js';
import type { FakeCalendar, ListQuery } from './fake-calendar.js';
import { CALENDAR_SCOPE, type FindAccount } from './fake-google-account.js';
import { FakeGoogleError } from './fake-google-error.js';

type CalendarAction = (calendar: FakeCalendar, request: Request<{ id: string }>) => object | void;

/** The routes under `calendars/primary/events`. */
export function createCalendarRouter(findAccount: FindAccount): Router {
  const createHandler =
    (action: CalendarAction): RequestHandler<{ id: string }> =>
    async (request, response) => {
      try {
        const account = findAccount(({ accessTokens }) =>
          accessTokens.has(getBearerToken(request)),
        );
        if (!account) {
          throw new FakeGoogleError(401, 'authError');
        }
        if (!account.grantedScopes.includes(CALENDAR_SCOPE)) {
          throw new FakeGoogleError(403, 'insufficientPermissions');
        }
        account.requests.push({ method: request.method, query: { ...request.query } });
        const reply = account.takeScriptedReply(request.method);
        if (reply?.error) {
          throw new FakeGoogleError(reply.error.status, reply.error.reason);
        }
        await reply?.beforeHandling?.();
        const body = action(account.calendar, request);
        await reply?.beforeResponding?.();
        if (reply?.isResponseLost) {
          response.destroy();
        } else {
          response.status(body ? 200 : 204).json(body);
        }
      } catch (error) {
        if (!(error instanceof FakeGoogleError)) {
          throw error;
        }
        const { status, reason, message } = error;
        response.status(status).json({ error: { code: status, message, errors: [{ reason }] } });
      }
    };

  const router = Router().use(express.json());
  router
    .route('/')
    .get(createHandler((calendar, { query }) => calendar.listPage(query as ListQuery)))
    .post(createHandler((calendar, { body }) => calendar.insertEvent(body)));
  router
    .route('/:id')
    .get(createHandler((calendar, { params }) => calendar.getEvent(params.id)))
    .patch(
      createHandler((calendar, { params, body, headers }) =>
        calendar.patchEvent(params.id, body, headers['if-match']),
      ),
    )
    .delete(
      createHandler((calendar, { params, headers }) =>
        calendar.deleteEvent(params.id, headers['if-match']),
      ),
    );
  return router;
}
