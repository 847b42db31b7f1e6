import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { createUserIdColumn } from '../auth/tables.ts';
import { createEntryIdColumn } from '../journal/tables.ts';

/** The OAuth `state` of each user's latest authorization request. */
export const strapAuthorizations = pgTable('strap_authorizations', {
  userId: createUserIdColumn().primaryKey(),
  state: text().notNull(),
  expiresAt: instant().notNull(),
});

export const strapConnections = pgTable('strap_connections', {
  userId: createUserIdColumn().primaryKey(),
  /** `null` after the provider rejected the refresh token. */
  encryptedTokens: text(),
  /** The row outlives a disconnection until the provider has revoked the tokens. */
  isDisconnected: boolean().notNull(),
  syncRequestedAt: instant().notNull(),
  lastSyncAt: instant(),
  isSyncPending: boolean().notNull(),
});

/** A sync may update or delete an entry only while its revision equals `importedRevision`. */
export const strapImports = pgTable('strap_imports', {
  entryId: createEntryIdColumn().primaryKey(),
  importedRevision: integer().notNull(),
});

/** At most one row: the provider's quota is shared by all users and server processes. */
export const strapRateLimits = pgTable('strap_rate_limits', {
  id: integer().primaryKey().default(1),
  resetsAt: instant().notNull(),
});
