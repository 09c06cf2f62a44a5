import type { NestExpressApplication } from '@nestjs/platform-express';
import { Router } from 'express';
import { addDemoEvents } from './fake-google/add-demo-events.js';
import type { Fakes } from './fakes.js';
import { getLoopbackUrl } from './loopback.js';
import { COLLABORATOR_EMAIL, DEMO_EMAIL, SeedClient } from './seed/seed-client.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const TEST_LOGINS = [DEMO_EMAIL, COLLABORATOR_EMAIL];

/** What the browser preview needs: cross-origin access, the test logins, the latest sign-in code and a Google login. */
export function addPreviewRoutes(app: NestExpressApplication, fakes: Fakes): void {
  app.enableCors({ origin: LOOPBACK_ORIGIN, maxAge: 3600 });
  const router = Router();
  router.use((_request, response, next) => {
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    next();
  });
  router.get('/dev/status', (request, response) => {
    response.json({
      testLogins: TEST_LOGINS,
      latestCode: fakes.smtp.findLatestCode(request.query.email?.toString()) ?? null,
      isAiFake: 'AI_BASE_URL' in fakes.settings,
    });
  });
  router.post('/dev/sessions/:email', async (request, response) => {
    if (!TEST_LOGINS.includes(request.params.email)) {
      response.sendStatus(404);
      return;
    }
    const client = await SeedClient.signIn(
      { app, url: getLoopbackUrl(app.getHttpServer()) },
      { email: request.params.email },
    );
    response.json(client.session);
  });
  addDemoEvents(fakes.google.getAccount(DEMO_EMAIL).calendar);
  router.post('/dev/google-credentials', async (request, response) => {
    const account = fakes.google.getAccount(request.query.email?.toString() || DEMO_EMAIL);
    response.json({
      email: account.email,
      idToken: await fakes.google.issueIdToken(account),
      serverAuthCode: account.issueToken('authorizationCodes'),
    });
  });
  app.use(router);
}
