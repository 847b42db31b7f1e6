import { allowsAiProcessing } from '@food-journal/core';
import { useProfile } from '../account/use-profile.ts';
import { useEntitlement } from '../billing/queries.ts';

/** Whether the Coach tab offers the AI coach: Smart Features are on and the plan has an allowance. */
export function useIsAiCoachAvailable(): boolean {
  const profile = useProfile();
  const { allowanceTerms } = useEntitlement();
  return allowsAiProcessing(profile) && allowanceTerms !== null;
}
