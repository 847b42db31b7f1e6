import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text(),
  createdAt: instant().notNull(),
});

/** The `user_id` column of a table whose rows are erased with the account. */
export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
