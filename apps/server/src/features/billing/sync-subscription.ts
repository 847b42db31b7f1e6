import {
  findCurrentSubscription,
  idSchema,
  isSeatProductId,
  isStorePlan,
  type Store,
  type Subscription,
} from '@food-journal/core';
import { eq, sql } from 'drizzle-orm';
import { runInTransaction, type Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../worker/job.ts';
import { users } from '../auth/tables.ts';
import { acknowledgeSubscriptionJob } from './acknowledgement-job.ts';
import { getPeriodAnchor } from './period-anchor.ts';
import {
  findSubscription,
  markSubscriptionExpired,
  parseSubscriptionRow,
  selectSubscriptions,
  upsertSubscription,
} from './queries.ts';
import { requireVerifier, type StoreSubscription, type SubscriptionKey } from './receipt-verifier.ts';

export interface SyncRequest extends SubscriptionKey {
  store: Store;
  /** The user who presents the receipt, and who gets the subscription if no existing account owns it. */
  claimantId?: string;
}

/** Reads a subscription from its store and saves it. Returns its owner's id, or `null` if nothing was saved. */
export async function syncSubscription(
  dependencies: ServerDependencies,
  request: SyncRequest,
): Promise<string | null> {
  const { store, externalId, isSandbox } = request;
  const fetchedAt = dependencies.clock.getCurrentTime();
  const subscription = await requireVerifier(dependencies.receiptVerifiers, store).fetchSubscription(request);
  if (subscription === null) {
    await markSubscriptionExpired(dependencies.database, store, externalId);
    return null;
  }

  return runInTransaction(dependencies, async ({ database }) => {
    // Two accounts can claim one unowned subscription at once, and it has no row to lock yet.
    await database.execute(sql`select pg_advisory_xact_lock(hashtextextended(${externalId}, 0))`);
    const userId = (await findOwnerId(database, request, subscription)) ?? request.claimantId;
    if (userId === undefined) return null;

    const previous = await findPreviousState(database, { ...request, userId }, subscription, fetchedAt);
    const subscriptionId = await upsertSubscription(database, {
      userId,
      store,
      externalId,
      isSandbox,
      predecessorExternalId: subscription.predecessorExternalId,
      productId: subscription.productId,
      renewalProductId: subscription.renewalProductId,
      status: subscription.status,
      periodAnchorAt: getPeriodAnchor(previous, subscription, fetchedAt),
      expiresAt: subscription.expiresAt,
      fetchedAt: fetchedAt.toISOString(),
    });
    if (subscriptionId !== undefined && subscription.needsAcknowledgement) {
      await enqueueJob(
        database,
        acknowledgeSubscriptionJob,
        { subscriptionId },
        { jobKey: `acknowledge:${subscriptionId}` },
      );
    }
    return userId;
  });
}

/** The account that paid owns the subscription; otherwise, the one that has it or its predecessor. */
async function findOwnerId(
  database: Database,
  { store, externalId }: SyncRequest,
  { purchaserId, predecessorExternalId }: StoreSubscription,
): Promise<string | undefined> {
  if (purchaserId !== null && idSchema.isValidSync(purchaserId)) {
    const [purchaser] = await database.select({ id: users.id }).from(users).where(eq(users.id, purchaserId));
    if (purchaser !== undefined) return purchaser.id;
  }
  const row = await findSubscription(database, store, externalId);
  if (row !== undefined || predecessorExternalId === null) return row?.userId;
  return (await findSubscription(database, store, predecessorExternalId))?.userId;
}

/** Returns the stored state of this subscription or, for a new one, of the owner's current one in its group. */
async function findPreviousState(
  database: Database,
  { store, externalId, userId }: SyncRequest & { userId: string },
  { productId }: StoreSubscription,
  now: Date,
): Promise<Subscription | null> {
  const row = await findSubscription(database, store, externalId);
  if (row?.userId === userId) return parseSubscriptionRow(row);

  const subscriptions = await selectSubscriptions(database, userId);
  return isStorePlan(productId)
    ? findCurrentSubscription(subscriptions, isStorePlan, now)
    : findCurrentSubscription(subscriptions, isSeatProductId, now);
}
