import { addDays, computeMean, DAY_MS, getWeekdayIndex, type Pattern } from '@food-journal/core';
import jStat from 'jstat';
import MultivariateLinearRegression from 'ml-regression-multivariate-linear';
import { getOutcomeDate, type DaysByDate } from './comparison.ts';

const SATURDAY_INDEX = 5;
const NUMERICAL_TOLERANCE = 1e-6;

export interface Effect {
  /** The outcome above the threshold minus the outcome at or below it, at equal covariates. */
  adjustedDifference: number;
  /** Two-sided, before any correction for the number of comparisons. */
  pValue: number;
}

/**
 * Fits the outcome by least squares on the group, a weekend indicator, a linear trend and the previous
 * day's outcome and group. Returns `null` when the data cannot separate the group from those covariates.
 */
export function estimateEffect(comparison: Pattern, daysByDate: DaysByDate): Effect | null {
  const rows = buildRows(comparison, daysByDate);
  if (new Set(rows.map((row) => row.outcomeValue)).size === 1) return null;

  // The library uses a pseudo-inverse, which would divide a weekend effect between two identical columns.
  const groupFit = new MultivariateLinearRegression(
    rows.map((row) => row.covariates),
    rows.map((row) => [row.groupIndicator]),
  );
  if (groupFit.stdError < NUMERICAL_TOLERANCE) return null;

  const { weights, stdErrors } = new MultivariateLinearRegression(
    rows.map((row) => [row.groupIndicator, ...row.covariates]),
    rows.map((row) => [row.outcomeValue]),
  );
  const adjustedDifference = weights[0]?.[0] ?? 0;
  // An exact fit has a standard error of 0.
  const tStatistic = adjustedDifference / Math.max(stdErrors[0] ?? 0, NUMERICAL_TOLERANCE);
  const degreesOfFreedom = rows.length - weights.length;
  return { adjustedDifference, pValue: 2 * jStat.studentt.cdf(-Math.abs(tStatistic), degreesOfFreedom) };
}

function buildRows(comparison: Pattern, daysByDate: DaysByDate) {
  const { factor, outcome, threshold, aboveThreshold, atOrBelowThreshold } = comparison;
  const days = [...aboveThreshold.days, ...atOrBelowThreshold.days];
  const outcomeMean = computeMean(days.map((day) => day.outcomeValue));
  const groupIndicatorMean = aboveThreshold.days.length / days.length;
  const firstDateMs = Math.min(...days.map((day) => Date.parse(day.localDate)));

  return days.map(({ localDate, factorValue, outcomeValue }) => {
    const outcomeDate = getOutcomeDate(localDate, outcome);
    const previousOutcomeValue = daysByDate.get(addDays(outcomeDate, -1))?.[outcome];
    const previousFactorValue = daysByDate.get(addDays(localDate, -1))?.[factor];
    return {
      outcomeValue,
      groupIndicator: Number(factorValue > threshold),
      covariates: [
        Number(getWeekdayIndex(outcomeDate) >= SATURDAY_INDEX),
        (Date.parse(localDate) - firstDateMs) / DAY_MS,
        // Substituting the means keeps a day that follows a gap in the sample.
        (previousOutcomeValue ?? outcomeMean) - outcomeMean,
        previousFactorValue === undefined ? groupIndicatorMean : Number(previousFactorValue > threshold),
      ],
    };
  });
}
