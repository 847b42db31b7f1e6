import { DAY_MS } from '@food-journal/core';
import { getEntitlement } from '@food-journal/server/features/billing/get-entitlement.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { expect, test } from 'vitest';
import { ensureDemoSubscription } from './billing.ts';

const server = setUpTestServer();

test('a demo subscription is active when the demo is refilled a year later', async () => {
  const user = await server.createUser({ productId: null });
  await ensureDemoSubscription(server.dependencies, user.id, 'base');
  server.clock.advanceTime(365 * DAY_MS);

  await ensureDemoSubscription(server.dependencies, user.id, 'base');

  const entitlement = await getEntitlement(
    server.dependencies.database,
    user.id,
    server.clock.getCurrentTime(),
  );
  expect(entitlement.plan).toBe('base');
});
