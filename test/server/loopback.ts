import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `answer(request)`, which returns `[status, body]`. Set `failWith` for an outage. */
export async function loopback(answer) {
  const mock = { requests: [], failWith: null };
  const server = createServer((request, reply) => {
    mock.requests.push(request);
    if (mock.failWith === 'hang-up') return reply.destroy();
    if (mock.failWith === 'silence') return;
    const failure =
      mock.failWith === 'bad key' ? [400, { error: 'invalid_grant' }] : [mock.failWith, {}];
    const [status, body] = mock.failWith ? failure : answer(request);
    reply.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(mock, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
