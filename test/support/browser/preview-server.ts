import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import sirv from 'sirv';

function forwardRequest(apiUrl: string, incoming: IncomingMessage, outgoing: ServerResponse): void {
  const { method, headers, url } = incoming;
  const apiRequest = request(apiUrl + url, { method, headers }, (apiResponse) => {
    apiResponse.pipe(outgoing.writeHead(apiResponse.statusCode, apiResponse.headers));
  });
  incoming.pipe(apiRequest).on('error', (error) => outgoing.destroy(error));
}

/** Serves the exported preview and the API on one origin, so that one export works with any API port. */
export async function startPreviewServer(apiUrl: string) {
  const serveFile = sirv('dev/preview/dist', { single: true, etag: true });
  const server = createServer((incoming, outgoing) => {
    if (/^\/(v1\/|privacy$|terms$)/.test(incoming.url)) forwardRequest(apiUrl, incoming, outgoing);
    else serveFile(incoming, outgoing);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close().closeAllConnections();
    },
  };
}
