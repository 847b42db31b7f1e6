import { COACH_LINK_STATUSES, INVITE_CODE_LENGTH } from '@food-journal/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  char,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { createUserIdColumn, sessions, users } from '../auth/tables.ts';
import { createEntryIdColumn, entries } from '../journal/tables.ts';

export const coachLinkStatusEnum = pgEnum('coach_link_status', COACH_LINK_STATUSES);

/** Redeeming or cancelling an invite deletes its row. */
export const coachInvites = pgTable(
  'coach_invites',
  {
    id: uuid().primaryKey(),
    coachId: createUserIdColumn(),
    code: char({ length: INVITE_CODE_LENGTH }).notNull().unique(),
    label: text().notNull(),
    coversBilling: boolean().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.coachId, table.expiresAt)],
);

export const coachLinks = pgTable(
  'coach_links',
  {
    id: uuid().primaryKey(),
    /** `null` once the coach's account is erased; the link then holds the client's own messages. */
    coachId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: createUserIdColumn(),
    status: coachLinkStatusEnum().notNull(),
    inviteCode: char({ length: INVITE_CODE_LENGTH }).notNull(),
    inviteLabel: text().notNull(),
    coversBilling: boolean().notNull(),
    /** The first date that the coach can read; `null` shares all history. */
    sharedFrom: date(),
    /** Entries whose `sharedAt` is later are new to the coach. */
    reviewedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('coach_links_active_client_index')
      .on(table.clientId)
      .where(sql`${table.status} = 'active'`),
    index().on(table.clientId, table.createdAt),
    index().on(table.coachId, table.status, table.createdAt),
    check('coach_link_distinct_users', sql`${table.coachId} <> ${table.clientId}`),
  ],
);

export type LinkRow = typeof coachLinks.$inferSelect;
export type NewLinkRow = LinkRow & { coachId: string };

function createLinkIdColumn() {
  return uuid()
    .notNull()
    .references(() => coachLinks.id, { onDelete: 'cascade' });
}

/** The thread of a link. A row with an `entryId` is the coach's comment on that entry. */
export const coachMessages = pgTable(
  'coach_messages',
  {
    id: uuid().primaryKey(),
    /** Orders a thread, in which several messages can have the same `createdAt`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    linkId: createLinkIdColumn(),
    senderId: createUserIdColumn(),
    entryId: uuid().references(() => entries.id, { onDelete: 'cascade' }),
    body: text().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index().on(table.linkId, table.sequence),
    index('coach_messages_unread_index')
      .on(table.linkId)
      .where(sql`${table.readAt} is null`),
    index()
      .on(table.entryId)
      .where(sql`${table.entryId} is not null`),
    index().on(table.senderId),
  ],
);

export const coachReactions = pgTable(
  'coach_reactions',
  { entryId: createEntryIdColumn(), linkId: createLinkIdColumn() },
  (table) => [primaryKey({ columns: [table.entryId, table.linkId] }), index().on(table.linkId)],
);

/** A token belongs to a session, so signing out deletes it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    sessionTokenHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.sessionTokenHash)],
);
