import { allowsAiProcessing, type AllowanceTerms, type Profile } from '@food-journal/core';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { readProfile } from '../account/queries.ts';
import { getEntitlement } from '../billing/get-entitlement.ts';

export async function requireAiProfile(dependencies: ServerDependencies, userId: string): Promise<Profile> {
  const profile = await readProfile(dependencies, userId);
  if (allowsAiProcessing(profile)) return profile;
  throw new ApiError('smart_features_off', 'The AI coach requires smartFeaturesEnabled and hasAiConsent');
}

export async function requireAllowanceTerms(
  { database, clock }: ServerDependencies,
  userId: string,
): Promise<AllowanceTerms> {
  const { allowanceTerms } = await getEntitlement(database, userId, clock.getCurrentTime());
  if (allowanceTerms !== null) return allowanceTerms;
  throw new ApiError('plan_required', 'The AI coach requires an active store plan');
}
