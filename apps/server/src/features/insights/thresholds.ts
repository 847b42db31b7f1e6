import { MIN_PATTERN_GROUP_DAY_COUNT, type PatternFactor } from '@food-journal/core';

// A threshold is a multiple of its step, so that a card reads "over 7 h", not "over 412 min".
const THRESHOLD_STEPS: Record<PatternFactor, number> = {
  sleepMinutes: 30,
  movementMinutes: 5,
  waterMl: 250,
  firstMealMinuteOfDay: 30,
  lastMealMinuteOfDay: 30,
  homeMealCount: 1,
  stressOrBoredomMealCount: 1,
};

// An effect need not begin at the median, so less even splits are tested too.
const MAX_THRESHOLD_COUNT = 3;
const MIN_ADDITIONAL_SPLIT_SHARE = 0.2;

/**
 * Returns the thresholds that split `values` most evenly, the most even first, or none when a group would be too small.
 * They ignore the outcome: choosing by the largest difference would be an uncorrected multiple comparison.
 */
export function findThresholds(factor: PatternFactor, values: number[]): number[] {
  const step = THRESHOLD_STEPS[factor];
  const candidates = new Set(values.map((value) => Math.ceil(value / step) * step));
  return [...candidates]
    .map((threshold) => {
      const aboveCount = values.filter((value) => value > threshold).length;
      return { threshold, smallerGroupSize: Math.min(aboveCount, values.length - aboveCount) };
    })
    .filter((split) => split.smallerGroupSize >= MIN_PATTERN_GROUP_DAY_COUNT)
    .toSorted(
      (first, second) =>
        second.smallerGroupSize - first.smallerGroupSize || first.threshold - second.threshold,
    )
    .filter(
      (split, index) => index === 0 || split.smallerGroupSize >= values.length * MIN_ADDITIONAL_SPLIT_SHARE,
    )
    .slice(0, MAX_THRESHOLD_COUNT)
    .map((split) => split.threshold);
}
