import { allowsAiProcessing, DAY_MS, hasActivePlan, MINUTE_MS, type MealEntry } from '@food-journal/core';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../http/api-error.ts';
import { recordAttempt, type RateLimit } from '../../http/rate-limit.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { enqueueJob } from '../../worker/job.ts';
import { readProfile } from '../account/queries.ts';
import { getEntitlement } from '../billing/get-entitlement.ts';
import { mealEntries } from '../journal/tables.ts';
import { saveEntry } from '../journal/write-entries.ts';
import { recognizeMealJob } from './jobs.ts';

const MAX_PENDING_DURATION_MS = 5 * MINUTE_MS;
export const RECOGNITION_LIMIT: RateLimit = { name: 'recognition', maxAttemptCount: 100, windowMs: DAY_MS };

/** Counts one recognition against the daily limit and returns `null`, or returns the reason for a refusal. */
export async function reserveRecognition(context: RequestContext): Promise<ApiError | null> {
  if (!allowsAiProcessing(await readProfile(context, context.userId))) {
    return new ApiError('smart_features_off', 'Recognition requires smartFeaturesEnabled and hasAiConsent');
  }
  if (
    !hasActivePlan(await getEntitlement(context.database, context.userId, context.clock.getCurrentTime()))
  ) {
    return new ApiError('plan_required', 'Recognition requires an active plan or, for a coach, active seats');
  }
  if (!(await recordAttempt(context, RECOGNITION_LIMIT, context.userId))) {
    return new ApiError(
      'recognition_limit_reached',
      `Recognition is limited to ${RECOGNITION_LIMIT.maxAttemptCount} photos a day`,
    );
  }
  return null;
}

/** Marks a locked meal as pending and enqueues its job. */
export async function startRecognition(context: RequestContext, meal: MealEntry): Promise<MealEntry> {
  const { database, clock, userId } = context;
  const recognitionDeadlineAt = new Date(
    clock.getCurrentTime().getTime() + MAX_PENDING_DURATION_MS,
  ).toISOString();
  await database.update(mealEntries).set({ recognitionDeadlineAt }).where(eq(mealEntries.id, meal.id));
  await enqueueJob(database, recognizeMealJob, { userId, mealId: meal.id, photoId: meal.photoId });
  return saveEntry<MealEntry>(context, userId, { ...meal, recognitionStatus: 'pending' });
}
