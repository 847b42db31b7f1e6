import {
  addDays,
  computeMean,
  MIN_PATTERN_GROUP_DAY_COUNT,
  type DailySummary,
  type LocalDate,
  type Pattern,
  type PatternDay,
  type PatternFactor,
  type PatternGroup,
  type PatternOutcome,
} from '@food-journal/core';

export type DaysByDate = ReadonlyMap<LocalDate, DailySummary>;

// A threshold is a multiple of its step, so that a card reads "over 7 hours", not "over 412 minutes".
const THRESHOLD_STEPS: Record<PatternFactor, number> = {
  sleepMinutes: 30,
  movementMinutes: 5,
  waterMl: 250,
  firstMealMinuteOfDay: 30,
  lastMealMinuteOfDay: 30,
  homeMealCount: 1,
  stressOrBoredomMealCount: 1,
};

// When two thresholds split the days almost equally well, chance decides between them, so both are tested.
const MIN_SECOND_SPLIT_SHARE = 0.3;

/** Sleep belongs to the date of waking, so the night that follows `factorDate` is on the next date. */
export function getOutcomeDate(factorDate: LocalDate, outcome: PatternOutcome): LocalDate {
  return outcome === 'sleepMinutes' ? addDays(factorDate, 1) : factorDate;
}

/** Splits the days that have both values into two large enough groups, once for each threshold. */
export function buildComparisons(
  daysByDate: DaysByDate,
  factor: PatternFactor,
  outcome: PatternOutcome,
): Pattern[] {
  const days = [...daysByDate.values()].flatMap(({ localDate, [factor]: factorValue }) => {
    const outcomeValue = daysByDate.get(getOutcomeDate(localDate, outcome))?.[outcome];
    return factorValue === undefined || outcomeValue === undefined
      ? []
      : { localDate, factorValue, outcomeValue };
  });
  const factorValues = days.map((day) => day.factorValue);
  return findThresholds(factorValues, THRESHOLD_STEPS[factor]).map((threshold) => ({
    factor,
    outcome,
    threshold,
    aboveThreshold: buildGroup(days.filter((day) => day.factorValue > threshold)),
    atOrBelowThreshold: buildGroup(days.filter((day) => day.factorValue <= threshold)),
  }));
}

/** Returns the multiples of `step` that split `values` most evenly. They do not depend on the outcome. */
function findThresholds(values: number[], step: number): number[] {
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
      (split, index) =>
        index === 0 || (index === 1 && split.smallerGroupSize >= values.length * MIN_SECOND_SPLIT_SHARE),
    )
    .map((split) => split.threshold);
}

function buildGroup(days: PatternDay[]): PatternGroup {
  return { outcomeMean: computeMean(days.map((day) => day.outcomeValue)), days };
}
