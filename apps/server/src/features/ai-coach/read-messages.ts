import {
  CONVERSATION_MESSAGE_COUNT,
  hideConversationNutrition,
  MEDICAL_NOTICE,
  type AiCoachMessage,
  type AiCoachMessagePage,
  type AiCoachReply,
  type Clock,
  type Entry,
  type Profile,
} from '@food-journal/core';
import { and, desc, eq, inArray, lt, lte, type SQL } from 'drizzle-orm';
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
  return readNewestMessages(dependencies, viewer, { condition, messageCount: PAGE_SIZE });
}

export async function requireReply(
  dependencies: ServerDependencies,
  viewer: Viewer,
  messageId: string,
): Promise<AiCoachReply> {
  const [row] = await selectMessageRows(
    dependencies.database,
    viewer.userId,
    eq(aiCoachMessages.id, messageId),
  );
  if (row === undefined) throw createNotFoundError('Message');
  const condition = lte(aiCoachMessages.sequenceNumber, row.message.sequenceNumber);
  const { messages } = await readNewestMessages(dependencies, viewer, { condition, messageCount: 1 });
  const reply = messages[0]?.reply;
  if (!reply) throw createNotFoundError('Reply');
  return reply;
}

export async function findMessageStatus(
  { database, clock }: ServerDependencies,
  userId: string,
  messageId: string,
): Promise<AiCoachMessage['status'] | undefined> {
  const [row] = await selectMessageRows(database, userId, eq(aiCoachMessages.id, messageId));
  return row && getMessageStatus(clock, row);
}

/** Returns the answered ones among the newest `CONVERSATION_MESSAGE_COUNT` messages since `since`, newest first. */
export async function readRecentTurns(
  database: Database,
  userId: string,
  since: string,
): Promise<ConversationTurn[]> {
  const rows = await selectMessageRows(database, userId).limit(CONVERSATION_MESSAGE_COUNT);
  return rows.flatMap(({ message, reply }) =>
    reply === null || message.createdAt < since ? [] : { question: message.body, answer: reply.body },
  );
}

async function readNewestMessages(
  dependencies: ServerDependencies,
  { userId, showMacros }: Viewer,
  { condition, messageCount }: { condition: SQL | undefined; messageCount: number },
): Promise<AiCoachMessagePage> {
  // The additional rows tell whether the oldest reply continues a nutrition topic, and whether a page follows.
  const rows = await selectMessageRows(dependencies.database, userId, condition).limit(
    messageCount + CONVERSATION_MESSAGE_COUNT,
  );
  const messages = await convertRowsToMessages(dependencies, userId, rows);
  return {
    messages: (showMacros ? messages : hideConversationNutrition(messages)).slice(0, messageCount),
    nextCursor: rows.length > messageCount ? String(rows[messageCount - 1]?.message.sequenceNumber) : null,
  };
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
  userId: string,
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
    return {
      id,
      body,
      status: getMessageStatus(dependencies.clock, row),
      reply: row.reply && convertRowToReply(row.reply, entriesById),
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
