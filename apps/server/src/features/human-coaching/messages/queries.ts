import {
  THREAD_PAGE_SIZE,
  type CoachMessage,
  type NewCoachMessage,
  type ThreadPage,
} from '@food-journal/core';
import { and, count, desc, eq, inArray, isNotNull, isNull, lt, lte, ne, or } from 'drizzle-orm';
import type { ServerDependencies } from '../../../dependencies.ts';
import { createNotFoundError } from '../../../http/api-error.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { buildAccessCondition, type JournalAccess } from '../../journal/access.ts';
import { readEntriesWhere } from '../../journal/read-journal.ts';
import { entries } from '../../journal/tables.ts';
import { buildReadableLinkCondition } from '../access.ts';
import { buildClientName, buildCoachName } from '../names.ts';
import { coachLinks, coachMessages, type LinkRow } from '../tables.ts';

export const MESSAGE_COLUMNS = {
  id: coachMessages.id,
  linkId: coachMessages.linkId,
  senderId: coachMessages.senderId,
  body: coachMessages.body,
  entryId: coachMessages.entryId,
  createdAt: coachMessages.createdAt,
  readAt: coachMessages.readAt,
};

/** Returns `null` for a coach whose account is erased. */
export function getPeerId(link: LinkRow, userId: string): string | null {
  return userId === link.coachId ? link.clientId : link.coachId;
}

export async function readPeer(
  { database, userId }: RequestContext,
  link: LinkRow,
): Promise<ThreadPage['peer']> {
  const name = userId === link.coachId ? buildClientName() : buildCoachName(coachLinks.coachId);
  const [row] = await database.select({ name }).from(coachLinks).where(eq(coachLinks.id, link.id));
  if (row === undefined) throw createNotFoundError('Link');
  return { userId: getPeerId(link, userId), name: row.name };
}

/** Omits each comment on an entry that `access` does not permit. */
export async function readMessagePage(
  dependencies: ServerDependencies,
  access: JournalAccess,
  { linkId, cursor }: { linkId: string; cursor?: string },
): Promise<Pick<ThreadPage, 'messages' | 'entries' | 'nextCursor'>> {
  const rows = await dependencies.database
    .select({ message: MESSAGE_COLUMNS, sequence: coachMessages.sequence })
    .from(coachMessages)
    .leftJoin(entries, and(eq(entries.id, coachMessages.entryId), buildAccessCondition(access)))
    .where(
      and(
        eq(coachMessages.linkId, linkId),
        cursor === undefined ? undefined : lt(coachMessages.sequence, Number(cursor)),
        or(isNull(coachMessages.entryId), isNotNull(entries.id)),
      ),
    )
    .orderBy(desc(coachMessages.sequence))
    .limit(THREAD_PAGE_SIZE + 1);

  const pageRows = rows.slice(0, THREAD_PAGE_SIZE);
  const messages = pageRows.map((row) => row.message);
  const entryIds = messages.flatMap((message) => message.entryId ?? []);
  return {
    messages,
    entries:
      entryIds.length === 0
        ? []
        : await readEntriesWhere(dependencies, access, inArray(entries.id, entryIds)),
    nextCursor: rows.length > THREAD_PAGE_SIZE ? String(pageRows.at(-1)?.sequence) : null,
  };
}

/** Makes messages commit in `sequence` order, and makes a concurrent end of the link wait or be seen. */
export async function lockLink({ database }: ServerDependencies, linkId: string): Promise<void> {
  await database
    .select({ id: coachLinks.id })
    .from(coachLinks)
    .where(eq(coachLinks.id, linkId))
    .for('no key update');
}

/** Returns `undefined` when a message with this id exists. */
export async function insertMessage(
  { database, clock, userId }: RequestContext,
  newMessage: NewCoachMessage,
): Promise<CoachMessage | undefined> {
  const [message] = await database
    .insert(coachMessages)
    .values({ ...newMessage, senderId: userId, createdAt: clock.getCurrentTime().toISOString() })
    .onConflictDoNothing()
    .returning(MESSAGE_COLUMNS);
  return message;
}

export async function requireSentMessage(
  { database, userId }: RequestContext,
  { id, linkId, entryId }: NewCoachMessage,
): Promise<CoachMessage> {
  const [message] = await database
    .select(MESSAGE_COLUMNS)
    .from(coachMessages)
    .where(
      and(eq(coachMessages.id, id), eq(coachMessages.linkId, linkId), eq(coachMessages.senderId, userId)),
    );
  // The caller has checked access to `entryId` only, and the stored entry may since have become private.
  if (message?.entryId !== (entryId ?? null)) throw createNotFoundError('Message');
  return message;
}

function buildUnreadCondition(recipientId: string) {
  return and(isNull(coachMessages.readAt), ne(coachMessages.senderId, recipientId));
}

/** Marks the messages that the user received, up to and including `lastMessageId`. */
export async function markMessagesRead(
  { database, clock, userId }: RequestContext,
  { linkId, lastMessageId }: { linkId: string; lastMessageId: string },
): Promise<void> {
  const isInThread = eq(coachMessages.linkId, linkId);
  const lastSequence = database
    .select({ sequence: coachMessages.sequence })
    .from(coachMessages)
    .where(and(isInThread, eq(coachMessages.id, lastMessageId)));
  await database
    .update(coachMessages)
    .set({ readAt: clock.getCurrentTime().toISOString() })
    .where(and(isInThread, buildUnreadCondition(userId), lte(coachMessages.sequence, lastSequence)));
}

/** Counts the unread messages of the user's active links, or of `linkId` alone. */
export async function countUnreadMessages(
  { database }: ServerDependencies,
  userId: string,
  linkId?: string,
): Promise<number> {
  const [row] = await database
    .select({ messageCount: count() })
    .from(coachLinks)
    .innerJoin(coachMessages, and(eq(coachMessages.linkId, coachLinks.id), buildUnreadCondition(userId)))
    .where(
      and(
        buildReadableLinkCondition(userId),
        eq(coachLinks.status, 'active'),
        linkId === undefined ? undefined : eq(coachLinks.id, linkId),
      ),
    );
  return row?.messageCount ?? 0;
}
