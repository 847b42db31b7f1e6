import {
  computeMean,
  groupBy,
  PATTERN_FACTORS,
  PATTERN_OUTCOMES,
  type DailySummary,
  type Pattern,
  type PatternFactor,
  type PatternGroup,
  type PatternOutcome,
} from '@food-journal/core';
import { estimateEffect, type Effect } from './estimate-effect.ts';
import { indexDays, listObservations, type DaysByIndex, type Observation } from './observations.ts';
import { findThresholds } from './thresholds.ts';

/** The intended probability that a journal without any real effect gets a card. */
const FAMILY_WISE_ERROR_RATE = 0.04;

/** The weight in the correction of each threshold after a pair's most even one, which has the weight 1. */
const ADDITIONAL_THRESHOLD_WEIGHT = 0.5;

// About half of the usual day-to-day standard deviation of each outcome.
const MIN_DIFFERENCES: Record<PatternOutcome, number> = {
  moodRating: 0.4,
  energyRating: 0.4,
  sleepMinutes: 30,
};

/** The share of days dropped from each end, such as a night that a strap recorded only in part. */
const TRIMMED_SHARE = 0.1;

const NO_EFFECT: Effect = { adjustedDifference: 0, pValue: 1 };

interface Comparison extends Effect {
  pattern: Pattern;
  weight: number;
}

/** Returns the patterns that the evidence in `days` supports, the strongest first. */
export function findPatterns(days: DailySummary[]): Pattern[] {
  const daysByIndex = indexDays(days);
  const comparisons = PATTERN_FACTORS.flatMap((factor) =>
    PATTERN_OUTCOMES.filter((outcome) => outcome !== factor).flatMap((outcome) =>
      compareGroups(daysByIndex, factor, outcome),
    ),
  );
  const patterns = applyHolmCorrection(comparisons)
    .filter(hasMinimumEffect)
    .map(({ pattern }) => pattern);
  const patternsByPair = groupBy(patterns, ({ factor, outcome }) => `${factor} ${outcome}`);
  return [...patternsByPair.values()].map(([strongestPattern]) => strongestPattern);
}

/** Returns one comparison for each threshold of `factor` that can be tested. */
function compareGroups(days: DaysByIndex, factor: PatternFactor, outcome: PatternOutcome): Comparison[] {
  const observations = listObservations(days, factor, outcome);
  const isOutcomeConstant = new Set(observations.map(({ outcomeValue }) => outcomeValue)).size === 1;
  if (isOutcomeConstant) return [];

  const factorValues = observations.map(({ factorValue }) => factorValue);
  return findThresholds(factor, factorValues).flatMap((threshold, index) => {
    const aboveThreshold = buildGroup(observations.filter(({ factorValue }) => factorValue > threshold));
    const atOrBelowThreshold = buildGroup(observations.filter(({ factorValue }) => factorValue <= threshold));
    const meanDifference = Math.abs(aboveThreshold.outcomeMean - atOrBelowThreshold.outcomeMean);
    // Means this close cannot give a card, so the costly fit is skipped. The comparison still counts in the correction.
    const effect =
      meanDifference < MIN_DIFFERENCES[outcome] ? NO_EFFECT : estimateEffect(observations, threshold);
    if (effect === null) return [];
    return {
      ...effect,
      weight: index === 0 ? 1 : ADDITIONAL_THRESHOLD_WEIGHT,
      pattern: { factor, outcome, threshold, aboveThreshold, atOrBelowThreshold },
    };
  });
}

function buildGroup(observations: Observation[]): PatternGroup {
  return {
    outcomeMean: computeMean(observations.map(({ outcomeValue }) => outcomeValue)),
    days: observations.map(({ localDate, factorValue, outcomeValue }) => ({
      localDate,
      factorValue,
      outcomeValue,
    })),
  };
}

/** Holm's weighted step-down procedure: returns the significant comparisons, the strongest first. */
function applyHolmCorrection(comparisons: Comparison[]): Comparison[] {
  const sortedComparisons = comparisons.toSorted(
    (first, second) => first.pValue / first.weight - second.pValue / second.weight,
  );
  const significantComparisons: Comparison[] = [];
  let remainingWeight = comparisons.reduce((sum, { weight }) => sum + weight, 0);
  for (const comparison of sortedComparisons) {
    if (comparison.pValue > (FAMILY_WISE_ERROR_RATE * comparison.weight) / remainingWeight) break;
    significantComparisons.push(comparison);
    remainingWeight -= comparison.weight;
  }
  return significantComparisons;
}

/** Whether the difference is large enough, in one direction, when adjusted, as shown, and without extreme days. */
function hasMinimumEffect({ pattern, adjustedDifference }: Comparison): boolean {
  const { outcome, aboveThreshold, atOrBelowThreshold } = pattern;
  const differences = [
    adjustedDifference,
    aboveThreshold.outcomeMean - atOrBelowThreshold.outcomeMean,
    computeTrimmedMean(aboveThreshold) - computeTrimmedMean(atOrBelowThreshold),
  ];
  return differences.every(
    (difference) => difference * Math.sign(adjustedDifference) >= MIN_DIFFERENCES[outcome],
  );
}

function computeTrimmedMean({ days }: PatternGroup): number {
  const sortedValues = days.map((day) => day.outcomeValue).toSorted((first, second) => first - second);
  const trimmedCount = Math.floor(days.length * TRIMMED_SHARE);
  return computeMean(sortedValues.slice(trimmedCount, days.length - trimmedCount));
}
