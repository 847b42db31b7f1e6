import { DEFAULT_FLAGS, flagsSchema } from '@food-journal/core';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { expect, test } from 'vitest';

const server = setUpTestServer();

test('serves an override together with the other defaults', async () => {
  server.dependencies.flags = flagsSchema.cast({ challengeTemplates: ['custom'] });
  const user = await server.createUser();

  expect(await user.callEndpoint('getFlags')).toEqual({ ...DEFAULT_FLAGS, challengeTemplates: ['custom'] });
});
