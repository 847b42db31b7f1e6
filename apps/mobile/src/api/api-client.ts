import {
  buildRequest,
  endpoints,
  SECOND_MS,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
  type Entry,
  type ErrorBody,
} from '@food-journal/core';
import { RequestError } from './request-error.ts';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 150 * SECOND_MS;

export interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Called when the server no longer accepts `token`. */
  onUnauthenticated?: () => void;
}

export interface RequestOptions {
  idempotencyKey?: string;
  timeoutMs?: number;
}

/** Every method rejects with a `RequestError`. */
export interface ApiClient {
  callEndpoint<Name extends EndpointName>(
    name: Name,
    input: EndpointInput<Name>,
    options?: RequestOptions,
  ): Promise<EndpointOutput<Name>>;
  uploadPhoto(mealId: string, jpeg: Uint8Array<ArrayBuffer>, shouldRecognize: boolean): Promise<Entry>;
}

interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export function createApiClient({ apiUrl, token, onUnauthenticated }: ApiClientOptions): ApiClient {
  async function sendRequest<Output>(url: string, request: HttpRequest, timeoutMs: number): Promise<Output> {
    const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const { statusCode, body } = await fetchJson(apiUrl + url, { ...request, headers }, timeoutMs);
    if (statusCode < 400) return body as Output;

    const error = (body as Partial<ErrorBody> | null | undefined)?.error;
    // A proxy's error says nothing about the request, so it must not reject a mutation or end the session.
    if (!error?.code)
      throw new RequestError('network_error', `Status ${statusCode} did not come from the API`);
    if (error.code === 'unauthenticated') onUnauthenticated?.();
    throw new RequestError(error.code, error.message, { statusCode });
  }

  return {
    callEndpoint(name, input, { idempotencyKey, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const { method, url, body } = buildRequest(endpoints[name], input);
      const headers = {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      };
      return sendRequest(url, { method, headers, body: body && JSON.stringify(body) }, timeoutMs);
    },

    uploadPhoto(mealId, jpeg, shouldRecognize) {
      const request = { method: 'PUT', headers: { 'Content-Type': 'image/jpeg' }, body: jpeg };
      return sendRequest(
        `/v1/entries/${mealId}/photo?recognize=${shouldRecognize}`,
        request,
        UPLOAD_TIMEOUT_MS,
      );
    },
  };
}

/** A body that is not JSON, such as a captive portal's page, is a network error. */
async function fetchJson(url: string, request: HttpRequest, timeoutMs: number) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
  // On Android, Expo's response.json() never settles after the connection is lost, not even on abort.
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(new Error(`Timeout after ${timeoutMs} ms`)));
  });
  try {
    const response = await Promise.race([fetch(url, { ...request, signal: controller.signal }), timeout]);
    const body: unknown =
      response.status === 204 ? undefined : await Promise.race([response.json(), timeout]);
    return { statusCode: response.status, body };
  } catch (cause) {
    throw new RequestError('network_error', `${request.method} request got no JSON response`, { cause });
  } finally {
    clearTimeout(timeoutId);
  }
}
