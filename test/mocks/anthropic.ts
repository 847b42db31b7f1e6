import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type Anthropic from '@anthropic-ai/sdk';
import type { AnthropicSettings } from '@food-journal/server/adapters/anthropic/structured-output.ts';

const API_KEY = 'mock-api-key';
const API_VERSION = '2026-10-21';
const UNSUPPORTED_PARAMETERS = ['temperature', 'top_p', 'top_k'];
const UNSUPPORTED_SCHEMA_KEYWORD_PATTERN = /"(nullable|minimum|maximum|minLength|maxLength|maxItems)":/;
const MAX_CACHE_BREAKPOINT_COUNT = 4;

export type MessagesRequest = Anthropic.MessageCreateParamsNonStreaming;
export type MockResponder = (response: ServerResponse) => void;

export interface AnthropicMock {
  /** The settings that point an adapter at this mock. */
  settings: AnthropicSettings;
  requests: MessagesRequest[];
  /** Answers the next requests in order. The last responder answers all later ones. */
  setResponders(...responders: MockResponder[]): void;
  close(): Promise<void>;
}

/** Starts a loopback Messages API that rejects the requests which the provider documents as invalid. */
export async function startAnthropicMock(): Promise<AnthropicMock> {
  const requests: MessagesRequest[] = [];
  let responders: MockResponder[] = [];

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = (await json(request)) as MessagesRequest;
    requests.push(body);
    const respond =
      findRejection(request, body) ?? (responders.length > 1 ? responders.shift() : responders[0]);
    (respond ?? respondWithError(404, 'not_found_error'))(response);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: Error) => response.destroy(error));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    settings: { apiKey: API_KEY, baseUrl: `http://127.0.0.1:${port}`, model: 'claude-sonnet-5-6' },
    requests,
    setResponders(...nextResponders) {
      responders = nextResponders;
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

function findRejection(
  { method, url, headers }: IncomingMessage,
  body: MessagesRequest,
): MockResponder | null {
  if (method !== 'POST' || url !== '/v1/messages') return respondWithError(404, 'not_found_error');
  if (headers.authorization !== `Bearer ${API_KEY}`) return respondWithError(401, 'authentication_error');
  const cacheBreakpointCount = JSON.stringify(body).split('"cache_control":').length - 1;
  const isInvalid =
    headers['anthropic-version'] !== API_VERSION ||
    UNSUPPORTED_PARAMETERS.some((name) => name in body) ||
    UNSUPPORTED_SCHEMA_KEYWORD_PATTERN.test(JSON.stringify(body.output_config ?? {})) ||
    cacheBreakpointCount > MAX_CACHE_BREAKPOINT_COUNT ||
    body.messages.at(-1)?.role !== 'user';
  return isInvalid ? respondWithError(400, 'invalid_request_error') : null;
}

function sendJson(response: ServerResponse, statusCode: number, body: object): void {
  response.writeHead(statusCode, { 'content-type': 'application/json', 'request-id': 'req_mock' });
  response.end(JSON.stringify(body));
}

export function respondWithText(text: string, stopReason: Anthropic.StopReason = 'end_turn'): MockResponder {
  return (response) =>
    sendJson(response, 200, {
      id: 'msg_mock',
      type: 'message',
      role: 'assistant',
      model: 'claude-sonnet-5-6',
      content: [
        { type: 'thinking', thinking: '', signature: 'mock-signature' },
        { type: 'text', text },
      ],
      stop_reason: stopReason,
      stop_details: null,
      stop_sequence: null,
      usage: {
        input_tokens: 1000,
        cache_creation_input_tokens: 200,
        cache_read_input_tokens: 30,
        output_tokens: 4,
      },
    });
}

export function respondWithOutput(output: object): MockResponder {
  return respondWithText(JSON.stringify(output));
}

export function respondWithError(
  statusCode: number,
  type: string,
  { message = type, retryAfterMs = 1 } = {},
): MockResponder {
  return (response) => {
    response.setHeader('retry-after-ms', retryAfterMs);
    sendJson(response, statusCode, { type: 'error', error: { type, message }, request_id: 'req_mock' });
  };
}

export function stallBeforeHeaders(): MockResponder {
  return () => undefined;
}

export function stallAfterHeaders(): MockResponder {
  return (response) => response.writeHead(200, { 'content-type': 'application/json' }).write('{');
}
