import { MINUTE_MS } from '@food-journal/core';

const READING_INTERVAL_MS = 5 * MINUTE_MS;
const FASTING_MG_DL = 92;
const MINUTES_TO_PEAK = 50;

export interface SimulatedMeal {
  timeMs: number;
  riseMgDl: number;
}

/** Returns the times at which a simulated sensor measures, from `startMs` to `endMs`. */
export function listReadingTimes(startMs: number, endMs: number): number[] {
  const firstIndex = Math.ceil(startMs / READING_INTERVAL_MS);
  const readingCount = Math.floor(endMs / READING_INTERVAL_MS) - firstIndex + 1;
  return Array.from({ length: readingCount }, (_, index) => (firstIndex + index) * READING_INTERVAL_MS);
}

/** A deterministic glucose value: a slowly drifting fasting level plus the rise of each earlier meal. */
export function simulateGlucoseMgDl(timeMs: number, meals: readonly SimulatedMeal[]): number {
  const minutes = timeMs / MINUTE_MS;
  const driftMgDl = 3.5 * Math.sin(minutes / 173) + 2 * Math.sin(minutes / 37) + 1.2 * Math.sin(minutes / 11);
  const riseMgDl = meals.reduce((sum, meal) => sum + getRiseMgDl(timeMs, meal), 0);
  return Math.round(FASTING_MG_DL + driftMgDl + riseMgDl);
}

function getRiseMgDl(timeMs: number, meal: SimulatedMeal): number {
  const phase = (timeMs - meal.timeMs) / MINUTE_MS / MINUTES_TO_PEAK;
  // A gamma curve that equals 1 at phase 1.
  return phase <= 0 ? 0 : meal.riseMgDl * (phase * Math.exp(1 - phase)) ** 3;
}
