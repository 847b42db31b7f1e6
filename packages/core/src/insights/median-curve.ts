import { findNearestPoint, type GlucosePoint } from '../glucose/line-segments.ts';
import { BASELINE_WINDOW_MINUTES, RESPONSE_WINDOW_MINUTES } from '../glucose/meal-response.ts';
import { computeMedian } from './statistics.ts';

const STEP_MINUTES = 10;

/** Returns the median of `curves`, which are in minutes since their meal, wherever half of them have a reading. */
export function computeMedianCurve(curves: readonly GlucosePoint[][]): GlucosePoint[] {
  const medianCurve: GlucosePoint[] = [];
  for (let minutes = -BASELINE_WINDOW_MINUTES; minutes <= RESPONSE_WINDOW_MINUTES; minutes += STEP_MINUTES) {
    const valuesMgDl = curves.flatMap((curve) => findNearestPoint(curve, minutes)?.glucoseMgDl ?? []);
    if (valuesMgDl.length > 0 && valuesMgDl.length >= curves.length / 2) {
      medianCurve.push({ minutes, glucoseMgDl: computeMedian(valuesMgDl) });
    }
  }
  return medianCurve;
}
