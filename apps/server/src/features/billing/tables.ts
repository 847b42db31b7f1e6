import { PRODUCT_IDS, STORES, SUBSCRIPTION_STATUSES } from '@food-journal/core';
import { boolean, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { createUserIdColumn } from '../auth/tables.ts';

export const storeEnum = pgEnum('store', STORES);
export const productIdEnum = pgEnum('product_id', PRODUCT_IDS);
export const subscriptionStatusEnum = pgEnum('subscription_status', SUBSCRIPTION_STATUSES);

/** Each subscription as its store last reported it. The entitlement is derived from these rows. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    store: storeEnum().notNull(),
    externalId: text().notNull(),
    /** Not a foreign key: the predecessor's notification can arrive later, or never. */
    predecessorExternalId: text(),
    isSandbox: boolean().notNull(),
    productId: productIdEnum().notNull(),
    renewalProductId: productIdEnum(),
    status: subscriptionStatusEnum().notNull(),
    periodAnchorAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** When the request to the store started. An older response never replaces a newer one. */
    fetchedAt: instant().notNull(),
  },
  (table) => [
    unique('subscriptions_external_id_unique').on(table.store, table.externalId),
    index().on(table.userId),
    index().on(table.status, table.expiresAt),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;

/** The free seats of a coach, which start with the first invite. */
export const seatTrials = pgTable('seat_trials', {
  userId: createUserIdColumn().primaryKey(),
  startedAt: instant().notNull(),
});
