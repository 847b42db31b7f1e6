import { randomUUID } from 'node:crypto';
import type { ProductId, Subscription } from '@food-journal/core';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { upsertSubscription } from '@food-journal/server/features/billing/queries.ts';

/** Stores a subscription that starts now and, unless `overrides` say otherwise, outlasts every test. */
export async function insertSubscription(
  { database, clock }: ServerDependencies,
  userId: string,
  productId: ProductId,
  overrides: Partial<Subscription> = {},
): Promise<void> {
  const now = clock.getCurrentTime().toISOString();
  await upsertSubscription(database, {
    userId,
    store: 'app_store',
    externalId: randomUUID(),
    predecessorExternalId: null,
    isSandbox: true,
    productId,
    renewalProductId: productId,
    status: 'active',
    periodAnchorAt: now,
    expiresAt: '2100-01-01T00:00:00.000Z',
    fetchedAt: now,
    ...overrides,
  });
}
