import { addDays, getWeekdayIndex, RATING_RANGE, type DailySummary } from '@food-journal/core';
import { createRandom } from '@food-journal/demo/random.ts';

const FIRST_DATE = '2027-01-04';
const MISSING_DAY_PROBABILITY = 0.15;
const RATING_NOISE = 0.8;
const WEEKEND_RATING_EFFECT = 0.5;
const LONG_NIGHT_MINUTES = 7 * 60;

interface SyntheticDaysOptions {
  seed: number;
  dayCount: number;
  /** The points of energy that a night of over 7 hours adds. Nothing else affects an outcome. */
  sleepEffect?: number;
  dayToDayCorrelation?: number;
}

/** Generates days on which every metric is autocorrelated and shifts at weekends, which invites false patterns. */
export function generateSyntheticDays({
  seed,
  dayCount,
  sleepEffect = 0,
  dayToDayCorrelation = 0.4,
}: SyntheticDaysOptions): DailySummary[] {
  const random = createRandom(`synthetic-days:${seed}`);
  const previousNoise = new Map<string, number>();

  /** Advances the metric's own first-order autoregressive series, which has unit variance. */
  function generateNoise(metric: string): number {
    const noise =
      dayToDayCorrelation * (previousNoise.get(metric) ?? random.getNormal(0, 1)) +
      Math.sqrt(1 - dayToDayCorrelation ** 2) * random.getNormal(0, 1);
    previousNoise.set(metric, noise);
    return noise;
  }

  const days = Array.from({ length: dayCount }, (_, dayIndex): DailySummary => {
    const localDate = addDays(FIRST_DATE, dayIndex);
    const weekendIndicator = Number(getWeekdayIndex(localDate) >= 5);
    const sleepMinutes = Math.round(410 + 40 * weekendIndicator + 50 * generateNoise('sleep'));
    const baseRating = 3 + WEEKEND_RATING_EFFECT * weekendIndicator;
    const energyShift = sleepMinutes > LONG_NIGHT_MINUTES ? sleepEffect / 2 : -sleepEffect / 2;
    return {
      localDate,
      sleepMinutes,
      moodRating: roundRating(baseRating + RATING_NOISE * generateNoise('mood')),
      energyRating: roundRating(baseRating + energyShift + RATING_NOISE * generateNoise('energy')),
      movementMinutes: roundCount(35 + 15 * weekendIndicator + 15 * generateNoise('movement')),
      waterMl: roundCount(1700 - 250 * weekendIndicator + 450 * generateNoise('water')),
      firstMealMinuteOfDay: Math.round(480 + 75 * weekendIndicator + 40 * generateNoise('firstMeal')),
      lastMealMinuteOfDay: Math.round(1170 + 45 * weekendIndicator + 55 * generateNoise('lastMeal')),
      homeMealCount: roundCount(1.7 + 0.5 * weekendIndicator + 0.8 * generateNoise('homeMeals')),
      stressOrBoredomMealCount: roundCount(0.3 - 0.3 * weekendIndicator + 0.7 * generateNoise('stressMeals')),
    };
  });
  return days.filter(() => !random.getBoolean(MISSING_DAY_PROBABILITY));
}

function roundRating(value: number): number {
  return Math.min(RATING_RANGE.max, Math.max(RATING_RANGE.min, Math.round(value)));
}

function roundCount(value: number): number {
  return Math.max(0, Math.round(value));
}
