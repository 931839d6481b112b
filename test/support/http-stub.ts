import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/**
 * Starts a loopback HTTP server that records its requests, for the duration of one test.
 * `getResponse(request)` returns `{ status, headers, body }`, or undefined to never respond.
 */
export async function startHttpStub(getResponse, server = createServer()) {
  const requests = [];
  const sockets = [];
  server.on('connection', (socket) => sockets.push(socket));
  server.on('request', async (incoming, outgoing) => {
    const { pathname, searchParams } = new URL(incoming.url, 'http://127.0.0.1');
    const request = {
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);

    const response = getResponse(request);
    if (!response) return;
    const { status = 200, headers, body = {} } = response;
    outgoing.writeHead(status, { 'content-type': 'application/json', ...headers });
    outgoing.end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });
  const { port } = server.address();
  return { url: `http://127.0.0.1:${port}`, port, requests };
}
