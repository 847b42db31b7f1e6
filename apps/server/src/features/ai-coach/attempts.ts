import {
  getRemainingMessageCount,
  SECOND_MS,
  type AllowanceTerms,
  type NewAiCoachMessage,
} from '@food-journal/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { runInTransaction, type Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { incrementUsedCount, readAllowance } from './allowance.ts';
import { findMessageStatus } from './read-messages.ts';
import type { ReviewedReply } from './review-reply.ts';
import { aiCoachMessages, aiCoachReplies } from './tables.ts';

/** The model's 30 s deadline plus a margin. After a crash, the reserved unit is free again at its end. */
export const RESERVATION_DURATION_MS = 45 * SECOND_MS;

/** One try at answering a message. No transaction stays open between its start and its end. */
export interface Attempt {
  userId: string;
  messageId: string;
  sequenceNumber: number;
  /** The allowance period that an `answer` is counted in. */
  periodStartsAt: string;
}

interface AttemptRequest {
  userId: string;
  message: NewAiCoachMessage;
  terms: AllowanceTerms;
  /** `false` for a message that gets the free support reply. */
  requiresAllowance: boolean;
}

/** Stores the message with a reservation. Returns `null` when its id already has a reply. */
export function startAttempt(
  dependencies: ServerDependencies,
  request: AttemptRequest,
): Promise<Attempt | null> {
  const { userId, message, terms, requiresAllowance } = request;
  return runInTransaction(dependencies, async (context) => {
    const { database, clock } = context;
    await lockConversation(database, userId);
    const status = await findMessageStatus(context, userId, message.id);
    if (status === 'answered') return null;
    if (status === 'pending') throw new ApiError('reply_pending', `Message ${message.id} is being answered`);

    const currentTime = clock.getCurrentTime();
    const allowance = await readAllowance(context, userId, terms);
    const reservedCount = await database.$count(aiCoachMessages, buildReservedCondition(userId, currentTime));
    if (requiresAllowance && getRemainingMessageCount(allowance) <= reservedCount) {
      throw new ApiError(
        'allowance_exhausted',
        `messageLimit=${terms.messageLimit} is reached until ${allowance.resetsAt}`,
      );
    }

    if (status === 'failed') await database.delete(aiCoachMessages).where(eq(aiCoachMessages.id, message.id));
    const [row] = await database
      .insert(aiCoachMessages)
      .values({
        id: message.id,
        userId,
        body: message.body,
        reservedUntil: new Date(currentTime.getTime() + RESERVATION_DURATION_MS).toISOString(),
        createdAt: currentTime.toISOString(),
      })
      .onConflictDoNothing()
      .returning({ sequenceNumber: aiCoachMessages.sequenceNumber });
    // The id belongs to another user's message.
    if (row === undefined) throw createNotFoundError('Message');
    return { userId, messageId: message.id, ...row, periodStartsAt: allowance.periodStartsAt };
  });
}

/** Stores and counts the reply in one transaction. */
export function completeAttempt(
  dependencies: ServerDependencies,
  attempt: Attempt,
  reply: ReviewedReply,
): Promise<void> {
  const { userId, messageId } = attempt;
  return runInTransaction(dependencies, async (context) => {
    const { database, clock } = context;
    await lockConversation(database, userId);
    // After the expiry, another message may have used the reserved unit.
    if (!(await releaseReservation(context, attempt))) {
      throw new ApiError('coach_busy', `The reservation of message ${messageId} expired`);
    }
    const createdAt = clock.getCurrentTime().toISOString();
    await database.insert(aiCoachReplies).values({ ...reply, userId, messageId, createdAt });
    if (reply.kind === 'answer') await incrementUsedCount(database, userId, attempt.periodStartsAt);
  });
}

/** Returns whether `attempt` still held its reservation. Without a reply, the message then reads as `failed`. */
export async function releaseReservation(
  { database, clock }: ServerDependencies,
  attempt: Attempt,
): Promise<boolean> {
  const { rowCount } = await database
    .update(aiCoachMessages)
    .set({ reservedUntil: null })
    .where(
      and(
        buildReservedCondition(attempt.userId, clock.getCurrentTime()),
        eq(aiCoachMessages.sequenceNumber, attempt.sequenceNumber),
      ),
    );
  return rowCount === 1;
}

/** Leaves a pending or answered message unchanged. */
export function deleteMessageIfFailed(
  dependencies: ServerDependencies,
  userId: string,
  messageId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (context) => {
    await lockConversation(context.database, userId);
    if ((await findMessageStatus(context, userId, messageId)) !== 'failed') return;
    await context.database.delete(aiCoachMessages).where(eq(aiCoachMessages.id, messageId));
  });
}

/** Serialises the user's reservations and counts until the transaction ends. */
async function lockConversation(transaction: Database, userId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`ai_coach:${userId}`}, 0))`);
}

function buildReservedCondition(userId: string, currentTime: Date) {
  return and(
    eq(aiCoachMessages.userId, userId),
    gt(aiCoachMessages.reservedUntil, currentTime.toISOString()),
  );
}
