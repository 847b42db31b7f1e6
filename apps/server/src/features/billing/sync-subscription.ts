import {
  findCurrentSubscription,
  idSchema,
  isSeatProductId,
  isStorePlan,
  type Store,
  type Subscription,
} from '@food-journal/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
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
  /** The user who presents the receipt, and who gets the subscription if no open account owns it. */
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

/** Returns the first open account among the purchaser, the stored owner and the predecessor's owner. */
async function findOwnerId(
  database: Database,
  { store, externalId }: SyncRequest,
  { purchaserId, predecessorExternalId }: StoreSubscription,
): Promise<string | undefined> {
  const row = await findSubscription(database, store, externalId);
  const predecessor =
    predecessorExternalId === null
      ? undefined
      : await findSubscription(database, store, predecessorExternalId);
  // The store returns whatever text the purchasing app passed as purchaserId.
  const candidateIds = [purchaserId, row?.userId, predecessor?.userId].filter(
    (id): id is string => typeof id === 'string' && idSchema.isValidSync(id),
  );
  for (const candidateId of candidateIds) {
    const [user] = await database
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, candidateId), isNull(users.closedAt)));
    if (user !== undefined) return user.id;
  }
  return undefined;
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
