import {
  allowsAiProcessing,
  DAY_MS,
  hasCrisisSign,
  type AiCoachMessagePage,
  type AiCoachReply,
  type Allowance,
  type AllowanceTerms,
  type EndpointInput,
  type NewAiCoachMessage,
  type Profile,
} from '@food-journal/core';
import { and, eq } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { readProfile } from '../account/queries.ts';
import { getEntitlement } from '../billing/get-entitlement.ts';
import { readAllowance } from './allowance.ts';
import { completeAttempt, deleteMessageIfFailed, releaseReservation, startAttempt } from './attempts.ts';
import { buildCoachContext } from './context/build-context.ts';
import { readMessagePage, requireReply } from './read-messages.ts';
import { createSupportReply, reviewModelReply, type ReviewedReply } from './review-reply.ts';
import { aiCoachReplies } from './tables.ts';

// A failed model call uses no allowance, but the provider can still charge for it.
const MODEL_CALL_LIMIT: RateLimit = { name: 'ai_coach', maxAttemptCount: 120, windowMs: DAY_MS };

export async function getAllowance(context: RequestContext): Promise<Allowance> {
  const terms = await requireAllowanceTerms(context);
  const { database, userId, clock } = context;
  const { messageLimit, usedCount, resetsAt } = await readAllowance(
    database,
    userId,
    terms,
    clock.getCurrentTime(),
  );
  return { messageLimit, usedCount, resetsAt };
}

export async function listAiCoachMessages(
  context: RequestContext,
  { before }: EndpointInput<'listAiCoachMessages'>,
): Promise<AiCoachMessagePage> {
  return readMessagePage(context, await requireAiProfile(context), before);
}

export async function createAiCoachMessage(
  context: RequestContext,
  message: NewAiCoachMessage,
): Promise<AiCoachReply> {
  const profile = await requireAiProfile(context);
  const terms = await requireAllowanceTerms(context);

  const isCrisis = hasCrisisSign(message.body);
  const attempt = await startAttempt(context, {
    userId: context.userId,
    message,
    terms,
    requiresAllowance: !isCrisis,
  });
  if (attempt !== null) {
    try {
      const reply = isCrisis ? createSupportReply() : await generateAnswer(context, profile, message);
      await completeAttempt(context, attempt, reply);
    } catch (error) {
      await releaseReservation(context, attempt);
      throw error;
    }
  }
  // The macros setting can have changed during the model call.
  return requireReply(context, await readProfile(context, context.userId), message.id);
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

async function requireAiProfile(context: RequestContext): Promise<Profile> {
  const profile = await readProfile(context, context.userId);
  if (allowsAiProcessing(profile)) return profile;
  throw new ApiError('smart_features_off', 'The AI coach requires smartFeaturesEnabled and hasAiConsent');
}

async function requireAllowanceTerms({ database, userId, clock }: RequestContext): Promise<AllowanceTerms> {
  const { allowanceTerms } = await getEntitlement(database, userId, clock.getCurrentTime());
  if (allowanceTerms !== null) return allowanceTerms;
  throw new ApiError('plan_required', 'The AI coach requires an active store plan');
}

async function generateAnswer(
  context: RequestContext,
  profile: Profile,
  message: NewAiCoachMessage,
): Promise<ReviewedReply> {
  await enforceRateLimit(context, MODEL_CALL_LIMIT, context.userId);
  const { coachContext, entryIdsByReference } = await buildCoachContext(context, profile, message);
  const modelReply = await context.coachModel.generateReply(coachContext).catch((error: unknown) => {
    throw new ApiError('coach_busy', 'The model gave no reply; the message was not counted', {
      cause: error,
    });
  });
  return reviewModelReply(modelReply, message.body, entryIdsByReference);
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
