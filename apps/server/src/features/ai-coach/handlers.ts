import type {
  AiCoachMessagePage,
  AiCoachReply,
  Allowance,
  EndpointInput,
  NewAiCoachMessage,
} from '@food-journal/core';
import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { requireAiProfile, requireAllowanceTerms } from './access.ts';
import { readAllowance } from './allowance.ts';
import { answerMessage } from './answer-message.ts';
import { deleteMessageIfFailed } from './attempts.ts';
import { readMessagePage } from './read-messages.ts';
import { aiCoachReplies } from './tables.ts';

export async function getAllowance(context: RequestContext): Promise<Allowance> {
  const terms = await requireAllowanceTerms(context, context.userId);
  const { messageLimit, usedCount, resetsAt } = await readAllowance(context, context.userId, terms);
  return { messageLimit, usedCount, resetsAt };
}

export async function listAiCoachMessages(
  context: RequestContext,
  { before }: EndpointInput<'listAiCoachMessages'>,
): Promise<AiCoachMessagePage> {
  const profile = await requireAiProfile(context, context.userId);
  await requireAllowanceTerms(context, context.userId);
  return readMessagePage(context, profile, before);
}

export function createAiCoachMessage(
  context: RequestContext,
  message: NewAiCoachMessage,
): Promise<AiCoachReply> {
  return answerMessage(context, context.userId, message);
}

export function deleteFailedAiCoachMessage(
  context: RequestContext,
  { id }: EndpointInput<'deleteFailedAiCoachMessage'>,
): Promise<void> {
  return deleteMessageIfFailed(context, context.userId, id);
}

export async function reportAiCoachReply(
  context: RequestContext,
  { id, reason }: EndpointInput<'reportAiCoachReply'>,
): Promise<void> {
  await updateOwnReply(context, id, { reportReason: reason });
  context.logger.warn({ replyId: id, reason }, 'AI coach reply reported');
}

export function dismissNextStep(
  context: RequestContext,
  { id }: EndpointInput<'dismissNextStep'>,
): Promise<void> {
  return updateOwnReply(context, id, { isNextStepDismissed: true });
}

async function updateOwnReply(
  { database, userId }: RequestContext,
  replyId: string,
  changes: Partial<typeof aiCoachReplies.$inferInsert>,
): Promise<void> {
  const { rowCount } = await database
    .update(aiCoachReplies)
    .set(changes)
    .where(and(eq(aiCoachReplies.id, replyId), eq(aiCoachReplies.userId, userId)));
  if (rowCount === 0) throw createNotFoundError('Reply');
}
