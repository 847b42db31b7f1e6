import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';
import { createUserIdColumn } from '../features/auth/tables.ts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: createUserIdColumn(),
    key: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);

export const rateLimitWindows = pgTable('rate_limit_windows', {
  /** An HMAC, so that the table holds no address. */
  subjectHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  endsAt: instant().notNull(),
});
