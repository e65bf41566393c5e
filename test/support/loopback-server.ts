import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

export interface Received {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Stands where another company's service would. */
export async function serveOnLoopback(answer: (request: Received, reply: ServerResponse) => void) {
  const server = createServer(async (request, reply) => {
    const { method, headers } = request;
    answer({ method, headers, url: new URL(request.url, url), body: await text(request) }, reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return { url, close: () => server.close().closeAllConnections() };
}
