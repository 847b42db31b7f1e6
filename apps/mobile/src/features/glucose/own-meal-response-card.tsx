import { filterEntriesByType, type MealEntry } from '@food-journal/core';
import { useJournalWeek } from '../journal/data/queries.ts';
import { MealResponseCard } from './meal-response-card.tsx';

/** The response to one of the signed-in user's meals, from the week that contains it. */
export function OwnMealResponseCard({ meal }: { meal: MealEntry }) {
  const { entries, glucoseReadings } = useJournalWeek(meal.localDate);
  return (
    <MealResponseCard meal={meal} readings={glucoseReadings} meals={filterEntriesByType(entries, 'meal')} />
  );
}
