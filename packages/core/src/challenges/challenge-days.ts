import { summarizeDays } from '../insights/daily-summary.ts';
import { filterEntriesByType, type Entry } from '../journal/entry.ts';
import { isDateInRange, type DateRange, type LocalDate } from '../time/local-date.ts';
import {
  isDateInChallenge,
  type Challenge,
  type ChallengeDays,
  type ChallengeHistory,
  type ChallengeMark,
  type MealChallengeMark,
} from './challenge.ts';

// Entries are stored in whole millilitres, so four of 16 fl oz (1892 ml) fall short of 64 fl oz (1893 ml).
const WATER_GOAL_TOLERANCE_ML = 5;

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
      const isGoalReached = waterMl >= challenge.waterGoalMl - WATER_GOAL_TOLERANCE_ML;
      if (isGoalReached && isDateInChallenge(localDate, challenge)) days[localDate] = 'on';
    }
    return days;
  }
  for (const { localDate, challengeId, mark } of activity.marks) {
    const isCounted = challengeId === challenge.id && isDateInChallenge(localDate, challenge);
    if (isCounted) addMark(days, localDate, mark);
  }
  return days;
}

/**
 * Updates the days of `history` from newer `entries`. Inside `completeRanges` they are the whole journal and
 * replace the days; elsewhere they can only add to them.
 */
export function applyEntriesToHistory(
  history: ChallengeHistory,
  entries: readonly Entry[],
  completeRanges: readonly DateRange[],
): ChallengeHistory {
  const retainedDays = Object.entries(history.days).filter(
    ([localDate]) =>
      isDateInChallenge(localDate, history) &&
      !completeRanges.some((range) => isDateInRange(localDate, range)),
  );
  const days = computeChallengeDays(history, {
    marks: filterEntriesByType(entries, 'meal').flatMap(({ localDate, challengeMarks }) =>
      challengeMarks.map((mark) => ({ ...mark, localDate })),
    ),
    waterTotals: summarizeDays(entries),
  });
  for (const [localDate, mark] of retainedDays) addMark(days, localDate, mark);
  return { ...history, days };
}

/** One off-track meal makes its day off track. */
function addMark(days: ChallengeDays, localDate: LocalDate, mark: ChallengeMark): void {
  if (days[localDate] !== 'off') days[localDate] = mark;
}
