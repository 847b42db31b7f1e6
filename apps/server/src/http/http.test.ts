import { MINUTE_MS } from '@food-journal/core';
import { buildNewEntry } from '@food-journal/test/support/entries.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, onTestFinished, test } from 'vitest';
import { recordAttempt } from './rate-limit.ts';

const server = setUpTestServer();

test('GET /health returns 200 when the database answers', async () => {
  const response = await server.createClient().sendRaw({ method: 'GET', url: '/health' });

  expect(response.statusCode).toBe(200);
});

test.each([
  ['malformed JSON', 'application/json', '{"id":', 400, 'invalid_input'],
  ['a JSON array', 'application/json', '[]', 400, 'invalid_input'],
  ['a body over 1 MB', 'application/json', JSON.stringify('a'.repeat(1024 * 1024)), 413, 'payload_too_large'],
  ['another content type', 'text/plain', '{}', 415, 'unsupported_media_type'],
])('answers %s with an error code', async (_title, contentType, body, statusCode, code) => {
  const user = await server.createUser();

  const response = await user.sendRaw({
    method: 'POST',
    url: '/v1/entries',
    headers: { 'content-type': contentType },
    body,
  });

  expect(response).toMatchObject({ statusCode, body: { error: { code } } });
});

describe('logs', () => {
  test('hold no journal text when a query fails', async () => {
    const user = await server.createUser();
    await server.pool.query(
      "alter table meal_entries add constraint failing_check check (note <> 'Confidential')",
    );
    onTestFinished(() => server.pool.query('alter table meal_entries drop constraint failing_check'));

    await user.sendRequest('createEntry', buildNewEntry('meal', { note: 'Confidential' }));

    expect(server.logLines.join()).toContain('failing_check');
    expect(server.logLines.join()).not.toContain('Confidential');
  });

  test('hold no query string or token', async () => {
    const user = await server.createUser();

    await user.callEndpoint('searchEntries', { text: 'Confidential' });

    expect(server.logLines.join()).toContain('/v1/entries');
    expect(server.logLines.join()).not.toMatch(new RegExp(`Confidential|${user.token}`));
  });
});

describe('a rate limit', () => {
  const limit = { name: 'example', maxAttemptCount: 2, windowMs: MINUTE_MS };

  function recordAttempts(attemptCount) {
    return Promise.all(
      Array.from({ length: attemptCount }, () => recordAttempt(server.dependencies, limit, 'subject')),
    );
  }

  test('admits exactly its number of concurrent attempts', async () => {
    expect((await recordAttempts(6)).filter(Boolean)).toHaveLength(2);
  });

  test('admits attempts again when its window has ended', async () => {
    await recordAttempts(3);

    server.clock.advanceTime(MINUTE_MS);

    expect(await recordAttempts(2)).toEqual([true, true]);
  });
});
