import type { MealEntry, MealLocation, MealReason } from '../journal/entry.ts';
import type { Average } from './period-summary.ts';

export const DESCRIPTIVE_WINDOW_DAY_COUNT = 30;

/** Meals with the same item names, represented by the newest one that has a photo. */
export interface MealGroup {
  meal: MealEntry;
  mealCount: number;
}

export interface FavouriteMealsCard {
  type: 'favourite_meals';
  /** The highest rating that the user gave, or `null` when the card lists repeated meals instead. */
  tasteRating: number | null;
  mealCount: number;
  /** The location of more than half of the `mealCount` meals. */
  majorityLocation: { location: MealLocation; mealCount: number } | null;
  groups: MealGroup[];
}

export interface UsualReasonsCard {
  type: 'usual_reasons';
  /** The most frequent first. */
  reasons: { reason: MealReason; mealCount: number }[];
}

export interface MealTimingCard {
  type: 'meal_timing';
  medianFirstMealMinuteOfDay: number;
  medianLastMealMinuteOfDay: number;
  dayCount: number;
}

export interface WaterCard {
  type: 'water';
  waterMl: Average;
}

export interface GlucoseRiseCard {
  type: 'glucose_rise';
  /** The most frequent first: an order by rise would rank the meals. */
  groups: (MealGroup & { medianRiseMgDl: number })[];
}

export type DescriptiveCard =
  FavouriteMealsCard | UsualReasonsCard | MealTimingCard | WaterCard | GlucoseRiseCard;
