import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

export const LOOPBACK_URL = 'http://127.0.0.1';

export function getPort(listeningServer: Server): number {
  return (listeningServer.address() as AddressInfo).port;
}

export function getLoopbackUrl(listeningServer: Server): string {
  return `${LOOPBACK_URL}:${getPort(listeningServer)}`;
}

/** Starts `server` on a free loopback port and returns the port. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return getPort(server);
}

/** For a child process. Another process can take the port first, so prefer listening on port 0. */
export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}
