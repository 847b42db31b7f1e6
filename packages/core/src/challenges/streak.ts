import { addDays, type LocalDate } from '../time/local-date.ts';
import type { ChallengeDays } from './challenge.ts';

export interface ChallengeProgress {
  currentStreakDayCount: number;
  longestStreakDayCount: number;
  onTrackDayCount: number;
}

/** Dates after `today`, which westward travel can leave behind, do not count yet. */
export function computeChallengeProgress(days: ChallengeDays, today: LocalDate): ChallengeProgress {
  const onTrackDates = Object.keys(days)
    .filter((localDate) => days[localDate] === 'on' && localDate <= today)
    .sort();
  const streakByLastDate = new Map<LocalDate, number>();
  let longestStreakDayCount = 0;
  for (const localDate of onTrackDates) {
    const streakDayCount = (streakByLastDate.get(addDays(localDate, -1)) ?? 0) + 1;
    streakByLastDate.set(localDate, streakDayCount);
    longestStreakDayCount = Math.max(longestStreakDayCount, streakDayCount);
  }
  // A date without a mark breaks the streak only once it is over.
  const lastCountedDate = days[today] === undefined ? addDays(today, -1) : today;
  return {
    currentStreakDayCount: streakByLastDate.get(lastCountedDate) ?? 0,
    longestStreakDayCount,
    onTrackDayCount: onTrackDates.length,
  };
}
