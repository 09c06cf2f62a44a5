import type { Server } from 'node:http';

/** Node's default of 5 minutes would abort a 100 MB upload on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 60 * 60 * 1000;
/** Longer than proxies keep an idle connection, so that none sends a request on one that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

export function configureHttpServer(server: Server): void {
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  // server.close() ends only the connections that are idle at that moment, and waits for the others.
  server.on('request', (_request, response) =>
    response.once('close', () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    }),
  );
}
