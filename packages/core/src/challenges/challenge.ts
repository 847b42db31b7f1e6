import { isDateInRange, type LocalDate } from '../time/local-date.ts';

export const CHALLENGE_TEMPLATES = ['home_cooking', 'more_veg', 'water_goal', 'custom'] as const;
export const CHALLENGE_MARKS = ['on', 'off'] as const;

export type ChallengeTemplate = (typeof CHALLENGE_TEMPLATES)[number];
export type ChallengeMark = (typeof CHALLENGE_MARKS)[number];

export interface Challenge {
  id: string;
  template: ChallengeTemplate;
  title: string;
  /** The daily amount of a `water_goal`; `null` for every other template. */
  waterGoalMl: number | null;
  startedOn: LocalDate;
  /** The last date that counts; `null` while the challenge is active. */
  endedOn: LocalDate | null;
}

export interface MealChallengeMark {
  challengeId: string;
  mark: ChallengeMark;
}

/** Whether each date is on or off track. A date that is neither is absent. */
export type ChallengeDays = Record<LocalDate, ChallengeMark>;

export interface ChallengeHistory extends Challenge {
  days: ChallengeDays;
}

export function isChallengeActive(challenge: Challenge): boolean {
  return challenge.endedOn === null;
}

export function isDateInChallenge(localDate: LocalDate, { startedOn, endedOn }: Challenge): boolean {
  return isDateInRange(localDate, { from: startedOn, to: endedOn ?? localDate });
}

/** Returns `challenge` ended on `endedOn`. An ended challenge keeps its date, so a retry changes nothing. */
export function endChallenge<Item extends Challenge>(challenge: Item, endedOn: LocalDate): Item {
  // After westward travel, the current date can precede startedOn.
  const lastDate = endedOn < challenge.startedOn ? challenge.startedOn : endedOn;
  return { ...challenge, endedOn: challenge.endedOn ?? lastDate };
}
