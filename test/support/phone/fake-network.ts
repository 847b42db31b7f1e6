import { onTestFinished, vi } from 'vitest';

/**
 * Routes `fetch` to the test server until the test ends. `network.getOutcome(request)` decides what happens to
 * each request: 'delivered', 'request_lost', or 'response_lost' after the server has handled it.
 */
export function installFakeNetwork(server) {
  const pendingRequests = new Set();
  const network = {
    requests: [],
    getOutcome: () => 'delivered',
    /** Awaited between the server's answer and its delivery. */
    delayResponse: async () => {},
    setOnline(isOnline) {
      network.getOutcome = () => (isOnline ? 'delivered' : 'request_lost');
    },
    waitUntilIdle: () => Promise.allSettled(pendingRequests),
  };

  async function sendRequest(url, { method, headers, body }) {
    const request = { method, url, headers, body: ArrayBuffer.isView(body) ? Buffer.from(body) : body };
    const outcome = network.getOutcome(request);
    if (outcome === 'request_lost') throw new TypeError('Network request failed');

    network.requests.push(request);
    const handling = server.fastify.inject(request).then((response) => response);
    pendingRequests.add(handling);
    const { statusCode, payload } = await handling;
    pendingRequests.delete(handling);

    await network.delayResponse(request);
    if (outcome === 'response_lost') throw new TypeError('Network request failed');
    return new Response(statusCode === 204 ? null : payload, { status: statusCode });
  }

  vi.stubGlobal('fetch', sendRequest);
  onTestFinished(() => vi.unstubAllGlobals());
  return network;
}
