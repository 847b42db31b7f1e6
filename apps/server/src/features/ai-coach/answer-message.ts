import {
  DAY_MS,
  hasCrisisSign,
  type AiCoachReply,
  type NewAiCoachMessage,
  type Profile,
} from '@food-journal/core';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { readProfile } from '../account/queries.ts';
import { requireAiProfile, requireAllowanceTerms } from './access.ts';
import { completeAttempt, releaseReservation, startAttempt } from './attempts.ts';
import { buildCoachContext } from './context/build-context.ts';
import { requireReply } from './read-messages.ts';
import { createSupportReply, reviewModelReply, type ReviewedReply } from './review-reply.ts';

// A failed model call uses no allowance, but the provider can still charge for it.
const MODEL_CALL_LIMIT: RateLimit = { name: 'ai_coach', maxAttemptCount: 120, windowMs: DAY_MS };

/** Returns the reply to `message`, which is generated and counted once however often its id is sent. */
export async function answerMessage(
  dependencies: ServerDependencies,
  userId: string,
  message: NewAiCoachMessage,
): Promise<AiCoachReply> {
  const profile = await requireAiProfile(dependencies, userId);
  const terms = await requireAllowanceTerms(dependencies, userId);

  const isCrisis = hasCrisisSign(message.body);
  const attempt = await startAttempt(dependencies, { userId, message, terms, requiresAllowance: !isCrisis });
  if (attempt !== null) {
    try {
      const reply = isCrisis ? createSupportReply() : await generateAnswer(dependencies, profile, message);
      await completeAttempt(dependencies, attempt, reply);
    } catch (error) {
      await releaseReservation(dependencies, attempt);
      throw error;
    }
  }
  // The macros setting can have changed during the model call.
  return requireReply(dependencies, await readProfile(dependencies, userId), message.id);
}

async function generateAnswer(
  dependencies: ServerDependencies,
  profile: Profile,
  message: NewAiCoachMessage,
): Promise<ReviewedReply> {
  await enforceRateLimit(dependencies, MODEL_CALL_LIMIT, profile.userId);
  const { coachContext, entryIdsByReference } = await buildCoachContext(dependencies, profile, message);
  const modelReply = await dependencies.coachModel.generateReply(coachContext).catch((error: unknown) => {
    throw new ApiError('coach_busy', 'The model gave no reply; the message was not counted', {
      cause: error,
    });
  });
  return reviewModelReply(modelReply, message.body, entryIdsByReference);
}
