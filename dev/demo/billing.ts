import { DAY_MS, type ProductId } from '@food-journal/core';
import { formatFakeReceipt } from '@food-journal/fakes/fake-receipt.ts';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { users } from '@food-journal/server/features/auth/tables.ts';
import { syncSubscription } from '@food-journal/server/features/billing/sync-subscription.ts';
import { eq } from 'drizzle-orm';

const INITIAL_SUBSCRIPTION_AGE_MS = 10 * DAY_MS;

/** The receipt is the same on every run, and the fake store has renewed it up to the current time. */
export async function ensureDemoSubscription(
  dependencies: ServerDependencies,
  userId: string,
  productId: ProductId,
): Promise<void> {
  const [user] = await dependencies.database.select().from(users).where(eq(users.id, userId));
  if (user === undefined) throw new Error(`userId ${userId} does not exist`);

  const externalId = formatFakeReceipt({
    purchaserId: userId,
    productId,
    startedAt: new Date(Date.parse(user.createdAt) - INITIAL_SUBSCRIPTION_AGE_MS).toISOString(),
    hasTrial: false,
    renewalProductId: productId,
  });
  await syncSubscription(dependencies, { store: 'app_store', externalId, isSandbox: true });
}
