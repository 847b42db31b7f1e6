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

/** Sleep belongs to the date of waking, so the night that follows `factorDate` is on the next date. */
export function getOutcomeDate(factorDate: LocalDate, outcome: PatternOutcome): LocalDate {
  return outcome === 'sleepMinutes' ? addDays(factorDate, 1) : factorDate;
}

/** Splits the days that have both values into two groups, or returns `null` when either is too small. */
export function buildComparison(
  daysByDate: DaysByDate,
  factor: PatternFactor,
  outcome: PatternOutcome,
): Pattern | null {
  const days = [...daysByDate.values()].flatMap(({ localDate, [factor]: factorValue }) => {
    const outcomeValue = daysByDate.get(getOutcomeDate(localDate, outcome))?.[outcome];
    return factorValue === undefined || outcomeValue === undefined
      ? []
      : { localDate, factorValue, outcomeValue };
  });
  const threshold = findThreshold(
    days.map((day) => day.factorValue),
    THRESHOLD_STEPS[factor],
  );
  if (threshold === null) return null;
  return {
    factor,
    outcome,
    threshold,
    aboveThreshold: buildGroup(days.filter((day) => day.factorValue > threshold)),
    atOrBelowThreshold: buildGroup(days.filter((day) => day.factorValue <= threshold)),
  };
}

/**
 * Returns the multiple of `step` that splits `values` most evenly. It does not depend on the outcome:
 * choosing the threshold with the largest difference would be an uncorrected multiple comparison.
 */
function findThreshold(values: number[], step: number): number | null {
  const candidates = new Set(values.map((value) => Math.ceil(value / step) * step));
  const [bestSplit] = [...candidates]
    .map((threshold) => {
      const aboveCount = values.filter((value) => value > threshold).length;
      return { threshold, smallerGroupSize: Math.min(aboveCount, values.length - aboveCount) };
    })
    .filter((split) => split.smallerGroupSize >= MIN_PATTERN_GROUP_DAY_COUNT)
    .toSorted(
      (first, second) =>
        second.smallerGroupSize - first.smallerGroupSize || first.threshold - second.threshold,
    );
  return bestSplit?.threshold ?? null;
}

function buildGroup(days: PatternDay[]): PatternGroup {
  return { outcomeMean: computeMean(days.map((day) => day.outcomeValue)), days };
}
