import { CHALLENGE_TEMPLATES, type ChallengeTemplate } from '@food-journal/core';
import { useFlags } from '../../flags/queries.ts';

/** The templates that the flags enable and that this build knows. */
export function useOfferedTemplates(): ChallengeTemplate[] {
  const { challengeTemplates } = useFlags();
  return CHALLENGE_TEMPLATES.filter((template) => challengeTemplates.includes(template));
}
