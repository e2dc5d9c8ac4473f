import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface Site {
  url: string;
  stop(): void;
}

/** Serves a web build on loopback, by default on a free port, as a static host would. */
export async function serve(folder: string, port = 0): Promise<Site> {
  const server = createServer(sirv(folder, { single: true, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
