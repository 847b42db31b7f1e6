import { randomUUID } from 'node:crypto';
import { writeProfileChanges } from '@food-journal/server/features/account/queries.ts';
import { startSession } from '@food-journal/server/features/auth/sessions.ts';
import { insertUser } from '@food-journal/server/features/auth/users.ts';
import { insertSubscription } from './subscriptions.ts';

/**
 * Returns the session and address of a new user, who has completed onboarding and consented to AI processing.
 * The user subscribes to `productId`, or to nothing when it is `null`; `subscription` overrides its fields.
 */
export async function insertTestUser(
  dependencies,
  {
    email = `${randomUUID()}@example.com`,
    isCoach = false,
    productId = isCoach ? 'seats_50' : 'coach',
    subscription = {},
    ...profile
  } = {},
) {
  const userId = await insertUser(dependencies, {
    email,
    passwordHash: null,
    isCoach,
    isEmailConfirmed: true,
  });
  await writeProfileChanges(dependencies, userId, {
    hasAiConsent: true,
    onboardingStep: 'complete',
    ...profile,
  });
  if (productId !== null) await insertSubscription(dependencies, userId, productId, subscription);
  return { ...(await startSession(dependencies, userId)), email };
}
