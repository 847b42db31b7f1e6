import { createTestClient } from '../server/test-client.ts';

/** A test client that reaches the server at `apiUrl` over HTTP. */
export function createHttpClient(apiUrl: string, session?: { token: string; userId: string }) {
  async function sendHttpRequest({ method, url, headers, body }) {
    const isJson = body !== undefined && !ArrayBuffer.isView(body);
    const response = await fetch(apiUrl + url, {
      method,
      headers: isJson ? { 'content-type': 'application/json', ...headers } : headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      rawPayload: Buffer.from(await response.arrayBuffer()),
    };
  }

  return createTestClient(sendHttpRequest, session);
}
