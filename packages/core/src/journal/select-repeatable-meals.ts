import { compareEntries } from './entry-rules.ts';
import { filterEntriesByType, type Entry } from './entry.ts';

const MAX_MEAL_COUNT = 12;

/** Returns the newest meal for each distinct set of item names, newest first. */
export function selectRepeatableMeals<Item extends Entry>(
  entries: readonly Item[],
): Extract<Item, { type: 'meal' }>[] {
  const mealsByItemNames = new Map<string, Extract<Item, { type: 'meal' }>>();
  for (const meal of filterEntriesByType(entries, 'meal').sort(compareEntries)) {
    const itemNames = meal.items
      .map((item) => item.name.trim().toLowerCase())
      .sort()
      .join('\n');
    if (itemNames !== '' && !mealsByItemNames.has(itemNames)) mealsByItemNames.set(itemNames, meal);
  }
  return [...mealsByItemNames.values()].slice(0, MAX_MEAL_COUNT);
}
