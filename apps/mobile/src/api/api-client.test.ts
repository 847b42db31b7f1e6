import { afterEach, expect, test, vi } from 'vitest';
import { createApiClient } from './api-client.ts';

afterEach(() => vi.unstubAllGlobals());

function requestProfile(response, options = {}) {
  vi.stubGlobal('fetch', async () => response);
  return createApiClient({ apiUrl: 'http://localhost' }).callEndpoint('getProfile', {}, options);
}

test('a response body that ignores the abort signal times out as a network error', async () => {
  const response = new Response(new ReadableStream());

  await expect(requestProfile(response, { timeoutMs: 1 })).rejects.toMatchObject({ code: 'network_error' });
});

test('the HTML page of a captive portal is a network error', async () => {
  const response = new Response('<html></html>');

  await expect(requestProfile(response)).rejects.toMatchObject({ code: 'network_error' });
});

test('a 401 without an API error code is a network error', async () => {
  const response = Response.json({ message: 'Unauthorized' }, { status: 401 });

  await expect(requestProfile(response)).rejects.toMatchObject({ code: 'network_error' });
});
