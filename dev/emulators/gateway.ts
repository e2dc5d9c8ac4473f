import { once } from 'node:events';
import {
  createServer,
  request as send,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { answerTo, consentPage, tokensFor } from './consent';
import { PROJECT_ID } from './project';
import { LOOPBACK, type Ports } from './suite';

/** The emulator that each path belongs to, by its first segment. */
const ROUTES: Record<string, keyof Ports> = {
  'identitytoolkit.googleapis.com': 'auth',
  'securetoken.googleapis.com': 'auth',
  v1: 'firestore',
  [PROJECT_ID]: 'functions',
};

async function relay(port: number, request: IncomingMessage, reply: ServerResponse): Promise<void> {
  const { method, url: path, headers } = request;
  const onward = send({ host: LOOPBACK, port, method, path, headers, agent: false });
  const [[answer]] = await Promise.all([
    once(onward, 'response') as Promise<[IncomingMessage]>,
    pipeline(request, onward),
  ]);
  await pipeline(answer, reply.writeHead(answer.statusCode ?? 502, answer.headers));
}

async function route(ports: Ports, request: IncomingMessage, reply: ServerResponse): Promise<void> {
  const { pathname, searchParams } = new URL(request.url ?? '/', `http://${LOOPBACK}`);
  const emulator = ROUTES[pathname.split('/')[1] ?? ''];
  if (emulator) {
    await relay(ports[emulator], request, reply);
  } else if (pathname === '/consent') {
    reply.writeHead(200, { 'content-type': 'text/html' }).end(consentPage(searchParams));
  } else if (pathname === '/consent/answer') {
    reply.writeHead(302, { location: answerTo(searchParams) }).end();
  } else if (pathname === '/token') {
    const tokens = tokensFor(new URLSearchParams(await text(request)));
    reply.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(tokens));
  } else {
    reply.writeHead(404).end();
  }
}

/**
 * Serves the consent page and all three emulators on one free port, so the dev app needs a single
 * address and a phone can reach emulators that listen on loopback alone.
 */
export async function openGateway(
  ports: Ports,
  host: string | undefined,
): Promise<{ port: number; close(): void }> {
  const server = createServer((request, reply) => {
    route(ports, request, reply).catch(() => reply.destroy());
  }).listen(0, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () => server.close().closeAllConnections(),
  };
}
