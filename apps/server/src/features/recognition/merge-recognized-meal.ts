import { hasNutrition, MAX_MEAL_ITEM_COUNT, type MealEntry } from '@food-journal/core';
import type { RecognizedMeal } from './meal-recognizer.ts';

/** Adds a result to `meal` without replacing any item or nutrition value that it has. */
export function mergeRecognizedMeal(meal: MealEntry, { items, ...nutrition }: RecognizedMeal): MealEntry {
  const existingNames = new Set(meal.items.map((item) => item.name.toLowerCase()));
  const newItems = items.filter((item) => !existingNames.has(item.name.toLowerCase()));
  return {
    ...meal,
    ...(hasNutrition(meal) ? {} : nutrition),
    items: [...meal.items, ...newItems].slice(0, MAX_MEAL_ITEM_COUNT),
  };
}
