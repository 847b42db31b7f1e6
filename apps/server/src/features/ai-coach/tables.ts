import { AI_COACH_REPLY_KINDS, REPORT_REASONS } from '@food-journal/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { createUserIdColumn } from '../auth/tables.ts';

export const aiCoachReplyKindEnum = pgEnum('ai_coach_reply_kind', AI_COACH_REPLY_KINDS);
export const reportReasonEnum = pgEnum('report_reason', REPORT_REASONS);

export const aiCoachMessages = pgTable(
  'ai_coach_messages',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    /** Orders the conversation. A retry inserts the message again, so this also identifies one attempt. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    body: text().notNull(),
    /** Until this instant the message holds one unit of the allowance. `null` once the attempt has ended. */
    reservedUntil: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.sequenceNumber),
    index()
      .on(table.userId, table.reservedUntil)
      .where(sql`${table.reservedUntil} is not null`),
  ],
);

export const aiCoachReplies = pgTable(
  'ai_coach_replies',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    messageId: uuid()
      .notNull()
      .unique()
      .references(() => aiCoachMessages.id, { onDelete: 'cascade' }),
    kind: aiCoachReplyKindEnum().notNull(),
    body: text().notNull(),
    hasMedicalNotice: boolean().notNull(),
    /** Not foreign keys: a read drops each id that is not an existing entry of the user. */
    citedEntryIds: uuid().array().notNull(),
    nextStep: text(),
    isNextStepDismissed: boolean().notNull().default(false),
    reportReason: reportReasonEnum(),
    tokenCount: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The limit is not stored: it comes from the entitlement, so an upgrade applies at once. */
export const aiCoachAllowances = pgTable(
  'ai_coach_allowances',
  {
    userId: createUserIdColumn(),
    periodStartsAt: instant().notNull(),
    usedCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.periodStartsAt] })],
);
