import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import express from 'express';
import { sendPage } from '../src/booking/pages/send-page.js';
import { startWorker } from '../src/bootstrap.js';
import { Database } from '../src/database/database.js';
import { SubscriptionsService } from '../src/subscriptions/subscriptions.service.js';
import { UsageService } from '../src/usage/usage.service.js';
import { createGoogleControlRouter } from './fake-google/control-routes.js';
import { listenOnLoopback } from './loopback.js';
import { SeedClient } from './seed/seed-client.js';
import { seedDemoWorkspace } from './seed/seed-demo-workspace.js';
import { startTemporaryServer } from './start-temporary-server.js';
import { stopOnSignal } from './stop-on-signal.js';

// The backend of the browser tests: the API and the worker on a temporary database, and a control
// server through which tests arrange what no API client can.
const server = await startTemporaryServer();
const worker = await startWorker(server.config);
stopOnSignal(async () => {
  await worker.close();
  await server.stop();
});

const control = express().use(express.json());

control.post('/accounts', async (request, response) => {
  const { email, locale, tz, hasDemoData } = request.body;
  const owner = await SeedClient.signIn(server, { email, locale, tz });
  if (hasDemoData) {
    const collaboratorEmail = `maya.${randomUUID().slice(0, 4)}@daykeel.test`;
    await seedDemoWorkspace(
      owner,
      await SeedClient.signIn(server, { email: collaboratorEmail, locale, tz }),
    );
  }
  response.json({
    token: owner.session.token,
    user: await owner.sendRequest('PATCH', '/account', { isOnboarded: true }),
  });
});

control.post('/usage', async (request, response) => {
  const { userId, metric, amount } = request.body;
  const usageService = server.app.get(UsageService);
  response.json(
    await server.app
      .get(Database)
      .runTransaction(transaction =>
        usageService.reserveQuota(transaction, userId, metric, amount),
      ),
  );
});

control.post('/subscription-codes', async (request, response) => {
  response.json(await server.app.get(SubscriptionsService).createCode(request.body));
});

// All tests share one IP address, so none of them can exhaust the real rate limit.
control.get('/guest-messages/:state', (request, response) =>
  sendPage(response, { template: 'message', data: request.params }),
);

control.use('/google', createGoogleControlRouter(server.fakes.google));

process.send?.({
  apiUrl: server.url,
  controlUrl: `http://127.0.0.1:${await listenOnLoopback(createServer(control))}`,
});
