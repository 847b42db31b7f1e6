import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  /** `null` once the account is closed, or a new account has taken over the unconfirmed address. */
  email: text().unique(),
  emailConfirmedAt: instant(),
  passwordHash: text(),
  createdAt: instant().notNull(),
  /** Set from the deletion request until the erasure job deletes the row. */
  closedAt: instant(),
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
    /** When the session last presented a mailed link or code. */
    verifiedAt: instant(),
  },
  (table) => [index().on(table.userId)],
);

export const mailPurposeEnum = pgEnum('mail_purpose', ['sign_in', 'confirm_email', 'delete_account']);

/** The latest mailed link and code of each address. The hashes are `null` until the mail is sent. */
export const signInRequests = pgTable('sign_in_requests', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  /** Selects the text of the mail. Every purpose proves the same fact: access to the mailbox. */
  purpose: mailPurposeEnum().notNull(),
  tokenHash: text().unique(),
  codeHash: text(),
  isCoach: boolean().notNull(),
  inviteCode: text(),
  expiresAt: instant().notNull(),
});
