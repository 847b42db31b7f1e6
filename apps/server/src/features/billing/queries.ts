import type { SeatRecords, Store, Subscription } from '@food-journal/core';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import { seatTrials, subscriptions, type SubscriptionRow } from './tables.ts';

export function parseSubscriptionRow(row: SubscriptionRow): Subscription {
  const { store, productId, status, periodAnchorAt, expiresAt, renewalProductId } = row;
  return { store, productId, status, periodAnchorAt, expiresAt, renewalProductId };
}

/** Omits each subscription that another one replaces, whatever state was last stored for it. */
export async function selectSubscriptions(database: Database, userId: string): Promise<Subscription[]> {
  const rows = await database.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  const replacedIds = new Set(rows.map((row) => row.predecessorExternalId));
  return rows.filter((row) => !replacedIds.has(row.externalId)).map(parseSubscriptionRow);
}

export async function findSubscriptionById(
  database: Database,
  id: string,
): Promise<SubscriptionRow | undefined> {
  const [row] = await database.select().from(subscriptions).where(eq(subscriptions.id, id));
  return row;
}

export async function findSubscription(
  database: Database,
  store: Store,
  externalId: string,
): Promise<SubscriptionRow | undefined> {
  const [row] = await database
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.store, store), eq(subscriptions.externalId, externalId)));
  return row;
}

/** Returns the row's id, or `undefined` when the stored row was fetched later. */
export async function upsertSubscription(
  database: Database,
  values: Omit<SubscriptionRow, 'id'>,
): Promise<string | undefined> {
  const [row] = await database
    .insert(subscriptions)
    .values(values)
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.externalId],
      set: values,
      setWhere: lte(subscriptions.fetchedAt, values.fetchedAt),
    })
    .returning({ id: subscriptions.id });
  return row?.id;
}

export async function markSubscriptionExpired(
  database: Database,
  store: Store,
  externalId: string,
): Promise<void> {
  await database
    .update(subscriptions)
    .set({ status: 'expired', renewalProductId: null })
    .where(and(eq(subscriptions.store, store), eq(subscriptions.externalId, externalId)));
}

/** Returns the subscriptions whose period has ended, and for which the store has reported no renewal or expiry. */
export async function selectOverdueSubscriptionIds(database: Database, now: Date): Promise<string[]> {
  const rows = await database
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(
      and(
        inArray(subscriptions.status, ['trial', 'active', 'grace_period', 'on_hold']),
        lte(subscriptions.expiresAt, now.toISOString()),
      ),
    );
  return rows.map(({ id }) => id);
}

/** Does nothing when the coach's trial has started before. */
export async function startSeatTrial(database: Database, coachId: string, now: Date): Promise<void> {
  await database
    .insert(seatTrials)
    .values({ userId: coachId, startedAt: now.toISOString() })
    .onConflictDoNothing();
}

export async function selectSeatRecords(database: Database, coachId: string): Promise<SeatRecords> {
  const [trial] = await database.select().from(seatTrials).where(eq(seatTrials.userId, coachId));
  return {
    subscriptions: await selectSubscriptions(database, coachId),
    trialStartedAt: trial?.startedAt ?? null,
  };
}
