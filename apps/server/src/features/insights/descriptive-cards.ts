import {
  computeAverage,
  computeMedian,
  filterEntriesByType,
  groupBy,
  listMetricValues,
  summarizeDays,
  type DailySummary,
  type DescriptiveCard,
  type Entry,
  type FavouriteMealsCard,
  type GlucoseRiseCard,
  type LocalDate,
  type MealEntry,
  type MealGroup,
  type MealTimingCard,
  type NonEmptyList,
  type UsualReasonsCard,
  type WaterCard,
} from '@food-journal/core';
import type { GlucoseResponse } from './read-meal-responses.ts';

const MIN_FAVOURITE_TASTE_RATING = 4;
const MAX_GROUP_COUNT = 4;

/** Describes `entries` without comparing anything, so the cards can appear from the first days. */
export function buildDescriptiveCards(
  entries: Entry[],
  responsesByMealId: ReadonlyMap<string, GlucoseResponse>,
  today: LocalDate,
): DescriptiveCard[] {
  const meals = filterEntriesByType(entries, 'meal');
  // Today's water total and last meal are not final yet.
  const completeDays = summarizeDays(entries).filter((day) => day.localDate < today);
  return [
    buildTopRatedMealsCard(meals) ?? buildRepeatedMealsCard(meals),
    buildGlucoseRiseCard(meals, responsesByMealId),
    buildUsualReasonsCard(meals),
    buildMealTimingCard(completeDays),
    buildWaterCard(completeDays),
  ].filter((card) => card !== null);
}

function buildTopRatedMealsCard(meals: MealEntry[]): FavouriteMealsCard | null {
  const tasteRating = Math.max(...meals.map((meal) => meal.tasteRating ?? 0));
  if (tasteRating < MIN_FAVOURITE_TASTE_RATING) return null;
  const topRatedMeals = meals.filter((meal) => meal.tasteRating === tasteRating);
  return {
    type: 'favourite_meals',
    tasteRating,
    mealCount: topRatedMeals.length,
    majorityLocation: findMajorityLocation(topRatedMeals),
    groups: groupEqualMeals(topRatedMeals).slice(0, MAX_GROUP_COUNT).map(summarizeGroup),
  };
}

function buildRepeatedMealsCard(meals: MealEntry[]): FavouriteMealsCard | null {
  const groups = listRepeatedMeals(meals);
  if (groups.length === 0) return null;
  return {
    type: 'favourite_meals',
    tasteRating: null,
    mealCount: groups.flat().length,
    majorityLocation: null,
    groups: groups.map(summarizeGroup),
  };
}

function buildGlucoseRiseCard(
  meals: MealEntry[],
  responsesByMealId: ReadonlyMap<string, GlucoseResponse>,
): GlucoseRiseCard | null {
  // A second meal inside the window adds its own rise to the peak.
  const isolatedMeals = meals.filter(
    (meal) => responsesByMealId.get(meal.id)?.hasOtherMealInWindow === false,
  );
  const groups = listRepeatedMeals(isolatedMeals).map((group) => {
    const risesMgDl = group
      .flatMap((meal) => responsesByMealId.get(meal.id) ?? [])
      .map((response) => response.peakMgDl - response.baselineMgDl);
    return { ...summarizeGroup(group), medianRiseMgDl: computeMedian(risesMgDl) };
  });
  return groups.length === 0 ? null : { type: 'glucose_rise', groups };
}

function buildUsualReasonsCard(meals: MealEntry[]): UsualReasonsCard | null {
  const reasons = countValues(meals.flatMap((meal) => meal.reason ?? [])).map(({ value, count }) => ({
    reason: value,
    mealCount: count,
  }));
  return reasons.length === 0 ? null : { type: 'usual_reasons', reasons };
}

function buildMealTimingCard(days: DailySummary[]): MealTimingCard | null {
  const firstMealMinutes = listMetricValues(days, 'firstMealMinuteOfDay');
  if (firstMealMinutes.length === 0) return null;
  return {
    type: 'meal_timing',
    medianFirstMealMinuteOfDay: Math.round(computeMedian(firstMealMinutes)),
    medianLastMealMinuteOfDay: Math.round(computeMedian(listMetricValues(days, 'lastMealMinuteOfDay'))),
    dayCount: firstMealMinutes.length,
  };
}

function buildWaterCard(days: DailySummary[]): WaterCard | null {
  const waterMl = computeAverage(days, 'waterMl');
  return waterMl === null ? null : { type: 'water', waterMl };
}

function findMajorityLocation(meals: MealEntry[]): FavouriteMealsCard['majorityLocation'] {
  const [mostFrequent] = countValues(meals.flatMap((meal) => meal.location ?? []));
  if (mostFrequent === undefined || mostFrequent.count <= meals.length / 2) return null;
  return { location: mostFrequent.value, mealCount: mostFrequent.count };
}

/** The most frequent value first. */
function countValues<Value>(values: Value[]): { value: Value; count: number }[] {
  return [...groupBy(values, (value) => value)]
    .map(([value, occurrences]) => ({ value, count: occurrences.length }))
    .toSorted((first, second) => second.count - first.count);
}

function listRepeatedMeals(meals: MealEntry[]): NonEmptyList<MealEntry>[] {
  return groupEqualMeals(meals)
    .filter((group) => group.length > 1)
    .slice(0, MAX_GROUP_COUNT);
}

/** Groups meals with the same item names, the largest group first. A meal without items stays alone. */
function groupEqualMeals(meals: MealEntry[]): NonEmptyList<MealEntry>[] {
  const mealsByKey = groupBy(meals, (meal) => {
    const itemNames = meal.items.map((item) => item.name.toLowerCase());
    return itemNames.toSorted().join('\n') || meal.id;
  });
  return [...mealsByKey.values()].toSorted((first, second) => second.length - first.length);
}

function summarizeGroup(meals: NonEmptyList<MealEntry>): MealGroup {
  return { meal: meals.find((meal) => meal.photoId !== null) ?? meals[0], mealCount: meals.length };
}
