import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { listenOnLoopback } from '../../server/dev/loopback';

const RESPONSE_DELAY_MS = 150;

/** Forwards one device's requests to the API, injects faults, and logs what the server accepted. */
export class FaultProxy {
  /** `{mutation, sentAtMs, answeredAtMs}` for every `applied` result, including those of replays. */
  acceptedPushes = [];
  serverErrors = [];
  /** `drop` or `delay` by HTTP method. A fault applies to the next response. */
  nextFaults = new Map();

  httpServer = createServer((request, response) =>
    this.forwardRequest(request, response).catch(error => response.destroy(error)),
  );

  constructor(apiUrl) {
    this.apiUrl = apiUrl;
  }

  async start() {
    this.url = `http://127.0.0.1:${await listenOnLoopback(this.httpServer)}`;
  }

  async stop() {
    this.httpServer.closeAllConnections();
    await once(this.httpServer.close(), 'close');
  }

  async forwardRequest(request, response) {
    // A write continues after the device has disconnected, as it does on a real network.
    const controller = new AbortController();
    response.on('close', () => request.method === 'GET' && controller.abort());
    const { status, body } = await this.sendToApi(request, controller.signal);

    const fault = this.nextFaults.get(request.method);
    this.nextFaults.delete(request.method);
    if (fault === 'drop') {
      response.destroy();
      return;
    }
    if (fault === 'delay') {
      await waitForTimeout(RESPONSE_DELAY_MS);
    }
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(body);
  }

  async sendToApi(request, signal) {
    const { method, url, headers } = request;
    const requestBody = await text(request);
    const sentAtMs = Date.now();
    const response = await fetch(this.apiUrl + url, {
      method,
      headers: { Authorization: headers.authorization, 'Content-Type': 'application/json' },
      body: requestBody || undefined,
      signal,
    });
    const body = await response.text();
    if (response.status >= 500) {
      this.serverErrors.push(`${method} ${url} returned ${response.status} for ${requestBody}`);
    }
    if (response.ok && method === 'POST' && url === '/sync') {
      const { results } = JSON.parse(body);
      for (const [index, mutation] of JSON.parse(requestBody).mutations.entries()) {
        if (results[index].status === 'applied') {
          this.acceptedPushes.push({ mutation, sentAtMs, answeredAtMs: Date.now() });
        }
      }
    }
    return { status: response.status, body };
  }
}
