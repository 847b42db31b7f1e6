import { localDateSchema, type LocalDate } from '@food-journal/core';
import { useLocalSearchParams } from 'expo-router';
import { useCurrentDate } from './data/use-current-date.ts';

/** The route's `date` parameter, or `undefined` when it is absent, malformed, today or in the future. */
export function usePastDateParam(): LocalDate | undefined {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const currentDate = useCurrentDate();
  return date !== undefined && date < currentDate && localDateSchema.isValidSync(date) ? date : undefined;
}
