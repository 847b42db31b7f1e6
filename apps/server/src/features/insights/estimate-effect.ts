import { computeMean } from '@food-journal/core';
import jStat from 'jstat';
import MultivariateLinearRegression from 'ml-regression-multivariate-linear';
import type { Observation } from './observations.ts';

const NUMERICAL_TOLERANCE = 1e-6;

export interface Effect {
  /** The outcome above the threshold minus the outcome at or below it, at equal covariates. */
  adjustedDifference: number;
  /** Two-sided, before any correction for the number of comparisons. */
  pValue: number;
}

/**
 * Fits the outcome by least squares on the group, a weekend indicator, a linear trend, and the previous day's
 * outcome and group. Returns `null` when the covariates determine the group.
 */
export function estimateEffect(observations: Observation[], threshold: number): Effect | null {
  const rows = buildRows(observations, threshold);

  // The library's pseudo-inverse would credit half of a weekend effect to a group that equals the weekends.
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

function buildRows(observations: Observation[], threshold: number) {
  const outcomeMean = computeMean(observations.map(({ outcomeValue }) => outcomeValue));
  const groupIndicatorMean = computeMean(
    observations.map(({ factorValue }) => Number(factorValue > threshold)),
  );
  return observations.map((observation, index) => {
    // After a gap, the last observation substitutes for the previous day. The means would leave a slow
    // drift in both series unadjusted, which causes false patterns.
    const lastObservation = observations[index - 1];
    const previousOutcomeValue = observation.previousOutcomeValue ?? lastObservation?.outcomeValue;
    const previousFactorValue = observation.previousFactorValue ?? lastObservation?.factorValue;
    return {
      outcomeValue: observation.outcomeValue,
      groupIndicator: Number(observation.factorValue > threshold),
      covariates: [
        Number(observation.isWeekend),
        observation.dayIndex,
        (previousOutcomeValue ?? outcomeMean) - outcomeMean,
        previousFactorValue === undefined ? groupIndicatorMean : Number(previousFactorValue > threshold),
      ],
    };
  });
}
