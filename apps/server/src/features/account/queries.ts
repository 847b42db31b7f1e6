import { getRole, type Profile, type ProfileChanges } from '@food-journal/core';
import { eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { users } from '../auth/tables.ts';
import { getEntitlement } from '../billing/get-entitlement.ts';
import { profiles } from './tables.ts';

export async function readProfile({ database, clock }: ServerDependencies, userId: string): Promise<Profile> {
  const [row] = await database
    .select({ profile: profiles, user: users })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(eq(profiles.userId, userId));
  if (row === undefined) throw createNotFoundError('Profile');

  const { isCoach, aiConsentedAt, ...fields } = row.profile;
  const entitlement = await getEntitlement(database, userId, clock.getCurrentTime());
  return {
    ...fields,
    email: row.user.email,
    isEmailConfirmed: row.user.emailConfirmedAt !== null,
    hasPassword: row.user.passwordHash !== null,
    role: getRole(isCoach, entitlement.plan),
    hasAiConsent: aiConsentedAt !== null,
  };
}

export async function writeProfileChanges(
  { database, clock }: ServerDependencies,
  userId: string,
  { hasAiConsent, ...fields }: ProfileChanges,
): Promise<void> {
  const aiConsentedAt = hasAiConsent ? clock.getCurrentTime().toISOString() : null;
  const columns = hasAiConsent === undefined ? fields : { ...fields, aiConsentedAt };
  if (Object.keys(columns).length === 0) return;
  await database.update(profiles).set(columns).where(eq(profiles.userId, userId));
}
