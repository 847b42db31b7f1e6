import {
  hideReplyNutrition,
  MEDICAL_NOTICE,
  type AiCoachMessage,
  type AiCoachMessagePage,
  type AiCoachReply,
  type Clock,
  type Entry,
  type Profile,
} from '@food-journal/core';
import { and, desc, eq, inArray, lt, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { getOwnerAccess } from '../journal/access.ts';
import { readEntriesWhere } from '../journal/read-journal.ts';
import { entries } from '../journal/tables.ts';
import type { ConversationTurn } from './coach-model.ts';
import { aiCoachMessages, aiCoachReplies } from './tables.ts';

const PAGE_SIZE = 20;

type Viewer = Pick<Profile, 'userId' | 'showMacros'>;
type MessageRow = Awaited<ReturnType<typeof selectMessageRows>>[number];

export async function readMessagePage(
  dependencies: ServerDependencies,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<AiCoachMessagePage> {
  const condition = cursor === undefined ? undefined : lt(aiCoachMessages.sequenceNumber, Number(cursor));
  const rows = await selectMessageRows(dependencies.database, viewer.userId, condition).limit(PAGE_SIZE + 1);
  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    messages: await convertRowsToMessages(dependencies, viewer, pageRows),
    nextCursor: rows.length > PAGE_SIZE ? String(pageRows.at(-1)?.message.sequenceNumber) : null,
  };
}

export async function requireReply(
  dependencies: ServerDependencies,
  viewer: Viewer,
  messageId: string,
): Promise<AiCoachReply> {
  const rows = await selectMessageRows(
    dependencies.database,
    viewer.userId,
    eq(aiCoachMessages.id, messageId),
  );
  const [message] = await convertRowsToMessages(dependencies, viewer, rows);
  if (!message?.reply) throw createNotFoundError('Reply');
  return message.reply;
}

export async function findMessageStatus(
  { database, clock }: ServerDependencies,
  userId: string,
  messageId: string,
): Promise<AiCoachMessage['status'] | undefined> {
  const [row] = await selectMessageRows(database, userId, eq(aiCoachMessages.id, messageId));
  return row && getMessageStatus(clock, row);
}

/** Returns the answered ones among the newest `messageCount` messages since `since`, newest first. */
export async function readRecentTurns(
  database: Database,
  userId: string,
  { messageCount, since }: { messageCount: number; since: string },
): Promise<ConversationTurn[]> {
  const rows = await selectMessageRows(database, userId).limit(messageCount);
  return rows.flatMap(({ message, reply }) =>
    reply === null || message.createdAt < since ? [] : { question: message.body, answer: reply.body },
  );
}

function selectMessageRows(database: Database, userId: string, condition?: SQL) {
  return database
    .select({ message: aiCoachMessages, reply: aiCoachReplies })
    .from(aiCoachMessages)
    .leftJoin(aiCoachReplies, eq(aiCoachReplies.messageId, aiCoachMessages.id))
    .where(and(eq(aiCoachMessages.userId, userId), condition))
    .orderBy(desc(aiCoachMessages.sequenceNumber));
}

function getMessageStatus(clock: Clock, { message, reply }: MessageRow): AiCoachMessage['status'] {
  if (reply !== null) return 'answered';
  const isReserved =
    message.reservedUntil !== null && new Date(message.reservedUntil) > clock.getCurrentTime();
  return isReserved ? 'pending' : 'failed';
}

async function convertRowsToMessages(
  dependencies: ServerDependencies,
  { userId, showMacros }: Viewer,
  rows: MessageRow[],
): Promise<AiCoachMessage[]> {
  const citedEntryIds = rows.flatMap(({ reply }) => reply?.citedEntryIds ?? []);
  const citedEntries = await readEntriesWhere(
    dependencies,
    getOwnerAccess(userId),
    inArray(entries.id, citedEntryIds),
  );
  const entriesById = new Map(citedEntries.map((entry) => [entry.id, entry]));
  return rows.map((row) => {
    const { id, body, createdAt } = row.message;
    const reply = row.reply && convertRowToReply(row.reply, entriesById);
    return {
      id,
      body,
      status: getMessageStatus(dependencies.clock, row),
      reply: reply === null || showMacros ? reply : hideReplyNutrition(reply),
      createdAt,
    };
  });
}

function convertRowToReply(
  row: typeof aiCoachReplies.$inferSelect,
  entriesById: Map<string, Entry>,
): AiCoachReply {
  return {
    id: row.id,
    kind: row.kind,
    body: row.body,
    notice: row.hasMedicalNotice ? MEDICAL_NOTICE : null,
    citedEntries: row.citedEntryIds.flatMap((entryId) => entriesById.get(entryId) ?? []),
    nextStep: row.isNextStepDismissed ? null : row.nextStep,
    isReported: row.reportReason !== null,
    createdAt: row.createdAt,
  };
}
