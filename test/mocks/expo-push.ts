import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

export interface ExpoPushMock {
  url: string;
  messages: unknown[];
  /** The `details.error` of every ticket; `null` accepts the message. */
  ticketError: string | null;
  /** The `details.error` of every receipt; `null` reports delivery. */
  receiptError: string | null;
  isUnavailable: boolean;
  stop(): Promise<void>;
}

async function readJson<Body>(request: IncomingMessage): Promise<Body> {
  const bytes = await buffer(request);
  const isCompressed = request.headers['content-encoding'] === 'gzip';
  return JSON.parse((isCompressed ? gunzipSync(bytes) : bytes).toString()) as Body;
}

function buildFailure(error: string) {
  return { status: 'error', message: `The mock reports ${error}`, details: { error } };
}

function buildRequestError(statusCode: number, code: string) {
  return { statusCode, body: { errors: [{ code, message: `The mock reports ${code}` }] } };
}

/** A loopback server with the send and receipt endpoints of Expo's push service, requiring `accessToken`. */
export async function startExpoPushMock(accessToken: string): Promise<ExpoPushMock> {
  const receiptIds = new Set<string>();

  function createTicket(message: unknown) {
    mock.messages.push(message);
    if (mock.ticketError) return buildFailure(mock.ticketError);
    const id = randomUUID();
    receiptIds.add(id);
    return { status: 'ok', id };
  }

  function getReceipts(ids: string[]) {
    const receipt = mock.receiptError ? buildFailure(mock.receiptError) : { status: 'ok' };
    return Object.fromEntries(ids.filter((id) => receiptIds.has(id)).map((id) => [id, receipt]));
  }

  async function createResponse(request: IncomingMessage): Promise<{ statusCode: number; body: object }> {
    if (mock.isUnavailable) return buildRequestError(503, 'INTERNAL_SERVER_ERROR');
    if (request.headers.authorization !== `Bearer ${accessToken}`)
      return buildRequestError(401, 'UNAUTHORIZED');
    if (request.url === '/--/api/v2/push/send') {
      const messages = await readJson<unknown[]>(request);
      return { statusCode: 200, body: { data: messages.map(createTicket) } };
    }
    if (request.url === '/--/api/v2/push/getReceipts') {
      const { ids } = await readJson<{ ids: string[] }>(request);
      return { statusCode: 200, body: { data: getReceipts(ids) } };
    }
    return buildRequestError(404, 'NOT_FOUND');
  }

  const server = createServer((request, response) => {
    createResponse(request).then(
      ({ statusCode, body }) =>
        response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body)),
      (error: Error) => response.destroy(error),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mock: ExpoPushMock = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    messages: [],
    ticketError: null,
    receiptError: null,
    isUnavailable: false,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return mock;
}
