import {
  groupBy,
  PATTERN_FACTORS,
  PATTERN_OUTCOMES,
  type DailySummary,
  type Pattern,
  type PatternOutcome,
} from '@food-journal/core';
import { buildComparisons, type DaysByDate } from './comparison.ts';
import { estimateEffect, type Effect } from './estimate-effect.ts';

/** The intended probability that a journal without any real effect gets a card. */
const FAMILY_WISE_ERROR_RATE = 0.04;

const MIN_DIFFERENCES: Record<PatternOutcome, number> = {
  moodRating: 0.4,
  energyRating: 0.4,
  sleepMinutes: 20,
};

interface TestedComparison extends Effect {
  comparison: Pattern;
}

/** Returns the comparisons that the evidence in `days` supports, the strongest first. */
export function findPatterns(days: DailySummary[]): Pattern[] {
  const sortedDays = days.toSorted((first, second) => first.localDate.localeCompare(second.localDate));
  const daysByDate = new Map(sortedDays.map((day) => [day.localDate, day]));
  const testedComparisons = listComparisons(daysByDate).flatMap((comparison) => {
    const effect = estimateEffect(comparison, daysByDate);
    return effect === null ? [] : { comparison, ...effect };
  });
  const patterns = applyHolmCorrection(testedComparisons)
    .filter(hasMinimumEffect)
    .map(({ comparison }) => comparison);
  const patternsByPair = groupBy(patterns, ({ factor, outcome }) => `${factor} ${outcome}`);
  return [...patternsByPair.values()].map(([strongestPattern]) => strongestPattern);
}

/** Returns every comparison that has enough days, whatever its evidence. */
function listComparisons(daysByDate: DaysByDate): Pattern[] {
  return PATTERN_FACTORS.flatMap((factor) =>
    PATTERN_OUTCOMES.filter((outcome) => outcome !== factor).flatMap((outcome) =>
      buildComparisons(daysByDate, factor, outcome),
    ),
  );
}

/** Holm's step-down procedure (1979): returns the significant comparisons, by ascending p-value. */
function applyHolmCorrection(comparisons: TestedComparison[]): TestedComparison[] {
  const sortedComparisons = comparisons.toSorted((first, second) => first.pValue - second.pValue);
  const firstFailureIndex = sortedComparisons.findIndex(
    ({ pValue }, index) => pValue > FAMILY_WISE_ERROR_RATE / (comparisons.length - index),
  );
  return firstFailureIndex === -1 ? sortedComparisons : sortedComparisons.slice(0, firstFailureIndex);
}

// The card shows the unadjusted means, so they must differ enough too, and in the same direction.
function hasMinimumEffect({ comparison, adjustedDifference }: TestedComparison): boolean {
  const shownDifference = comparison.aboveThreshold.outcomeMean - comparison.atOrBelowThreshold.outcomeMean;
  return (
    Math.sign(shownDifference) === Math.sign(adjustedDifference) &&
    Math.min(Math.abs(shownDifference), Math.abs(adjustedDifference)) >= MIN_DIFFERENCES[comparison.outcome]
  );
}
