import type { LocalDate } from '../time/local-date.ts';
import {
  isDateInChallenge,
  type Challenge,
  type ChallengeDays,
  type MealChallengeMark,
} from './challenge.ts';

/** The parts of a journal that decide whether a date is on track. */
export interface ChallengeActivity {
  marks: readonly (MealChallengeMark & { localDate: LocalDate })[];
  /** At most one item for each date. */
  waterTotals: readonly { localDate: LocalDate; waterMl?: number }[];
}

export function computeChallengeDays(challenge: Challenge, activity: ChallengeActivity): ChallengeDays {
  const days: ChallengeDays = {};
  if (challenge.waterGoalMl !== null) {
    for (const { localDate, waterMl = 0 } of activity.waterTotals) {
      if (waterMl >= challenge.waterGoalMl && isDateInChallenge(localDate, challenge)) days[localDate] = 'on';
    }
    return days;
  }
  for (const { localDate, challengeId, mark } of activity.marks) {
    const isCounted = challengeId === challenge.id && isDateInChallenge(localDate, challenge);
    if (isCounted && days[localDate] !== 'off') days[localDate] = mark;
  }
  return days;
}
