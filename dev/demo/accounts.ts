import type { ProfileChanges } from '@food-journal/core';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { writeProfileChanges } from '@food-journal/server/features/account/queries.ts';
import { findUserByEmail, insertUser } from '@food-journal/server/features/auth/users.ts';
import { hash } from '@node-rs/argon2';

export const DEMO_PASSWORD = 'demo-password';
export const DEMO_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export interface DemoAccount extends ProfileChanges {
  email: string;
  isCoach?: boolean;
}

/** Returns the id of the account, which is created with onboarding complete when it does not exist. */
export async function ensureDemoAccount(
  dependencies: ServerDependencies,
  { email, isCoach = false, ...profile }: DemoAccount,
): Promise<string> {
  const existingUser = await findUserByEmail(dependencies.database, email);
  if (existingUser) return existingUser.id;

  const userId = await insertUser(dependencies, {
    email,
    passwordHash: await hash(DEMO_PASSWORD),
    isCoach,
    isEmailConfirmed: true,
  });
  await writeProfileChanges(dependencies, userId, {
    hasAiConsent: true,
    onboardingStep: 'complete',
    timeZone: DEMO_TIME_ZONE,
    ...profile,
  });
  return userId;
}
