import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { expect, test } from 'vitest';

const server = setUpTestServer();

test.each(['/privacy', '/terms'])('%s names the operator and needs no session', async (url) => {
  const { name, supportEmail } = server.dependencies.config.operator;

  const { body } = await server.fastify.inject(url);

  expect(body).toContain(name);
  expect(body).toContain(`mailto:${supportEmail}`);
});
